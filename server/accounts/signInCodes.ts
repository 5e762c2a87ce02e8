import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { ServerContext } from '@/server/context';
import { signInCodes } from '@/server/db/schema';
import { computeKeyedHash } from '@/server/hashes';
import { ApiError } from '@/server/http/apiError';
import { SIGN_IN_CODE_LENGTH } from '@/types/limits';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const EXPIRED_MESSAGE = 'requestId is unknown, expired, used or out of attempts.';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function hashCode(secret: string, requestId: string, code: string): string {
  return computeKeyedHash(secret, `${requestId}:${code}`);
}

/** Returns the request id. It never reads `users`, so it cannot reveal who has an account. */
export async function sendSignInCode(context: ServerContext, email: string): Promise<string> {
  const { db, secret, codeSender, rateLimiter } = context;
  await rateLimiter.consumeRequest('codesPerEmail', email);

  const code = generateCode();
  try {
    await codeSender.sendCode({ email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES });
  } catch (cause) {
    // Retries during a mail outage must not lock the address out for an hour.
    await rateLimiter.refundRequest('codesPerEmail', email);
    throw new ApiError('service_unavailable', 'The sign-in code could not be sent.', { cause });
  }

  const requestId = randomUUID();
  await db.insert(signInCodes).values({
    requestId,
    email,
    codeHash: hashCode(secret, requestId, code),
    expiresAt: addMinutes(new Date(), CODE_LIFETIME_MINUTES),
  });
  return requestId;
}

/** Returns the email address that the code was sent to. */
export async function consumeSignInCode(
  { db, secret }: ServerContext,
  requestId: string,
  code: string,
): Promise<string> {
  const matchesRequest = eq(signInCodes.requestId, requestId);

  // One statement checks and counts the attempt, so the limit holds under parallel guesses.
  const [row] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        matchesRequest,
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, new Date()),
      ),
    )
    .returning();
  if (!row) throw new ApiError('expired_code', EXPIRED_MESSAGE);

  const codeHash = hashCode(secret, requestId, code);
  if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(row.codeHash))) {
    throw new ApiError('invalid_code', 'code does not match requestId.');
  }

  const { rowCount } = await db.delete(signInCodes).where(matchesRequest);
  if (rowCount === 0) throw new ApiError('expired_code', EXPIRED_MESSAGE);
  return row.email;
}
