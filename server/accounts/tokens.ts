import { randomBytes } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { and, eq, ne, sql } from 'drizzle-orm';

import { runTransaction, type Database } from '@/server/db/database';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { tokens, type UserRow } from '@/server/db/schema';
import { computeHash } from '@/server/hashes';
import { ApiError } from '@/server/http/apiError';
import type { SignInResponse } from '@/types/api/auth';

import { buildAccount } from './users';

const TOKEN_BYTES = 32;
const TOKEN_LIFETIME_DAYS = 180;

export type TokenIdentity = { userId: string; familyId: string };

const getFindQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(tokens)
    .where(eq(tokens.hash, sql.placeholder('hash')))
    .prepare('find_token'),
);

/** Without `familyId`, the token starts a new family. */
export async function issueToken(db: Database, userId: string, familyId?: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const expiresAt = addDays(new Date(), TOKEN_LIFETIME_DAYS);
  await db.insert(tokens).values({ hash: computeHash(token), userId, familyId, expiresAt });
  return token;
}

export async function signInUser(db: Database, user: UserRow): Promise<SignInResponse> {
  return { token: await issueToken(db, user.id), account: buildAccount(user) };
}

/** Rotation completes on first use, so a lost refresh response signs nobody out. */
async function completeRotation(db: Database, hash: string, familyId: string): Promise<void> {
  await runTransaction(db, async (transaction) => {
    const { rowCount } = await transaction
      .update(tokens)
      .set({ isUsed: true })
      .where(and(eq(tokens.hash, hash), eq(tokens.isUsed, false)));
    if (rowCount === 0) return;
    await transaction
      .delete(tokens)
      .where(and(eq(tokens.familyId, familyId), ne(tokens.hash, hash)));
  });
}

export async function verifyToken(db: Database, token: string): Promise<TokenIdentity> {
  const hash = computeHash(token);
  const [row] = await getFindQuery(db).execute({ hash });
  if (!row || row.expiresAt <= new Date()) {
    throw new ApiError('invalid_token', 'The token is unknown, expired or revoked.');
  }
  if (!row.isUsed) await completeRotation(db, hash, row.familyId);
  return { userId: row.userId, familyId: row.familyId };
}

export async function revokeTokenFamily(db: Database, familyId: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.familyId, familyId));
}
