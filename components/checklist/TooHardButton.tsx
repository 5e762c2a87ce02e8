import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MIN_TARGET_SIZE, RADII } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/context/ThemeContext';
import { FUZZ_BY_EFFORT } from '@/rules/fuzz';
import type { Step } from '@/types/session';

import { useSplitStep } from './useSplitStep';

type TooHardButtonProps = { step: Step };

/** While the step is done or being split, the hidden label still reserves the button's size. */
export function TooHardButton({ step }: TooHardButtonProps) {
  const colors = useColors();
  const [splitStep, isSplitting] = useSplitStep();

  const label = (
    <View style={[styles.label, { backgroundColor: colors.field }]}>
      <AppText variant="label">Too hard</AppText>
    </View>
  );

  if (!step.done && !isSplitting) {
    return (
      <Touchable
        aria-label={`Too hard: ${step.text}`}
        onPress={() => splitStep(step.id)}
        style={styles.target}
      >
        {label}
      </Touchable>
    );
  }
  return (
    <View style={styles.target}>
      <View aria-hidden style={styles.hidden}>
        {label}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.status]}>
        {step.done ? (
          <AppText variant="label" color="quick" numberOfLines={1}>
            +{FUZZ_BY_EFFORT[step.effort]} Fuzz
          </AppText>
        ) : (
          <ActivityIndicator aria-label="Making it smaller" color={colors.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  label: { paddingHorizontal: 11, paddingVertical: 8, borderRadius: RADII.chip },
  hidden: { opacity: 0 },
  status: { alignItems: 'center', justifyContent: 'center' },
});
