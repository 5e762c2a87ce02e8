import type { PhotoDraft } from '@/types/session';

import type { DraftActions } from './actions';
import type { StoreContext } from './dependencies';
import type { Replica } from './replica/replica';
import type { SessionEditor } from './sessionEditor';

export function createDraftActions(
  { photoFiles, createUuid }: StoreContext,
  { getRuntime, requireRuntime }: SessionEditor,
): DraftActions {
  async function replaceDraft(replica: Replica, photoDraft: PhotoDraft | null) {
    const previous = replica.entries.draft.photoDraft;
    replica.updateEntry('draft', { photoDraft });
    if (previous) await photoFiles.deletePhoto(replica.userId, previous.photoId);
  }

  return {
    async savePhotoDraft(photo, tags) {
      const { replica } = requireRuntime();
      const photoId = createUuid();
      await replica.runExclusive(async () => {
        await photoFiles.importPhoto(replica.userId, photoId, photo);
        await replaceDraft(replica, { photoId, cameraZoom: photo.cameraZoom, tags });
      });
    },

    async resolvePhotoDraftUri() {
      const { userId, entries } = requireRuntime().replica;
      const { photoDraft } = entries.draft;
      return (
        photoDraft && photoFiles.getPhotoUri({ userId, photoId: photoDraft.photoId, size: 'full' })
      );
    },

    async discardPhotoDraft() {
      const replica = getRuntime()?.replica;
      await replica?.runExclusive(() => replaceDraft(replica, null));
    },
  };
}
