import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Rect } from '@/rules/geometry';
import type { PhotoKind } from '@/types/records';

import { getFrameStyle } from './getFrameStyle';
import { StickerHandle } from './StickerHandle';
import type { StickerEditor } from './useStickers';

type StickerLayerProps = { kind: PhotoKind; frame: Rect; scale: number; editor: StickerEditor };

/** Lies over one photo of the preview. A tap adds a sticker at that point. */
export function StickerLayer({ kind, frame, scale, editor }: StickerLayerProps) {
  const frameStyle = getFrameStyle(frame, scale);
  const { width, height } = frameStyle;
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x, y }) => editor.addSticker(kind, { x: x / width, y: y / height }));

  return (
    <View style={frameStyle}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View testID={`share-${kind}-photo`} collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {editor.stickers
        .filter((sticker) => sticker.kind === kind)
        .map((sticker) => (
          <StickerHandle
            key={sticker.id}
            sticker={sticker}
            photoSize={{ width, height }}
            editor={editor}
          />
        ))}
    </View>
  );
}
