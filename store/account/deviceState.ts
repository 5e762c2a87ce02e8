import { readEntry, writeEntry } from '@/storage/entries';
import type { DeviceEntry } from '@/storage/formats';
import { DEVICE_KEY } from '@/storage/keys';
import type { StoreContext } from '@/store/dependencies';

export type DeviceState = ReturnType<typeof createDeviceState>;

/** What belongs to the device rather than to an account's data: the device entry and the token. */
export function createDeviceState({
  keyValueStorage,
  tokenStore,
  state,
  createUuid,
}: StoreContext) {
  const entry: DeviceEntry = {
    deviceId: '',
    hasSeenPromise: false,
    userId: null,
    tokenIssuedAt: 0,
    wasTokenRefused: false,
    isAccountDeletionPending: false,
  };
  let bearerToken: string | null = null;

  function applyChanges(changes: Partial<DeviceEntry>): void {
    const { hasSeenPromise, wasTokenRefused } = Object.assign(entry, changes);
    state.setState({ hasSeenPromise, wasTokenRefused });
  }

  /** Takes effect in memory even if the write rejects. */
  function updateEntry(changes: Partial<DeviceEntry>): Promise<void> {
    applyChanges(changes);
    return writeEntry(keyValueStorage, DEVICE_KEY, entry);
  }

  return {
    entry: entry as Readonly<DeviceEntry>,
    updateEntry,
    getBearerToken: () => bearerToken,

    async loadEntryAndToken(): Promise<void> {
      const storedEntry = await readEntry<DeviceEntry>(keyValueStorage, DEVICE_KEY);
      // Every record carries the device id, and 48 random bits tell one account's devices apart.
      applyChanges(storedEntry ?? { deviceId: createUuid().slice(-12) });
      bearerToken = entry.userId ? await tokenStore.readToken() : null;
    },

    /** Stored before it is used, because its first use revokes the token that it replaces. */
    async saveToken(token: string): Promise<void> {
      await tokenStore.writeToken(token);
      bearerToken = token;
    },

    clearToken(): Promise<void> {
      bearerToken = null;
      return tokenStore.deleteToken();
    },
  };
}
