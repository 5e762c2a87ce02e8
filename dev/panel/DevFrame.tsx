import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ThemeProvider } from '@/context/ThemeContext';
import { devSettings } from '@/dev/devSettings';

import { DevPanel, type DevPanelProps } from './DevPanel';

const MIN_DESKTOP_WIDTH = 760;

/** Puts the dev panel beside the app in a desktop window, and above it in a narrow one. */
export function DevFrame({
  children,
  ...panelProps
}: PropsWithChildren<Omit<DevPanelProps, 'collapsible'>>) {
  const { width } = useWindowDimensions();
  if (devSettings.getState().panel === 'off') return children;

  const isDesktop = Platform.OS === 'web' && width >= MIN_DESKTOP_WIDTH;
  return (
    <View style={[styles.frame, isDesktop && styles.desktop]}>
      <View style={isDesktop ? styles.sidePanel : styles.topPanel}>
        <ThemeProvider scheme="light">
          <DevPanel {...panelProps} collapsible={!isDesktop} />
        </ThemeProvider>
      </View>
      <View style={isDesktop ? styles.phone : styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: '#DDE3F0' },
  desktop: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
  },
  phone: { width: 390, height: 844, maxHeight: '100%', borderRadius: 20, overflow: 'hidden' },
  fill: { flex: 1 },
  sidePanel: { width: 350, maxHeight: '100%', borderRadius: 12, overflow: 'hidden' },
  topPanel: { maxHeight: '45%' },
});
