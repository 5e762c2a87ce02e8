import { MoonIcon } from '@/components/icons';
import { FOCUS_REFUSED_MESSAGE } from '@/components/settings/focusMessages';
import { FlatCard } from '@/components/ui/FlatCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useFocusMode } from '@/context/FocusModeContext';
import { useServices } from '@/context/ServicesContext';
import { useSessionId, useSessionValue } from '@/context/SessionContext';
import { useStoreState } from '@/context/StoreContext';
import { useToast } from '@/context/ToastContext';

export function FocusSwitch() {
  const { focusMode } = useServices();
  const { showToast } = useToast();
  const sessionId = useSessionId();
  const isCompleted = useSessionValue((session) => session.status === 'completed');
  const isEnabled = useStoreState((state) => state.settings.focusModeEnabled);
  const { focusedSessionId, startFocus, stopFocus } = useFocusMode();

  const [turnFocusOn] = useAsyncAction(
    async () => {
      if (isCompleted) showToast('This list is finished, so there’s nothing to focus on.');
      else if (!(await startFocus(sessionId))) showToast(FOCUS_REFUSED_MESSAGE);
    },
    () =>
      showToast('Focus mode couldn’t start. Choose the apps to quiet in Settings, then try again.'),
  );

  if (!focusMode || !isEnabled) return null;
  return (
    <FlatCard>
      <SwitchRow
        icon={MoonIcon}
        title="Focus mode"
        detail="Ends when you stop, or in an hour"
        value={focusedSessionId === sessionId}
        onChange={(isOn) => (isOn ? turnFocusOn() : stopFocus())}
      />
    </FlatCard>
  );
}
