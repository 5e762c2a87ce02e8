export type TuftExpression = 'smile' | 'curious' | 'joy' | 'wink' | 'starry' | 'sleepy';

/** `lift` is a percentage of Tuft's height, `tilt` is in degrees, `stretch` scales vertically. */
export type BodyFrame = { lift?: number; tilt?: number; stretch?: number };

/**
 * Each array holds evenly spaced keyframes. The first is also the still pose, and the animation
 * returns to it. Limb values are degrees away from the body's center line.
 */
export type MoodDefinition = {
  expression: TuftExpression;
  durationMs: number;
  iterationCount: number | 'infinite';
  hasSparkles?: boolean;
  body: BodyFrame[];
  leftEar: number[];
  rightEar: number[];
  leftArm: number[];
  rightArm: number[];
};

const MOOD_DEFINITIONS = {
  idle: {
    expression: 'smile',
    durationMs: 1800,
    iterationCount: 2,
    body: [{}, { stretch: 1.025 }],
    leftEar: [12, 17],
    rightEar: [16, 11],
    leftArm: [30, 35],
    rightArm: [30, 35],
  },
  greeting: {
    expression: 'smile',
    durationMs: 1400,
    iterationCount: 2,
    body: [{}, { tilt: -3, stretch: 1.03 }],
    leftEar: [12, 20, 8],
    rightEar: [16, 8, 24],
    leftArm: [30, 36],
    rightArm: [138, 105, 145, 105, 145],
  },
  searching: {
    expression: 'curious',
    durationMs: 2600,
    iterationCount: 'infinite',
    body: [{}, { tilt: -8 }, { tilt: -8, stretch: 1.04 }, { tilt: 8 }, { tilt: 8, stretch: 0.96 }],
    leftEar: [6, 22, 4, 10],
    rightEar: [42, 24, 50, 34],
    leftArm: [30, 42],
    rightArm: [-20],
  },
  hopping: {
    expression: 'joy',
    durationMs: 560,
    iterationCount: 2,
    hasSparkles: true,
    body: [{}, { stretch: 0.86 }, { lift: 13, stretch: 1.08 }, { lift: 8 }, { stretch: 0.92 }],
    leftEar: [26, 44, 8, 16, 40],
    rightEar: [26, 44, 8, 16, 40],
    leftArm: [138, 80, 150, 145, 110],
    rightArm: [138, 80, 150, 145, 110],
  },
  wiggling: {
    expression: 'joy',
    durationMs: 420,
    iterationCount: 3,
    hasSparkles: true,
    body: [{}, { tilt: -10 }, {}, { tilt: 10 }],
    leftEar: [22, 4, 22, 42],
    rightEar: [22, 42, 22, 4],
    leftArm: [105, 140, 105, 65],
    rightArm: [105, 65, 105, 140],
  },
  winking: {
    expression: 'wink',
    durationMs: 600,
    iterationCount: 2,
    hasSparkles: true,
    body: [{}, { stretch: 0.9, tilt: 4 }, { lift: 6, tilt: -8, stretch: 1.06 }],
    leftEar: [34, 52, 26],
    rightEar: [10, 24, 2],
    leftArm: [34, 20, 55],
    rightArm: [142, 85, 155],
  },
  amazed: {
    expression: 'starry',
    durationMs: 1100,
    iterationCount: 1,
    hasSparkles: true,
    body: [
      {},
      { stretch: 0.78 },
      { lift: 18, stretch: 1.14 },
      { stretch: 0.88 },
      { stretch: 1.04 },
    ],
    leftEar: [10, 60, 0, 36, 4],
    rightEar: [10, 60, 0, 36, 4],
    leftArm: [120, 25, 155, 90, 130],
    rightArm: [120, 25, 155, 90, 130],
  },
  dancing: {
    expression: 'joy',
    durationMs: 1100,
    iterationCount: 4,
    hasSparkles: true,
    body: [
      {},
      { lift: 9, tilt: -11, stretch: 1.05 },
      { stretch: 0.9 },
      { lift: 9, tilt: 11, stretch: 1.05 },
    ],
    leftEar: [26, 6, 36, 48],
    rightEar: [26, 48, 36, 6],
    leftArm: [138, 155, 100, 60],
    rightArm: [138, 60, 100, 155],
  },
  resting: {
    expression: 'sleepy',
    durationMs: 2400,
    iterationCount: 2,
    body: [{}, { stretch: 0.95 }],
    leftEar: [58, 65],
    rightEar: [58, 65],
    leftArm: [24, 19],
    rightArm: [24, 19],
  },
} satisfies Record<string, MoodDefinition>;

export type TuftMood = keyof typeof MOOD_DEFINITIONS;

export const MOODS: Record<TuftMood, MoodDefinition> = MOOD_DEFINITIONS;

const CHEER_MOODS = ['hopping', 'winking', 'wiggling', 'amazed'] as const;

/** Consecutive values of `cheerIndex` give different cheers. */
export function getCheerMood(cheerIndex: number): TuftMood {
  return CHEER_MOODS[cheerIndex % CHEER_MOODS.length] ?? 'hopping';
}
