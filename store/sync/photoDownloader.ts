import { hasErrorCode } from '@/services/api/apiError';
import { compareNewestFirst, listSummaryPhotoIds } from '@/store/replica/sessionCatalog';
import type { PhotoSize, SessionSummary } from '@/types/session';

import { createSingleFlight } from './singleFlight';
import type { SyncContext } from './syncContext';
import { runTransfers } from './transfers';

const SIZES_IN_DOWNLOAD_ORDER: PhotoSize[] = ['thumbnail', 'full'];

/** Fetches the photos that other devices took, and keeps them for offline use. */
export function createPhotoDownloader({ replica, api, photoFiles, state }: SyncContext) {
  const { catalog, userId } = replica;
  const runOnce = createSingleFlight<void>();
  const queuedSessionIds = new Set<string>();

  async function fetchPhoto(sessionId: string, photoId: string, size: PhotoSize): Promise<void> {
    const key = { userId, photoId, size };
    if (await photoFiles.getPhotoUri(key)) return;
    try {
      const bytes = await api.downloadPhoto(sessionId, photoId, size);
      await replica.runExclusive(async () => {
        // The photo may have been deleted or retaken during the download.
        if (!catalog.hasPhoto(sessionId, photoId)) return;
        await photoFiles.writePhoto(key, bytes);
        state.setState((previous) => ({ photoDownloadCount: previous.photoDownloadCount + 1 }));
      });
    } catch (error) {
      // If the photo is uploaded later, the pull that says so queues its session again.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }

  /** Has no effect if the file is already on this device, or the server lacks it. */
  function downloadPhoto(sessionId: string, photoId: string, size: PhotoSize): Promise<void> {
    return runOnce(`${photoId}:${size}`, () => fetchPhoto(sessionId, photoId, size));
  }

  function queueSessions(sessionIds: string[]): void {
    for (const sessionId of sessionIds) queuedSessionIds.add(sessionId);
  }

  function listTransfers(summary: SessionSummary, size: PhotoSize) {
    return listSummaryPhotoIds(summary)
      .filter((photoId) => !catalog.getRow(summary.id)?.pendingPhotoIds.includes(photoId))
      .map((photoId) => () => downloadPhoto(summary.id, photoId, size));
  }

  async function downloadQueuedPhotos(): Promise<void> {
    const sessionIds = [...queuedSessionIds];
    queuedSessionIds.clear();
    const summaries = sessionIds
      .flatMap((sessionId) => catalog.getRow(sessionId)?.summary ?? [])
      .sort(compareNewestFirst);
    const transfers = SIZES_IN_DOWNLOAD_ORDER.flatMap((size) =>
      summaries.flatMap((summary) => listTransfers(summary, size)),
    );
    try {
      await runTransfers(transfers);
    } catch (error) {
      queueSessions(sessionIds);
      throw error;
    }
  }

  return { downloadPhoto, queueSessions, downloadQueuedPhotos };
}
