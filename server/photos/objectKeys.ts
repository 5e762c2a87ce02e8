import { randomUUID } from 'node:crypto';

import type { PhotoSize } from '@/types/session';

/** Unique per upload attempt, so the cleanup of one attempt never deletes another's objects. */
export function generateKeyPrefix(userId: string): string {
  return `${userId}/${randomUUID()}`;
}

export function getObjectKey(keyPrefix: string, size: PhotoSize): string {
  return `${keyPrefix}/${size}.jpg`;
}
