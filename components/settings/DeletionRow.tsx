import type { IconComponent } from '@/components/icons';
import { ActionRow } from '@/components/ui/ActionRow';
import type { Confirmation } from '@/components/ui/ConfirmDialog';
import { describeApiError } from '@/components/ui/describeApiError';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useConfirmation } from '@/context/ConfirmationContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';

type DeletionRowProps = {
  icon: IconComponent;
  confirmation: Confirmation;
  successMessage: string;
  onDelete: () => Promise<void>;
};

export function DeletionRow({ icon, confirmation, successMessage, onDelete }: DeletionRowProps) {
  const { photoCache } = useServices();
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();

  const [runDeletion, isDeleting] = useAsyncAction(
    async () => {
      await onDelete();
      photoCache.clearCachedPhotos();
      showToast(successMessage);
    },
    (error) => showToast(describeApiError(error)),
  );

  async function confirmDeletion() {
    if (await requestConfirmation(confirmation)) await runDeletion();
  }

  return (
    <ActionRow
      icon={icon}
      title={confirmation.confirmTitle}
      loading={isDeleting}
      onPress={confirmDeletion}
    />
  );
}
