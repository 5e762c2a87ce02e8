import type { ServerContext } from '@/server/context';
import type { PhotoSize } from '@/types/session';

import { getObjectKey } from './objectKeys';
import { findKeyPrefix, type PhotoKey } from './photoRows';

/** Resolves to null if the photo is not stored. */
export async function readPhoto(
  { db, photoStorage }: ServerContext,
  photoKey: PhotoKey,
  size: PhotoSize,
): Promise<Buffer | null> {
  const keyPrefix = await findKeyPrefix(db, photoKey);
  return keyPrefix ? photoStorage.getObject(getObjectKey(keyPrefix, size)) : null;
}
