import isEqual from 'fast-deep-equal';

import { applyRecords, mergeRecords } from '@/rules/merge';
import { getRecordKey } from '@/rules/records';
import { syncRecordSchema, type SessionRecords, type SyncRecord } from '@/types/records';

/** Twenty steps, each split to the maximum depth and ticked, need about 1,600. */
export const MAX_RECORDS_PER_SESSION = 2000;

type MergeResult = {
  records: SessionRecords;
  rejectedKeys: string[];
  /** True if every pushed record won and the server added no correction. */
  isAcceptedVerbatim: boolean;
};

function validateRecords(stored: SessionRecords, pushed: Record<string, unknown>) {
  const accepted: SyncRecord[] = [];
  const rejectedKeys: string[] = [];
  // The `session` key is reserved, so the limit never rejects a tombstone.
  const usedKeys = new Set(['session', ...Object.keys(stored)]);

  for (const [key, value] of Object.entries(pushed)) {
    const { data: record } = syncRecordSchema.safeParse(value);
    const isWithinLimit = usedKeys.has(key) || usedKeys.size < MAX_RECORDS_PER_SESSION;
    if (record && getRecordKey(record) === key && isWithinLimit) {
      accepted.push(record);
      usedKeys.add(key);
    } else {
      rejectedKeys.push(key);
    }
  }
  return { accepted, rejectedKeys };
}

export function mergePush(stored: SessionRecords, pushed: Record<string, unknown>): MergeResult {
  const { accepted, rejectedKeys } = validateRecords(stored, pushed);
  const records = applyRecords(stored, accepted, { now: Date.now(), deviceId: 'server' });
  const isAcceptedVerbatim =
    rejectedKeys.length === 0 &&
    accepted.every((record) => isEqual(records[getRecordKey(record)], record)) &&
    isEqual(records, mergeRecords(stored, accepted));
  return { records, rejectedKeys, isAcceptedVerbatim };
}
