import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { AppStore } from '@/store/createAppStore';

/** Syncs when the connection changes and when the app returns to the foreground. */
export function useSyncTriggers({ actions }: AppStore) {
  useEffect(() => {
    // By default netinfo polls a third party's address. The sync request is the only probe needed.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let lastConnection: string | undefined;
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
      // Events also arrive on subscribing, and on Android for each change in signal strength.
      const connection = isConnected ? type : 'none';
      if (lastConnection !== undefined && connection !== lastConnection) void actions.syncNow();
      lastConnection = connection;
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void actions.syncNow();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [actions]);
}
