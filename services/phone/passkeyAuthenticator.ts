import * as Passkeys from 'react-native-passkeys';

import type { PasskeyAuthenticator } from '@/services/interfaces/passkeyAuthenticator';
import type { WebAuthnJson } from '@/types/api/auth';

type CreationOptions = Parameters<typeof Passkeys.create>[0];
type RequestOptions = Parameters<typeof Passkeys.get>[0];

const IOS_CANCELLATION_CODE = 'ERR_USER_CANCELLED';
// An Android credential provider reports a dismissed screen lock as WebAuthn's NotAllowedError.
const ANDROID_CANCELLATION_MESSAGE = /^(UserCancelled|DomError: NotAllowedError)/;

function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ('code' in error && error.code === IOS_CANCELLATION_CODE) return true;
  return ANDROID_CANCELLATION_MESSAGE.test(error.message);
}

async function awaitCredential(request: Promise<object | null>): Promise<WebAuthnJson | null> {
  try {
    return (await request) as WebAuthnJson | null;
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export const phonePasskeyAuthenticator: PasskeyAuthenticator = {
  isSupported: () => Passkeys.isSupported(),
  createCredential: (options) => awaitCredential(Passkeys.create(options as CreationOptions)),
  getCredential: (options) => awaitCredential(Passkeys.get(options as RequestOptions)),
};
