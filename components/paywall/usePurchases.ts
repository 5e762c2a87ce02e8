import { useCallback } from 'react';

import { describeApiError } from '@/components/ui/describeApiError';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useRequest } from '@/components/ui/useRequest';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useToast } from '@/context/ToastContext';
import type { Billing, PlanId } from '@/services/interfaces/billing';
import { submitReceipt } from '@/store/subscription';

const UNCONFIRMED_MESSAGE =
  'The store has your purchase, but I couldn’t confirm it yet. Tap Restore in a moment. You won’t pay twice.';

function requireBilling(billing: Billing | null): Billing {
  if (!billing)
    throw new Error('services.billing is null: the entry point passed no store adapter.');
  return billing;
}

/** `onEntitled` runs once the server has confirmed a purchase or a restore. */
export function usePurchases(onEntitled: () => void) {
  const { billing } = useServices();
  const store = useAppStore();
  const { showToast, dismissToast } = useToast();
  const [offers, reloadOffers] = useRequest(
    useCallback(async () => requireBilling(billing).getOffers(), [billing]),
  );

  const [purchasePlan, isPurchasing] = useAsyncAction(
    async (planId: PlanId) => {
      dismissToast();
      const storeEntitlement = await requireBilling(billing).purchase(planId);
      if (!storeEntitlement) return showToast('Cancelled. Nothing was charged.');
      const isEntitled = await submitReceipt(store, storeEntitlement).catch(() => false);
      if (isEntitled) onEntitled();
      else showToast(UNCONFIRMED_MESSAGE);
    },
    () => showToast('The store couldn’t finish that purchase. You can try again.'),
  );

  const [restorePurchase, isRestoring] = useAsyncAction(
    async () => {
      dismissToast();
      const isEntitled = await submitReceipt(store, await requireBilling(billing).restore());
      if (isEntitled) onEntitled();
      else showToast('I found no current subscription for this store account.');
    },
    (error) => showToast(describeApiError(error, 'I can’t reach the store right now.')),
  );

  return { offers, reloadOffers, purchasePlan, isPurchasing, restorePurchase, isRestoring };
}
