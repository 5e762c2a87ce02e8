import type { SessionRecords, SyncRecord } from '@/types/records';
import type { EditedSession, SessionSummary } from '@/types/session';

const RECENT_SESSION_COUNT = 3;
const RESUMED_SESSION_LIFETIME_MS = 3 * 24 * 60 * 60 * 1000;

/** Excludes `plan` and `bonus`, which can be written without a user action. */
const CHECKLIST_RECORD_TYPES: SyncRecord['type'][] = [
  'session',
  'step',
  'step_tombstone',
  'split',
  'tick',
];

export function getChecklistEditTime(records: SessionRecords): number {
  const editTimes = Object.values(records)
    .filter((record) => CHECKLIST_RECORD_TYPES.includes(record.type))
    .map((record) => record.stamp.time);
  return Math.max(0, ...editTimes);
}

/** `summaries` is sorted newest first. Paused sessions are skipped. */
export function listNewestSessions(summaries: SessionSummary[]): SessionSummary[] {
  const newestSessions: SessionSummary[] = [];
  for (const summary of summaries) {
    if (newestSessions.length === RECENT_SESSION_COUNT) break;
    if (summary.status !== 'paused') newestSessions.push(summary);
  }
  return newestSessions;
}

export function isSessionInProgress({ status }: SessionSummary): boolean {
  return status !== 'completed' && status !== 'paused';
}

/** Home's list. A resumed session expires, so that an abandoned list is not a reminder. */
export function listRecentSessions(
  newestSessions: SessionSummary[],
  resumedSession: EditedSession | null,
  now: number,
): SessionSummary[] {
  if (!resumedSession || now - resumedSession.editedAt > RESUMED_SESSION_LIFETIME_MS) {
    return newestSessions;
  }
  return [resumedSession.summary, ...newestSessions].slice(0, RECENT_SESSION_COUNT);
}
