import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FlatCard } from '@/components/ui/FlatCard';
import { MIN_TARGET_SIZE } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useSessionValue } from '@/context/SessionContext';
import { useColors } from '@/context/ThemeContext';

import { CHECK_SIZE, StepCheck } from './StepCheck';
import { StepEffort } from './StepEffort';
import { StepMenuButton } from './StepMenuButton';
import { TooHardButton } from './TooHardButton';
import { useToggleStep } from './useToggleStep';

const GAP = 12;

type StepRowProps = { stepId: string };

/** Keeps its size when ticked, so the rows below never move. */
export const StepRow = memo(function StepRow({ stepId }: StepRowProps) {
  const colors = useColors();
  const step = useSessionValue((session) => session.steps.find(({ id }) => id === stepId));
  const toggleStep = useToggleStep();
  const checkRef = useRef<View>(null);
  if (!step) return null;

  const doneStyle = { backgroundColor: colors.quickSurface, borderColor: colors.quickSurface };
  return (
    <FlatCard testID="step-row" style={step.done && doneStyle}>
      <View style={styles.topLine}>
        <Touchable
          role="checkbox"
          aria-checked={step.done}
          onPress={() => toggleStep(stepId, checkRef.current)}
          style={styles.toggle}
        >
          <StepCheck ref={checkRef} checked={step.done} />
          <AppText variant="strong" style={styles.text}>
            {step.text}
          </AppText>
        </Touchable>
        <StepMenuButton step={step} />
      </View>
      <View style={styles.bottomLine}>
        <StepEffort effort={step.effort} minutes={step.minutes} />
        <TooHardButton step={step} />
      </View>
    </FlatCard>
  );
});

const styles = StyleSheet.create({
  topLine: { flexDirection: 'row' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    gap: GAP,
    minHeight: MIN_TARGET_SIZE,
    paddingTop: GAP,
    paddingLeft: GAP,
  },
  text: { flex: 1, marginTop: 4 },
  bottomLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: CHECK_SIZE + 2 * GAP,
    paddingRight: 10,
    paddingBottom: 5,
  },
});
