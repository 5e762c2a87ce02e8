import type { View } from 'react-native';

import { useCheerFeedback } from '@/components/cheer/useCheerFeedback';
import { useCheerStore } from '@/context/CheerContext';
import { useSessionId } from '@/context/SessionContext';
import { useAppStore } from '@/context/StoreContext';
import { FUZZ_BY_EFFORT } from '@/rules/fuzz';

import { useCelebrateCompletion } from './useCelebrateCompletion';

/** The check's spring gets its first frames before the cheer's views are mounted. */
const CHEER_DELAY_MS = 50;

function runAfterPaint(callback: () => void) {
  requestAnimationFrame(() => setTimeout(callback, CHEER_DELAY_MS));
}

export function useToggleStep() {
  const sessionId = useSessionId();
  const { state, actions } = useAppStore();
  const cheerStore = useCheerStore();
  const playFeedback = useCheerFeedback();
  const celebrateCompletion = useCelebrateCompletion();

  function readSession() {
    return state.getState().loadedSessions[sessionId];
  }

  /** Confetti starts from the center of `originView`. */
  return function toggleStep(stepId: string, originView: View | null) {
    // Read from the store, because two fast taps can arrive before the next render.
    const step = readSession()?.steps.find(({ id }) => id === stepId);
    if (!step) return;
    actions.setStepDone(sessionId, stepId, !step.done);

    const session = readSession();
    if (step.done || !session) {
      runAfterPaint(cheerStore.clearCheer);
      return;
    }
    celebrateCompletion();
    runAfterPaint(() => {
      playFeedback('step');
      cheerStore.addCheer(session, step);
      originView?.measureInWindow((x, y, width, height) =>
        cheerStore.addBurst({ x: x + width / 2, y: y + height / 2 }, FUZZ_BY_EFFORT[step.effort]),
      );
    });
  };
}
