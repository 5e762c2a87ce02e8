import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { phonePhotoLibrary } from '@/services/phone/photoLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('photos are saved with write-only permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  await phonePhotoLibrary.savePhotos(['file:///before.jpg', 'file:///after.jpg']);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create.mock.calls).toEqual([['file:///before.jpg'], ['file:///after.jpg']]);
});

test('nothing is saved if permission is refused', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await phonePhotoLibrary.savePhotos(['file:///before.jpg'])).toBe(false);
  expect(Asset.create).not.toHaveBeenCalled();
});
