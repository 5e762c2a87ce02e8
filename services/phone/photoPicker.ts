import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '@/services/interfaces/photoPicker';

/** The system picker needs no permission to read the library. */
export const phonePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const result = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
    return result.assets?.[0]?.uri ?? null;
  },
};
