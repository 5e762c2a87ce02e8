import type { Entitlement } from '@/types/account';

export interface PurchaseVerifier {
  /**
   * Asks the app store for the subscription's current state. Resolves to null if `receipt` is
   * invalid or belongs to another user than `userId`. Rejects if the store is unreachable.
   */
  verifyReceipt(receipt: string, userId: string): Promise<Entitlement | null>;
}
