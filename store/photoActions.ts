import { setPhoto } from '@/rules/edits/sessionEdits';

import type { PhotoActions } from './actions';
import type { StoreContext } from './dependencies';
import type { SessionEditor } from './sessionEditor';

export function createPhotoActions(
  { photoFiles }: StoreContext,
  { getRuntime, requireRuntime, editSessionWithPhoto }: SessionEditor,
): PhotoActions {
  return {
    async savePhoto(sessionId, kind, preparedPhoto) {
      const { replica, engine } = requireRuntime();
      await replica.loadIndex();
      // Another device may have deleted the session while the camera was open.
      if (!replica.catalog.getRow(sessionId)?.summary) return;
      await editSessionWithPhoto(sessionId, preparedPhoto, (photo) => setPhoto(kind, photo));
      engine.startPlanIfDue(sessionId);
    },

    async resolvePhotoUri(sessionId, photoId, size) {
      const runtime = getRuntime();
      if (!runtime) return null;
      const key = { userId: runtime.replica.userId, photoId, size };
      const uri = await photoFiles.getPhotoUri(key);
      if (uri) return uri;
      // The background download retries a failure, and reports it if it is unexpected.
      await runtime.engine.downloadPhoto(sessionId, photoId, size).catch(() => undefined);
      return photoFiles.getPhotoUri(key);
    },
  };
}
