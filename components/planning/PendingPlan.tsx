import { useEffect, useState } from 'react';

import { StepList } from '@/components/checklist/StepList';
import { TuftMessage } from '@/components/tuft/TuftMessage';
import { useSessionValue } from '@/context/SessionContext';

import { PlanProgress } from './PlanProgress';
import { usePlanPhase } from './usePlanPhase';

/** Most plans arrive sooner. Starter steps shown before then would vanish while being read. */
const STARTER_STEP_DELAY_MS = 8000;

const TEXTS_BY_PHASE = {
  offline: {
    title: "I'll plan this once you're online.",
    message: 'Your photo is saved. Here’s something to start on, if you like.',
  },
  failed: {
    title: "Couldn't read that photo — try again or retake.",
    message: 'It’s nothing you did. These steps work anywhere in the meantime.',
  },
  subscription_required: {
    title: 'A new list needs a subscription',
    message: 'Your photo is saved, and these steps are yours either way.',
  },
};

/** The checklist's content until the first plan arrives. */
export function PendingPlan() {
  const phase = usePlanPhase() ?? 'working';
  const hasProgress = useSessionValue((session) => session.doneCount > 0);
  const [hasWaited, setHasWaited] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setHasWaited(true), STARTER_STEP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <>
      {phase === 'working' ? (
        <PlanProgress />
      ) : (
        <TuftMessage mood="idle" tuftSize={96} {...TEXTS_BY_PHASE[phase]} />
      )}
      {(phase !== 'working' || hasWaited || hasProgress) && <StepList />}
    </>
  );
}
