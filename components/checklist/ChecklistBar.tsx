import { FuzzCounter } from '@/components/cheer/FuzzCounter';
import { formatSessionTitle } from '@/components/sessions/sessionLabels';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { ScreenBar } from '@/components/ui/ScreenBar';
import { useSession } from '@/context/SessionContext';
import type { Session } from '@/types/session';

function describeRemainingTime({ plan, status, steps }: Session): string | undefined {
  if (status === 'completed') return 'All done';
  const minutes = steps.reduce((total, step) => total + (step.done ? 0 : step.minutes), 0);
  return plan && minutes > 0 ? `About ${minutes} min to go` : undefined;
}

type ChecklistBarProps = { title?: string };

export function ChecklistBar({ title }: ChecklistBarProps) {
  const session = useSession();
  return (
    <ScreenBar
      title={title ?? formatSessionTitle(session)}
      subtitle={title ? undefined : describeRemainingTime(session)}
    >
      <FuzzCounter />
      {session.plan && (
        <ProgressRing doneCount={session.doneCount} totalCount={session.stepCount} />
      )}
    </ScreenBar>
  );
}
