import { LeafIcon, HeartIcon, MoonIcon } from '@/components/icons';
import { TuftMessage } from '@/components/tuft/TuftMessage';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppButton } from '@/components/ui/AppButton';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useActions } from '@/context/StoreContext';

export function FirstLaunchPromise() {
  const { markPromiseSeen } = useActions();
  const footer = (
    <ActionFooter>
      <AppButton title="Sounds good" onPress={markPromiseSeen} />
    </ActionFooter>
  );
  return (
    <Screen footer={footer}>
      <ScrollBody centered>
        <TuftMessage
          mood="greeting"
          title="Hello, I’m Tuft"
          message="Show me a photo and I’ll turn it into tiny steps. First, a promise."
        />
        <RowGroup>
          <InfoRow
            icon={MoonIcon}
            title="No reminders"
            detail="Smidge stays quiet until you open it."
          />
          <InfoRow icon={LeafIcon} title="No streaks" detail="Stop any time. Come back any time." />
          <InfoRow
            icon={HeartIcon}
            title="No judging"
            detail="Any room is welcome, just as it is."
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
