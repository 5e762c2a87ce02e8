import { useFormik } from 'formik';
import { object, string } from 'yup';

import { HashIcon } from '@/components/icons';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { describeApiError } from '@/components/ui/describeApiError';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useAppStore } from '@/context/StoreContext';
import { isValidCode, normalizeCode } from '@/rules/signIn';

const codeFormSchema = object({
  code: string().test('code', 'Enter the six digits from the email.', (code = '') =>
    isValidCode(code),
  ),
});

type CodeFormProps = {
  email: string;
  requestId: string;
  isResent: boolean;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
};

export function CodeForm({ email, requestId, isResent, onResend, onChangeEmail }: CodeFormProps) {
  const { api, actions } = useAppStore();
  const form = useFormik({
    initialValues: { code: '' },
    validationSchema: codeFormSchema,
    validateOnChange: false,
    async onSubmit({ code }, { setFieldError }) {
      try {
        await actions.completeSignIn(await api.verifyCode(requestId, normalizeCode(code)));
      } catch (error) {
        setFieldError('code', describeApiError(error));
      }
    },
  });
  const [resendCode, isResending] = useAsyncAction(onResend, (error) =>
    form.setFieldError('code', describeApiError(error)),
  );

  async function changeCode(code: string) {
    await form.setFieldValue('code', code);
    if (isValidCode(code) && !form.isSubmitting) await form.submitForm();
  }

  return (
    <>
      <AppText centered>
        I sent a code to <AppText variant="strong">{email}</AppText>. It works for 10 minutes.
      </AppText>
      {/* A toast would be hidden behind the keyboard. */}
      {isResent && <Notice message="A new code is on its way." />}
      <TextField
        label="Six-digit code"
        icon={HashIcon}
        value={form.values.code}
        onChangeText={changeCode}
        onSubmitEditing={form.submitForm}
        error={form.errors.code}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
      />
      <AppButton title="Sign in" loading={form.isSubmitting} onPress={form.submitForm} />
      <ButtonRow>
        <AppButton title="New code" variant="plain" loading={isResending} onPress={resendCode} />
        <AppButton title="Change email" variant="plain" onPress={onChangeEmail} />
      </ButtonRow>
    </>
  );
}
