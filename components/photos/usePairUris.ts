import { useSession } from '@/context/SessionContext';
import type { PhotoKind } from '@/types/records';

import { usePhotoUri } from './usePhotoUri';

export const PAIR_UNAVAILABLE_MESSAGE =
  'These photos haven’t reached this phone yet. They will once you’re online.';

/** The session's full-size photos. Undefined while loading, and null if either is unavailable. */
export function usePairUris(): Record<PhotoKind, string> | null | undefined {
  const { id, beforePhoto, afterPhoto } = useSession();
  const before = usePhotoUri(id, beforePhoto.photoId, 'full');
  const after = usePhotoUri(id, (afterPhoto ?? beforePhoto).photoId, 'full');
  if (!afterPhoto || before === null || after === null) return null;
  return before && after ? { before, after } : undefined;
}
