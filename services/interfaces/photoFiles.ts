import type { PhotoSize, PreparedPhoto } from '@/types/session';

export type PhotoFileKey = { userId: string; photoId: string; size: PhotoSize };

/** JPEG files in the app's private storage. Paths derive from the key and are never stored. */
export interface PhotoFiles {
  /** Copies both sizes from the cache. Rejects if the disk is full, leaving no partial file. */
  importPhoto(userId: string, photoId: string, photo: PreparedPhoto): Promise<void>;
  writePhoto(key: PhotoFileKey, bytes: Uint8Array): Promise<void>;
  readPhoto(key: PhotoFileKey): Promise<Uint8Array | null>;
  /** A URI for an image view, or null if the file is not on this device. */
  getPhotoUri(key: PhotoFileKey): Promise<string | null>;
  listPhotos(userId: string): Promise<PhotoFileKey[]>;
  /** Deletes both sizes. A missing file is not an error. */
  deletePhoto(userId: string, photoId: string): Promise<void>;
  deleteAllPhotos(userId: string): Promise<void>;
}
