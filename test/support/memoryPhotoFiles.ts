import type { PhotoFileKey, PhotoFiles } from '@/services/interfaces/photoFiles';
import type { PreparedPhoto } from '@/types/session';

/** A valid JPEG of 8 by 6 pixels in one colour. */
const SAMPLE_JPEG_URI =
  'data:image/jpeg;base64,/9j/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////2wBDAVVaWnhpeOuCguv/////////////////////////////////////////////////////////////////////////wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAv/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKAEL//Z';

export const SAMPLE_PHOTO: PreparedPhoto = {
  uri: SAMPLE_JPEG_URI,
  thumbnailUri: SAMPLE_JPEG_URI,
  width: 8,
  height: 6,
  cameraZoom: 0,
};

function getFileUri({ userId, photoId, size }: PhotoFileKey) {
  return `file:///photos/${userId}/${photoId}-${size}.jpg`;
}

/** A `data:` URI yields its own bytes, and any other URI the sample JPEG. */
function readSourceBytes(uri: string) {
  const dataUri = uri.startsWith('data:') ? uri : SAMPLE_JPEG_URI;
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

export function createMemoryPhotoFiles() {
  const files = new Map<string, { key: PhotoFileKey; bytes: Uint8Array }>();

  async function writePhoto(key: PhotoFileKey, bytes: Uint8Array) {
    files.set(getFileUri(key), { key, bytes });
  }

  function deleteFiles(shouldDelete: (key: PhotoFileKey) => boolean) {
    for (const [uri, { key }] of files) if (shouldDelete(key)) files.delete(uri);
  }

  const photoFiles: PhotoFiles = {
    writePhoto,
    async importPhoto(userId, photoId, photo) {
      await writePhoto({ userId, photoId, size: 'full' }, readSourceBytes(photo.uri));
      await writePhoto({ userId, photoId, size: 'thumbnail' }, readSourceBytes(photo.thumbnailUri));
    },
    readPhoto: async (key) => files.get(getFileUri(key))?.bytes ?? null,
    getPhotoUri: async (key) => (files.has(getFileUri(key)) ? getFileUri(key) : null),
    listPhotos: async (userId) =>
      [...files.values()].map(({ key }) => key).filter((key) => key.userId === userId),
    deletePhoto: async (userId, photoId) =>
      deleteFiles((key) => key.userId === userId && key.photoId === photoId),
    deleteAllPhotos: async (userId) => deleteFiles((key) => key.userId === userId),
  };
  return { ...photoFiles, files };
}
