import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/services/api/apiClient';

import { createAccountLifecycle } from './account/accountLifecycle';
import { createDeviceState } from './account/deviceState';
import { createAccountActions } from './accountActions';
import type { Actions } from './actions';
import type { StoreContext, StoreDependencies } from './dependencies';
import { createDraftActions } from './draftActions';
import { createPhotoActions } from './photoActions';
import { createSessionActions } from './sessionActions';
import { createSessionEditor } from './sessionEditor';
import { EMPTY_ACCOUNT_STATE, type StoreState } from './state';
import { createStepActions } from './stepActions';

export type { StoreDependencies };

export type AppStore = {
  state: StoreApi<StoreState>;
  actions: Actions;
  /** Sends the signed-in account's token. */
  api: ApiClient;
  /** Resolves once `authStatus` and Home's data are in the state. Never waits for the network. */
  start(): Promise<void>;
  /** Cancels requests and timers, and writes any buffered change. `start` may follow. */
  stop(): void;
};

function startTimer(callback: () => void, delayMs: number): () => void {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

export function createAppStore(dependencies: StoreDependencies): AppStore {
  const state = createStore<StoreState>(() => ({
    ...EMPTY_ACCOUNT_STATE,
    authStatus: 'loading',
    hasSeenPromise: false,
    wasTokenRefused: false,
    isOffline: false,
  }));
  const context: StoreContext = { getTime: () => Date.now(), startTimer, ...dependencies, state };
  const device = createDeviceState(context);
  const lifecycle = createAccountLifecycle(context, device);
  const editor = createSessionEditor(context, lifecycle.getRuntime);

  return {
    state,
    actions: {
      ...createAccountActions(context, device, lifecycle),
      ...createSessionActions(context, editor),
      ...createStepActions(context, editor),
      ...createPhotoActions(context, editor),
      ...createDraftActions(context, editor),
      syncNow: async () => lifecycle.getRuntime()?.engine.syncNow(),
    },
    api: lifecycle.api,
    start: lifecycle.start,
    stop: () => void lifecycle.stop(),
  };
}
