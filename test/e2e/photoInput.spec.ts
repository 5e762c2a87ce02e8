import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { createColorGrid, measureImageDifference } from './support/images';

const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };

async function captureUpload(app, buffer: Buffer, format = 'jpeg') {
  const upload = app.page.waitForRequest((request) => request.method() === 'PUT');
  await app.requestList({ file: { name: `photo.${format}`, mimeType: `image/${format}`, buffer } });
  return (await upload).postDataBuffer();
}

for (const orientation of [3, 5, 6, 8]) {
  test(`a photo with EXIF orientation ${orientation} is uploaded upright`, async ({ app }) => {
    const photo = await createColorGrid(800, 480).withMetadata({ orientation }).jpeg().toBuffer();
    const expected = await sharp(photo).autoOrient().toBuffer();

    const uploaded = await captureUpload(app, photo);

    expect(await measureImageDifference(uploaded, expected)).toBeLessThan(4);
  });
}

for (const format of ['jpeg', 'png', 'webp'] as const) {
  test(`a large ${format} is uploaded as a 1600 px JPEG without metadata`, async ({ app }) => {
    const photo = await createColorGrid(2400, 1800).withExif(GPS_EXIF).toFormat(format).toBuffer();

    const metadata = await sharp(await captureUpload(app, photo, format)).metadata();

    expect(metadata).toMatchObject({ format: 'jpeg', width: 1600, height: 1200 });
    expect(metadata.exif).toBeUndefined();
  });
}

for (const [name, mimeType] of [
  ['corrupt.jpg', 'image/jpeg'],
  ['photo.heic', 'image/heic'],
  ['notes.txt', 'text/plain'],
]) {
  test(`${name} gets a message that names the cause`, async ({ app }) => {
    await app.pressButton('Start with a photo');

    await app.pickPhoto({ name, mimeType, buffer: Buffer.from('undecodable bytes') });

    await expect(app.getText(/damaged, isn’t a photo/)).toBeVisible();
  });
}
