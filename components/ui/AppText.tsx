import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '@/context/ThemeContext';

import { FONTS, type ColorName } from './theme';

type TextVariant = 'display' | 'title' | 'heading' | 'strong' | 'body' | 'label' | 'caption';

type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorName; centered?: boolean };

const DEFAULT_COLORS: Record<TextVariant, ColorName> = {
  display: 'heading',
  title: 'heading',
  heading: 'heading',
  strong: 'body',
  body: 'body',
  label: 'heading',
  caption: 'secondary',
};

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant],
  centered = false,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      style={[styles[variant], centered && styles.centered, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontFamily: FONTS.extraBold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.extraBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  centered: { textAlign: 'center', maxWidth: '100%' },
});
