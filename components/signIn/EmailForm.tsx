import { useFormik } from 'formik';
import { object, string } from 'yup';

import { MailIcon } from '@/components/icons';
import { AppButton } from '@/components/ui/AppButton';
import { describeApiError } from '@/components/ui/describeApiError';
import { TextField } from '@/components/ui/TextField';
import { isValidEmail, normalizeEmail } from '@/rules/signIn';

const emailFormSchema = object({
  email: string().test('email', 'Enter an email address, like you@example.com.', (email = '') =>
    isValidEmail(email),
  ),
});

type EmailFormProps = { initialEmail: string; onSubmit: (email: string) => Promise<void> };

export function EmailForm({ initialEmail, onSubmit }: EmailFormProps) {
  const form = useFormik({
    initialValues: { email: initialEmail },
    validationSchema: emailFormSchema,
    onSubmit: ({ email }, { setFieldError }) =>
      onSubmit(normalizeEmail(email)).catch((error) =>
        setFieldError('email', describeApiError(error)),
      ),
  });
  return (
    <>
      <TextField
        label="Email"
        icon={MailIcon}
        placeholder="you@example.com"
        value={form.values.email}
        onChangeText={form.handleChange('email')}
        onSubmitEditing={form.submitForm}
        error={form.submitCount > 0 ? form.errors.email : undefined}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <AppButton title="Email me a code" loading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
