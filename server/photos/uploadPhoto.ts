import { addMinutes } from 'date-fns/addMinutes';

import { listPhotoIds } from '@/rules/records';
import { runWithUserLock } from '@/server/accounts/userLock';
import type { ServerContext } from '@/server/context';
import type { Database, QueryExecutor } from '@/server/db/database';
import { photos } from '@/server/db/schema';
import { ApiError } from '@/server/http/apiError';
import { getLiveSession, markSessionChanged } from '@/server/sync/sessionRows';

import { encodePhoto } from './encodePhoto';
import { generateKeyPrefix, getObjectKey } from './objectKeys';
import { dequeueCleanups, expediteCleanup, queueCleanups } from './photoCleanup';
import { findKeyPrefix, type PhotoKey } from './photoRows';

// Far above the storage timeouts, so maintenance never deletes an upload in progress.
const UNCOMMITTED_UPLOAD_LIFETIME_MINUTES = 15;

async function requirePhotoRecord(executor: QueryExecutor, photoKey: PhotoKey): Promise<void> {
  const { records } = await getLiveSession(executor, photoKey);
  if (!listPhotoIds(records).includes(photoKey.photoId)) {
    throw new ApiError('not_found', 'No synced photo record of the session references photoId.');
  }
}

function commitUpload(db: Database, photoKey: PhotoKey, keyPrefix: string): Promise<void> {
  const { userId, sessionId, photoId } = photoKey;
  return runWithUserLock(db, userId, async (transaction, user) => {
    // The session may have been deleted, or the photo retaken, during the upload.
    await requirePhotoRecord(transaction, photoKey);
    if (await findKeyPrefix(transaction, photoKey)) return;

    await transaction.insert(photos).values({ userId, sessionId, id: photoId, keyPrefix });
    await dequeueCleanups(transaction, [keyPrefix]);
    await markSessionChanged(transaction, user, sessionId);
  });
}

/** Idempotent: the first committed upload of a `photoId` is kept. */
export async function uploadPhoto(
  context: ServerContext,
  photoKey: PhotoKey,
  upload: Buffer,
): Promise<void> {
  const { db, photoStorage } = context;
  await requirePhotoRecord(db, photoKey);
  if (await findKeyPrefix(db, photoKey)) return;
  await context.rateLimiter.consumeRequest('uploadsPerUser', photoKey.userId);
  const { full, thumbnail } = await encodePhoto(upload);

  // Cleanup is queued before the write and dequeued by the commit, so a crash leaves no orphan.
  const keyPrefix = generateKeyPrefix(photoKey.userId);
  const dueAt = addMinutes(new Date(), UNCOMMITTED_UPLOAD_LIFETIME_MINUTES);
  await queueCleanups(db, photoKey.userId, [keyPrefix], dueAt);
  try {
    await photoStorage.putObject(getObjectKey(keyPrefix, 'full'), full);
    await photoStorage.putObject(getObjectKey(keyPrefix, 'thumbnail'), thumbnail);
    await commitUpload(db, photoKey, keyPrefix);
  } finally {
    await expediteCleanup(context, keyPrefix);
  }
}
