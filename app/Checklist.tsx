import { useEffect } from 'react';

import { ChecklistBar } from '@/components/checklist/ChecklistBar';
import { ChecklistButtons } from '@/components/checklist/ChecklistButtons';
import { FocusSwitch } from '@/components/checklist/FocusSwitch';
import { LevelStepper } from '@/components/checklist/LevelStepper';
import { ListActions } from '@/components/checklist/ListActions';
import { PlanNotices } from '@/components/checklist/PlanNotices';
import { StepList } from '@/components/checklist/StepList';
import { CheerBar } from '@/components/cheer/CheerBar';
import { TickEffects } from '@/components/cheer/TickEffects';
import { PendingPlan } from '@/components/planning/PendingPlan';
import { StorageNotice } from '@/components/sessions/StorageNotice';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSessionId, useSessionValue } from '@/context/SessionContext';
import { useActions } from '@/context/StoreContext';

/** Each part selects its own state, so a tick re-renders only its row and the totals. */
export function Checklist() {
  const sessionId = useSessionId();
  const hasPlan = useSessionValue((session) => session.plan !== null);
  const { setPaused } = useActions();

  useEffect(() => setPaused(sessionId, false), [sessionId, setPaused]);

  const footer = (
    <ActionFooter>
      <CheerBar />
      <ChecklistButtons />
    </ActionFooter>
  );

  return (
    <Screen header={<ChecklistBar />} footer={footer} overlay={<TickEffects />}>
      <ScrollBody>
        <StorageNotice />
        {hasPlan ? (
          <>
            <LevelStepper />
            <PlanNotices />
            <FocusSwitch />
            <StepList />
            <ListActions />
          </>
        ) : (
          <PendingPlan />
        )}
      </ScrollBody>
    </Screen>
  );
}
