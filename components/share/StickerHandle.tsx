import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { BRAND_COLORS, MIN_TARGET_SIZE } from '@/components/ui/theme';
import type { Size } from '@/rules/geometry';
import { getStickerFrame } from '@/rules/shareLayout';
import type { Sticker } from '@/types/share';

import { getFrameStyle } from './getFrameStyle';
import type { StickerEditor } from './useStickers';

type StickerHandleProps = { sticker: Sticker; photoSize: Size; editor: StickerEditor };

/** Selects and drags a sticker. The scene draws the sticker itself. */
export function StickerHandle({ sticker, photoSize, editor }: StickerHandleProps) {
  const dragOrigin = useSharedValue(sticker);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onBegin(() => dragOrigin.set(sticker))
    .onUpdate(({ translationX, translationY }) => {
      const origin = dragOrigin.get();
      const x = origin.x + translationX / photoSize.width;
      const y = origin.y + translationY / photoSize.height;
      editor.updateSticker({ ...origin, x, y });
    });
  const frame = getStickerFrame(sticker, { x: 0, y: 0, ...photoSize });
  const padding = Math.max((MIN_TARGET_SIZE - frame.width) / 2, 0);

  return (
    <GestureDetector gesture={drag}>
      <Pressable
        role="button"
        aria-label={`Select sticker ${sticker.id} on the ${sticker.kind} photo`}
        onPress={() => editor.selectSticker(sticker.id)}
        style={[getFrameStyle(frame, 1), styles.target, { padding, margin: -padding }]}
      >
        {sticker === editor.selectedSticker && <View style={styles.selected} />}
      </Pressable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { boxSizing: 'content-box' },
  selected: { flex: 1, borderWidth: 2, borderRadius: 6, borderColor: BRAND_COLORS.fuzz },
});
