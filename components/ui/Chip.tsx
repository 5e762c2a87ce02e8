import { StyleSheet } from 'react-native';

import type { IconComponent } from '@/components/icons';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { MIN_TARGET_SIZE, RADII } from './theme';
import { Touchable } from './Touchable';

type ChipProps = {
  title: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  selected?: boolean;
  icon?: IconComponent;
  disabled?: boolean;
};

export function Chip({
  title,
  onPress,
  role = 'button',
  selected,
  icon: Icon,
  disabled = false,
}: ChipProps) {
  const colors = useColors();
  const color = selected ? 'page' : 'heading';
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: selected ? colors.selected : colors.field }]}
    >
      {Icon && <Icon size={16} strokeWidth={2.5} color={colors[color]} />}
      <AppText variant="label" color={color} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    flexShrink: 1,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
  },
  title: { flexShrink: 1 },
});
