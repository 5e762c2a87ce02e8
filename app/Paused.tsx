import { CameraIcon } from '@/components/icons';
import { formatStepCount } from '@/components/sessions/sessionLabels';
import { TuftMessage } from '@/components/tuft/TuftMessage';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppButton } from '@/components/ui/AppButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSession } from '@/context/SessionContext';
import type { ScreenProps } from '@/types/navigation';

export function Paused({ navigation }: ScreenProps<'Paused'>) {
  const { id: sessionId, doneCount, fuzz } = useSession();
  const progress =
    doneCount > 0
      ? `${formatStepCount(doneCount)} done, and ${fuzz} Fuzz to keep.`
      : 'Looking at it was a step too.';

  const footer = (
    <ActionFooter>
      {doneCount > 0 && (
        <AppButton
          title="Take an after photo"
          variant="quiet"
          icon={CameraIcon}
          onPress={() => navigation.replace('AfterCapture', { sessionId })}
        />
      )}
      <AppButton title="Back to Home" onPress={navigation.popToTop} />
    </ActionFooter>
  );

  return (
    <Screen footer={footer}>
      <ScrollBody centered>
        <TuftMessage
          mood="resting"
          tuftSize={190}
          title="That’s plenty for now"
          message={`${progress} The list is in your gallery if you ever want it.`}
        />
      </ScrollBody>
    </Screen>
  );
}
