import { useSessionValue } from '@/context/SessionContext';
import { useStoreState } from '@/context/StoreContext';

export type PlanPhase = 'working' | 'offline' | 'failed' | 'subscription_required';

/** What to tell the user about the pending plan request. Null if none is pending. */
export function usePlanPhase(): PlanPhase | null {
  const isPlanPending = useSessionValue((session) => session.isPlanPending);
  const planState = useSessionValue((session) => session.planState);
  const isOffline = useStoreState((state) => state.isOffline);

  if (!isPlanPending) return null;
  if (planState === 'failed' || planState === 'subscription_required') return planState;
  // Retries continue while offline, and showing each one would make the message flicker.
  return isOffline ? 'offline' : 'working';
}
