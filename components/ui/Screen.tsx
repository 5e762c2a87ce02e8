import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors, useScheme } from '@/context/ThemeContext';

import type { ColorName } from './theme';
import { ToastStrip } from './ToastStrip';

type ScreenProps = PropsWithChildren<{
  header?: ReactNode;
  footer?: ReactNode;
  /** Drawn over the whole screen, including the safe-area insets. */
  overlay?: ReactNode;
  background?: ColorName;
}>;

export function Screen({ header, footer, overlay, background = 'page', children }: ScreenProps) {
  const colors = useColors();
  const scheme = useScheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const frameStyle = {
    backgroundColor: colors[background],
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.fill, frameStyle]}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {header}
      <View style={styles.fill}>
        {children}
        {isFocused && <ToastStrip />}
      </View>
      {footer}
      {isFocused && overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
