import { KeyIcon } from '@/components/icons';
import { AppButton } from '@/components/ui/AppButton';
import { describeApiError } from '@/components/ui/describeApiError';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useToast } from '@/context/ToastContext';

const NO_PASSKEY_MESSAGE =
  'I couldn’t use a passkey here. Sign in by email, then add one in Settings.';

export function PasskeySignIn() {
  const { passkeyAuthenticator } = useServices();
  const { api, actions } = useAppStore();
  const { showToast } = useToast();
  const [signIn, isSigningIn] = useAsyncAction(
    async () => {
      const { challengeId, options } = await api.createPasskeySignInChallenge();
      const credential = await passkeyAuthenticator.getCredential(options);
      if (!credential) return;
      await actions.completeSignIn(await api.verifyPasskeySignIn(challengeId, credential));
    },
    (error) => showToast(describeApiError(error, NO_PASSKEY_MESSAGE)),
  );

  if (!passkeyAuthenticator.isSupported()) return null;
  return (
    <AppButton
      title="Use a passkey"
      variant="quiet"
      icon={KeyIcon}
      loading={isSigningIn}
      onPress={signIn}
    />
  );
}
