import { describePhotoError } from '@/components/capture/describePhotoError';
import { ImageIcon, LockIcon, SparklesIcon } from '@/components/icons';
import { DraftPhoto } from '@/components/planning/DraftPhoto';
import { LevelPicker } from '@/components/planning/LevelPicker';
import { usePreparedDraft } from '@/components/planning/usePreparedDraft';
import { resetAboveHome } from '@/components/sessions/resetAboveHome';
import { TuftMessage } from '@/components/tuft/TuftMessage';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppButton } from '@/components/ui/AppButton';
import { Footnote } from '@/components/ui/Footnote';
import { Screen } from '@/components/ui/Screen';
import { ScreenBar } from '@/components/ui/ScreenBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useCaptureChoices } from '@/context/CaptureChoicesContext';
import { useServices } from '@/context/ServicesContext';
import { useActions } from '@/context/StoreContext';
import { useToast } from '@/context/ToastContext';
import type { ScreenProps } from '@/types/navigation';

export function Overwhelm({ navigation, route }: ScreenProps<'Overwhelm'>) {
  const source = route.params;
  const { createSession } = useActions();
  const { photoCache } = useServices();
  const { showToast } = useToast();
  const { tags, level, updateChoices, resetChoices } = useCaptureChoices();
  const { photoPromise, errorMessage } = usePreparedDraft(source, tags);

  const [makeList, isMakingList] = useAsyncAction(
    async () => {
      const sessionId = await createSession({
        photo: await photoPromise,
        tags,
        overwhelmLevel: level,
      });
      resetAboveHome(navigation, 'Checklist', sessionId);
      resetChoices();
      photoCache.clearCachedPhotos();
    },
    (error) => showToast(describePhotoError(error)),
  );

  const footer = (
    <ActionFooter>
      {errorMessage ? (
        <AppButton title="Pick another photo" icon={ImageIcon} onPress={navigation.goBack} />
      ) : (
        <AppButton
          title="Make my list"
          icon={SparklesIcon}
          loading={isMakingList}
          onPress={makeList}
        />
      )}
    </ActionFooter>
  );

  return (
    <Screen header={<ScreenBar title="How much today?" />} footer={footer}>
      {errorMessage ? (
        <ScrollBody centered>
          <TuftMessage mood="idle" title="I couldn’t use that one" message={errorMessage} />
        </ScrollBody>
      ) : (
        <ScrollBody>
          <DraftPhoto uri={source.uri} tags={tags} />
          <LevelPicker level={level} onChange={(level) => updateChoices({ level })} />
          <Footnote icon={LockIcon} text="Your photo is private to your account." />
        </ScrollBody>
      )}
    </Screen>
  );
}
