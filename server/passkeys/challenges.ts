import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, isNull } from 'drizzle-orm';

import type { Database } from '@/server/db/database';
import { passkeyChallenges } from '@/server/db/schema';
import { ApiError } from '@/server/http/apiError';

const CHALLENGE_LIFETIME_MINUTES = 5;

/** Returns the challenge id. `userId` is null for a sign-in. */
export async function storeChallenge(
  db: Database,
  challenge: string,
  userId: string | null,
): Promise<string> {
  const id = randomUUID();
  const expiresAt = addMinutes(new Date(), CHALLENGE_LIFETIME_MINUTES);
  await db.insert(passkeyChallenges).values({ id, userId, challenge, expiresAt });
  return id;
}

export async function consumeChallenge(
  db: Database,
  challengeId: string,
  userId: string | null,
): Promise<string> {
  const [row] = await db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.id, challengeId),
        userId === null ? isNull(passkeyChallenges.userId) : eq(passkeyChallenges.userId, userId),
        gt(passkeyChallenges.expiresAt, new Date()),
      ),
    )
    .returning();
  if (!row) throw new ApiError('invalid_passkey', 'challengeId is unknown, expired or used.');
  return row.challenge;
}
