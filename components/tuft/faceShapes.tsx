import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { createSparklePath, TUFT_COLORS } from './artwork';
import type { TuftExpression } from './moods';

function drawLine(path: string) {
  return (
    <Path d={path} fill="none" stroke={TUFT_COLORS.ink} strokeWidth={4} strokeLinecap="round" />
  );
}

function drawOpenEye(x: number, scale = 1) {
  return (
    <>
      <Ellipse cx={x} cy={120} rx={7 * scale} ry={9 * scale} fill={TUFT_COLORS.ink} />
      <Circle
        cx={x + 2.5 * scale}
        cy={120 - 3.5 * scale}
        r={2.8 * scale}
        fill={TUFT_COLORS.white}
      />
    </>
  );
}

function drawStarryEye(x: number) {
  return (
    <>
      <Ellipse cx={x} cy={118} rx={10} ry={11.5} fill={TUFT_COLORS.ink} />
      <Path d={createSparklePath(x, 118, 9)} fill={TUFT_COLORS.yellow} />
    </>
  );
}

const OPEN_MOUTH = (
  <>
    <Path d="M87 133h26q0 19-13 19t-13-19z" fill={TUFT_COLORS.ink} />
    <Ellipse cx={100} cy={147} rx={6.5} ry={4} fill={TUFT_COLORS.tongue} />
  </>
);

export const MAGNIFYING_GLASS = (
  <>
    <Circle
      cx={123}
      cy={120}
      r={21}
      fill={TUFT_COLORS.lens}
      stroke={TUFT_COLORS.blue}
      strokeWidth={5}
    />
    <Path d="M139 136l19 20" stroke={TUFT_COLORS.blue} strokeWidth={8} strokeLinecap="round" />
    <Circle cx={157} cy={155} r={10} fill={TUFT_COLORS.limb} />
  </>
);

type FaceShapes = { leftEye: ReactNode; rightEye: ReactNode; mouth: ReactNode; blinks?: boolean };

export const FACE_SHAPES: Record<TuftExpression, FaceShapes> = {
  smile: {
    leftEye: drawOpenEye(79),
    rightEye: drawOpenEye(121),
    mouth: drawLine('M91 137q9 9 18 0'),
    blinks: true,
  },
  curious: {
    leftEye: drawOpenEye(79),
    rightEye: drawOpenEye(123, 1.35),
    mouth: <Ellipse cx={97} cy={142} rx={4} ry={5} fill={TUFT_COLORS.ink} />,
    blinks: true,
  },
  joy: {
    leftEye: drawLine('M70 122q9-13 18 0'),
    rightEye: drawLine('M112 122q9-13 18 0'),
    mouth: OPEN_MOUTH,
  },
  wink: { leftEye: drawOpenEye(79), rightEye: drawLine('M112 122q9-11 18 0'), mouth: OPEN_MOUTH },
  starry: { leftEye: drawStarryEye(79), rightEye: drawStarryEye(121), mouth: OPEN_MOUTH },
  sleepy: {
    leftEye: drawLine('M70 120q9 9 18 0'),
    rightEye: drawLine('M112 120q9 9 18 0'),
    mouth: drawLine('M93 138q7 7 14 0'),
  },
};
