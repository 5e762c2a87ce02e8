// A device's cursor above the highest one issued to it proves that a backup was restored. The
// user's counter cannot prove it, because another device may have advanced the counter since.
import type { IssuedCursor } from '@/server/db/schema';

// An evicted device gets `server_behind` and pushes everything again, which loses nothing.
const MAX_DEVICE_COUNT = 20;

export function getIssuedCursor(issuedCursors: IssuedCursor[], deviceId: string): number {
  return issuedCursors.find((issued) => issued.deviceId === deviceId)?.cursor ?? 0;
}

/** The result lists the most recently synced device first. */
export function recordIssuedCursor(
  issuedCursors: IssuedCursor[],
  deviceId: string,
  cursor: number,
): IssuedCursor[] {
  const highestCursor = Math.max(cursor, getIssuedCursor(issuedCursors, deviceId));
  const otherDevices = issuedCursors.filter((issued) => issued.deviceId !== deviceId);
  return [{ deviceId, cursor: highestCursor }, ...otherDevices].slice(0, MAX_DEVICE_COUNT);
}
