import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, cubicBezier } from 'react-native-reanimated';

import { CONFETTI_COLORS } from '@/components/ui/theme';
import { BURST_DURATION_MS } from '@/store/cheerStore';

const PIECE_COUNT = 24;
/** The golden angle spreads any number of pieces evenly, with no visible pattern. */
const ANGLE_STEP_DEGREES = 137.5;
const TIMING = { animationDuration: BURST_DURATION_MS, animationFillMode: 'both' } as const;

const FLIGHT_ANIMATIONS = [48, 76, 104, 132].map((distance) => ({
  ...TIMING,
  animationName: css.keyframes({
    from: { transform: [{ translateX: 8 }, { rotate: '0deg' }, { scale: 0.4 }] },
    to: { transform: [{ translateX: distance }, { rotate: `${distance * 5}deg` }, { scale: 1 }] },
  }),
  animationTimingFunction: cubicBezier(0.1, 0.8, 0.3, 1),
}));

// The drift keeps the pieces on screen, because checkboxes are at the left edge.
const FALL_ANIMATION = {
  ...TIMING,
  animationName: css.keyframes({
    from: {
      opacity: 1,
      transform: [{ translateX: 0 }, { translateY: 0 }],
      animationTimingFunction: 'ease-out',
    },
    '35%': {
      opacity: 1,
      transform: [{ translateX: 48 }, { translateY: -22 }],
      animationTimingFunction: 'ease-in',
    },
    to: { opacity: 0, transform: [{ translateX: 64 }, { translateY: 46 }] },
  }),
};

/** Each `variation` turns the pattern, so consecutive bursts differ. */
type ConfettiBurstProps = { variation: number };

/** The confetti cannon always spreads across the window, so a burst from one point is drawn here. */
export const ConfettiBurst = memo(function ConfettiBurst({ variation }: ConfettiBurstProps) {
  return (
    <Animated.View style={FALL_ANIMATION}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => {
        const direction = `${(index + variation) * ANGLE_STEP_DEGREES}deg`;
        return (
          <View key={index} style={[styles.direction, { transform: [{ rotate: direction }] }]}>
            <Animated.View
              style={[
                index % 3 === 0 ? styles.dot : styles.strip,
                { backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length] },
                FLIGHT_ANIMATIONS[index % FLIGHT_ANIMATIONS.length],
              ]}
            />
          </View>
        );
      })}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  direction: { position: 'absolute', left: -6, top: -4 },
  strip: { width: 14, height: 8, borderRadius: 2 },
  dot: { width: 9, height: 9, borderRadius: 5 },
});
