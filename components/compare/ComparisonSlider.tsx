import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ChevronsLeftRightIcon } from '@/components/icons';
import { PhotoLabel } from '@/components/photos/PhotoLabel';
import { SessionPhoto } from '@/components/photos/SessionPhoto';
import { getAdjustableProps } from '@/components/ui/accessibilityProps';
import { BRAND_COLORS, MIN_TARGET_SIZE, RADII } from '@/components/ui/theme';
import type { Photo } from '@/types/session';

/** A drag must move this far sideways to take the touch from a scrolling parent. */
const DRAG_THRESHOLD = 6;

type ComparisonSliderProps = {
  sessionId: string;
  beforePhoto: Photo;
  afterPhoto: Photo;
  width: number;
};

export function ComparisonSlider({
  sessionId,
  beforePhoto,
  afterPhoto,
  width,
}: ComparisonSliderProps) {
  // `position` follows the finger on the UI thread. `percent` is for screen readers, set on release.
  const position = useSharedValue(0.5);
  const [percent, setPercent] = useState(50);

  const followTouch = ({ x }: { x: number }) => {
    'worklet';
    position.set(clamp(x / width, 0, 1));
  };
  const finishTouch = (event: { x: number }, isSuccessful: boolean) => {
    'worklet';
    if (isSuccessful) followTouch(event);
    scheduleOnRN(setPercent, Math.round(position.get() * 100));
  };
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('divider-drag')
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(followTouch)
      .onEnd(finishTouch),
    Gesture.Tap().maxDistance(DRAG_THRESHOLD).onEnd(finishTouch),
  );

  const adjustableProps = getAdjustableProps({
    label: 'Before and after divider',
    value: percent,
    valueText: `${percent}% before, ${100 - percent}% after`,
    min: 0,
    max: 100,
    step: 10,
    onChange(value) {
      position.set(value / 100);
      setPercent(value);
    },
  });

  // Opposite translations move the clipping edge and keep the photo still, with no layout pass.
  const edgeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width }],
  }));
  const photoStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  return (
    <View {...adjustableProps} style={styles.frame}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <SessionPhoto sessionId={sessionId} photo={beforePhoto} size="full" />
          <PhotoLabel text="Before" />
          <Animated.View style={[StyleSheet.absoluteFill, styles.clip, edgeStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, photoStyle]}>
              <SessionPhoto sessionId={sessionId} photo={afterPhoto} size="full" />
              <PhotoLabel text="After" side="right" />
            </Animated.View>
          </Animated.View>
          <Animated.View testID="divider" style={[styles.divider, edgeStyle]}>
            <View style={styles.handle}>
              <ChevronsLeftRightIcon size={24} color={BRAND_COLORS.navy} />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
  clip: { overflow: 'hidden' },
  divider: {
    position: 'absolute',
    left: -1.5,
    width: 3,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BRAND_COLORS.white,
  },
  handle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: BRAND_COLORS.white,
    boxShadow: `0 1px 6px ${BRAND_COLORS.scrim}`,
  },
});
