import { z } from 'zod';

/** WebAuthn's maximum of 1,023 bytes, in base64url. */
export const MAX_CREDENTIAL_ID_LENGTH = 1364;

export const credentialIdSchema = z
  .string()
  .regex(/^[\w-]+$/)
  .max(MAX_CREDENTIAL_ID_LENGTH);
