import { eq } from 'drizzle-orm';

import { getLevel } from '@/rules/fuzz';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/database';
import { sessions, signInCodes, users, type UserRow } from '@/server/db/schema';
import { queueCleanups, runDueCleanups } from '@/server/photos/photoCleanup';
import { deleteUserPhotos } from '@/server/photos/photoRows';

import { runWithUserLock, updateLockedUser } from './userLock';

/** Planner results cascade from their sessions. */
async function deleteSessions(transaction: Transaction, userId: string): Promise<void> {
  await deleteUserPhotos(transaction, userId);
  await transaction.delete(sessions).where(eq(sessions.userId, userId));
}

/** Deletes all synced data and sets `epoch`. The caller runs the queued cleanups after commit. */
export async function startEpoch(
  transaction: Transaction,
  user: UserRow,
  epoch: number,
): Promise<UserRow> {
  await deleteSessions(transaction, user.id);
  return updateLockedUser(transaction, user, {
    epoch,
    fuzz: 0,
    level: getLevel(0),
    settings: [],
    sequence: 0,
    issuedCursors: [],
  });
}

/** Keeps the account, its entitlement, its tokens and its passkeys. */
export async function deleteAllData(context: ServerContext, userId: string): Promise<UserRow> {
  const updatedUser = await runWithUserLock(context.db, userId, (transaction, user) =>
    startEpoch(transaction, user, user.epoch + 1),
  );
  await runDueCleanups(context, userId);
  return updatedUser;
}

export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await runWithUserLock(context.db, userId, async (transaction, { email }) => {
    await deleteSessions(transaction, userId);
    // Every object key starts with the user id, so this also covers objects that have no row.
    await queueCleanups(transaction, userId, [userId]);
    await context.rateLimiter.deleteCounters(transaction, userId);
    await context.rateLimiter.deleteCounters(transaction, email);
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    await transaction.delete(users).where(eq(users.id, userId));
  });
  await runDueCleanups(context, userId);
}
