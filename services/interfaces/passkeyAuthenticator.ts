import type { WebAuthnJson } from '@/types/api/auth';

/** Both requests resolve null if the user dismisses the system prompt. */
export interface PasskeyAuthenticator {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}
