import sharp from 'sharp';

const GRID_CELL_PIXELS = 80;
const COMPARISON_PIXELS = 96;

export function renderSvg(width: number, height: number, content: string) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
    ),
  );
}

/** Neighboring cells differ strongly, so a shift, scale, flip or rotation changes most pixels. */
export function createColorGrid(width: number, height: number) {
  const cells = [];
  for (let row = 0; row * GRID_CELL_PIXELS < height; row += 1) {
    for (let column = 0; column * GRID_CELL_PIXELS < width; column += 1) {
      const fill = `hsl(${(column * 97 + row * 53) % 360}, 90%, ${(row + column) % 2 ? 25 : 70}%)`;
      cells.push(`<rect x="${column}" y="${row}" width="1" height="1" fill="${fill}"/>`);
    }
  }
  return renderSvg(
    width,
    height,
    `<g transform="scale(${GRID_CELL_PIXELS})">${cells.join('')}</g>`,
  );
}

/** The mean absolute channel difference, from 0 to 255, after scaling both to one size. */
export async function measureImageDifference(firstImage: Buffer, secondImage: Buffer) {
  const [first, second] = await Promise.all(
    [firstImage, secondImage].map((image) =>
      sharp(image)
        .resize(COMPARISON_PIXELS, COMPARISON_PIXELS, { fit: 'fill' })
        .removeAlpha()
        .raw()
        .toBuffer(),
    ),
  );
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  );
}

/** The bounding box of the pixels near `color`, or null if there are none. */
export async function findColorBounds(image: Buffer, color: number[]) {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  let [left, top, right, bottom] = [Infinity, Infinity, -1, -1];
  for (let index = 0; index < info.width * info.height; index += 1) {
    if (color.some((value, channel) => Math.abs(data[index * 3 + channel] - value) > 24)) continue;
    const [x, y] = [index % info.width, Math.floor(index / info.width)];
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  return right < 0 ? null : { left, top, width: right - left + 1, height: bottom - top + 1 };
}
