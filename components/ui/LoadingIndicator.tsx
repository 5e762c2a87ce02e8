import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/context/ThemeContext';

export function LoadingIndicator() {
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.action}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: 24 },
});
