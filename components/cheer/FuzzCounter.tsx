import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/components/ui/theme';
import { useStoreState } from '@/context/StoreContext';
import { useColors } from '@/context/ThemeContext';

import { useCountUp } from './useCountUp';

export function FuzzCounter() {
  const colors = useColors();
  const fuzz = useStoreState((state) => state.fuzz);
  const displayedFuzz = useCountUp(fuzz);
  return (
    <View
      accessible
      role="img"
      aria-label={`${fuzz} Fuzz in total`}
      style={[styles.counter, { backgroundColor: colors.brand }]}
    >
      <AppText variant="heading" color="fuzz" allowFontScaling={false} style={styles.total}>
        {displayedFuzz}
      </AppText>
      <AppText variant="caption" color="mutedOnNavy" allowFontScaling={false} style={styles.unit}>
        Fuzz
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    alignItems: 'center',
    minWidth: 48,
    marginRight: 4,
    padding: 5,
    borderRadius: RADII.control,
  },
  total: { lineHeight: 19 },
  unit: { fontSize: 13, lineHeight: 15 },
});
