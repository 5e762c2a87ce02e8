import { ActivityIndicator } from 'react-native';

import { ChevronRightIcon, type IconComponent } from '@/components/icons';
import { useColors } from '@/context/ThemeContext';

import { InfoRow, type RowContent } from './InfoRow';
import { Touchable } from './Touchable';

type ActionRowProps = RowContent & {
  onPress: () => void;
  trailingIcon?: IconComponent;
  expanded?: boolean;
  loading?: boolean;
};

export function ActionRow({
  onPress,
  trailingIcon: TrailingIcon = ChevronRightIcon,
  expanded,
  loading = false,
  ...content
}: ActionRowProps) {
  const colors = useColors();
  return (
    <Touchable onPress={onPress} disabled={loading} aria-expanded={expanded}>
      <InfoRow {...content}>
        {loading ? (
          <ActivityIndicator aria-label="Working" color={colors.action} />
        ) : (
          <TrailingIcon size={20} color={colors.secondary} />
        )}
      </InfoRow>
    </Touchable>
  );
}
