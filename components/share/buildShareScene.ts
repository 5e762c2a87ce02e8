import tuftImage from '@/assets/images/tuft.png';
import { BRAND_COLORS, CONFETTI_COLORS } from '@/components/ui/theme';
import type { Rect, Size } from '@/rules/geometry';
import { getStickerFrame, type ShareFrames } from '@/rules/shareLayout';
import type { PhotoKind } from '@/types/records';
import type { ShareElement, ShareOptions, ShareScene } from '@/types/share';

/** The average width of a Nunito ExtraBold character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.56;
const CONFETTI_SIZES = [
  { width: 20, height: 20 },
  { width: 36, height: 16 },
  { width: 16, height: 32 },
];

function createText(text: string, frame: Rect, maxFontSize: number, color: string): ShareElement[] {
  if (!text) return [];
  const fontSize = Math.min(maxFontSize, frame.width / (text.length * CHARACTER_WIDTH));
  return [{ type: 'text', text, frame, fontSize, color }];
}

function createLabelledPhoto(uri: string, label: string, frame: Rect): ShareElement[] {
  const labelFrame = { x: frame.x + 20, y: frame.y + 20, width: 160, height: 62 };
  return [
    { type: 'image', source: uri, frame, radius: 24 },
    { type: 'box', frame: labelFrame, radius: 14, color: BRAND_COLORS.white },
    ...createText(label, labelFrame, 36, BRAND_COLORS.navy),
  ];
}

function createSticker(frame: Rect): ShareElement[] {
  return [
    { type: 'box', frame, radius: frame.width * 0.12, color: BRAND_COLORS.navyTrack },
    { type: 'image', source: tuftImage, frame, radius: 0 },
  ];
}

function createMark({ x, y, width, height }: Rect): ShareElement[] {
  const left = x + width / 2 - 108;
  const imageFrame = { x: left, y: y + height / 2 - 36, width: 68, height: 68 };
  return [
    { type: 'image', source: tuftImage, frame: imageFrame, radius: 0 },
    ...createText('Smidge', { x: left + 70, y, width: 146, height }, 38, BRAND_COLORS.white),
  ];
}

/** Fills a story's empty space. The two irrational steps scatter the pieces evenly. */
function createConfetti({ width, height, caption, details, mark }: ShareFrames): ShareElement[] {
  const pieces = Array.from({ length: 70 }, (_, index): ShareElement => {
    const size = CONFETTI_SIZES[index % CONFETTI_SIZES.length] as Size;
    const position = { x: ((index * 0.7549) % 1) * width, y: ((index * 0.5698) % 1) * height };
    const color = CONFETTI_COLORS[index % CONFETTI_COLORS.length] as string;
    return { type: 'box', frame: { ...position, ...size }, radius: 10, color };
  });
  const textRows = [caption, details, mark].filter((row) => row.height > 0);
  return pieces.filter(({ frame }) =>
    textRows.every((row) => frame.y + frame.height < row.y || frame.y > row.y + row.height),
  );
}

/** The preview and the shared file are both drawn from this scene, so they cannot differ. */
export function buildShareScene(
  frames: ShareFrames,
  uris: Record<PhotoKind, string>,
  { layout, caption, details, stickers }: ShareOptions,
): ShareScene {
  const { width, height } = frames;
  const elements: ShareElement[] = [
    { type: 'box', frame: { x: 0, y: 0, width, height }, radius: 0, color: BRAND_COLORS.navy },
    ...(layout === 'story' ? createConfetti(frames) : []),
    ...createText(caption, frames.caption, 68, BRAND_COLORS.white),
    ...createLabelledPhoto(uris.before, 'Before', frames.before),
    ...createLabelledPhoto(uris.after, 'After', frames.after),
    ...createText(details, frames.details, 36, BRAND_COLORS.fuzz),
    ...createMark(frames.mark),
    ...stickers.flatMap((sticker) => createSticker(getStickerFrame(sticker, frames[sticker.kind]))),
  ];
  return { width, height, elements };
}
