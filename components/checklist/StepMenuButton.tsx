import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { OverflowIcon } from '@/components/icons';
import { RoundButton } from '@/components/ui/RoundButton';
import { MIN_TARGET_SIZE } from '@/components/ui/theme';
import { useSessionId } from '@/context/SessionContext';
import type { AppNavigation } from '@/types/navigation';
import type { Step } from '@/types/session';

type StepMenuButtonProps = { step: Step };

/** A done step has no menu, but keeps its space so that its text does not reflow. */
export function StepMenuButton({ step }: StepMenuButtonProps) {
  const navigation = useNavigation<AppNavigation>();
  const sessionId = useSessionId();
  return (
    <View style={styles.slot}>
      {!step.done && (
        <RoundButton
          icon={OverflowIcon}
          label={`Options for: ${step.text}`}
          color="secondary"
          onPress={() => navigation.navigate('StepMenu', { sessionId, stepId: step.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { width: MIN_TARGET_SIZE },
});
