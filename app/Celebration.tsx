import { useEffect, useState } from 'react';

import { CelebrationSummary } from '@/components/cheer/CelebrationSummary';
import { FullScreenConfetti } from '@/components/cheer/FullScreenConfetti';
import { useCheerFeedback } from '@/components/cheer/useCheerFeedback';
import { CameraIcon } from '@/components/icons';
import { resetAboveHome } from '@/components/sessions/resetAboveHome';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppButton } from '@/components/ui/AppButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSession } from '@/context/SessionContext';
import { useAppStore } from '@/context/StoreContext';
import { getLevel } from '@/rules/fuzz';
import type { ScreenProps } from '@/types/navigation';

export function Celebration({ navigation }: ScreenProps<'Celebration'>) {
  const { id: sessionId, status, doneCount, fuzz } = useSession();
  const { state, actions } = useAppStore();
  const playFeedback = useCheerFeedback();
  // Read once: recording the level as celebrated must not remove the banner.
  const [newLevel] = useState(() => {
    const { fuzz: totalFuzz, settings } = state.getState();
    const level = getLevel(totalFuzz);
    return level > settings.celebratedLevel ? level : null;
  });

  useEffect(() => {
    playFeedback('celebration');
    if (newLevel !== null) actions.updateSetting('celebratedLevel', newLevel);
  }, [actions, newLevel, playFeedback]);

  // Undoing the deletion of the last step reopens the session.
  useEffect(() => {
    if (status !== 'completed') navigation.popTo('Checklist', { sessionId });
  }, [navigation, sessionId, status]);

  const footer = (
    <ActionFooter ruled={false}>
      <AppButton
        title="Take an after photo"
        variant="primaryOnNavy"
        icon={CameraIcon}
        onPress={() => resetAboveHome(navigation, 'AfterCapture', sessionId)}
      />
      <AppButton title="Skip" variant="plainOnNavy" onPress={navigation.popToTop} />
    </ActionFooter>
  );

  return (
    <Screen background="navy" footer={footer} overlay={<FullScreenConfetti />}>
      <ScrollBody centered>
        <CelebrationSummary doneCount={doneCount} fuzz={fuzz} newLevel={newLevel} />
      </ScrollBody>
    </Screen>
  );
}
