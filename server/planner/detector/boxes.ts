import { clampValue, type Point, type Rect, type Size } from '@/rules/geometry';

/** In fractions of the photo's width and height. */
export type Box = Rect;

export const FULL_BOX: Box = { x: 0, y: 0, width: 1, height: 1 };

export function getArea({ width, height }: Box): number {
  return width * height;
}

export function getCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** The fraction of `box` that lies inside `container`. */
export function getContainment(box: Box, container: Box): number {
  const width =
    Math.min(box.x + box.width, container.x + container.width) - Math.max(box.x, container.x);
  const height =
    Math.min(box.y + box.height, container.y + container.height) - Math.max(box.y, container.y);
  return width > 0 && height > 0 ? (width * height) / getArea(box) : 0;
}

/** Converts a box in fractions of `crop` to fractions of the photo. */
export function projectBox(box: Box, crop: Box): Box {
  return {
    x: crop.x + box.x * crop.width,
    y: crop.y + box.y * crop.height,
    width: box.width * crop.width,
    height: box.height * crop.height,
  };
}

/** `columnCount` squared overlapping boxes of `size` that cover the photo. */
export function createGrid(columnCount: number, size: number): Box[] {
  const stride = (1 - size) / (columnCount - 1);
  const offsets = Array.from({ length: columnCount }, (_, index) => index * stride);
  return offsets.flatMap((y) => offsets.map((x) => ({ x, y, width: size, height: size })));
}

/** The part of `box` inside an image, at least one pixel large, for sharp's `extract`. */
export function getPixelRegion(box: Box, { width, height }: Size) {
  const left = clampValue(Math.round(box.x * width), 0, width - 1);
  const top = clampValue(Math.round(box.y * height), 0, height - 1);
  return {
    left,
    top,
    width: clampValue(Math.round(box.width * width), 1, width - left),
    height: clampValue(Math.round(box.height * height), 1, height - top),
  };
}
