// jest-expo backs expo-file-system with the library's own in-memory file system.
import { Directory, File, Paths } from 'expo-file-system';

import { phonePhotoFiles } from '@/services/phone/photoFiles';

const fullKey = { userId: 'user-1', photoId: 'photo-1', size: 'full' };
const thumbnailKey = { ...fullKey, size: 'thumbnail' };
const otherUserKey = { ...fullKey, userId: 'user-2' };
const fullBytes = new Uint8Array([0xff, 0xd8, 0x00, 0x80]);
const thumbnailBytes = new Uint8Array([0xff, 0xd8]);
const userDirectory = new Directory(Paths.document, 'photos', 'user-1');

function createCacheFile(fileName, bytes) {
  const file = new File(Paths.cache, fileName);
  file.write(bytes);
  return file.uri;
}

function importPhoto(overrides = {}) {
  return phonePhotoFiles.importPhoto('user-1', 'photo-1', {
    uri: createCacheFile('full.jpg', fullBytes),
    thumbnailUri: createCacheFile('thumbnail.jpg', thumbnailBytes),
    ...overrides,
  });
}

function failNextWriteAfterOneByte() {
  const originalWrite = File.prototype.write;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    originalWrite.call(this, bytes.subarray(0, 1));
    throw new Error('ENOSPC');
  });
}

function simulateInterruptedWrite() {
  new File(userDirectory, 'write.tmp').create({ intermediates: true });
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of Paths.document.list()) entry.delete();
});

describe('importPhoto', () => {
  test('copies both sizes', async () => {
    await importPhoto();

    expect(await phonePhotoFiles.readPhoto(fullKey)).toEqual(fullBytes);
    expect(await phonePhotoFiles.readPhoto(thumbnailKey)).toEqual(thumbnailBytes);
  });

  test('leaves no file if the second copy fails', async () => {
    const thumbnailUri = new File(Paths.cache, 'missing.jpg').uri;

    await expect(importPhoto({ thumbnailUri })).rejects.toThrow('does not exist');

    expect(userDirectory.list()).toEqual([]);
  });

  test('succeeds after an interrupted write', async () => {
    simulateInterruptedWrite();

    await importPhoto();

    expect(await phonePhotoFiles.readPhoto(fullKey)).toEqual(fullBytes);
  });
});

describe('writePhoto', () => {
  test('replaces an existing file', async () => {
    await phonePhotoFiles.writePhoto(fullKey, fullBytes);
    await phonePhotoFiles.writePhoto(fullKey, thumbnailBytes);

    expect(await phonePhotoFiles.readPhoto(fullKey)).toEqual(thumbnailBytes);
  });

  test('leaves no partial file if the disk is full', async () => {
    failNextWriteAfterOneByte();

    await expect(phonePhotoFiles.writePhoto(fullKey, fullBytes)).rejects.toThrow('ENOSPC');

    expect(userDirectory.list()).toEqual([]);
  });

  test('keeps the existing file if the disk is full', async () => {
    await phonePhotoFiles.writePhoto(fullKey, fullBytes);
    failNextWriteAfterOneByte();

    await expect(phonePhotoFiles.writePhoto(fullKey, thumbnailBytes)).rejects.toThrow('ENOSPC');

    expect(await phonePhotoFiles.readPhoto(fullKey)).toEqual(fullBytes);
  });
});

test.each(['readPhoto', 'getPhotoUri'])("%s does not find another user's photo", async (method) => {
  await phonePhotoFiles.writePhoto(otherUserKey, fullBytes);

  expect(await phonePhotoFiles[method](fullKey)).toBeNull();
});

test('getPhotoUri returns a path in the document directory', async () => {
  await importPhoto();

  expect(await phonePhotoFiles.getPhotoUri(fullKey)).toBe(
    `${Paths.document.uri}photos/user-1/photo-1.full.jpg`,
  );
});

describe('listPhotos', () => {
  test('returns a key for each size', async () => {
    await importPhoto();

    expect(await phonePhotoFiles.listPhotos('user-1')).toEqual([fullKey, thumbnailKey]);
  });

  test('is empty for a user with no directory', async () => {
    expect(await phonePhotoFiles.listPhotos('user-1')).toEqual([]);
  });

  test('omits an interrupted write', async () => {
    simulateInterruptedWrite();

    expect(await phonePhotoFiles.listPhotos('user-1')).toEqual([]);
  });
});

describe('deletePhoto', () => {
  test('deletes both sizes of only that photo', async () => {
    const otherPhotoKey = { ...fullKey, photoId: 'photo-2' };
    await importPhoto();
    await phonePhotoFiles.writePhoto(otherPhotoKey, fullBytes);

    await phonePhotoFiles.deletePhoto('user-1', 'photo-1');

    expect(await phonePhotoFiles.listPhotos('user-1')).toEqual([otherPhotoKey]);
  });

  test('deletes an interrupted write', async () => {
    simulateInterruptedWrite();

    await phonePhotoFiles.deletePhoto('user-1', 'photo-1');

    expect(userDirectory.list()).toEqual([]);
  });

  test('accepts a missing photo', async () => {
    await expect(phonePhotoFiles.deletePhoto('user-1', 'photo-1')).resolves.toBeUndefined();
  });
});

test("deleteAllPhotos deletes only that user's directory", async () => {
  await importPhoto();
  await phonePhotoFiles.writePhoto(otherUserKey, fullBytes);

  await phonePhotoFiles.deleteAllPhotos('user-1');

  expect(userDirectory.exists).toBe(false);
  expect(await phonePhotoFiles.listPhotos('user-2')).toEqual([otherUserKey]);
});
