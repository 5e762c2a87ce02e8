import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { describePhotoError } from '@/components/capture/describePhotoError';
import { useActions } from '@/context/StoreContext';
import { preparePhoto } from '@/services/preparePhoto';
import type { SourcePhoto } from '@/types/session';

/** Compresses the photo while the user chooses a level, and stores it in case the app is killed. */
export function usePreparedDraft(source: SourcePhoto, tags: string[]) {
  const navigation = useNavigation();
  const { savePhotoDraft, discardPhotoDraft } = useActions();
  const [draft] = useState(() => ({ photoPromise: preparePhoto(source), tags }));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    let isDiscarded = false;
    draft.photoPromise
      .then((photo) => (isDiscarded ? undefined : savePhotoDraft(photo, draft.tags)))
      .catch((error) => setErrorMessage(describePhotoError(error)));

    return navigation.addListener('beforeRemove', () => {
      isDiscarded = true;
      void discardPhotoDraft();
    });
  }, [discardPhotoDraft, draft, navigation, savePhotoDraft]);

  return { photoPromise: draft.photoPromise, errorMessage };
}
