import { z } from 'zod';

import { accountSchema, passkeySchema } from '@/types/account';

// `email` and `code` arrive as typed; the server normalizes them with rules/signIn.ts.
export const codeRequestSchema = z.object({ email: z.string().max(320) });
export const codeResponseSchema = z.object({ requestId: z.uuid() });

export const codeVerificationSchema = z.object({ requestId: z.uuid(), code: z.string().max(40) });

export const tokenResponseSchema = z.object({ token: z.string() });

export const signInResponseSchema = tokenResponseSchema.extend({ account: accountSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

/** WebAuthn options or a credential in JSON form, passed between the two WebAuthn libraries. */
const webAuthnJsonSchema = z.record(z.string(), z.unknown());
export type WebAuthnJson = z.infer<typeof webAuthnJsonSchema>;

export const passkeyChallengeSchema = z.object({
  challengeId: z.uuid(),
  options: webAuthnJsonSchema,
});

export const passkeyVerificationSchema = z.object({
  challengeId: z.uuid(),
  credential: webAuthnJsonSchema,
});
export type PasskeyVerification = z.infer<typeof passkeyVerificationSchema>;

export const passkeyListSchema = z.object({ passkeys: z.array(passkeySchema) });
