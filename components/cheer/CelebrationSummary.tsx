import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tuft } from '@/components/tuft/Tuft';
import { AppText } from '@/components/ui/AppText';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { COMPLETION_BONUS } from '@/rules/fuzz';

import { LevelUpBanner } from './LevelUpBanner';
import { useCountUp } from './useCountUp';

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);

/** Praises the steps. The room may not be clean, so it never says so. */
function createHeadline(doneCount: number): string {
  if (doneCount === 1) return 'You did it.';
  if (doneCount === 2) return 'You did both.';
  return `You did all ${NUMBER_WORDS[doneCount] ?? doneCount}.`;
}

type CelebrationSummaryProps = { doneCount: number; fuzz: number; newLevel: number | null };

export function CelebrationSummary({ doneCount, fuzz, newLevel }: CelebrationSummaryProps) {
  const { height } = useWindowDimensions();
  const displayedFuzz = useCountUp(fuzz, 0);
  const headline = createHeadline(doneCount);
  return (
    <View style={styles.summary}>
      <Tuft mood="dancing" size={Math.min(height * 0.28, 260)} />
      <LiveRegion message={`${headline} You earned ${fuzz} Fuzz.`} style={styles.headline}>
        <AppText variant="display" role="heading" color="white" centered>
          {headline}
        </AppText>
      </LiveRegion>
      <AppText
        variant="display"
        color="fuzz"
        centered
        maxFontSizeMultiplier={1.4}
        style={styles.fuzz}
      >
        +{displayedFuzz} Fuzz
      </AppText>
      <AppText color="mutedOnNavy" centered>
        {fuzz - COMPLETION_BONUS} from steps, {COMPLETION_BONUS} for finishing
      </AppText>
      {newLevel !== null && <LevelUpBanner level={newLevel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 4 },
  headline: { alignSelf: 'stretch', marginTop: 6 },
  fuzz: { fontSize: 44, lineHeight: 56 },
});
