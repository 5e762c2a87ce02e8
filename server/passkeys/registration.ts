import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';

import { getUser } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import { passkeys } from '@/server/db/schema';
import { ApiError } from '@/server/http/apiError';
import type { Passkey } from '@/types/account';
import type { PasskeyVerification } from '@/types/api/auth';

import { consumeChallenge, storeChallenge } from './challenges';
import { buildPasskey, listPasskeys } from './passkeyRows';
import { getVerificationOptions } from './relyingParty';

export async function startRegistration({ db, relyingParty }: ServerContext, userId: string) {
  const { email } = await getUser(db, userId);
  const existingPasskeys = await listPasskeys(db, userId);
  const options = await generateRegistrationOptions({
    rpName: 'Smidge',
    rpID: relyingParty.id,
    userID: new TextEncoder().encode(userId),
    userName: email,
    userDisplayName: email,
    excludeCredentials: existingPasskeys.map(({ id }) => ({ id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return { challengeId: await storeChallenge(db, options.challenge, userId), options };
}

export async function finishRegistration(
  { db, relyingParty }: ServerContext,
  userId: string,
  { challengeId, credential }: PasskeyVerification,
): Promise<Passkey> {
  const expectedChallenge = await consumeChallenge(db, challengeId, userId);
  // The library validates the credential's structure, and rejects on any mismatch.
  const verification = await verifyRegistrationResponse({
    ...getVerificationOptions(relyingParty),
    response: credential as unknown as RegistrationResponseJSON,
    expectedChallenge,
  }).catch(() => null);
  if (!verification?.verified) throw new ApiError('invalid_passkey', 'The attestation is invalid.');

  const { id, publicKey, counter } = verification.registrationInfo.credential;
  const [row] = await db
    .insert(passkeys)
    .values({ id, userId, publicKey: Buffer.from(publicKey).toString('base64url'), counter })
    .onConflictDoNothing()
    .returning();
  if (!row) throw new ApiError('invalid_passkey', 'credential.id is already registered.');
  return buildPasskey(row);
}
