import type { Stamp } from '@/types/records';

/** The writer of an edit. `now` is server-corrected time in milliseconds. */
export type WriteContext = { now: number; deviceId: string };

/** Stamps only advance, so an edit beats the value it replaces even on a slow clock. */
export function createStamp(previous: Stamp | undefined, { now, deviceId }: WriteContext): Stamp {
  return { time: previous ? Math.max(now, previous.time + 1) : now, deviceId };
}

export function isLaterStamp(stamp: Stamp, other: Stamp): boolean {
  return stamp.time === other.time ? stamp.deviceId > other.deviceId : stamp.time > other.time;
}
