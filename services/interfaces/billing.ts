import type { Entitlement } from '@/types/account';

export type PlanId = 'weekly' | 'yearly';

export type Offer = {
  planId: PlanId;
  /** The charge for one period, in the currency's major unit. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
  /** 0 if the plan has no trial, or the user is not eligible for it. */
  trialDays: number;
};

/** The store's view. It grants nothing until the server has verified `receipt`. */
export type StoreEntitlement = { status: Entitlement['status']; receipt: string | null };

/** The app store's billing. Every call rejects if the store is unreachable or refuses. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  /** Resolves null if the user cancels. */
  purchase(planId: PlanId): Promise<StoreEntitlement | null>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}
