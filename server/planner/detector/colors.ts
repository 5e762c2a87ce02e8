import sharp from 'sharp';

import { projectBox, getPixelRegion, type Box } from './boxes';

const COLOR_NAMES = ['red', 'green', 'blue'] as const;
type ColorName = (typeof COLOR_NAMES)[number];

/** The edges of a box show the background. */
const CENTER_BOX: Box = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };
const SAMPLE_EDGE_PIXELS = 8;
const MIN_COLOR_SHARE = 0.5;
const MIN_CHANNEL_VALUE = 90;

/** Names only vivid colours. Indoor light turns white, grey and brown into yellow and orange. */
function classifyPixel([red = 0, green = 0, blue = 0]: Uint8Array): ColorName | null {
  if (Math.max(red, green, blue) < MIN_CHANNEL_VALUE) return null;
  if (red > 3 * Math.max(green, blue)) return 'red';
  if (green > 1.3 * Math.max(red, blue)) return 'green';
  if (blue > 2 * red && blue >= green) return 'blue';
  return null;
}

export async function findColorName(photo: Buffer, box: Box): Promise<ColorName | undefined> {
  const image = sharp(photo);
  const pixels = await image
    .extract(getPixelRegion(projectBox(CENTER_BOX, box), await image.metadata()))
    .resize(SAMPLE_EDGE_PIXELS, SAMPLE_EDGE_PIXELS, { fit: 'fill' })
    .raw()
    .toBuffer();
  const pixelColors = Array.from({ length: SAMPLE_EDGE_PIXELS ** 2 }, (_, index) =>
    classifyPixel(pixels.subarray(index * 3)),
  );
  const minPixelCount = pixelColors.length * MIN_COLOR_SHARE;
  return COLOR_NAMES.find(
    (name) => pixelColors.filter((color) => color === name).length >= minPixelCount,
  );
}
