import { useNavigation } from '@react-navigation/native';

import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useServices } from '@/context/ServicesContext';
import { useSessionId } from '@/context/SessionContext';
import { useActions } from '@/context/StoreContext';
import { useToast } from '@/context/ToastContext';
import type { AppNavigation } from '@/types/navigation';

/** "Too hard": splits the step, or offers to edit it if it cannot be split. */
export function useSplitStep() {
  const navigation = useNavigation<AppNavigation>();
  const sessionId = useSessionId();
  const { splitStep, undoSplit } = useActions();
  const { crashReporter } = useServices();
  const { showToast } = useToast();

  return useAsyncAction(async (stepId: string) => {
    const result = await splitStep(sessionId, stepId);
    if (!navigation.isFocused()) return;
    if (result === 'split')
      showToast('Split into smaller steps.', () => undoSplit(sessionId, stepId));
    else navigation.navigate('StepEditor', { sessionId, stepId, splitFailure: result });
  }, crashReporter.reportError);
}
