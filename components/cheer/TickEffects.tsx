import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCalm } from '@/context/CalmContext';
import { useCheerState } from '@/context/CheerContext';

import { ConfettiBurst } from './ConfettiBurst';
import { FloatingFuzz } from './FloatingFuzz';

/** The center of the Fuzz counter, from the top right corner of the screen bar. */
const COUNTER_OFFSET = { right: 96, top: 33 };

/** Draws each tick's confetti and floating Fuzz over the screen, without taking touches. */
export function TickEffects() {
  const bursts = useCheerState((state) => state.bursts);
  const isCalm = useIsCalm();
  const insets = useSafeAreaInsets();
  const overlayRef = useRef<View>(null);
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 0 });
  if (isCalm) return null;

  const counterX = frame.width - insets.right - COUNTER_OFFSET.right;
  const counterY = insets.top + COUNTER_OFFSET.top;
  return (
    <View
      ref={overlayRef}
      aria-hidden
      onLayout={() =>
        overlayRef.current?.measureInWindow((x, y, width) => setFrame({ x, y, width }))
      }
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {bursts.map(({ id, origin, fuzz }) => {
        const left = origin.x - frame.x;
        const top = origin.y - frame.y;
        return (
          <View key={id} testID="confetti-burst" style={[styles.origin, { left, top }]}>
            <ConfettiBurst variation={id} />
            <FloatingFuzz fuzz={fuzz} travelX={counterX - left} travelY={counterY - top} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  origin: { position: 'absolute' },
});
