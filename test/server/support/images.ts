import sharp from 'sharp';

export function createImage(width = 64, height = 48, background = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function createJpeg(width?: number, height?: number) {
  return createImage(width, height).jpeg().toBuffer();
}

export async function readPixel(image: Buffer, left: number, top: number) {
  const [red, green, blue] = await sharp(image)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return { red, green, blue };
}
