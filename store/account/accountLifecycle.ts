import { Mutex } from 'async-mutex';

import { createApiClient } from '@/services/api/apiClient';
import { hasErrorCode } from '@/services/api/apiError';
import type { TransportOptions } from '@/services/api/transport';
import { readAccount } from '@/storage/accountEntries';
import type { StoreContext } from '@/store/dependencies';
import { EMPTY_ACCOUNT_STATE } from '@/store/state';
import type { Account } from '@/types/account';
import type { SignInResponse } from '@/types/api/auth';

import { type AccountRuntime, startAccountRuntime } from './accountRuntime';
import type { DeviceState } from './deviceState';
import { deleteLocalAccount, storeAccount } from './localAccountData';
import { createTokenRefresher } from './tokenRefresher';

export type AccountLifecycle = ReturnType<typeof createAccountLifecycle>;

/** Starts and stops the account's runtime at launch, sign-in, sign-out and the two deletions. */
export function createAccountLifecycle(context: StoreContext, device: DeviceState) {
  const { apiUrl, keyValueStorage, state, getTime, reportError } = context;
  const transitionMutex = new Mutex();
  const refreshTokenIfDue = createTokenRefresher(context, device, transitionMutex);
  let runtime: AccountRuntime | null = null;

  const transportOptions: TransportOptions = {
    apiUrl,
    getBearerToken: device.getBearerToken,
    onTokenRefused: (token) => void handleTokenRefusal(token).catch(reportError),
    onReachability: (isReachable) =>
      state.setState((previous) =>
        previous.isOffline === isReachable ? { isOffline: !isReachable } : previous,
      ),
  };
  const api = createApiClient(transportOptions);

  function runTransition(transition: () => Promise<void>): Promise<void> {
    return transitionMutex.runExclusive(transition);
  }

  async function startRuntime(account: Account, loadedSessions = {}): Promise<void> {
    const started: AccountRuntime = await startAccountRuntime(context, {
      account,
      deviceId: device.entry.deviceId,
      transportOptions,
      onSynced: () => void handleSync(started).catch(reportError),
      onEpochChanged: (nextAccount) =>
        runTransition(async () => {
          if (runtime === started) await changeEpoch(nextAccount);
        }),
    });
    runtime = started;
    started.replica.activate({ authStatus: 'signed_in', loadedSessions });
  }

  async function stopRuntime(): Promise<void> {
    const stopping = runtime?.stop();
    runtime = null;
    await stopping;
  }

  async function changeEpoch(account: Account): Promise<void> {
    await stopRuntime();
    await storeAccount(context, account).catch(reportError);
    // A screen that is still open learns that its session is deleted.
    const openSessionIds = Object.keys(state.getState().loadedSessions);
    await startRuntime(account, Object.fromEntries(openSessionIds.map((id) => [id, null])));
  }

  async function endSignIn(wasTokenRefused: boolean): Promise<void> {
    const { userId, isAccountDeletionPending } = device.entry;
    await stopRuntime();
    await device.clearToken().catch(reportError);
    state.setState({ ...EMPTY_ACCOUNT_STATE, authStatus: 'signed_out', wasTokenRefused });
    if (userId && isAccountDeletionPending) await deleteLocalAccount(context, userId);
    const changes = { userId: null, wasTokenRefused, isAccountDeletionPending: false };
    await device.updateEntry(changes).catch(reportError);
  }

  function handleTokenRefusal(token: string): Promise<void> {
    return runTransition(async () => {
      // A request can outlast its token's rotation, or the sign-in that it belonged to.
      if (token === device.getBearerToken()) await endSignIn(true);
    });
  }

  async function handleSync(syncedRuntime: AccountRuntime): Promise<void> {
    // The account exists, so a deletion request that got no response did not arrive.
    if (device.entry.isAccountDeletionPending && !transitionMutex.isLocked()) {
      await device.updateEntry({ isAccountDeletionPending: false });
    }
    await refreshTokenIfDue(syncedRuntime.api);
  }

  async function restoreSignIn(): Promise<void> {
    if (runtime) return;
    await device.loadEntryAndToken().catch(reportError);
    const { userId, isAccountDeletionPending } = device.entry;
    const account = userId ? await readAccount(keyValueStorage, userId) : null;
    if (account && device.getBearerToken()) await startRuntime(account);
    else if (isAccountDeletionPending) await endSignIn(false);
    else state.setState({ authStatus: 'signed_out' });
  }

  async function beginSignIn({ token, account: serverAccount }: SignInResponse): Promise<void> {
    if (runtime) await endSignIn(false);
    // The token is absent while `userId` changes, so a kill never pairs it with another account.
    await device.clearToken();
    const account = await storeAccount(context, serverAccount);
    await device.updateEntry({
      userId: account.id,
      tokenIssuedAt: getTime(),
      wasTokenRefused: false,
      isAccountDeletionPending: false,
    });
    await device.saveToken(token);
    await startRuntime(account);
  }

  async function signOut(): Promise<void> {
    // Revocation is best effort, because sign-out must work offline.
    api.signOut().catch(() => undefined);
    await device.updateEntry({ isAccountDeletionPending: false }).catch(reportError);
    await endSignIn(false);
  }

  async function deleteAccount(): Promise<void> {
    // If the response is lost, the token is refused next, and this flag completes the deletion.
    const { isAccountDeletionPending } = device.entry;
    await device.updateEntry({ isAccountDeletionPending: true }).catch(reportError);
    try {
      await api.deleteAccount();
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token')) {
        await device.updateEntry({ isAccountDeletionPending }).catch(reportError);
      }
      throw error;
    }
    await endSignIn(false);
  }

  return {
    api,
    getRuntime: () => runtime,
    start: () => runTransition(restoreSignIn),
    stop: () => runTransition(stopRuntime),
    completeSignIn: (response: SignInResponse) => runTransition(() => beginSignIn(response)),
    signOut: () => runTransition(signOut),
    deleteAllData: () => runTransition(async () => changeEpoch(await api.deleteAllData())),
    deleteAccount: () => runTransition(deleteAccount),
  };
}
