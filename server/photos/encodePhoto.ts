import sharp from 'sharp';

import { ApiError } from '@/server/http/apiError';
import { MAX_PHOTO_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS } from '@/types/limits';
import type { PhotoSize } from '@/types/session';

const MAX_UPLOAD_PIXELS = 50_000_000;
const JPEG_QUALITY = 82;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/** These settings are process-wide, so the entry point applies them. */
export function configureImageLibrary(): void {
  // Uploads are untrusted, so no other decoder may read even a header.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
  });
  // Each image is processed once, so the operation cache would only retain memory.
  sharp.cache(false);
}

function throwUnsupportedImage(): never {
  throw new ApiError('unsupported_image', 'The body is not a valid JPEG, PNG or WebP image.');
}

/** sharp converts to sRGB and strips all metadata by default. */
function encodeJpeg(image: Buffer, maxEdgePixels: number): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

export async function encodePhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  if (upload.length === 0) throwUnsupportedImage();
  // Reads only the header, so an oversized image is rejected before it is decoded.
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnsupportedImage();
  if (width * height > MAX_UPLOAD_PIXELS) {
    throw new ApiError(
      'payload_too_large',
      `The image is ${width}x${height}; the limit is ${MAX_UPLOAD_PIXELS} pixels.`,
    );
  }
  const full = await encodeJpeg(upload, MAX_PHOTO_EDGE_PIXELS).catch(throwUnsupportedImage);
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_EDGE_PIXELS) };
}
