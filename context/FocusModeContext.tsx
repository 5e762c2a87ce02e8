import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { createFocusModeController, type FocusModeController } from '@/store/focusMode';

import { useServices } from './ServicesContext';
import { useAppStore } from './StoreContext';
import { useRequiredContext } from './useRequiredContext';

const FocusModeContext = createContext<FocusModeController | null>(null);

export function FocusModeProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { state } = useAppStore();
  const [controller] = useState(() => createFocusModeController(state, services));

  useEffect(() => controller.watchSessions(), [controller]);

  return <FocusModeContext value={controller}>{children}</FocusModeContext>;
}

export function useFocusMode() {
  const { state, startFocus, stopFocus } = useRequiredContext(FocusModeContext, 'FocusModeContext');
  const focusedSessionId = useStore(state, ({ sessionId }) => sessionId);
  return { focusedSessionId, startFocus, stopFocus };
}
