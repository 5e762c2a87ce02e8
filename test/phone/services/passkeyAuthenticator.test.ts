import * as Passkeys from 'react-native-passkeys';

import { phonePasskeyAuthenticator } from '@/services/phone/passkeyAuthenticator';

jest.mock('react-native-passkeys', () => ({
  isSupported: jest.fn(),
  create: jest.fn(),
  get: jest.fn(),
}));

const options = { challenge: 'Y2hhbGxlbmdl' };

// The `code` and `message` pairs that the library's Swift and Kotlin modules reject with.
const CANCELLATIONS = [
  ['ERR_USER_CANCELLED', 'User cancelled the passkey interaction'],
  ['Passkey Create', 'UserCancelled'],
  ['Passkey Get', 'DomError: NotAllowedError - Unknown error'],
];
const FAILURES = [
  ['ERR_NOT_CONFIGURED', 'Your Apple app site association is not properly configured.'],
  ['Passkey Get', 'NoCredentials'],
];

function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

test.each([true, false])('isSupported returns %s if the system does', (isSupported) => {
  Passkeys.isSupported.mockReturnValue(isSupported);

  expect(phonePasskeyAuthenticator.isSupported()).toBe(isSupported);
});

describe.each([
  ['createCredential', Passkeys.create],
  ['getCredential', Passkeys.get],
])('%s', (method, nativeRequest) => {
  test('resolves with the credential for the given options', async () => {
    nativeRequest.mockImplementationOnce(async ({ challenge }) => ({ id: `id-${challenge}` }));

    expect(await phonePasskeyAuthenticator[method](options)).toEqual({ id: 'id-Y2hhbGxlbmdl' });
  });

  test.each(CANCELLATIONS)('resolves null on %s: %s', async (code, message) => {
    nativeRequest.mockRejectedValueOnce(createNativeError(code, message));

    expect(await phonePasskeyAuthenticator[method](options)).toBeNull();
  });

  test.each(FAILURES)('rejects on %s: %s', async (code, message) => {
    nativeRequest.mockRejectedValueOnce(createNativeError(code, message));

    await expect(phonePasskeyAuthenticator[method](options)).rejects.toThrow(message);
  });
});
