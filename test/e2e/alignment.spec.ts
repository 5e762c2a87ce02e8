import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { CAMERA_FEED_PATHS, createLaunchOptions } from './support/browser';
import { expect, test } from './support/fixtures';
import { measureImageDifference } from './support/images';

const PIXEL_RATIO = 3;

test.use({
  launchOptions: createLaunchOptions(CAMERA_FEED_PATHS.grid),
  deviceScaleFactor: PIXEL_RATIO,
  contextOptions: { reducedMotion: 'reduce' },
});

const BEFORE_SIZES = {
  'portrait 3:4': { width: 900, height: 1200 },
  'portrait 9:16': { width: 675, height: 1200 },
  'landscape 4:3': { width: 1200, height: 900 },
  'landscape 16:9': { width: 1200, height: 675 },
};
const MAX_DIFFERENCE = 6;

/** An element screenshot would round outward to whole CSS pixels, and include the background. */
async function captureViewfinder(page: Page, overlayOpacity: number) {
  const { x, y, width, height } = await page.getByTestId('viewfinder').boundingBox();
  const screenshot = await page.screenshot({
    style: `[data-testid="before-overlay"] { opacity: ${overlayOpacity} !important }`,
  });
  const [left, top, right, bottom] = [x, y, x + width, y + height].map(
    (edge) => Math.round(edge) * PIXEL_RATIO,
  );
  return sharp(screenshot)
    .extract({ left, top, width: right - left, height: bottom - top })
    .toBuffer();
}

test('the comparison detects a shift of 1% of the width', async () => {
  const cropGrid = (left: number) =>
    sharp(CAMERA_FEED_PATHS.grid).extract({ left, top: 0, width: 900, height: 1200 }).toBuffer();

  const difference = await measureImageDifference(await cropGrid(0), await cropGrid(9));

  expect(difference).toBeGreaterThan(MAX_DIFFERENCE);
});

for (const [shape, size] of Object.entries(BEFORE_SIZES)) {
  test(`what lines up in the preview lines up in the saved pair: ${shape}`, async ({
    app,
    page,
  }) => {
    const before = await sharp(await readFile(CAMERA_FEED_PATHS.grid))
      .resize(size)
      .toBuffer();
    await app.createList({ file: before });
    await app.pressButton('After photo');
    await app.waitForCamera();
    const overlayImage = await captureViewfinder(page, 1);
    const previewImage = await captureViewfinder(page, 0);

    const upload = page.waitForRequest((request) => request.method() === 'PUT');
    await app.takePhoto();
    const after = (await upload).postDataBuffer();

    const { width, height } = await sharp(after).metadata();
    expect(width / height).toBeCloseTo(size.width / size.height, 2);
    expect(await measureImageDifference(overlayImage, before)).toBeLessThan(MAX_DIFFERENCE);
    expect(await measureImageDifference(previewImage, after)).toBeLessThan(MAX_DIFFERENCE);
  });
}
