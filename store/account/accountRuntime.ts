import { createApiClient } from '@/services/api/apiClient';
import type { TransportOptions } from '@/services/api/transport';
import type { StoreContext } from '@/store/dependencies';
import { openReplica } from '@/store/replica/replica';
import { startSyncEngine, type SyncListeners } from '@/store/sync/syncEngine';
import type { Account } from '@/types/account';

export type AccountRuntime = Awaited<ReturnType<typeof startAccountRuntime>>;

type RuntimeOptions = SyncListeners & {
  account: Account;
  deviceId: string;
  transportOptions: TransportOptions;
};

/** Everything that lives as long as one sign-in and one epoch. */
export async function startAccountRuntime(context: StoreContext, options: RuntimeOptions) {
  const { account, deviceId, transportOptions, ...listeners } = options;
  const abortController = new AbortController();
  const { signal } = abortController;

  const api = createApiClient({ ...transportOptions, signal });
  const replica = await openReplica(context, { account, deviceId, signal });
  const engine = startSyncEngine({ ...context, replica, api, signal }, listeners);

  /** Aborts every request and timer, and resolves once the last change is written. */
  function stop(): Promise<void> {
    abortController.abort();
    return replica.close();
  }

  return { api, replica, engine, stop };
}
