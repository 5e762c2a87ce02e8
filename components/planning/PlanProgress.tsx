import { StyleSheet, View } from 'react-native';

import { SessionPhoto } from '@/components/photos/SessionPhoto';
import { TuftMessage } from '@/components/tuft/TuftMessage';
import { RADII } from '@/components/ui/theme';
import { useSessionId, useSessionValue } from '@/context/SessionContext';

const TUFT_SIZE = 150;

export function PlanProgress() {
  const sessionId = useSessionId();
  const beforePhoto = useSessionValue((session) => session.beforePhoto);
  return (
    <View style={styles.container}>
      <View style={styles.photo}>
        <SessionPhoto sessionId={sessionId} photo={beforePhoto} size="full" />
      </View>
      <TuftMessage
        mood="searching"
        tuftSize={TUFT_SIZE}
        title="Looking for easy wins…"
        message="You can leave and come back. Your list will be on Home."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  photo: {
    flexGrow: 1,
    minHeight: 140,
    maxHeight: 420,
    marginBottom: -TUFT_SIZE / 2,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});
