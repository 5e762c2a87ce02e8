import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';

const SIZE = 52;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 23.5, strokeWidth: 5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ProgressRingProps = { doneCount: number; totalCount: number };

export function ProgressRing({ doneCount, totalCount }: ProgressRingProps) {
  const colors = useColors();
  const dashOffset = CIRCUMFERENCE * (1 - doneCount / Math.max(totalCount, 1));
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: withTiming(dashOffset) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${doneCount} of ${totalCount} steps done`}
      style={styles.ring}
    >
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.hairline} />
          <AnimatedCircle
            {...RING}
            stroke={colors.done}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap={doneCount > 0 ? 'round' : 'butt'}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <AppText variant="label" allowFontScaling={false} style={styles.count}>
        {doneCount}/{totalCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  count: { fontSize: 13 },
});
