import { useEffect, useState } from 'react';

import { useAppStore } from '@/context/StoreContext';
import type { PhotoSize } from '@/types/session';

/** Undefined while loading, and null while the photo is neither on this device nor downloadable. */
export function usePhotoUri(sessionId: string, photoId: string, size: PhotoSize) {
  const { state, actions } = useAppStore();
  const [result, setResult] = useState<{ photoId: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    let unsubscribe: (() => void) | undefined;

    async function resolveUri() {
      unsubscribe?.();
      const uri = await actions.resolvePhotoUri(sessionId, photoId, size);
      if (!isCurrent) return;
      setResult({ photoId, uri });
      if (uri !== null) return;
      unsubscribe = state.subscribe((current, previous) => {
        if (current.photoDownloadCount !== previous.photoDownloadCount) void resolveUri();
      });
    }

    void resolveUri();
    return () => {
      isCurrent = false;
      unsubscribe?.();
    };
  }, [actions, photoId, sessionId, size, state]);

  // A recycled list cell still holds the result for its previous photo.
  return result?.photoId === photoId ? result.uri : undefined;
}
