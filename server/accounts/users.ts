import assert from 'node:assert';

import { eq } from 'drizzle-orm';

import { resolveEntitlement } from '@/rules/entitlement';
import type { Database } from '@/server/db/database';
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
