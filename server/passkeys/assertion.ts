import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type AuthenticationResponseJSON,
} from '@simplewebauthn/server';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/database';
import { passkeys, type PasskeyRow } from '@/server/db/schema';
import { ApiError } from '@/server/http/apiError';
import type { PasskeyVerification } from '@/types/api/auth';

import { consumeChallenge, storeChallenge } from './challenges';
import { credentialIdSchema } from './credentialId';
import { getVerificationOptions } from './relyingParty';

async function getPasskeyRow(db: Database, credentialId: unknown): Promise<PasskeyRow> {
  const { data: id } = credentialIdSchema.safeParse(credentialId);
  if (!id) throw new ApiError('invalid_passkey', 'credential.id is malformed.');
  const [row] = await db.select().from(passkeys).where(eq(passkeys.id, id));
  if (!row) throw new ApiError('invalid_passkey', 'credential.id is not registered.');
  return row;
}

/** The options list no credentials: passkeys are discoverable, so no email address is needed. */
export async function startAssertion({ db, relyingParty }: ServerContext) {
  const options = await generateAuthenticationOptions({
    rpID: relyingParty.id,
    userVerification: 'required',
  });
  return { challengeId: await storeChallenge(db, options.challenge, null), options };
}

/** Returns the id of the passkey's owner. */
export async function finishAssertion(
  { db, relyingParty }: ServerContext,
  { challengeId, credential }: PasskeyVerification,
): Promise<string> {
  const expectedChallenge = await consumeChallenge(db, challengeId, null);
  const { id, userId, publicKey, counter } = await getPasskeyRow(db, credential.id);
  const verification = await verifyAuthenticationResponse({
    ...getVerificationOptions(relyingParty),
    response: credential as unknown as AuthenticationResponseJSON,
    expectedChallenge,
    credential: { id, publicKey: new Uint8Array(Buffer.from(publicKey, 'base64url')), counter },
  }).catch(() => null);
  if (!verification?.verified) throw new ApiError('invalid_passkey', 'The assertion is invalid.');

  await db
    .update(passkeys)
    .set({ counter: verification.authenticationInfo.newCounter, lastUsedAt: new Date() })
    .where(eq(passkeys.id, id));
  return userId;
}
