import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '@/context/ThemeContext';

import { RADII } from './theme';

export function FlatCard({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return <View style={[styles.card, { borderColor: colors.hairline }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card },
});
