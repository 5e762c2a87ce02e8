import type { PasskeyAuthenticator } from '@/services/interfaces/passkeyAuthenticator';
import type { WebAuthnJson } from '@/types/api/auth';

async function readCredential(request: Promise<Credential | null>): Promise<WebAuthnJson | null> {
  try {
    return { ...((await request) as PublicKeyCredential).toJSON() };
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

export const browserPasskeyAuthenticator: PasskeyAuthenticator = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential(options: unknown) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as PublicKeyCredentialCreationOptionsJSON,
    );
    return readCredential(navigator.credentials.create({ publicKey }));
  },
  getCredential(options: unknown) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as PublicKeyCredentialRequestOptionsJSON,
    );
    return readCredential(navigator.credentials.get({ publicKey }));
  },
};
