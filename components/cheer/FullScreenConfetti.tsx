import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';

import { CONFETTI_COLORS } from '@/components/ui/theme';
import { useIsCalm } from '@/context/CalmContext';

export function FullScreenConfetti() {
  const isCalm = useIsCalm();
  const { width } = useWindowDimensions();
  const [hasEnded, setHasEnded] = useState(false);
  if (isCalm || hasEnded) return null;

  return (
    <View
      aria-hidden
      testID="full-screen-confetti"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View style={styles.field}>
        <ConfettiCannon
          count={60}
          colors={CONFETTI_COLORS}
          origin={{ x: width / 2, y: 0 }}
          explosionSpeed={450}
          fallSpeed={3000}
          onAnimationEnd={() => setHasEnded(true)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  // Pieces come to rest on the bottom edge of this view, which is below the screen.
  field: { flex: 1, marginBottom: -24 },
});
