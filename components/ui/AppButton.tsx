import { Button } from '@rneui/themed';
import { Platform, StyleSheet } from 'react-native';

import type { IconComponent } from '@/components/icons';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import type { ColorName } from './theme';

const VARIANT_COLORS = {
  primary: { background: 'action', foreground: 'onAction' },
  quiet: { background: 'field', foreground: 'heading' },
  plain: { background: null, foreground: 'action' },
  primaryOnNavy: { background: 'white', foreground: 'navy' },
  plainOnNavy: { background: null, foreground: 'white' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

type AppButtonProps = {
  title: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  loading?: boolean;
  disabled?: boolean;
};

export function AppButton({
  title,
  onPress,
  variant = 'primary',
  icon: Icon,
  loading = false,
  disabled = false,
}: AppButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  const backgroundStyle = { backgroundColor: background ? colors[background] : 'transparent' };
  return (
    <Button
      aria-label={title}
      onPress={() => onPress()}
      loading={loading}
      loadingProps={{ color: colors[foreground], 'aria-label': 'Working' }}
      disabled={disabled}
      containerStyle={styles.container}
      buttonStyle={backgroundStyle}
      disabledStyle={[backgroundStyle, styles.disabled]}
    >
      {Icon && <Icon size={20} color={colors[foreground]} />}
      <AppText variant="heading" color={foreground} centered style={styles.title}>
        {title}
      </AppText>
    </Button>
  );
}

const styles = StyleSheet.create({
  // Clipping rounds the corners of Android's ripple. Elsewhere it would hide the keyboard focus ring.
  container: { overflow: Platform.OS === 'android' ? 'hidden' : 'visible' },
  title: { flexShrink: 1, fontSize: 17 },
  disabled: { opacity: 0.5 },
});
