import { useNavigation } from '@react-navigation/native';

import { CameraIcon, CloudOffIcon, RetryIcon, SparklesIcon } from '@/components/icons';
import { usePlanPhase } from '@/components/planning/usePlanPhase';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useSessionId, useSessionValue } from '@/context/SessionContext';
import { useActions } from '@/context/StoreContext';
import type { AppNavigation } from '@/types/navigation';

const GENERIC_PLAN_REASONS = {
  tidy: 'I couldn’t spot much out of place, so here are three steps that work anywhere. Edit them to suit.',
  not_a_room:
    'I couldn’t make out a room in that photo, so here are three steps that work anywhere. Edit them to suit.',
};

export function PlanNotices() {
  const navigation = useNavigation<AppNavigation>();
  const { retryPlan } = useActions();
  const sessionId = useSessionId();
  const plan = useSessionValue((session) => session.plan);
  const phase = usePlanPhase();
  if (!plan) return null;

  return (
    <>
      {plan.scene !== 'mess' && (
        <Notice message={GENERIC_PLAN_REASONS[plan.scene]}>
          <Chip
            title="Retake the photo"
            icon={CameraIcon}
            onPress={() => navigation.navigate('Capture', { sessionId })}
          />
        </Notice>
      )}
      {plan.notice !== null && <Notice message={plan.notice} />}
      {phase === 'working' && (
        <Notice icon={SparklesIcon} message="Looking for a few more steps…" />
      )}
      {phase === 'offline' && (
        <Notice icon={CloudOffIcon} message="I’ll add more steps once you’re online." />
      )}
      {phase === 'failed' && (
        <Notice message="I couldn’t find more steps just now.">
          <Chip title="Try again" icon={RetryIcon} onPress={() => retryPlan(sessionId)} />
        </Notice>
      )}
    </>
  );
}
