import { canStartSession } from '@/rules/entitlement';
import type { StoreEntitlement } from '@/services/interfaces/billing';

import type { AppStore } from './createAppStore';

/** Has the server verify the store's receipt. Resolves true if the account can start sessions. */
export async function submitReceipt(
  { api, actions }: AppStore,
  { receipt }: StoreEntitlement,
): Promise<boolean> {
  if (receipt === null) return false;
  const account = await api.submitPurchase(receipt);
  actions.updateAccount(account);
  return canStartSession(account.entitlement);
}
