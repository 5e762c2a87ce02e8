import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/services/interfaces/tokenStore';

const TOKEN_KEY = 'bearer-token';

// A token refresh can finish after the screen locks, and a backup must not copy the token.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
