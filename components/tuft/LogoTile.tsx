import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';

import { TuftFigure } from './TuftFigure';

type LogoTileProps = { size: number; borderRadius?: number };

export function LogoTile({ size, borderRadius = 0 }: LogoTileProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors.brand },
      ]}
    >
      <TuftFigure mood="greeting" size={size * 0.8} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
