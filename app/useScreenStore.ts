import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useAppStore } from '@/context/StoreContext';
import type { AppStore } from '@/store/createAppStore';

/**
 * The app's store, with notifications held back while another screen covers this one. A tick
 * therefore re-renders nothing on Home or in the Gallery until the user returns there.
 */
export function useScreenStore(): AppStore {
  const store = useAppStore();
  const navigation = useNavigation();

  return useMemo(() => {
    const subscribe: AppStore['state']['subscribe'] = (listener) => {
      let notifiedState = store.state.getState();

      function notifyIfFocused() {
        if (!navigation.isFocused()) return;
        const previousState = notifiedState;
        notifiedState = store.state.getState();
        listener(notifiedState, previousState);
      }

      const unsubscribeFromStore = store.state.subscribe(notifyIfFocused);
      const unsubscribeFromFocus = navigation.addListener('focus', notifyIfFocused);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    };
    return { ...store, state: { ...store.state, subscribe } };
  }, [navigation, store]);
}
