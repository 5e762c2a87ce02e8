import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BRAND_COLORS, RADII } from '@/components/ui/theme';

type PhotoLabelProps = { text: string; side?: 'left' | 'right' };

export function PhotoLabel({ text, side = 'left' }: PhotoLabelProps) {
  return (
    <View style={[styles.label, styles[side]]}>
      <AppText variant="label" color="navy" numberOfLines={1} selectable={false}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 10,
    maxWidth: '85%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.chip,
    backgroundColor: BRAND_COLORS.white,
  },
  left: { left: 10 },
  right: { right: 10 },
});
