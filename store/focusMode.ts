import { createStore, type StoreApi } from 'zustand/vanilla';

import { isSessionInProgress } from '@/rules/recentSessions';
import type { Services } from '@/services/interfaces/services';

import type { StoreState } from './state';

const FOCUS_DURATION_MINUTES = 60;
const FOCUS_DURATION_MS = FOCUS_DURATION_MINUTES * 60_000;

export type FocusModeController = ReturnType<typeof createFocusModeController>;

function canFocusOn(sessionId: string, { authStatus, settings, loadedSessions }: StoreState) {
  const session = loadedSessions[sessionId];
  if (!session) return false;
  return authStatus === 'signed_in' && settings.focusModeEnabled && isSessionInProgress(session);
}

export function createFocusModeController(
  appState: StoreApi<StoreState>,
  { focusMode, crashReporter }: Pick<Services, 'focusMode' | 'crashReporter'>,
) {
  const state = createStore<{ sessionId: string | null }>(() => ({ sessionId: null }));
  let expiryTimeout: ReturnType<typeof setTimeout> | undefined;

  function stopFocus() {
    clearTimeout(expiryTimeout);
    state.setState({ sessionId: null });
    focusMode?.clearShield().catch(crashReporter.reportError);
  }

  function stopFocusIfEnded() {
    const { sessionId } = state.getState();
    if (sessionId !== null && !canFocusOn(sessionId, appState.getState())) stopFocus();
  }

  /** Resolves false if the permission is refused or has been withdrawn. */
  async function startFocus(sessionId: string): Promise<boolean> {
    if (!focusMode || !(await focusMode.requestAuthorization())) return false;
    await focusMode.startShield(Date.now() + FOCUS_DURATION_MS);
    state.setState({ sessionId });
    clearTimeout(expiryTimeout);
    expiryTimeout = setTimeout(stopFocus, FOCUS_DURATION_MS);
    // The session can end while the system calls above are pending.
    stopFocusIfEnded();
    return true;
  }

  /** Clears a shield left by an earlier launch. Returns a function that stops watching. */
  function watchSessions() {
    stopFocus();
    const unsubscribe = appState.subscribe(stopFocusIfEnded);
    return () => {
      unsubscribe();
      stopFocus();
    };
  }

  return { state, startFocus, stopFocus, watchSessions };
}
