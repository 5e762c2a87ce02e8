import type { PhotoKind } from '@/types/records';
import type { ShareLayout, ShareOptions, Sticker } from '@/types/share';

import { clampValue, fitAspectRatio, type Rect, type Size } from './geometry';

export const MAX_CAPTION_LENGTH = 48;

const IMAGE_WIDTHS: Record<ShareLayout, number> = { sideBySide: 1600, stacked: 1080, story: 1080 };
const STORY_HEIGHT = 1920;
/** Story viewers draw their own controls over the top and bottom edges. */
const STORY_INSET = 150;
/** How far each portrait photo of a story is moved off center, as a fraction of its height. */
const STORY_OFFSET = 0.36;
const MARGIN = 44;
const PHOTO_GAP = 20;
const ROW_HEIGHTS = { caption: 120, details: 70, mark: 110 };
const ASPECT_RATIO_RANGE = { min: 0.45, max: 2.4 };

export type ShareFrames = Size & Record<PhotoKind | 'caption' | 'details' | 'mark', Rect>;

/** The frames of both photos, with the before photo at the origin. */
type PairArrangement = { photoSize: Size; afterX: number; afterY: number };

function arrangeInRow(aspectRatio: number, bounds: Size, offset = 0): PairArrangement {
  const cell = { width: (bounds.width - PHOTO_GAP) / 2, height: bounds.height / (1 + 2 * offset) };
  const photoSize = fitAspectRatio(aspectRatio, cell);
  return { photoSize, afterX: photoSize.width + PHOTO_GAP, afterY: 2 * offset * photoSize.height };
}

function arrangeInColumn(aspectRatio: number, bounds: Size): PairArrangement {
  const photoSize = fitAspectRatio(aspectRatio, {
    ...bounds,
    height: (bounds.height - PHOTO_GAP) / 2,
  });
  return { photoSize, afterX: 0, afterY: photoSize.height + PHOTO_GAP };
}

function arrangePair(layout: ShareLayout, aspectRatio: number, textHeight: number) {
  const width = IMAGE_WIDTHS[layout] - 2 * MARGIN;
  if (layout === 'sideBySide') return arrangeInRow(aspectRatio, { width, height: Infinity });
  if (layout === 'stacked') return arrangeInColumn(aspectRatio, { width, height: Infinity });

  const bounds = { width, height: STORY_HEIGHT - 2 * STORY_INSET - textHeight };
  return aspectRatio < 1
    ? arrangeInRow(aspectRatio, bounds, STORY_OFFSET)
    : arrangeInColumn(aspectRatio, bounds);
}

/** From top to bottom: the caption, the photos, the details and the mark. Empty text has no height. */
export function getShareFrames(
  photoAspectRatio: number,
  { layout, caption, details }: Omit<ShareOptions, 'stickers'>,
): ShareFrames {
  const captionHeight = caption ? ROW_HEIGHTS.caption : 0;
  const detailsHeight = details ? ROW_HEIGHTS.details : 0;
  const textHeight = captionHeight + detailsHeight + ROW_HEIGHTS.mark;
  const aspectRatio = clampValue(photoAspectRatio, ASPECT_RATIO_RANGE.min, ASPECT_RATIO_RANGE.max);
  const { photoSize, afterX, afterY } = arrangePair(layout, aspectRatio, textHeight);

  const width = IMAGE_WIDTHS[layout];
  const contentHeight = afterY + photoSize.height + textHeight;
  const height = layout === 'story' ? STORY_HEIGHT : Math.round(MARGIN + contentHeight);
  const contentTop = layout === 'story' ? (height - contentHeight) / 2 : MARGIN;
  const pairLeft = (width - afterX - photoSize.width) / 2;
  const pairTop = contentTop + captionHeight;
  const pairBottom = pairTop + afterY + photoSize.height;
  const textColumn = { x: MARGIN, width: width - 2 * MARGIN };
  return {
    width,
    height,
    caption: { ...textColumn, y: contentTop - MARGIN / 2, height: captionHeight },
    before: { ...photoSize, x: pairLeft, y: pairTop },
    after: { ...photoSize, x: pairLeft + afterX, y: pairTop + afterY },
    details: { ...textColumn, y: pairBottom + PHOTO_GAP / 2, height: detailsHeight },
    mark: { ...textColumn, y: pairBottom + detailsHeight, height: ROW_HEIGHTS.mark },
  };
}

/** A sticker at the edge is moved inwards, so it never leaves its photo. */
export function getStickerFrame(sticker: Sticker, photoFrame: Rect): Rect {
  const edge = sticker.size * Math.min(photoFrame.width, photoFrame.height);
  return {
    x:
      photoFrame.x +
      clampValue(sticker.x * photoFrame.width - edge / 2, 0, photoFrame.width - edge),
    y:
      photoFrame.y +
      clampValue(sticker.y * photoFrame.height - edge / 2, 0, photoFrame.height - edge),
    width: edge,
    height: edge,
  };
}
