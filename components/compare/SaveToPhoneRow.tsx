import { DownloadIcon } from '@/components/icons';
import { PAIR_UNAVAILABLE_MESSAGE, usePairUris } from '@/components/photos/usePairUris';
import { ActionRow } from '@/components/ui/ActionRow';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';

export function SaveToPhoneRow() {
  const { photoLibrary } = useServices();
  const { showToast } = useToast();
  const uris = usePairUris();

  const [savePair, isSaving] = useAsyncAction(
    async () => {
      if (!uris) return showToast(PAIR_UNAVAILABLE_MESSAGE);
      const isSaved = await photoLibrary.savePhotos([uris.before, uris.after]);
      showToast(
        isSaved
          ? 'Both photos are in your phone’s library.'
          : 'Smidge isn’t allowed to add photos. You can change that in your phone’s settings.',
      );
    },
    () => showToast('I couldn’t save them. This phone’s storage may be full.'),
  );

  return (
    <ActionRow icon={DownloadIcon} title="Save to phone" loading={isSaving} onPress={savePair} />
  );
}
