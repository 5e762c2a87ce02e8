import { useState } from 'react';

import { clampValue, type Point } from '@/rules/geometry';
import type { PhotoKind } from '@/types/records';
import type { Sticker } from '@/types/share';

const STICKER_SIZE = { min: 0.1, initial: 0.3, max: 1 };

export type StickerEditor = ReturnType<typeof useStickers>;

export function useStickers() {
  const [stickers, setStickers] = useState<Sticker[]>([]);
  const [selectedId, selectSticker] = useState<number | null>(null);

  function addSticker(kind: PhotoKind, center: Point = { x: 0.5, y: 0.5 }) {
    const id = (stickers.at(-1)?.id ?? 0) + 1;
    setStickers([...stickers, { id, kind, ...center, size: STICKER_SIZE.initial }]);
    selectSticker(id);
  }

  function updateSticker(sticker: Sticker) {
    const clamped = {
      ...sticker,
      x: clampValue(sticker.x, 0, 1),
      y: clampValue(sticker.y, 0, 1),
      size: clampValue(sticker.size, STICKER_SIZE.min, STICKER_SIZE.max),
    };
    setStickers((current) => current.map((other) => (other.id === sticker.id ? clamped : other)));
    selectSticker(sticker.id);
  }

  function removeSticker({ id }: Sticker) {
    setStickers(stickers.filter((sticker) => sticker.id !== id));
  }

  const selectedSticker = stickers.find((sticker) => sticker.id === selectedId);
  return { stickers, selectedSticker, selectSticker, addSticker, updateSticker, removeSticker };
}
