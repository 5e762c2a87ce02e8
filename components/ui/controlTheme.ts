import { createTheme } from '@rneui/themed';

import { COLORS_BY_SCHEME, FONTS, RADII, type ColorScheme } from './theme';

/** The theme of the @rneui/themed buttons and inputs. */
export function createControlTheme(scheme: ColorScheme) {
  const colors = COLORS_BY_SCHEME[scheme];
  const controlColors = { primary: colors.action, background: colors.page };
  return createTheme({
    mode: scheme,
    lightColors: controlColors,
    darkColors: controlColors,
    components: {
      Button: {
        radius: RADII.control,
        buttonStyle: { minHeight: 52, paddingHorizontal: 14, gap: 8 },
      },
      Input: {
        placeholderTextColor: colors.secondary,
        renderErrorMessage: false,
        containerStyle: { paddingHorizontal: 0 },
        inputContainerStyle: {
          backgroundColor: colors.field,
          borderBottomWidth: 0,
          borderRadius: RADII.control,
          paddingLeft: 14,
        },
        inputStyle: {
          color: colors.body,
          fontFamily: FONTS.semiBold,
          fontSize: 17,
          minHeight: 52,
          minWidth: 0,
          paddingHorizontal: 8,
          paddingVertical: 12,
          borderRadius: RADII.control,
        },
      },
    },
  });
}
