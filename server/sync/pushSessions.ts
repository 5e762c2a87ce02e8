import { and, eq, inArray, sql } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import { canStartSession } from '@/rules/entitlement';
import { isSessionDeleted, listPhotoIds } from '@/rules/records';
import { getSessionFuzz } from '@/rules/rewards';
import { getEntitlement } from '@/server/accounts/users';
import type { Transaction } from '@/server/db/database';
import { sessions, type SessionRow, type UserRow } from '@/server/db/schema';
import { deletePhoto } from '@/server/photos/photoRows';
import { deleteResults } from '@/server/planning/plannerResults';
import type { SyncRequest } from '@/types/api/sync';
import type { SessionRecords } from '@/types/records';

import { mergePush } from './mergePush';

export type PushResult = {
  /** The user's sequence counter and Fuzz total after the push. */
  sequence: number;
  fuzz: number;
  rejected: { sessionId: string; key: string }[];
  /** Written sessions whose exact state the client holds, so the pull can omit them. */
  upToDateSessionIds: string[];
  hasQueuedCleanups: boolean;
};

async function loadSessions(transaction: Transaction, userId: string, sessionIds: string[]) {
  if (sessionIds.length === 0) return [];
  return transaction
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, userId), inArray(sessions.id, sessionIds)));
}

async function saveSessions(transaction: Transaction, rows: SessionRow[]): Promise<void> {
  if (rows.length === 0) return;
  // `hasBegun` is written only on insert.
  await transaction
    .insert(sessions)
    .values(rows)
    .onConflictDoUpdate({
      target: [sessions.userId, sessions.id],
      set: { records: sql`excluded.records`, sequence: sql`excluded.sequence` },
    });
}

function listRemovedPhotoIds(previous: SessionRecords, current: SessionRecords): string[] {
  const currentPhotoIds = listPhotoIds(current);
  return listPhotoIds(previous).filter((photoId) => !currentPhotoIds.includes(photoId));
}

/** Writes the pushed sessions. The caller holds the user's lock and saves the new totals. */
export async function pushSessions(
  transaction: Transaction,
  user: UserRow,
  request: SyncRequest,
): Promise<PushResult> {
  const userId = user.id;
  const sessionIds = request.sessions.map((session) => session.id);
  const storedRows = await loadSessions(transaction, userId, sessionIds);
  const hasBegun = canStartSession(getEntitlement(user));
  const changedRows: SessionRow[] = [];
  const result: PushResult = {
    // Pushed settings advance the cursor too, so a restore that loses only them is detected.
    sequence: request.settings.length > 0 ? user.sequence + 1 : user.sequence,
    fuzz: user.fuzz,
    rejected: [],
    upToDateSessionIds: [],
    hasQueuedCleanups: false,
  };

  for (const { id: sessionId, records: pushedRecords } of request.sessions) {
    const stored = storedRows.find((row) => row.id === sessionId);
    const storedRecords = stored?.records ?? {};
    const { records, rejectedKeys, isAcceptedVerbatim } = mergePush(storedRecords, pushedRecords);
    for (const key of rejectedKeys) result.rejected.push({ sessionId, key });

    const isEmpty = Object.keys(records).length === 0;
    const isRepeatedPush = isAcceptedVerbatim && isEqual(records, storedRecords);
    if (isEmpty || isRepeatedPush) continue;

    // A push that lost also gets a sequence number, which makes the client pull the winner.
    result.sequence += 1;
    result.fuzz += getSessionFuzz(records) - getSessionFuzz(storedRecords);
    changedRows.push({ userId, id: sessionId, records, sequence: result.sequence, hasBegun });

    const wasPulled = stored !== undefined && stored.sequence <= request.cursor;
    if (wasPulled && isAcceptedVerbatim) result.upToDateSessionIds.push(sessionId);

    if (isSessionDeleted(records)) await deleteResults(transaction, { userId, sessionId });
    for (const photoId of listRemovedPhotoIds(storedRecords, records)) {
      await deletePhoto(transaction, { userId, sessionId, photoId });
      result.hasQueuedCleanups = true;
    }
  }

  await saveSessions(transaction, changedRows);
  return result;
}
