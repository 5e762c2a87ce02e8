import { CloudOffIcon, MoonIcon } from '@/components/icons';
import { StorageNotice } from '@/components/sessions/StorageNotice';
import { Chip } from '@/components/ui/Chip';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { useFocusMode } from '@/context/FocusModeContext';
import { useStoreState } from '@/context/StoreContext';

export function StatusNotices() {
  const isOffline = useStoreState((state) => state.isOffline);
  const { focusedSessionId, stopFocus } = useFocusMode();
  return (
    <>
      {focusedSessionId !== null && (
        <Notice icon={MoonIcon} message="Focus mode is on.">
          <Chip title="Turn off focus mode" onPress={stopFocus} />
        </Notice>
      )}
      <StorageNotice />
      {isOffline && (
        <Footnote icon={CloudOffIcon} text="Offline. Your lists and photos still work." />
      )}
    </>
  );
}
