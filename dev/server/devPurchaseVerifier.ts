import { addDays } from 'date-fns/addDays';

import type { PurchaseVerifier } from '@/server/billing/purchaseVerifier';
import type { Entitlement } from '@/types/account';

const PERIOD_DAYS = 7;

export function createDevEntitlement(status: Entitlement['status']): Entitlement {
  if (status === 'none') return { status, until: null };
  if (status === 'expired') return { status, until: Date.now() };
  return { status, until: addDays(new Date(), PERIOD_DAYS).getTime() };
}

export const devPurchaseVerifier: PurchaseVerifier = {
  async verifyReceipt(receipt) {
    if (receipt === 'dev:weekly') return createDevEntitlement('active');
    if (receipt === 'dev:yearly') return createDevEntitlement('trial');
    return null;
  },
};
