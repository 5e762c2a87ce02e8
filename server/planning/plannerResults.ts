import { and, eq } from 'drizzle-orm';

import { runWithUserLock } from '@/server/accounts/userLock';
import type { Database, QueryExecutor, Transaction } from '@/server/db/database';
import { plannerResults, sessions, type PlannerResult } from '@/server/db/schema';
import { getLiveSession, matchSession, type SessionKey } from '@/server/sync/sessionRows';

export type ResultKey = SessionKey & { requestHash: string };

function matchSessionResults({ userId, sessionId }: SessionKey) {
  return and(eq(plannerResults.userId, userId), eq(plannerResults.sessionId, sessionId));
}

export async function findResult(
  executor: QueryExecutor,
  resultKey: ResultKey,
): Promise<PlannerResult | undefined> {
  const [row] = await executor
    .select()
    .from(plannerResults)
    .where(
      and(matchSessionResults(resultKey), eq(plannerResults.requestHash, resultKey.requestHash)),
    );
  return row?.result;
}

/** Returns the stored result, which differs from `result` if another instance finished first. */
export function storeResult(
  db: Database,
  resultKey: ResultKey,
  result: PlannerResult,
): Promise<PlannerResult> {
  return runWithUserLock(db, resultKey.userId, async (transaction) => {
    // Throws if the session was deleted while the planner ran.
    const session = await getLiveSession(transaction, resultKey);
    const storedResult = await findResult(transaction, resultKey);
    if (storedResult) return storedResult;

    await transaction.insert(plannerResults).values({ ...resultKey, result });
    if (!session.hasBegun) {
      await transaction.update(sessions).set({ hasBegun: true }).where(matchSession(resultKey));
    }
    return result;
  });
}

export async function deleteResults(
  transaction: Transaction,
  sessionKey: SessionKey,
): Promise<void> {
  await transaction.delete(plannerResults).where(matchSessionResults(sessionKey));
}
