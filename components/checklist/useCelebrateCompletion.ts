import { useNavigation } from '@react-navigation/native';

import { useSessionId } from '@/context/SessionContext';
import { useAppStore } from '@/context/StoreContext';
import type { AppNavigation } from '@/types/navigation';

/** Long enough to see the last tick, and to take back a mistaken one. */
const CELEBRATION_DELAY_MS = 700;

/** Only the user's own edits call this, so a session completed by sync never changes the screen. */
export function useCelebrateCompletion() {
  const navigation = useNavigation<AppNavigation>();
  const sessionId = useSessionId();
  const { state } = useAppStore();

  function isCompleted() {
    return state.getState().loadedSessions[sessionId]?.status === 'completed';
  }

  function isListShowing() {
    const routeName = navigation.getState().routes.at(-1)?.name;
    return routeName === 'Checklist' || routeName === 'JustOne';
  }

  return function celebrateCompletion() {
    if (!isCompleted()) return;
    setTimeout(() => {
      if (isCompleted() && isListShowing()) navigation.navigate('Celebration', { sessionId });
    }, CELEBRATION_DELAY_MS);
  };
}
