import { and, eq, inArray, lte, sql } from 'drizzle-orm';

import type { ServerContext } from '@/server/context';
import type { QueryExecutor } from '@/server/db/database';
import { photoCleanups } from '@/server/db/schema';

const BATCH_SIZE = 25;

/** Queues `keyPrefixes` for deletion from photo storage. */
export async function queueCleanups(
  executor: QueryExecutor,
  userId: string,
  keyPrefixes: string[],
  dueAt = new Date(),
): Promise<void> {
  // One array parameter, because a statement is limited to 65,535 parameters.
  await executor
    .insert(photoCleanups)
    .values({ keyPrefix: sql`unnest(${sql.param(keyPrefixes)}::text[])`, userId, dueAt });
}

export async function dequeueCleanups(
  executor: QueryExecutor,
  keyPrefixes: string[],
): Promise<void> {
  await executor.delete(photoCleanups).where(inArray(photoCleanups.keyPrefix, keyPrefixes));
}

async function listDuePrefixes(executor: QueryExecutor, userId?: string): Promise<string[]> {
  const matchesUser = userId === undefined ? undefined : eq(photoCleanups.userId, userId);
  const rows = await executor
    .select()
    .from(photoCleanups)
    .where(and(lte(photoCleanups.dueAt, new Date()), matchesUser))
    .limit(BATCH_SIZE);
  return rows.map((row) => row.keyPrefix);
}

/** Returns the prefixes that were deleted. One that fails blocks no other. */
async function deletePrefixes(
  { photoStorage, log }: ServerContext,
  keyPrefixes: string[],
): Promise<string[]> {
  const results = await Promise.allSettled(
    keyPrefixes.map((keyPrefix) => photoStorage.deleteObjects(keyPrefix)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) log.error({ err: failure.reason }, 'Photo cleanup failed');
  return keyPrefixes.filter((_, index) => results[index]?.status === 'fulfilled');
}

/** Covers all users if `userId` is omitted. Never rejects: maintenance retries what fails. */
export async function runDueCleanups(context: ServerContext, userId?: string): Promise<void> {
  const { db, log } = context;
  try {
    while (true) {
      const deletedPrefixes = await deletePrefixes(context, await listDuePrefixes(db, userId));
      if (deletedPrefixes.length === 0) return;
      await dequeueCleanups(db, deletedPrefixes);
    }
  } catch (error) {
    log.error({ err: error }, 'Photo cleanup failed');
  }
}

/** Runs the cleanup of `keyPrefix` now if it is still queued. */
export async function expediteCleanup(context: ServerContext, keyPrefix: string): Promise<void> {
  const [row] = await context.db
    .update(photoCleanups)
    .set({ dueAt: new Date() })
    .where(eq(photoCleanups.keyPrefix, keyPrefix))
    .returning();
  if (row) await runDueCleanups(context, row.userId);
}
