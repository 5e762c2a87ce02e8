import { listSummaryPhotoIds } from '@/store/replica/sessionCatalog';

import type { SyncContext } from './syncContext';

/**
 * Compares the photo files with the sessions. Deletes the files that a kill left without a
 * session, and resolves with the ids of the sessions that lack a file. Resolves null during a
 * resync, when a file may be the only copy of a photo whose record has yet to return.
 */
export async function auditPhotoFiles({
  replica,
  photoFiles,
}: SyncContext): Promise<string[] | null> {
  const files = await photoFiles.listPhotos(replica.userId);
  const fileKeys = new Set(files.map(({ photoId, size }) => `${photoId}:${size}`));
  const hasBothSizes = (photoId: string) =>
    fileKeys.has(`${photoId}:full`) && fileKeys.has(`${photoId}:thumbnail`);

  return replica.runExclusive(async () => {
    const { isResyncRequired, isPullComplete } = replica.entries.sync;
    if (isResyncRequired || !isPullComplete) return null;

    const summaries = replica.catalog.listSummaries();
    const referencedIds = new Set(summaries.flatMap(listSummaryPhotoIds));
    const { photoDraft } = replica.entries.draft;
    if (photoDraft) referencedIds.add(photoDraft.photoId);
    const orphans = files.filter(({ photoId }) => !referencedIds.has(photoId));
    for (const { userId, photoId } of orphans) await photoFiles.deletePhoto(userId, photoId);
    return summaries
      .filter((summary) => !listSummaryPhotoIds(summary).every(hasBothSizes))
      .map((summary) => summary.id);
  });
}
