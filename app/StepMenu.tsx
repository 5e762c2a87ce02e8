import { useCelebrateCompletion } from '@/components/checklist/useCelebrateCompletion';
import { PencilIcon, PlusIcon, TrashIcon, UndoIcon } from '@/components/icons';
import { ActionRow } from '@/components/ui/ActionRow';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useSessionValue } from '@/context/SessionContext';
import { useActions } from '@/context/StoreContext';
import { useToast } from '@/context/ToastContext';
import type { ScreenProps } from '@/types/navigation';

export function StepMenu({ navigation, route }: ScreenProps<'StepMenu'>) {
  const { sessionId, stepId } = route.params;
  const step = useSessionValue((session) => session.steps.find(({ id }) => id === stepId));
  const actions = useActions();
  const { showToast } = useToast();
  const celebrateCompletion = useCelebrateCompletion();
  const parentStepId = step?.parentStepId;

  function deleteStep() {
    const undoDeletion = actions.deleteStep(sessionId, stepId);
    navigation.goBack();
    celebrateCompletion();
    showToast('Step removed.', undoDeletion);
  }

  function undoSplit(splitStepId: string) {
    actions.undoSplit(sessionId, splitStepId);
    navigation.goBack();
  }

  return (
    <Sheet title="This step">
      <AppText color="secondary">{step?.text}</AppText>
      <RowGroup>
        <ActionRow
          icon={PencilIcon}
          title="Edit the wording"
          onPress={() => navigation.replace('StepEditor', { sessionId, stepId })}
        />
        <ActionRow
          icon={PlusIcon}
          title="Add my own step"
          onPress={() => navigation.replace('StepEditor', { sessionId })}
        />
        {parentStepId ? (
          <ActionRow
            icon={UndoIcon}
            title="Undo the split"
            onPress={() => undoSplit(parentStepId)}
          />
        ) : null}
        <ActionRow icon={TrashIcon} title="Delete this step" onPress={deleteStep} />
      </RowGroup>
    </Sheet>
  );
}
