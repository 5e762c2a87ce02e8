import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '@/services/interfaces/photoLibrary';

const WRITE_ONLY = true;

export const phonePhotoLibrary: PhotoLibrary = {
  async savePhotos(uris) {
    const { granted } = await requestPermissionsAsync(WRITE_ONLY, []);
    if (!granted) return false;
    for (const uri of uris) await Asset.create(uri);
    return true;
  },
};
