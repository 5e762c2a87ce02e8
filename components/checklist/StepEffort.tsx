import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/components/ui/theme';
import { useColors } from '@/context/ThemeContext';
import type { Effort } from '@/types/plan';

export const EFFORT_LABELS: Record<Effort, string> = {
  quick: 'Quick',
  medium: 'Medium',
  deep: 'Deep',
};

type StepEffortProps = { effort: Effort; minutes: number };

export const StepEffort = memo(function StepEffort({ effort, minutes }: StepEffortProps) {
  const colors = useColors();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.chip, { backgroundColor: colors[`${effort}Surface`] }]}>
        <AppText variant="label" color={effort} style={styles.effort}>
          {EFFORT_LABELS[effort]}
        </AppText>
      </View>
      <AppText variant="caption">{minutes} min</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 8,
  },
  chip: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADII.chip },
  effort: { fontSize: 13 },
});
