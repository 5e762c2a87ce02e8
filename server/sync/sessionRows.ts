import { and, eq } from 'drizzle-orm';

import { isSessionDeleted } from '@/rules/records';
import { updateUser } from '@/server/accounts/users';
import type { QueryExecutor, Transaction } from '@/server/db/database';
import { sessions, type SessionRow, type UserRow } from '@/server/db/schema';
import { ApiError } from '@/server/http/apiError';

/** Clients generate session ids, so an id identifies a session only together with its user. */
export type SessionKey = { userId: string; sessionId: string };

export function matchSession({ userId, sessionId }: SessionKey) {
  return and(eq(sessions.userId, userId), eq(sessions.id, sessionId));
}

export async function getLiveSession(
  executor: QueryExecutor,
  sessionKey: SessionKey,
): Promise<SessionRow> {
  const [session] = await executor.select().from(sessions).where(matchSession(sessionKey));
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
  const { sequence } = await updateUser(transaction, user, { sequence: user.sequence + 1 });
  await transaction
    .update(sessions)
    .set({ sequence })
    .where(matchSession({ userId: user.id, sessionId }));
}
