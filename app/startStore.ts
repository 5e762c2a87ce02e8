import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/interfaces/services';
import { createAppStore, type AppStore } from '@/store/createAppStore';

/** Entry points call this before the first render, so reading storage overlaps with it. */
export function startStore({ apiUrl, tokenStore, photoFiles, crashReporter }: Services): AppStore {
  const store = createAppStore({
    apiUrl,
    tokenStore,
    photoFiles,
    keyValueStorage: AsyncStorage,
    createUuid: randomUUID,
    reportError: crashReporter.reportError,
  });
  store.start().catch((error: unknown) => {
    crashReporter.reportError(error);
    // The splash screen stays while `authStatus` is 'loading'. Signing in reads storage again.
    store.state.setState({ authStatus: 'signed_out' });
  });
  return store;
}
