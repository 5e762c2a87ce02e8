import { PhotoComparison } from '@/components/compare/PhotoComparison';
import { formatSessionTitle } from '@/components/sessions/sessionLabels';
import { Screen } from '@/components/ui/Screen';
import { ScreenBar } from '@/components/ui/ScreenBar';
import { useSessionValue } from '@/context/SessionContext';

export function Viewer() {
  const title = useSessionValue(formatSessionTitle);
  return (
    <Screen header={<ScreenBar title={title} dismissal="Close" />}>
      <PhotoComparison />
    </Screen>
  );
}
