import type { ViewStyle } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';

import type { BodyFrame, MoodDefinition } from './moods';

export type PartStyle = { pose: ViewStyle; animation: CSSAnimationProperties };
type Transform = Exclude<ViewStyle['transform'], string | undefined>;
type Timing = Pick<MoodDefinition, 'durationMs' | 'iterationCount'>;

const BLINK_TIMING: Timing = { durationMs: 2200, iterationCount: 2 };
const BLINK_SCALES = Array.from({ length: 20 }, (_, index) => (index === 14 ? 0.1 : 1));

function createPartStyle(transformOrigin: string, frames: Transform[], timing: Timing): PartStyle {
  const keyframes = [...frames, frames[0]].map((transform, index) => [
    `${(index / frames.length) * 100}%`,
    { transform },
  ]);
  return {
    pose: { transformOrigin, transform: frames[0] },
    animation: {
      animationName: Object.fromEntries(keyframes),
      animationDuration: timing.durationMs,
      animationIterationCount: timing.iterationCount,
      animationTimingFunction: 'ease-in-out',
    },
  };
}

function createBodyTransform(
  { lift = 0, tilt = 0, stretch = 1 }: BodyFrame,
  size: number,
): Transform {
  return [
    { translateY: (-lift / 100) * size },
    { rotate: `${tilt}deg` },
    // Width shrinks as height grows, which keeps the apparent volume constant.
    { scaleX: 2 - stretch },
    { scaleY: stretch },
  ];
}

function createRotations(angles: number[], direction: 1 | -1): Transform[] {
  return angles.map((angle) => [{ rotate: `${angle * direction}deg` }]);
}

/** Origins are whole percentages, because React Native's parser drops decimal points. */
export function createPartStyles(mood: MoodDefinition, size: number) {
  const bodyFrames = mood.body.map((frame) => createBodyTransform(frame, size));
  const blinkFrames = BLINK_SCALES.map((scaleY) => [{ scaleY }]);
  return {
    body: createPartStyle('50% 92%', bodyFrames, mood),
    leftEar: createPartStyle('40% 42%', createRotations(mood.leftEar, -1), mood),
    rightEar: createPartStyle('60% 42%', createRotations(mood.rightEar, 1), mood),
    leftArm: createPartStyle('25% 62%', createRotations(mood.leftArm, 1), mood),
    rightArm: createPartStyle('75% 62%', createRotations(mood.rightArm, -1), mood),
    eyes: createPartStyle('50% 60%', blinkFrames, BLINK_TIMING),
    sparkles: createPartStyle(
      '50% 50%',
      [[{ scale: 1 }], [{ scale: 0.86 }], [{ scale: 1.08 }]],
      mood,
    ),
  };
}
