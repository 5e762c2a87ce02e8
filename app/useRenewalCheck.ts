import { useEffect } from 'react';
import { useStore } from 'zustand';

import { canStartSession } from '@/rules/entitlement';
import type { Billing } from '@/services/interfaces/billing';
import type { AppStore } from '@/store/createAppStore';
import { submitReceipt } from '@/store/subscription';

/** When the server knows no current entitlement, the app store may hold a renewal to report. */
export function useRenewalCheck(store: AppStore, billing: Billing | null) {
  const lacksEntitlement = useStore(
    store.state,
    ({ account }) => account !== null && !canStartSession(account.entitlement),
  );

  useEffect(() => {
    if (!lacksEntitlement) return;
    billing
      ?.getEntitlement()
      .then((storeEntitlement) => submitReceipt(store, storeEntitlement))
      // The next launch checks again, and the paywall offers Restore.
      .catch(() => undefined);
  }, [billing, lacksEntitlement, store]);
}
