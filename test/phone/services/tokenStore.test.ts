import * as SecureStore from 'expo-secure-store';

import { phoneTokenStore } from '@/services/phone/tokenStore';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(() => phoneTokenStore.writeToken('token-1'));

test('reads the token that was written', async () => {
  expect(await phoneTokenStore.readToken()).toBe('token-1');
});

test('reads null after deletion', async () => {
  await phoneTokenStore.deleteToken();

  expect(await phoneTokenStore.readToken()).toBeNull();
});

test('restricts the keychain item to this device', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token-1', {
    keychainAccessible: 'after-first-unlock-this-device-only',
  });
});
