import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Ellipse, Path } from 'react-native-svg';

import { BODY_PATH, createSparklePath, TUFT_COLORS } from './artwork';
import { FACE_SHAPES, MAGNIFYING_GLASS } from './faceShapes';
import { MOODS, type TuftMood } from './moods';
import { createPartStyles, type PartStyle } from './partStyles';
import { TuftAccessory } from './TuftAccessory';
import { TuftCanvas } from './TuftCanvas';
import { TuftPart } from './TuftPart';

type TuftFigureProps = { mood: TuftMood; size: number; level?: number; animated?: boolean };

const SPARKLES = (
  <>
    <Path
      d={createSparklePath(20, 54, 12) + createSparklePath(182, 50, 9)}
      fill={TUFT_COLORS.yellow}
    />
    <Path d={createSparklePath(100, 18, 8)} fill={TUFT_COLORS.sky} />
  </>
);

function drawEar(x: number) {
  return (
    <>
      <Ellipse cx={x} cy={48} rx={15} ry={38} fill={TUFT_COLORS.limb} />
      <Ellipse cx={x} cy={48} rx={7} ry={26} fill={TUFT_COLORS.blush} />
    </>
  );
}

function drawArm(x: number, heldItem?: ReactNode) {
  return (
    <>
      {heldItem}
      <Ellipse cx={x} cy={148} rx={10} ry={21} fill={TUFT_COLORS.limb} />
    </>
  );
}

export const TuftFigure = memo(function TuftFigure({
  mood,
  size,
  level = 1,
  animated = false,
}: TuftFigureProps) {
  const { expression, hasSparkles } = MOODS[mood];
  const partStyles = useMemo(() => createPartStyles(MOODS[mood], size), [mood, size]);
  const { leftEye, rightEye, mouth, blinks = false } = FACE_SHAPES[expression];

  const renderPart = (partStyle: PartStyle, shapes: ReactNode) => (
    <TuftPart partStyle={partStyle} animated={animated}>
      <TuftCanvas>{shapes}</TuftCanvas>
    </TuftPart>
  );

  return (
    <View aria-hidden testID={`tuft-${mood}`} style={{ width: size, height: size }}>
      <TuftCanvas>
        <Ellipse cx={100} cy={190} rx={46} ry={6} fill={TUFT_COLORS.ink} opacity={0.1} />
      </TuftCanvas>
      {hasSparkles && renderPart(partStyles.sparkles, SPARKLES)}
      <TuftPart partStyle={partStyles.body} animated={animated}>
        <TuftCanvas>
          <TuftAccessory level={level} slot="back" />
          <Ellipse cx={76} cy={181} rx={16} ry={9} fill={TUFT_COLORS.limb} />
          <Ellipse cx={124} cy={181} rx={16} ry={9} fill={TUFT_COLORS.limb} />
          <TuftAccessory level={level} slot="feet" />
        </TuftCanvas>
        {renderPart(partStyles.leftEar, drawEar(80))}
        {renderPart(partStyles.rightEar, drawEar(120))}
        {renderPart(partStyles.leftArm, drawArm(50, <TuftAccessory level={level} slot="hand" />))}
        {renderPart(partStyles.rightArm, drawArm(150))}
        <TuftCanvas>
          <Path d={BODY_PATH} fill={TUFT_COLORS.fur} />
          <Ellipse cx={100} cy={130} rx={45} ry={35} fill={TUFT_COLORS.face} />
          <Ellipse cx={65} cy={136} rx={9} ry={6} fill={TUFT_COLORS.blush} />
          <Ellipse cx={135} cy={136} rx={9} ry={6} fill={TUFT_COLORS.blush} />
          {mouth}
          <TuftAccessory level={level} slot="neck" />
          <TuftAccessory level={level} slot="ear" />
          <TuftAccessory level={level} slot="head" />
          {expression === 'curious' ? (
            MAGNIFYING_GLASS
          ) : (
            <TuftAccessory level={level} slot="face" />
          )}
        </TuftCanvas>
        <TuftPart partStyle={partStyles.eyes} animated={animated && blinks}>
          <TuftCanvas>
            {leftEye}
            {rightEye}
          </TuftCanvas>
        </TuftPart>
      </TuftPart>
    </View>
  );
});
