import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';

import { CONTENT_COLUMN, SCREEN_PADDING } from './theme';

type ActionFooterProps = PropsWithChildren<{ ruled?: boolean }>;

export function ActionFooter({ ruled = true, children }: ActionFooterProps) {
  const colors = useColors();
  return (
    <View style={[ruled && styles.ruled, { borderColor: colors.hairline }]}>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1 },
  actions: { ...CONTENT_COLUMN, gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
});
