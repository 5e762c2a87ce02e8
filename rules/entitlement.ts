import type { Entitlement } from '@/types/account';

/** Only starting a session is gated. */
export function canStartSession({ status }: Entitlement): boolean {
  return status === 'trial' || status === 'active';
}

/** The server applies the end date. Offline, the phone keeps using the last known status. */
export function resolveEntitlement(entitlement: Entitlement, now: number): Entitlement {
  const { until } = entitlement;
  const hasEnded = canStartSession(entitlement) && until !== null && until <= now;
  return hasEnded ? { status: 'expired', until } : entitlement;
}
