import { useEffect, useState } from 'react';

import { describePhotoError } from '@/components/capture/describePhotoError';
import { preparePhoto } from '@/services/preparePhoto';
import type { SourcePhoto } from '@/types/session';

/** Compresses the photo while the user chooses a level. */
export function usePreparedDraft(source: SourcePhoto) {
  const [photoPromise] = useState(() => preparePhoto(source));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    photoPromise.catch((error) => setErrorMessage(describePhotoError(error)));
  }, [photoPromise]);

  return { photoPromise, errorMessage };
}
