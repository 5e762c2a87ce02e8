import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';

import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 8000;

type Toast = { message: string; onUndo?: () => void };

type ToastControls = {
  showToast: (message: string, onUndo?: () => void) => void;
  dismissToast: () => void;
};

const ToastControlsContext = createContext<ToastControls | null>(null);
const CurrentToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, onUndo) => setToast({ message, onUndo }),
      dismissToast: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(controls.dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [controls, toast]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext, 'ToastControlsContext');
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}
