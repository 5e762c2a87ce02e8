import { useNavigation } from '@react-navigation/native';

import { ImageIcon } from '@/components/icons';
import { ActionRow } from '@/components/ui/ActionRow';
import { FlatCard } from '@/components/ui/FlatCard';
import { useCaptureChoices } from '@/context/CaptureChoicesContext';
import { useActions, useStoreState } from '@/context/StoreContext';
import type { AppNavigation } from '@/types/navigation';
import type { PhotoDraft } from '@/types/session';

/** Appears if the app was closed between the shutter and "Make my list". */
export function PhotoDraftRow() {
  const navigation = useNavigation<AppNavigation>();
  const { resolvePhotoDraftUri, discardPhotoDraft } = useActions();
  const { updateChoices } = useCaptureChoices();
  const photoDraft = useStoreState((state) => state.photoDraft);
  if (!photoDraft) return null;

  async function resumeDraft({ cameraZoom, tags }: PhotoDraft) {
    const uri = await resolvePhotoDraftUri();
    if (!uri) return discardPhotoDraft();
    updateChoices({ tags });
    navigation.navigate('Overwhelm', { uri, cameraZoom });
  }

  return (
    <FlatCard>
      <ActionRow
        icon={ImageIcon}
        title="Your photo is still here"
        detail="Make a list from it, if you like"
        onPress={() => resumeDraft(photoDraft)}
      />
    </FlatCard>
  );
}
