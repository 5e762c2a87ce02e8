import { describeApiError } from '@/components/ui/describeApiError';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useRequest } from '@/components/ui/useRequest';
import { useConfirmation } from '@/context/ConfirmationContext';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useToast } from '@/context/ToastContext';

const CREATION_FAILED_MESSAGE =
  'This phone couldn’t add a passkey. It may already have one, or need a screen lock first.';

export function usePasskeys() {
  const { passkeyAuthenticator } = useServices();
  const { api } = useAppStore();
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();
  const [passkeys, reloadPasskeys] = useRequest(api.listPasskeys);

  const [addPasskey, isAdding] = useAsyncAction(
    async () => {
      const { challengeId, options } = await api.createPasskeyRegistrationChallenge();
      const credential = await passkeyAuthenticator.createCredential(options);
      if (!credential) return;
      await api.registerPasskey(challengeId, credential);
      showToast('Passkey added.');
      reloadPasskeys();
    },
    (error) => showToast(describeApiError(error, CREATION_FAILED_MESSAGE)),
  );

  const [removePasskey] = useAsyncAction(
    async (passkeyId: string) => {
      const isConfirmed = await requestConfirmation({
        title: 'Remove this passkey?',
        message: 'You can still sign in with an email code.',
        confirmTitle: 'Remove passkey',
        cancelTitle: 'Keep it',
      });
      if (!isConfirmed) return;
      await api.deletePasskey(passkeyId);
      reloadPasskeys();
    },
    (error) => showToast(describeApiError(error)),
  );

  return { passkeys, reloadPasskeys, addPasskey, isAdding, removePasskey };
}
