import type { RecordDraft, SessionRecords, SyncRecord } from '@/types/records';

import { getRecordKey, isSessionDeleted } from './records';
import { createRewardCorrections } from './rewards';
import { createStamp, isLaterStamp, type WriteContext } from './stamps';

function isTombstone(record: SyncRecord): boolean {
  return record.type === 'session_tombstone' || record.type === 'step_tombstone';
}

function shouldReplaceRecord(current: SyncRecord | undefined, incoming: SyncRecord): boolean {
  if (!current) return true;
  if (isTombstone(current) !== isTombstone(incoming)) return isTombstone(incoming);
  return isLaterStamp(incoming.stamp, current.stamp);
}

/** A deleted session keeps its Fuzz. These record types hold none of its content. */
function isRetainedAfterDeletion({ type }: SyncRecord): boolean {
  return type === 'session_tombstone' || type === 'tick' || type === 'bonus';
}

/** Last write wins per record, and delete beats edit. The order of `incoming` has no effect. */
export function mergeRecords(records: SessionRecords, incoming: SyncRecord[]): SessionRecords {
  const merged = { ...records };
  for (const record of incoming) {
    const key = getRecordKey(record);
    if (shouldReplaceRecord(merged[key], record)) merged[key] = record;
  }
  if (!isSessionDeleted(merged)) return merged;
  return Object.fromEntries(
    Object.entries(merged).filter(([, record]) => isRetainedAfterDeletion(record)),
  );
}

function stampDraft(records: SessionRecords, draft: RecordDraft, context: WriteContext) {
  const previous = records[getRecordKey(draft)];
  // Two devices can create the same planned step. Time 0 lets any edit beat the later creation.
  const now = draft.type === 'step' && !previous ? 0 : context.now;
  return { ...draft, stamp: createStamp(previous?.stamp, { ...context, now }) };
}

/** Merges records from another replica, then recomputes completion and rewards. */
export function applyRecords(
  records: SessionRecords,
  incoming: SyncRecord[],
  context: WriteContext,
): SessionRecords {
  const merged = mergeRecords(records, incoming);
  const corrections = createRewardCorrections(merged, context.now);
  return mergeRecords(
    merged,
    corrections.map((draft) => stampDraft(merged, draft, context)),
  );
}

/** Stamps and applies a local edit. */
export function applyDrafts(
  records: SessionRecords,
  drafts: RecordDraft[],
  context: WriteContext,
): SessionRecords {
  const stamped = drafts.map((draft) => stampDraft(records, draft, context));
  return applyRecords(records, stamped, context);
}

/** The keys whose record in `records` would win a merge into `other`. */
export function listNewerKeys(records: SessionRecords, other: SessionRecords): string[] {
  return Object.entries(records)
    .filter(([key, record]) => shouldReplaceRecord(other[key], record))
    .map(([key]) => key);
}
