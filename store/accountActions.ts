import { mergeSettingRecords } from '@/rules/settings';
import { createStamp } from '@/rules/stamps';
import type { SettingRecord } from '@/types/account';

import type { AccountLifecycle } from './account/accountLifecycle';
import type { DeviceState } from './account/deviceState';
import type { AccountActions } from './actions';
import type { StoreContext } from './dependencies';

export function createAccountActions(
  { reportError }: StoreContext,
  device: DeviceState,
  { getRuntime, completeSignIn, signOut, deleteAllData, deleteAccount }: AccountLifecycle,
): AccountActions {
  return {
    completeSignIn,
    signOut,
    deleteAllData,
    deleteAccount,

    markPromiseSeen() {
      device.updateEntry({ hasSeenPromise: true }).catch(reportError);
    },

    updateAccount(account) {
      const runtime = getRuntime();
      if (!runtime) return;
      const { id, epoch } = runtime.replica.entries.account;
      if (account.id !== id) return;
      if (account.epoch === epoch) runtime.replica.updateEntry('account', account);
      // Requests the plans that waited for an entitlement, and applies a change of epoch.
      void runtime.engine.syncNow();
    },

    updateSetting(name, value) {
      const replica = getRuntime()?.replica;
      if (!replica) return;
      const { records, dirtyNames } = replica.entries.settings;
      const previousRecord = records.find((record) => record.name === name);
      const stamp = createStamp(previousRecord?.stamp, replica.getWriteContext());
      replica.updateEntry('settings', {
        records: mergeSettingRecords(records, [{ name, value, stamp } as SettingRecord]),
        dirtyNames: [...new Set([...dirtyNames, name])],
      });
    },
  };
}
