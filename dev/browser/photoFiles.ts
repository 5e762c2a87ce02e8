import type { PhotoFileKey, PhotoFiles } from '@/services/interfaces/photoFiles';
import type { PhotoSize } from '@/types/session';

const objectUrlsByPath = new Map<string, string>();

function getPath({ photoId, size }: PhotoFileKey) {
  return `/${photoId}/${size}`;
}

async function readBlob(key: PhotoFileKey) {
  const response = await caches.match(getPath(key), { cacheName: key.userId });
  return response?.blob();
}

async function writeBlob(key: PhotoFileKey, blob: Blob) {
  const cache = await caches.open(key.userId);
  await cache.put(getPath(key), new Response(blob));
}

async function fetchBlob(uri: string) {
  return (await fetch(uri)).blob();
}

/** Keeps photos in the browser's Cache Storage, with one cache for each user. */
export const browserPhotoFiles: PhotoFiles = {
  async importPhoto(userId, photoId, { uri, thumbnailUri }) {
    await writeBlob({ userId, photoId, size: 'thumbnail' }, await fetchBlob(thumbnailUri));
    await writeBlob({ userId, photoId, size: 'full' }, await fetchBlob(uri));
  },
  writePhoto(key, bytes) {
    return writeBlob(key, new Blob([bytes.slice()], { type: 'image/jpeg' }));
  },
  async readPhoto(key) {
    const blob = await readBlob(key);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },
  async getPhotoUri(key) {
    const blob = await readBlob(key);
    if (!blob) return null;
    const url = objectUrlsByPath.get(getPath(key)) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(getPath(key), url);
    return url;
  },
  async listPhotos(userId) {
    const requests = await (await caches.open(userId)).keys();
    return requests.map(({ url }) => {
      const [photoId, size] = url.split('/').slice(-2) as [string, PhotoSize];
      return { userId, photoId, size };
    });
  },
  async deletePhoto(userId, photoId) {
    const cache = await caches.open(userId);
    await cache.delete(getPath({ userId, photoId, size: 'full' }));
    await cache.delete(getPath({ userId, photoId, size: 'thumbnail' }));
  },
  async deleteAllPhotos(userId) {
    await caches.delete(userId);
  },
};
