import { StyleSheet } from 'react-native';

import type { IconComponent } from '@/components/icons';
import { useColors } from '@/context/ThemeContext';

import { MIN_TARGET_SIZE, type ColorName } from './theme';
import { Touchable } from './Touchable';

type RoundButtonProps = {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  size?: number;
  iconSize?: number;
  disabled?: boolean;
};

export function RoundButton({
  icon: Icon,
  label,
  onPress,
  color = 'heading',
  background,
  size = MIN_TARGET_SIZE,
  iconSize = 22,
  disabled = false,
}: RoundButtonProps) {
  const colors = useColors();
  const backgroundColor = background && colors[background];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Icon size={iconSize} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
