import { useServices } from '@/context/ServicesContext';
import { useActions } from '@/context/StoreContext';
import { preparePhoto, type PhotoFraming } from '@/services/preparePhoto';
import type { PhotoKind } from '@/types/records';
import type { SourcePhoto } from '@/types/session';

export function useSavePhoto() {
  const actions = useActions();
  const { photoCache } = useServices();

  return async function savePhoto(
    sessionId: string,
    kind: PhotoKind,
    source: SourcePhoto,
    framing?: PhotoFraming,
  ) {
    await actions.savePhoto(sessionId, kind, await preparePhoto(source, framing));
    photoCache.clearCachedPhotos();
  };
}
