import { FilteredGallery } from '@/components/gallery/FilteredGallery';
import { CameraIcon } from '@/components/icons';
import { useStartSession } from '@/components/sessions/useStartSession';
import { TuftMessage } from '@/components/tuft/TuftMessage';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppButton } from '@/components/ui/AppButton';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { Screen } from '@/components/ui/Screen';
import { ScreenBar } from '@/components/ui/ScreenBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useStoreState } from '@/context/StoreContext';

export function Gallery() {
  const sessions = useStoreState((state) => state.allSessions);
  const startSession = useStartSession();
  const header = <ScreenBar title="Your wins" />;

  if (sessions?.length !== 0) {
    return (
      <Screen header={header}>
        {sessions ? <FilteredGallery sessions={sessions} /> : <LoadingIndicator />}
      </Screen>
    );
  }
  const footer = (
    <ActionFooter>
      <AppButton title="Start with a photo" icon={CameraIcon} onPress={startSession} />
    </ActionFooter>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody centered>
        <TuftMessage
          mood="greeting"
          title="Your wins will live here."
          message="Only you can see them, unless you choose to share."
        />
      </ScrollBody>
    </Screen>
  );
}
