import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { CheckIcon } from '@/components/icons';
import { BRAND_COLORS } from '@/components/ui/theme';
import { useIsCalm } from '@/context/CalmContext';
import { useColors } from '@/context/ThemeContext';

export const CHECK_SIZE = 30;

const SPRING_ANIMATION = {
  animationName: css.keyframes({
    from: { transform: [{ scale: 0.7 }] },
    '35%': { transform: [{ scale: 1.35 }] },
    '65%': { transform: [{ scale: 0.92 }] },
    to: { transform: [{ scale: 1 }] },
  }),
  animationDuration: 420,
};

type StepCheckProps = { checked: boolean; ref: Ref<View> };

export function StepCheck({ checked, ref }: StepCheckProps) {
  const colors = useColors();
  const isCalm = useIsCalm();
  // A step that is already done when the list opens does not animate.
  const [wasUnchecked, setWasUnchecked] = useState(!checked);
  if (!checked && !wasUnchecked) setWasUnchecked(true);

  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {checked ? (
        <Animated.View
          style={[styles.circle, styles.checked, wasUnchecked && !isCalm && SPRING_ANIMATION]}
        >
          <CheckIcon size={18} strokeWidth={3.5} color={colors.navy} />
        </Animated.View>
      ) : (
        <View style={[styles.circle, styles.unchecked, { borderColor: colors.outline }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: CHECK_SIZE, height: CHECK_SIZE },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: CHECK_SIZE / 2 },
  checked: { backgroundColor: BRAND_COLORS.done },
  unchecked: { borderWidth: 2 },
});
