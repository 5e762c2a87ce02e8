import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { VIEW_BOX_SIZE } from './artwork';

const VIEW_BOX = `0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;

export function TuftCanvas({ children }: PropsWithChildren) {
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%" style={styles.canvas}>
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute' },
});
