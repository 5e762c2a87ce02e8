import { StyleSheet, View } from 'react-native';

import { CameraIcon, ChevronRightIcon } from '@/components/icons';
import { SessionRow } from '@/components/sessions/SessionRow';
import { useOpenSession } from '@/components/sessions/useOpenSession';
import { AppText } from '@/components/ui/AppText';
import { FlatCard } from '@/components/ui/FlatCard';
import { Touchable } from '@/components/ui/Touchable';
import { useStoreState } from '@/context/StoreContext';
import { useColors } from '@/context/ThemeContext';
import type { StoreState } from '@/store/state';

function selectEmptyMessage({
  recentSessions,
  allSessions,
  isInitialSyncPending,
  account,
}: StoreState) {
  if (recentSessions.length > 0 || allSessions === null) return null;
  if (isInitialSyncPending && account && account.fuzz > 0) return 'Bringing your sessions over…';
  // Paused sessions are never mentioned.
  if (allSessions.length > 0) return 'Whenever you’re ready, snap anything.';
  return 'No sessions yet — snap anything to begin.';
}

export function RecentSessions() {
  const colors = useColors();
  const sessions = useStoreState((state) => state.recentSessions);
  const emptyMessage = useStoreState(selectEmptyMessage);
  const openSession = useOpenSession();

  if (sessions.length === 0) {
    return (
      <View style={styles.empty}>
        <View style={[styles.emptyIcon, { backgroundColor: colors.mediumSurface }]}>
          <CameraIcon size={30} color={colors.medium} />
        </View>
        <AppText variant="strong" color="secondary" centered>
          {emptyMessage}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.list}>
      <AppText variant="heading" role="heading">
        Recent
      </AppText>
      {sessions.map((session) => (
        <Touchable key={session.id} onPress={() => openSession(session)}>
          <FlatCard>
            <SessionRow session={session}>
              <ChevronRightIcon size={20} color={colors.secondary} />
            </SessionRow>
          </FlatCard>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 10, marginTop: 6 },
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 12 },
  emptyIcon: { padding: 19, borderRadius: 34 },
});
