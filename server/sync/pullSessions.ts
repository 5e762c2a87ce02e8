import { and, eq, gt, notInArray } from 'drizzle-orm';

import type { Transaction } from '@/server/db/database';
import { sessions } from '@/server/db/schema';
import { listStoredPhotos } from '@/server/photos/photoRows';
import type { PulledSession } from '@/types/api/sync';
import { MAX_SESSIONS_PER_SYNC } from '@/types/limits';

import type { PushResult } from './pushSessions';

type PullPage = { sessions: PulledSession[]; cursor: number; hasMore: boolean };

/** One page of the sessions that changed after `cursor`, in sequence order. */
export async function pullSessions(
  transaction: Transaction,
  userId: string,
  cursor: number,
  { sequence, knownSequences }: PushResult,
): Promise<PullPage> {
  // Every sequence number after `cursor` belongs to this push, so no query is needed.
  if (sequence === cursor + knownSequences.length) {
    return { sessions: [], cursor: sequence, hasMore: false };
  }

  const rows = await transaction
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        gt(sessions.sequence, cursor),
        notInArray(sessions.sequence, knownSequences),
      ),
    )
    .orderBy(sessions.sequence)
    .limit(MAX_SESSIONS_PER_SYNC + 1);
  const pageRows = rows.slice(0, MAX_SESSIONS_PER_SYNC);
  const nextRow = rows[MAX_SESSIONS_PER_SYNC];
  const sessionIds = pageRows.map((row) => row.id);
  const storedPhotos = await listStoredPhotos(transaction, userId, sessionIds);

  return {
    sessions: pageRows.map(({ id, records }) => ({
      id,
      records: Object.values(records),
      storedPhotoIds: storedPhotos
        .filter((photo) => photo.sessionId === id)
        .map((photo) => photo.id),
    })),
    cursor: nextRow ? nextRow.sequence - 1 : sequence,
    hasMore: nextRow !== undefined,
  };
}
