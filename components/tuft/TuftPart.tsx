import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { PartStyle } from './partStyles';

type TuftPartProps = PropsWithChildren<{ partStyle: PartStyle; animated: boolean }>;

/** A full-size layer that moves as one piece. View transforms animate off the JS thread. */
export function TuftPart({ partStyle, animated, children }: TuftPartProps) {
  if (!animated) return <View style={[styles.layer, partStyle.pose]}>{children}</View>;
  return (
    <Animated.View style={[styles.layer, partStyle.pose, partStyle.animation]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
});
