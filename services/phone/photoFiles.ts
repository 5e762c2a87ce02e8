import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFileKey, PhotoFiles } from '@/services/interfaces/photoFiles';

import { deleteIfExists } from './deleteIfExists';

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'photos', userId);
}

function getPhotoFile({ userId, photoId, size }: PhotoFileKey): File {
  return new File(getUserDirectory(userId), `${photoId}.${size}.jpg`);
}

// Writes are synchronous, so they can share one path, and a kill leaves at most one partial file.
function getTemporaryFile(userId: string): File {
  return new File(getUserDirectory(userId), 'write.tmp');
}

function parseFileName(userId: string, fileName: string): PhotoFileKey | null {
  const [photoId, size] = fileName.split('.');
  return photoId && (size === 'full' || size === 'thumbnail') ? { userId, photoId, size } : null;
}

/** Renames the finished file to the path of `key`, so a reader never sees a partial JPEG. */
function writeAtomically(key: PhotoFileKey, writeContent: (temporaryFile: File) => void): void {
  getUserDirectory(key.userId).create({ intermediates: true, idempotent: true });
  const temporaryFile = getTemporaryFile(key.userId);
  try {
    writeContent(temporaryFile);
    temporaryFile.moveSync(getPhotoFile(key), { overwrite: true });
  } catch (error) {
    deleteIfExists(temporaryFile);
    throw error;
  }
}

function copyAtomically(sourceUri: string, key: PhotoFileKey): void {
  writeAtomically(key, (file) => new File(sourceUri).copySync(file, { overwrite: true }));
}

async function deletePhoto(userId: string, photoId: string): Promise<void> {
  deleteIfExists(getPhotoFile({ userId, photoId, size: 'full' }));
  deleteIfExists(getPhotoFile({ userId, photoId, size: 'thumbnail' }));
  // An interrupted write may have left part of this photo there.
  deleteIfExists(getTemporaryFile(userId));
}

export const phonePhotoFiles: PhotoFiles = {
  async importPhoto(userId, photoId, photo) {
    try {
      copyAtomically(photo.uri, { userId, photoId, size: 'full' });
      copyAtomically(photo.thumbnailUri, { userId, photoId, size: 'thumbnail' });
    } catch (error) {
      await deletePhoto(userId, photoId);
      throw error;
    }
  },

  async writePhoto(key, bytes) {
    writeAtomically(key, (file) => file.write(bytes));
  },

  async readPhoto(key) {
    const file = getPhotoFile(key);
    return file.exists ? file.bytes() : null;
  },

  async getPhotoUri(key) {
    const file = getPhotoFile(key);
    return file.exists ? file.uri : null;
  },

  async listPhotos(userId) {
    const directory = getUserDirectory(userId);
    if (!directory.exists) return [];
    return directory
      .list()
      .map((entry) => parseFileName(userId, entry.name))
      .filter((key) => key !== null);
  },

  deletePhoto,

  async deleteAllPhotos(userId) {
    deleteIfExists(getUserDirectory(userId));
  },
};
