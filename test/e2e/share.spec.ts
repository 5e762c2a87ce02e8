import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { findColorBounds, renderSvg } from './support/images';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const MARKERS = {
  before: { top: [255, 0, 0], bottom: [128, 64, 0] },
  after: { top: [0, 255, 0], bottom: [0, 0, 255] },
};

/** A 600 × 800 photo with one square marker at (70%, 30%) and another at (30%, 75%). */
function createMarkedPhoto({ top, bottom }) {
  const shapes = `<rect width="600" height="800" fill="silver"/>
    <rect x="360" y="180" width="120" height="120" fill="rgb(${top})"/>
    <rect x="120" y="540" width="120" height="120" fill="rgb(${bottom})"/>`;
  return renderSvg(600, 800, shapes).jpeg().toBuffer();
}

test.beforeEach(async ({ app }) => {
  await app.createPair({
    file: await createMarkedPhoto(MARKERS.before),
    afterFile: await createMarkedPhoto(MARKERS.after),
  });
  await app.pressButton('Share');
});

for (const layout of ['Side by side', 'Stacked', 'Story']) {
  test(`${layout}: both photos are upright and unstretched`, async ({ app, page }) => {
    await page.getByRole('radio', { name: layout }).click();

    const image = await app.downloadFile('Share this picture');

    expect((await sharp(image).metadata()).width).toBeGreaterThanOrEqual(1080);
    for (const colors of Object.values(MARKERS)) {
      const top = await findColorBounds(image, colors.top);
      const bottom = await findColorBounds(image, colors.bottom);
      expect(top.width / top.height).toBeCloseTo(1, 1);
      expect(top.top).toBeLessThan(bottom.top);
      expect(top.left).toBeGreaterThan(bottom.left);
    }
  });
}

test('a covered part is gone from the pixels, also after a change of layout', async ({
  app,
  page,
}) => {
  const photo = page.getByTestId('share-before-photo');
  const { width, height } = await photo.boundingBox();
  await photo.click({ position: { x: width * 0.7, y: height * 0.3 } });
  await page.getByRole('radio', { name: 'Story' }).click();

  const image = await app.downloadFile('Share this picture');

  expect(await findColorBounds(image, MARKERS.before.top)).toBeNull();
  expect(await findColorBounds(image, MARKERS.before.bottom)).not.toBeNull();
});

test('a sticker can be dragged over what it has to cover', async ({ app, page }) => {
  await app.pressButton('Cover after');
  const { x, y, width, height } = await page.getByTestId('share-after-photo').boundingBox();

  await app.getButton(/^Select sticker/).hover();
  await page.mouse.down();
  await page.mouse.move(x + width * 0.3, y + height * 0.75, { steps: 40 });
  await page.mouse.up();

  expect(
    await findColorBounds(await app.downloadFile('Share this picture'), MARKERS.after.bottom),
  ).toBeNull();
});

test('the image is made offline, and has no metadata', async ({ app, context }) => {
  await context.setOffline(true);

  const { exif, xmp, iptc } = await sharp(await app.downloadFile('Share this picture')).metadata();

  expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
});

test('the date is left out unless chosen', async ({ page }) => {
  const scene = page.getByTestId('share-scene');
  await expect(scene).toHaveText('BeforeAfterSmidge');

  await page.getByRole('switch', { name: 'Show the date' }).check();

  await expect(scene).toContainText(String(new Date().getFullYear()));
});
