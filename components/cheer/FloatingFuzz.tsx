import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { BRAND_COLORS } from '@/components/ui/theme';
import { BURST_DURATION_MS } from '@/store/cheerStore';

function createKeyframe(translateX: number, translateY: number, scale: number, opacity: number) {
  return { opacity, transform: [{ translateX }, { translateY }, { scale }] };
}

/** `travelX` and `travelY` lead from the tick to the Fuzz counter. */
type FloatingFuzzProps = { fuzz: number; travelX: number; travelY: number };

export const FloatingFuzz = memo(function FloatingFuzz({
  fuzz,
  travelX,
  travelY,
}: FloatingFuzzProps) {
  const animation: CSSAnimationProperties = {
    animationName: {
      from: createKeyframe(0, 0, 0.5, 0),
      '20%': createKeyframe(14, -34, 1.15, 1),
      '75%': createKeyframe(travelX, travelY, 0.8, 1),
      to: createKeyframe(travelX, travelY, 0.3, 0),
    },
    animationDuration: BURST_DURATION_MS * 0.85,
    animationTimingFunction: 'ease-in-out',
    animationFillMode: 'both',
  };
  return (
    <Animated.View style={[styles.badge, animation]}>
      <AppText variant="heading" color="navy" allowFontScaling={false}>
        +{fuzz}
      </AppText>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: -22,
    top: -14,
    width: 44,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: BRAND_COLORS.fuzz,
  },
});
