import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MIN_TARGET_SIZE } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { SLIDER_THUMB_SIZE, ValueSlider } from '@/components/ui/ValueSlider';
import { useColors } from '@/context/ThemeContext';
import { OVERWHELM_LEVELS } from '@/rules/overwhelmLevels';
import type { OverwhelmLevel } from '@/types/plan';

import { LEVEL_LABELS } from './levelLabels';

type LevelPickerProps = { level: OverwhelmLevel; onChange: (level: OverwhelmLevel) => void };

export function LevelPicker({ level, onChange }: LevelPickerProps) {
  const colors = useColors();
  const { title, detail } = LEVEL_LABELS[level];
  return (
    <View>
      <AppText variant="display" centered>
        {title}
      </AppText>
      <AppText color="secondary" centered>
        {detail}
      </AppText>
      <View style={styles.track}>
        <View style={styles.slider}>
          <ValueSlider
            label="How much today?"
            value={level}
            valueText={title}
            min={1}
            max={OVERWHELM_LEVELS.length}
            step={1}
            onChange={(value) => onChange(value as OverwhelmLevel)}
          />
        </View>
        <View style={[StyleSheet.absoluteFill, styles.stops]}>
          {OVERWHELM_LEVELS.map((stop) => (
            <View key={stop} style={styles.stopCell}>
              <View
                style={[
                  stop === level ? styles.selectedStop : styles.stop,
                  { backgroundColor: stop <= level ? colors.action : colors.outline },
                  stop === level && { boxShadow: `0 0 0 5px ${colors.mediumSurface}` },
                ]}
              />
            </View>
          ))}
        </View>
      </View>
      <View role="radiogroup" aria-label="Amount" style={styles.labels}>
        {OVERWHELM_LEVELS.map((stop) => (
          <Touchable
            key={stop}
            role="radio"
            aria-checked={stop === level}
            onPress={() => onChange(stop)}
            style={styles.label}
          >
            <AppText
              variant="label"
              color={stop === level ? 'action' : 'secondary'}
              centered
              maxFontSizeMultiplier={1.4}
              style={styles.labelText}
            >
              {LEVEL_LABELS[stop].short}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding and margin put the thumb's end positions over the centers of the outer labels.
  track: { marginTop: 8, paddingHorizontal: '10%' },
  slider: { marginHorizontal: -SLIDER_THUMB_SIZE / 2 },
  stops: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  stopCell: { flex: 1, alignItems: 'center' },
  stop: { width: 12, height: 12, borderRadius: 6 },
  selectedStop: { width: 34, height: 34, borderRadius: 17 },
  labels: { flexDirection: 'row' },
  label: { flex: 1, minHeight: MIN_TARGET_SIZE },
  labelText: { fontSize: 13 },
});
