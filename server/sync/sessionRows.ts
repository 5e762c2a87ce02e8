import { and, eq, sql, type Placeholder } from 'drizzle-orm';

import { isSessionDeleted } from '@/rules/records';
import { updateLockedUser } from '@/server/accounts/userLock';
import type { QueryExecutor, Transaction } from '@/server/db/database';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { sessions, type SessionRow, type UserRow } from '@/server/db/schema';
import { ApiError } from '@/server/http/apiError';

/** Clients generate session ids, so an id identifies a session only together with its user. */
export type SessionKey = { userId: string; sessionId: string };

export function matchSession({
  userId,
  sessionId,
}: Record<keyof SessionKey, string | Placeholder>) {
  return and(eq(sessions.userId, userId), eq(sessions.id, sessionId));
}

const getFindQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(sessions)
    .where(
      matchSession({ userId: sql.placeholder('userId'), sessionId: sql.placeholder('sessionId') }),
    )
    .prepare('find_session'),
);

const getUpsertQuery = definePreparedQuery((executor) =>
  executor
    .insert(sessions)
    .values({
      userId: sql.placeholder('userId'),
      id: sql.placeholder('id'),
      records: sql.placeholder('records'),
      sequence: sql.placeholder('sequence'),
      hasBegun: sql.placeholder('hasBegun'),
    })
    .onConflictDoUpdate({
      target: [sessions.userId, sessions.id],
      set: { records: sql`excluded.records`, sequence: sql`excluded.sequence` },
    })
    .prepare('upsert_session'),
);

export async function findSession(
  executor: QueryExecutor,
  sessionKey: SessionKey,
): Promise<SessionRow | undefined> {
  const [session] = await getFindQuery(executor).execute(sessionKey);
  return session;
}

/** `hasBegun` is written only on insert. */
export async function upsertSession(transaction: Transaction, row: SessionRow): Promise<void> {
  await getUpsertQuery(transaction).execute(row);
}

export async function getLiveSession(
  executor: QueryExecutor,
  sessionKey: SessionKey,
): Promise<SessionRow> {
  const session = await findSession(executor, sessionKey);
  if (!session || isSessionDeleted(session.records)) {
    throw new ApiError('not_found', 'sessionId is not synced or was deleted.');
  }
  return session;
}

/** Assigns the next sequence number, so that every device pulls the session again. */
export async function markSessionChanged(
  transaction: Transaction,
  user: UserRow,
  sessionId: string,
): Promise<void> {
  const { sequence } = await updateLockedUser(transaction, user, { sequence: user.sequence + 1 });
  await transaction
    .update(sessions)
    .set({ sequence })
    .where(matchSession({ userId: user.id, sessionId }));
}
