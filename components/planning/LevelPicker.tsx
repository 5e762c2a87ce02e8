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
        <View style={[StyleSheet.absoluteFill, styles.stops]}>
          {OVERWHELM_LEVELS.map((stop) => (
            <View
              key={stop}
              style={[
                styles.stop,
                stop === level && [styles.selectedStop, { borderColor: colors.mediumSurface }],
                { backgroundColor: stop <= level ? colors.action : colors.outline },
              ]}
            />
          ))}
        </View>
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
  stops: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  stop: { width: 12, height: 12, borderRadius: 6 },
  selectedStop: { width: 44, height: 44, borderWidth: 5, borderRadius: 22 },
  labels: { flexDirection: 'row' },
  label: { flex: 1, minHeight: MIN_TARGET_SIZE },
  labelText: { fontSize: 13 },
});
