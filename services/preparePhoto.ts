import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import { getAspectRatio, getCenterCrop, limitLongEdge, type Size } from '@/rules/geometry';
import { MAX_PHOTO_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS } from '@/types/limits';
import type { PreparedPhoto, SourcePhoto } from '@/types/session';

const JPEG_QUALITY = 0.8;

/** The photo is turned clockwise by `rotationDegrees`, then center-cropped to `aspectRatio`. */
export type PhotoFraming = { rotationDegrees?: number; aspectRatio?: number };

export class UndecodablePhotoError extends Error {
  override name = 'UndecodablePhotoError';
}

/** The size after the EXIF orientation is applied, which the manipulator does on load. */
async function readUprightSize(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync().catch((cause: unknown) => {
    throw new UndecodablePhotoError('The source file is not a decodable image.', { cause });
  });
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

async function saveResized(context: ImageManipulatorContext, size: Size) {
  const image = await context.resize(size).renderAsync();
  return image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
}

/** Re-encoding from pixels drops all metadata. */
export async function preparePhoto(
  source: SourcePhoto,
  { rotationDegrees = 0, aspectRatio }: PhotoFraming = {},
): Promise<PreparedPhoto> {
  const context = ImageManipulator.manipulate(source.uri);
  try {
    if (rotationDegrees !== 0) context.rotate(rotationDegrees);
    const sourceSize = await readUprightSize(context);
    const { x, y, ...cropSize } = getCenterCrop(
      sourceSize,
      aspectRatio ?? getAspectRatio(sourceSize),
    );
    context.crop({ originX: x, originY: y, ...cropSize });

    const size = limitLongEdge(cropSize, MAX_PHOTO_EDGE_PIXELS);
    const full = await saveResized(context, size);
    const thumbnail = await saveResized(context, limitLongEdge(size, THUMBNAIL_EDGE_PIXELS));
    return { ...size, uri: full.uri, thumbnailUri: thumbnail.uri, cameraZoom: source.cameraZoom };
  } finally {
    context.release();
  }
}
