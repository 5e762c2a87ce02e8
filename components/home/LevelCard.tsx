import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tuft } from '@/components/tuft/Tuft';
import { AppText } from '@/components/ui/AppText';
import { BRAND_COLORS, RADII } from '@/components/ui/theme';
import { useStoreState } from '@/context/StoreContext';
import { useColors } from '@/context/ThemeContext';
import { getLevel, getLevelProgress } from '@/rules/fuzz';

export function LevelCard() {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const fuzz = useStoreState((state) => state.fuzz);
  const level = getLevel(fuzz);
  const percent = Math.floor(getLevelProgress(fuzz) * 100);
  return (
    <View style={[styles.card, { backgroundColor: colors.brand }]}>
      <View style={styles.greeting}>
        <Tuft mood="greeting" size={Math.min(width * 0.37, 160)} />
        <AppText variant="title" color="white" style={styles.motto}>
          A smidge{'\n'}is plenty.
        </AppText>
      </View>
      <View style={styles.totals}>
        <AppText variant="heading" color="white">
          Level {level}
        </AppText>
        <AppText variant="heading" color="fuzz">
          {fuzz} Fuzz
        </AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={`${percent}% of the way to level ${level + 1}`}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 16, borderRadius: RADII.card },
  greeting: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  motto: { fontSize: 24, lineHeight: 30 },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  track: { height: 10, borderRadius: 5, backgroundColor: BRAND_COLORS.navyTrack },
  fill: { height: 10, borderRadius: 5, backgroundColor: BRAND_COLORS.fuzz },
});
