import { useWindowDimensions } from 'react-native';

import { DoneSteps } from '@/components/compare/DoneSteps';
import { PhotoComparison } from '@/components/compare/PhotoComparison';
import { SaveToPhoneRow } from '@/components/compare/SaveToPhoneRow';
import {
  CameraIcon,
  ExpandIcon,
  LockIcon,
  RetryIcon,
  ShareIcon,
  TrashIcon,
} from '@/components/icons';
import {
  formatSessionTitle,
  formatShortDate,
  formatStepCount,
} from '@/components/sessions/sessionLabels';
import { TagPicker } from '@/components/sessions/TagPicker';
import { useDeleteSession } from '@/components/sessions/useDeleteSession';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppButton } from '@/components/ui/AppButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenBar } from '@/components/ui/ScreenBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSession } from '@/context/SessionContext';
import { useActions } from '@/context/StoreContext';
import type { ScreenProps } from '@/types/navigation';

export function Compare({ navigation }: ScreenProps<'Compare'>) {
  const session = useSession();
  const { id: sessionId, afterPhoto, createdAt, doneCount, fuzz } = session;
  const { setSavedToGallery, setTags } = useActions();
  const confirmDeletion = useDeleteSession();
  const { height } = useWindowDimensions();
  const openAfterCapture = () => navigation.navigate('AfterCapture', { sessionId });

  const header = (
    <ScreenBar
      title={formatSessionTitle(session)}
      subtitle={`${formatShortDate(createdAt)} · ${formatStepCount(doneCount)} · ${fuzz} Fuzz`}
    >
      <RoundButton
        icon={TrashIcon}
        label="Delete this session"
        color="secondary"
        onPress={() => confirmDeletion(session, navigation.goBack)}
      />
    </ScreenBar>
  );
  const footer = (
    <ActionFooter>
      {afterPhoto ? (
        <ButtonRow>
          <AppButton title="Retake" variant="quiet" icon={RetryIcon} onPress={openAfterCapture} />
          <AppButton
            title="Share"
            icon={ShareIcon}
            onPress={() => navigation.navigate('Share', { sessionId })}
          />
        </ButtonRow>
      ) : (
        <AppButton title="Add an after photo" icon={CameraIcon} onPress={openAfterCapture} />
      )}
    </ActionFooter>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollBody hasTextInput>
        <PhotoComparison maxHeight={height * 0.57}>
          <RoundButton
            icon={ExpandIcon}
            iconSize={18}
            label="View full screen"
            color="white"
            background="translucentNavy"
            onPress={() => navigation.navigate('Viewer', { sessionId })}
          />
        </PhotoComparison>
        <TagPicker tags={session.tags} onChange={(tags) => setTags(sessionId, tags)} />
        <RowGroup>
          {afterPhoto && (
            <SwitchRow
              icon={LockIcon}
              title="Save to gallery"
              detail="Private, inside Smidge"
              value={session.savedToGallery}
              onChange={(isSaved) => setSavedToGallery(sessionId, isSaved)}
            />
          )}
          <DoneSteps />
          {afterPhoto && <SaveToPhoneRow />}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
