import { useFormik } from 'formik';
import { useEffect, useRef } from 'react';
import { object, string } from 'yup';

import { EFFORT_LABELS } from '@/components/checklist/StepEffort';
import { PencilIcon } from '@/components/icons';
import { AppButton } from '@/components/ui/AppButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useSessionValue } from '@/context/SessionContext';
import { useActions } from '@/context/StoreContext';
import { MAX_STEP_TEXT_LENGTH } from '@/types/limits';
import type { ScreenProps } from '@/types/navigation';
import type { PlannedStep } from '@/types/plan';

const SPLIT_FAILURE_MESSAGES = {
  too_deep: 'That’s as small as I can make it. Reword it into something you can do.',
  offline: 'I need a connection to split a step. You can reword it into something smaller.',
  failed: 'I couldn’t split that one just now. You can reword it into something smaller.',
};

const stepFormSchema = object({ text: string().trim().required('Write a few words first.') });

export function StepEditor({ navigation, route }: ScreenProps<'StepEditor'>) {
  const { sessionId, stepId, splitFailure } = route.params;
  const step = useSessionValue((session) => session.steps.find(({ id }) => id === stepId));
  const { addStep, setStepText } = useActions();
  const isCancelledRef = useRef(false);
  const form = useFormik<Pick<PlannedStep, 'text' | 'effort'>>({
    initialValues: { text: step?.text ?? '', effort: 'quick' },
    validationSchema: stepFormSchema,
    onSubmit: () => navigation.goBack(),
  });

  // Every way of closing the sheet saves, except Cancel, so a stray tap loses no text.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isCancelledRef.current || !form.dirty) return;
        if (stepId) setStepText(sessionId, stepId, form.values.text);
        else addStep(sessionId, form.values);
      }),
    [addStep, form.dirty, form.values, navigation, sessionId, setStepText, stepId],
  );

  function cancelEditing() {
    isCancelledRef.current = true;
    navigation.goBack();
  }

  return (
    <Sheet title={stepId ? 'Edit the step' : 'Add a step'}>
      {splitFailure && <Notice message={SPLIT_FAILURE_MESSAGES[splitFailure]} />}
      <TextField
        label="One small action"
        icon={PencilIcon}
        placeholder="Put three books on the shelf"
        value={form.values.text}
        onChangeText={form.handleChange('text')}
        onSubmitEditing={form.submitForm}
        error={form.submitCount > 0 ? form.errors.text : undefined}
        maxLength={MAX_STEP_TEXT_LENGTH}
        submitBehavior="submit"
        returnKeyType="done"
        autoFocus
        multiline
      />
      {!stepId && (
        <ChoiceChips
          label="Effort"
          titlesByValue={EFFORT_LABELS}
          value={form.values.effort}
          onChange={(effort) => form.setFieldValue('effort', effort)}
        />
      )}
      <ButtonRow>
        <AppButton title="Cancel" variant="quiet" onPress={cancelEditing} />
        <AppButton title="Save" onPress={form.submitForm} />
      </ButtonRow>
    </Sheet>
  );
}
