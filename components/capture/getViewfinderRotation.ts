import type { CameraCapturedPicture } from 'expo-camera';

/** The EXIF orientations of a back camera's picture when the phone is on its left or right side. */
const DEGREES_BY_EXIF_ORIENTATION: Record<number, number> = { 1: 90, 3: 270 };

/**
 * The clockwise degrees that turn `picture` to match a portrait viewfinder. The camera orients
 * pictures by gravity even in a portrait-only app, and a phone aimed at the floor can read as sideways.
 */
export function getViewfinderRotation({ width, height, exif }: CameraCapturedPicture): number {
  // Some Android cameras rotate the pixels themselves, and report orientation 1 when upright.
  if (height > width) return 0;
  return DEGREES_BY_EXIF_ORIENTATION[exif?.Orientation] ?? 0;
}
