import type { Mutex } from 'async-mutex';

import type { ApiClient } from '@/services/api/apiClient';
import type { StoreContext } from '@/store/dependencies';

import type { DeviceState } from './deviceState';

const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** The returned function is called after every sync, so a failed refresh needs no retry timer. */
export function createTokenRefresher(
  { getTime }: StoreContext,
  device: DeviceState,
  transitionMutex: Mutex,
) {
  let isRefreshing = false;

  async function refreshToken(api: ApiClient): Promise<void> {
    const previousToken = device.getBearerToken();
    const response = await api.refreshToken().catch(() => null);
    await transitionMutex.runExclusive(async () => {
      if (!response || device.getBearerToken() !== previousToken) return;
      await device.saveToken(response.token);
      await device.updateEntry({ tokenIssuedAt: getTime() });
    });
  }

  return async function refreshTokenIfDue(api: ApiClient): Promise<void> {
    const tokenAgeMs = Math.abs(getTime() - device.entry.tokenIssuedAt);
    if (tokenAgeMs < REFRESH_INTERVAL_MS || isRefreshing) return;
    isRefreshing = true;
    try {
      await refreshToken(api);
    } finally {
      isRefreshing = false;
    }
  };
}
