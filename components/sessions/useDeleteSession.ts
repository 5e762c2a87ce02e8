import { useConfirmation } from '@/context/ConfirmationContext';
import { useActions } from '@/context/StoreContext';
import { useToast } from '@/context/ToastContext';
import type { SessionSummary } from '@/types/session';

export function useDeleteSession() {
  const { deleteSession } = useActions();
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();

  /** `onConfirmed` runs before the deletion, so that a screen showing the session can close. */
  return async function confirmDeletion({ id }: SessionSummary, onConfirmed?: () => void) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this session?',
      message:
        'Its photos and steps are removed from this phone and your account, for good. You keep the Fuzz it earned.',
      confirmTitle: 'Delete session',
      cancelTitle: 'Keep it',
    });
    if (!isConfirmed) return;
    onConfirmed?.();
    await deleteSession(id);
    showToast('Session deleted.');
  };
}
