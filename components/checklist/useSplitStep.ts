import { useNavigation } from '@react-navigation/native';

import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useServices } from '@/context/ServicesContext';
import { useSessionId } from '@/context/SessionContext';
import { useAppStore } from '@/context/StoreContext';
import { useToast } from '@/context/ToastContext';
import type { AppNavigation } from '@/types/navigation';

/** "Too hard": splits the step, or offers to edit it if it cannot be split. */
export function useSplitStep() {
  const navigation = useNavigation<AppNavigation>();
  const sessionId = useSessionId();
  const { state, actions } = useAppStore();
  const { crashReporter } = useServices();
  const { showToast } = useToast();

  function isStepOpen(stepId: string) {
    return state
      .getState()
      .loadedSessions[sessionId]?.steps.some(({ id, done }) => id === stepId && !done);
  }

  return useAsyncAction(async (stepId: string) => {
    const result = await actions.splitStep(sessionId, stepId);
    if (!navigation.isFocused()) return;
    if (result === 'split') {
      showToast('Split into smaller steps.', () => actions.undoSplit(sessionId, stepId));
    } else if (isStepOpen(stepId)) {
      navigation.navigate('StepEditor', { sessionId, stepId, splitFailure: result });
    }
  }, crashReporter.reportError);
}
