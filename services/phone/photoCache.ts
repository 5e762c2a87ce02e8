import { Directory, Paths } from 'expo-file-system';

import type { PhotoCache } from '@/services/interfaces/photoCache';

import { deleteIfExists } from './deleteIfExists';

/** The output directories of expo-camera, expo-image-picker and expo-image-manipulator. */
const DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

export const phonePhotoCache: PhotoCache = {
  clearCachedPhotos() {
    for (const name of DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
