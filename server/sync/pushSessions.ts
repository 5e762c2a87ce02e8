import isEqual from 'fast-deep-equal';

import { canStartSession } from '@/rules/entitlement';
import { isSessionDeleted, listRemovedPhotoIds } from '@/rules/records';
import { getSessionFuzz } from '@/rules/rewards';
import { getEntitlement } from '@/server/accounts/users';
import type { Transaction } from '@/server/db/database';
import type { UserRow } from '@/server/db/schema';
import { deletePhoto } from '@/server/photos/photoRows';
import { deleteResults } from '@/server/planning/plannerResults';
import type { SyncRequest } from '@/types/api/sync';

import { mergePush } from './mergePush';
import { findSession, upsertSession } from './sessionRows';

export type PushResult = {
  /** The user's sequence counter and Fuzz total after the push. */
  sequence: number;
  fuzz: number;
  rejected: { sessionId: string; key: string }[];
  /** The writes whose exact result the client already holds, so the pull can omit them. */
  knownSequences: number[];
  hasQueuedCleanups: boolean;
};

/** Writes the pushed sessions. The caller holds the user's lock and saves the new totals. */
export async function pushSessions(
  transaction: Transaction,
  user: UserRow,
  request: SyncRequest,
): Promise<PushResult> {
  const userId = user.id;
  const hasBegun = canStartSession(getEntitlement(user));
  const result: PushResult = {
    // Pushed settings advance the cursor too, so a restore that loses only them is detected.
    sequence: request.settings.length > 0 ? user.sequence + 1 : user.sequence,
    fuzz: user.fuzz,
    rejected: [],
    knownSequences: [],
    hasQueuedCleanups: false,
  };

  for (const { id: sessionId, records: pushedRecords } of request.sessions) {
    const stored = await findSession(transaction, { userId, sessionId });
    const storedRecords = stored?.records ?? {};
    const { records, rejectedKeys, isAcceptedVerbatim } = mergePush(storedRecords, pushedRecords);
    for (const key of rejectedKeys) result.rejected.push({ sessionId, key });

    const isEmpty = Object.keys(records).length === 0;
    const isRepeatedPush = isAcceptedVerbatim && isEqual(records, storedRecords);
    if (isEmpty || isRepeatedPush) continue;

    // A push that lost also gets a sequence number, which makes the client pull the winner.
    result.sequence += 1;
    result.fuzz += getSessionFuzz(records) - getSessionFuzz(storedRecords);
    await upsertSession(transaction, {
      userId,
      id: sessionId,
      records,
      sequence: result.sequence,
      hasBegun,
    });

    const wasPulled = stored !== undefined && stored.sequence <= request.cursor;
    if (wasPulled && isAcceptedVerbatim) result.knownSequences.push(result.sequence);

    if (isSessionDeleted(records)) await deleteResults(transaction, { userId, sessionId });
    for (const photoId of listRemovedPhotoIds(storedRecords, records)) {
      await deletePhoto(transaction, { userId, sessionId, photoId });
      result.hasQueuedCleanups = true;
    }
  }
  return result;
}
