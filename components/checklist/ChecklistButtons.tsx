import { useNavigation } from '@react-navigation/native';

import { CameraIcon, FocusIcon, RetryIcon, SparklesIcon } from '@/components/icons';
import { usePlanPhase } from '@/components/planning/usePlanPhase';
import { AppButton } from '@/components/ui/AppButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useSessionId, useSessionValue } from '@/context/SessionContext';
import { useActions } from '@/context/StoreContext';
import type { AppNavigation } from '@/types/navigation';

export function ChecklistButtons() {
  const navigation = useNavigation<AppNavigation>();
  const { retryPlan, setPaused } = useActions();
  const sessionId = useSessionId();
  const hasPlan = useSessionValue((session) => session.plan !== null);
  const hasSteps = useSessionValue((session) => session.stepCount > 0);
  const isCompleted = useSessionValue((session) => session.status === 'completed');
  const phase = usePlanPhase();

  function pauseSession() {
    setPaused(sessionId, true);
    navigation.replace('Paused', { sessionId });
  }

  if (isCompleted) {
    return (
      <AppButton
        title="See what you did"
        icon={SparklesIcon}
        onPress={() => navigation.navigate('Celebration', { sessionId })}
      />
    );
  }
  if (!hasPlan && phase === 'failed') {
    return (
      <ButtonRow>
        <AppButton
          title="Retake"
          variant="quiet"
          icon={CameraIcon}
          onPress={() => navigation.navigate('Capture', { sessionId })}
        />
        <AppButton title="Try again" icon={RetryIcon} onPress={() => retryPlan(sessionId)} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <AppButton title="End for now" variant="quiet" onPress={pauseSession} />
      {hasPlan && hasSteps && (
        <AppButton
          title="Just one"
          variant="quiet"
          icon={FocusIcon}
          onPress={() => navigation.navigate('JustOne', { sessionId })}
        />
      )}
      {phase === 'subscription_required' && (
        <AppButton title="See plans" onPress={() => navigation.navigate('Paywall')} />
      )}
    </ButtonRow>
  );
}
