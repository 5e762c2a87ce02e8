import { useRef, useState } from 'react';
import { View } from 'react-native';

import { ChecklistBar } from '@/components/checklist/ChecklistBar';
import { FeaturedStep } from '@/components/checklist/FeaturedStep';
import { useSplitStep } from '@/components/checklist/useSplitStep';
import { useToggleStep } from '@/components/checklist/useToggleStep';
import { CheerBar } from '@/components/cheer/CheerBar';
import { TickEffects } from '@/components/cheer/TickEffects';
import { CheckIcon } from '@/components/icons';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppButton } from '@/components/ui/AppButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSessionValue } from '@/context/SessionContext';

export function JustOne() {
  const remainingSteps = useSessionValue((session) => session.steps.filter((step) => !step.done));
  const toggleStep = useToggleStep();
  const [splitStep, isSplitting] = useSplitStep();
  const doneButtonRef = useRef<View>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);

  // Wrapping the stored index keeps a later split from bringing an out-of-range index back in.
  if (selectedIndex > 0 && selectedIndex >= remainingSteps.length) setSelectedIndex(0);
  const step = remainingSteps[selectedIndex];

  const footer = (
    <ActionFooter>
      <CheerBar />
      <View ref={doneButtonRef} collapsable={false}>
        <AppButton
          title="Done"
          icon={CheckIcon}
          disabled={!step}
          onPress={() => step && toggleStep(step.id, doneButtonRef.current)}
        />
      </View>
      <ButtonRow>
        <AppButton
          title="Too hard"
          variant="quiet"
          disabled={!step}
          loading={isSplitting}
          onPress={() => step && splitStep(step.id)}
        />
        <AppButton
          title="Not this one"
          variant="quiet"
          disabled={remainingSteps.length < 2}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </ButtonRow>
    </ActionFooter>
  );

  return (
    <Screen header={<ChecklistBar title="Just one" />} footer={footer} overlay={<TickEffects />}>
      <ScrollBody>
        <FeaturedStep step={step} />
      </ScrollBody>
    </Screen>
  );
}
