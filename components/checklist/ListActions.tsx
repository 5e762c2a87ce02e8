import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CameraIcon, ImagesIcon, PlusIcon } from '@/components/icons';
import { Chip } from '@/components/ui/Chip';
import { useSessionId, useSessionValue } from '@/context/SessionContext';
import type { AppNavigation } from '@/types/navigation';

export function ListActions() {
  const navigation = useNavigation<AppNavigation>();
  const sessionId = useSessionId();
  const hasAfterPhoto = useSessionValue((session) => session.afterPhoto !== null);
  return (
    <View style={styles.row}>
      <Chip
        title="Add a step"
        icon={PlusIcon}
        onPress={() => navigation.navigate('StepEditor', { sessionId })}
      />
      {hasAfterPhoto ? (
        <Chip
          title="Before and after"
          icon={ImagesIcon}
          onPress={() => navigation.navigate('Compare', { sessionId }, { pop: true })}
        />
      ) : (
        <Chip
          title="After photo"
          icon={CameraIcon}
          onPress={() => navigation.navigate('AfterCapture', { sessionId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom margin lets the list scroll clear of a toast.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: 48 },
});
