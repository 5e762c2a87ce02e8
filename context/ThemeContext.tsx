import { ThemeProvider as ControlThemeProvider } from '@rneui/themed';
import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';

import { createControlTheme } from '@/components/ui/controlTheme';
import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from '@/components/ui/theme';

const ThemeContext = createContext<ColorScheme>('light');

export function ThemeProvider({ scheme, children }: PropsWithChildren<{ scheme: ColorScheme }>) {
  const controlTheme = useMemo(() => createControlTheme(scheme), [scheme]);
  return (
    <ThemeContext value={scheme}>
      <ControlThemeProvider theme={controlTheme}>{children}</ControlThemeProvider>
    </ThemeContext>
  );
}

export function useScheme(): ColorScheme {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useScheme()];
}
