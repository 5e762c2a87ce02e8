import assert from 'node:assert';

import { eq } from 'drizzle-orm';

import { resolveEntitlement } from '@/rules/entitlement';
import { runTransaction, type Database, type Transaction } from '@/server/db/database';
import { users, type UserRow } from '@/server/db/schema';
import { ApiError } from '@/server/http/apiError';
import type { Account, Entitlement } from '@/types/account';

export function getEntitlement(user: UserRow): Entitlement {
  const until = user.entitlementUntil?.getTime() ?? null;
  return resolveEntitlement({ status: user.entitlementStatus, until }, Date.now());
}

export function buildAccount(user: UserRow): Account {
  const { id, email, epoch, fuzz, level } = user;
  const createdAt = user.createdAt.getTime();
  return { id, email, createdAt, epoch, fuzz, level, entitlement: getEntitlement(user) };
}

/** The row is missing if the account was deleted after the request was authenticated. */
export function requireUser(user: UserRow | undefined): UserRow {
  if (!user) throw new ApiError('invalid_token', 'The account of the token was deleted.');
  return user;
}

export async function getUser(db: Database, userId: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return requireUser(user);
}

export async function findOrCreateUser(db: Database, email: string): Promise<UserRow> {
  const [user] = await db
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  assert(user, 'The upsert into users returned no row.');
  return user;
}

/** Every write to a user's sessions, photos and planner results runs under this row lock. */
export function runWithUserLock<Result>(
  db: Database,
  userId: string,
  callback: (transaction: Transaction, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async (transaction) => {
    const [user] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    return callback(transaction, requireUser(user));
  });
}

/** `user` must be the row that `runWithUserLock` supplied. */
export async function updateUser(
  transaction: Transaction,
  user: UserRow,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  await transaction.update(users).set(changes).where(eq(users.id, user.id));
  return { ...user, ...changes };
}
