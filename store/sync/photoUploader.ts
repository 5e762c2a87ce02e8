import { hasErrorCode } from '@/services/api/apiError';
import { markAllDirty, setPhotoUploaded } from '@/store/replica/sessionChanges';

import { createSingleFlight } from './singleFlight';
import type { SyncContext } from './syncContext';
import { runTransfers } from './transfers';

/** `no_file`: another device took the photo. `rejected`: the server will never accept the file. */
type UploadResult = 'uploaded' | 'no_file' | 'rejected';

export type PhotoUploader = ReturnType<typeof createPhotoUploader>;

/** Uploads each photo that the server lacks and this device has. */
export function createPhotoUploader({ replica, api, photoFiles }: SyncContext) {
  const { catalog, userId } = replica;
  const runOnce = createSingleFlight<UploadResult>();
  const rejectedPhotoIds = new Set<string>();

  async function sendPhoto(sessionId: string, photoId: string): Promise<UploadResult> {
    if (!catalog.getRow(sessionId)?.pendingPhotoIds.includes(photoId)) return 'uploaded';
    if (rejectedPhotoIds.has(photoId)) return 'rejected';
    const bytes = await photoFiles.readPhoto({ userId, photoId, size: 'full' });
    if (!bytes) return 'no_file';
    try {
      await api.uploadPhoto(sessionId, photoId, bytes);
    } catch (error) {
      if (hasErrorCode(error, 'unsupported_image', 'payload_too_large')) {
        rejectedPhotoIds.add(photoId);
        return 'rejected';
      }
      // The server lacks the photo's record, so the session is pushed again before the retry.
      if (hasErrorCode(error, 'not_found')) await replica.updateSessions([sessionId], markAllDirty);
      throw error;
    }
    await replica.updateSessions([sessionId], (session) =>
      setPhotoUploaded(session, photoId, true),
    );
    return 'uploaded';
  }

  function uploadPhoto(sessionId: string, photoId: string): Promise<UploadResult> {
    return runOnce(photoId, () => sendPhoto(sessionId, photoId));
  }

  function uploadPendingPhotos(): Promise<void> {
    const transfers = catalog
      .listPendingRows()
      // The server refuses a photo until its record has been pushed.
      .filter((row) => !row.isDirty)
      .flatMap((row) => row.pendingPhotoIds.map((photoId) => () => uploadPhoto(row.id, photoId)));
    return runTransfers(transfers);
  }

  return { uploadPhoto, uploadPendingPhotos };
}
