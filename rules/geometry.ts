export type Size = { width: number; height: number };
export type Point = { x: number; y: number };
export type Rect = Point & Size;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getAspectRatio({ width, height }: Size): number {
  return width / height;
}

/** The largest size with `aspectRatio` that fits in `bounds`. */
export function fitAspectRatio(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

function roundSize({ width, height }: Size): Size {
  return { width: Math.max(Math.round(width), 1), height: Math.max(Math.round(height), 1) };
}

/** Scales down, never up, to whole pixels. */
export function limitLongEdge(size: Size, maxEdge: number): Size {
  const scale = Math.min(maxEdge / Math.max(size.width, size.height), 1);
  return roundSize({ width: size.width * scale, height: size.height * scale });
}

/** The pixels of an image that a view with `aspectRatio` shows when the image covers it. */
export function getCenterCrop(size: Size, aspectRatio: number): Rect {
  const crop = roundSize(fitAspectRatio(aspectRatio, size));
  return {
    x: Math.floor((size.width - crop.width) / 2),
    y: Math.floor((size.height - crop.height) / 2),
    ...crop,
  };
}
