import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import type { CheerKind } from '@/services/interfaces/cheerFeedback';

/** Returns a function that plays the haptic and the sound that the settings allow. */
export function useCheerFeedback() {
  const { cheerFeedback, crashReporter } = useServices();
  const { state } = useAppStore();

  return useCallback(
    (kind: CheerKind) => {
      const { hapticsOn, soundOn } = state.getState().settings;
      if (hapticsOn) cheerFeedback.playHaptic(kind).catch(crashReporter.reportError);
      if (soundOn) cheerFeedback.playSound(kind).catch(crashReporter.reportError);
    },
    [cheerFeedback, crashReporter, state],
  );
}
