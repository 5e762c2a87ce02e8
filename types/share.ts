import type { PhotoKind } from './records';

export type ShareLayout = 'sideBySide' | 'stacked' | 'story';

/**
 * An opaque square over part of a photo. `x` and `y` are its center as fractions of the photo's
 * frame, and `size` is a fraction of the frame's short edge, so it holds in every layout.
 */
export type Sticker = { id: number; kind: PhotoKind; x: number; y: number; size: number };

export type ShareOptions = {
  layout: ShareLayout;
  caption: string;
  /** The tags and date that the user chose to show, or an empty string. */
  details: string;
  stickers: Sticker[];
};

type Frame = { x: number; y: number; width: number; height: number };

/** An image covers its frame, cropped at the center. Text is one line, centered in its frame. */
export type ShareElement =
  | { type: 'box'; frame: Frame; radius: number; color: string }
  | { type: 'image'; frame: Frame; radius: number; source: string | number }
  | { type: 'text'; frame: Frame; text: string; color: string; fontSize: number };

/** The shared image as drawing instructions in pixels, in painting order. */
export type ShareScene = { width: number; height: number; elements: ShareElement[] };
