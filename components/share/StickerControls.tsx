import { StyleSheet, View } from 'react-native';

import {
  ArrowDownIcon,
  ArrowLeftIcon,
  ArrowRightIcon,
  ArrowUpIcon,
  MinusIcon,
  PlusIcon,
  StickerIcon,
  TrashIcon,
} from '@/components/icons';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { RoundButton } from '@/components/ui/RoundButton';

import type { StickerEditor } from './useStickers';

const ADJUSTMENTS = [
  { label: 'Move sticker left', icon: ArrowLeftIcon, property: 'x', delta: -0.05 },
  { label: 'Move sticker up', icon: ArrowUpIcon, property: 'y', delta: -0.05 },
  { label: 'Move sticker down', icon: ArrowDownIcon, property: 'y', delta: 0.05 },
  { label: 'Move sticker right', icon: ArrowRightIcon, property: 'x', delta: 0.05 },
  { label: 'Make sticker smaller', icon: MinusIcon, property: 'size', delta: -0.1 },
  { label: 'Make sticker bigger', icon: PlusIcon, property: 'size', delta: 0.1 },
] as const;

type StickerControlsProps = { editor: StickerEditor };

export function StickerControls({ editor }: StickerControlsProps) {
  const sticker = editor.selectedSticker;
  return (
    <View style={styles.controls}>
      {sticker ? (
        <View style={[styles.row, styles.buttons]}>
          {ADJUSTMENTS.map(({ label, icon, property, delta }) => (
            <RoundButton
              key={label}
              label={label}
              icon={icon}
              background="field"
              onPress={() =>
                editor.updateSticker({ ...sticker, [property]: sticker[property] + delta })
              }
            />
          ))}
          <RoundButton
            label="Remove sticker"
            icon={TrashIcon}
            background="field"
            onPress={() => editor.removeSticker(sticker)}
          />
        </View>
      ) : (
        <View style={styles.row}>
          <AppText variant="caption">
            A letter, medicine or a face in view? Tap it to cover it with a sticker.
          </AppText>
        </View>
      )}
      <View style={styles.row}>
        <Chip title="Cover before" icon={StickerIcon} onPress={() => editor.addSticker('before')} />
        <Chip title="Cover after" icon={StickerIcon} onPress={() => editor.addSticker('after')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, minHeight: 44 },
  buttons: { gap: 4 },
});
