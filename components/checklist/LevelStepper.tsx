import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MinusIcon, PlusIcon } from '@/components/icons';
import { SessionPhoto } from '@/components/photos/SessionPhoto';
import { LEVEL_LABELS } from '@/components/planning/levelLabels';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { MIN_TARGET_SIZE, RADII } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useSessionId, useSessionValue } from '@/context/SessionContext';
import { useActions } from '@/context/StoreContext';
import { OVERWHELM_LEVELS } from '@/rules/overwhelmLevels';
import type { AppNavigation } from '@/types/navigation';

export function LevelStepper() {
  const navigation = useNavigation<AppNavigation>();
  const { setOverwhelmLevel } = useActions();
  const sessionId = useSessionId();
  const level = useSessionValue((session) => session.overwhelmLevel);
  const beforePhoto = useSessionValue((session) => session.beforePhoto);
  const isGenericPlan = useSessionValue((session) => session.plan?.scene !== 'mess');
  const isCompleted = useSessionValue((session) => session.status === 'completed');
  const lowerLevel = OVERWHELM_LEVELS.find((other) => other === level - 1);
  const higherLevel = OVERWHELM_LEVELS.find((other) => other === level + 1);
  const { title } = LEVEL_LABELS[level];

  if (isGenericPlan) return null;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label="See the photo"
        onPress={() => navigation.navigate('Viewer', { sessionId })}
        style={styles.photo}
      >
        <SessionPhoto sessionId={sessionId} photo={beforePhoto} />
      </Touchable>
      <LiveRegion message={title} style={styles.level}>
        <AppText variant="caption">{title}</AppText>
      </LiveRegion>
      <View style={styles.buttons}>
        <Chip
          title="Less"
          icon={MinusIcon}
          disabled={isCompleted || !lowerLevel}
          onPress={() => lowerLevel && setOverwhelmLevel(sessionId, lowerLevel)}
        />
        <Chip
          title="More"
          icon={PlusIcon}
          disabled={isCompleted || !higherLevel}
          onPress={() => higherLevel && setOverwhelmLevel(sessionId, higherLevel)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  photo: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  level: { flexGrow: 1, flexBasis: '20%' },
  buttons: { flexDirection: 'row', gap: 6 },
});
