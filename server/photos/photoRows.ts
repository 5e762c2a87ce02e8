import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '@/server/db/database';
import { photos } from '@/server/db/schema';
import type { SessionKey } from '@/server/sync/sessionRows';

import { queueCleanups } from './photoCleanup';

export type PhotoKey = SessionKey & { photoId: string };

function matchPhoto({ userId, sessionId, photoId }: PhotoKey) {
  return and(eq(photos.userId, userId), eq(photos.sessionId, sessionId), eq(photos.id, photoId));
}

/** Undefined until the photo has been uploaded. */
export async function findKeyPrefix(
  executor: QueryExecutor,
  photoKey: PhotoKey,
): Promise<string | undefined> {
  const [row] = await executor.select().from(photos).where(matchPhoto(photoKey));
  return row?.keyPrefix;
}

export function listStoredPhotos(executor: QueryExecutor, userId: string, sessionIds: string[]) {
  return executor
    .select({ id: photos.id, sessionId: photos.sessionId })
    .from(photos)
    .where(and(eq(photos.userId, userId), inArray(photos.sessionId, sessionIds)));
}

/** The objects are queued for cleanup in the same transaction, so none can be orphaned. */
async function deletePhotos(transaction: Transaction, userId: string, condition: SQL | undefined) {
  const rows = await transaction.delete(photos).where(condition).returning();
  const keyPrefixes = rows.map((row) => row.keyPrefix);
  await queueCleanups(transaction, userId, keyPrefixes);
}

export function deletePhoto(transaction: Transaction, photoKey: PhotoKey): Promise<void> {
  return deletePhotos(transaction, photoKey.userId, matchPhoto(photoKey));
}

export function deleteUserPhotos(transaction: Transaction, userId: string): Promise<void> {
  return deletePhotos(transaction, userId, eq(photos.userId, userId));
}
