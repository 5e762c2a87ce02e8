import { File, Paths } from 'expo-file-system';

import { phonePhotoCache } from '@/services/phone/photoCache';

test('only the photo libraries’ cache directories are cleared', () => {
  const files = ['Camera', 'ImagePicker', 'other'].map(
    (name) => new File(Paths.cache, name, 'file.jpg'),
  );
  files.forEach((file) => file.create({ intermediates: true }));

  phonePhotoCache.clearCachedPhotos();

  expect(files.map((file) => file.exists)).toEqual([false, false, true]);
});
