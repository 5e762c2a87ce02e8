import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { Session } from '@/types/session';

import { useActions, useAppStore, useStoreState } from './StoreContext';
import { useRequiredContext } from './useRequiredContext';

/** The session as first loaded. The value never changes, so it causes no re-renders. */
const SessionContext = createContext<Session | null>(null);

type SessionProviderProps = PropsWithChildren<{ sessionId: string; deletedFallback: ReactNode }>;

/** Loads a session, and renders `children` while it exists. */
export function SessionProvider({ sessionId, deletedFallback, children }: SessionProviderProps) {
  const { state } = useAppStore();
  const { loadSession } = useActions();
  const [initialSession, setInitialSession] = useState(
    () => state.getState().loadedSessions[sessionId],
  );
  const isDeleted = useStoreState(({ loadedSessions }) => loadedSessions[sessionId] === null);

  useEffect(() => {
    void loadSession(sessionId).then(() =>
      setInitialSession((current) => current ?? state.getState().loadedSessions[sessionId]),
    );
  }, [loadSession, sessionId, state]);

  if (isDeleted) return deletedFallback;
  return initialSession && <SessionContext value={initialSession}>{children}</SessionContext>;
}

export function useSessionId(): string {
  return useRequiredContext(SessionContext, 'SessionContext').id;
}

export function useSessionValue<Value>(selector: (session: Session) => Value): Value {
  const initialSession = useRequiredContext(SessionContext, 'SessionContext');
  // After a deletion, selectors run once more before the provider unmounts their components.
  return useStoreState((state) =>
    selector(state.loadedSessions[initialSession.id] ?? initialSession),
  );
}

export function useSession(): Session {
  return useSessionValue((session) => session);
}
