import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Services } from '@/services/interfaces/services';
import type { AppStore } from '@/store/createAppStore';
import { reconcileEntitlement } from '@/store/subscription';

/** Syncs when the connection changes and when the app returns to the foreground. */
export function useSyncTriggers(store: AppStore, { billing }: Services) {
  useEffect(() => {
    async function syncAccount() {
      await store.actions.syncNow();
      // If the app store is unreachable, the last known entitlement stays in use.
      if (billing) await reconcileEntitlement(store, billing).catch(() => undefined);
    }

    // By default netinfo polls a third party's address. The sync request is the only probe needed.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let lastConnection: string | undefined;
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
      // Android also emits an event for each change in signal strength.
      const connection = isConnected ? type : 'none';
      if (connection !== lastConnection) void syncAccount();
      lastConnection = connection;
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void syncAccount();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [billing, store]);
}
