import { Pressable, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { BRAND_COLORS } from '@/components/ui/theme';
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

  return (
    <GestureDetector gesture={drag}>
      <Pressable
        role="button"
        aria-label={`Select sticker ${sticker.id} on the ${sticker.kind} photo`}
        onPress={() => editor.selectSticker(sticker.id)}
        hitSlop={12}
        style={[getFrameStyle(frame, 1), sticker === editor.selectedSticker && styles.selected]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  selected: { borderWidth: 2, borderRadius: 6, borderColor: BRAND_COLORS.fuzz },
});
