import {
  deleteOtherEpochs,
  deleteUserEntries,
  readAccount,
  writeAccountEntry,
} from '@/storage/accountEntries';
import type { StoreContext } from '@/store/dependencies';
import type { Account } from '@/types/account';

/**
 * Deletes what earlier epochs left on this device, then stores the account. The account goes last,
 * so the next sync repeats an interrupted deletion.
 */
export async function storeAccount(
  { keyValueStorage, photoFiles }: StoreContext,
  serverAccount: Account,
): Promise<Account> {
  const storedAccount = await readAccount(keyValueStorage, serverAccount.id);
  // A restored backup can be at an earlier epoch than this device. The next sync advances it.
  const account = {
    ...serverAccount,
    epoch: Math.max(serverAccount.epoch, storedAccount?.epoch ?? 0),
  };
  if (storedAccount?.epoch !== account.epoch) {
    if (storedAccount) await photoFiles.deleteAllPhotos(account.id);
    await deleteOtherEpochs(keyValueStorage, account);
  }
  await writeAccountEntry(keyValueStorage, account, 'account', account);
  return account;
}

export async function deleteLocalAccount(
  { keyValueStorage, photoFiles }: StoreContext,
  userId: string,
): Promise<void> {
  await photoFiles.deleteAllPhotos(userId);
  await deleteUserEntries(keyValueStorage, userId);
}
