import { devSettings } from '@/dev/devSettings';
import type { Billing, Offer, StoreEntitlement } from '@/services/interfaces/billing';

const OFFERS: Offer[] = [
  { planId: 'weekly', price: 2.99, currency: 'USD', trialDays: 0 },
  { planId: 'yearly', price: 39.99, currency: 'USD', trialDays: 7 },
];
const NO_ENTITLEMENT: StoreEntitlement = { status: 'none', receipt: null };

let lastPurchase = NO_ENTITLEMENT;

function assertReachable() {
  if (devSettings.getState().store === 'unreachable')
    throw new Error('The dev store is unreachable.');
}

export const devBilling: Billing = {
  async getOffers() {
    assertReachable();
    return OFFERS;
  },
  async purchase(planId) {
    const { store } = devSettings.getState();
    if (store === 'cancelling') return null;
    if (store !== 'working') throw new Error(`The dev store is ${store}.`);
    lastPurchase = { status: planId === 'yearly' ? 'trial' : 'active', receipt: `dev:${planId}` };
    return lastPurchase;
  },
  async restore() {
    assertReachable();
    return lastPurchase;
  },
  // Without a receipt, so that it never overrides the entitlement set in the dev panel.
  async getEntitlement() {
    assertReachable();
    return { ...lastPurchase, receipt: null };
  },
};
