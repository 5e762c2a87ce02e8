import { canStartSession } from '@/rules/entitlement';
import { getEntitlement, getUser } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/database';
import type { PlannerResult } from '@/server/db/schema';
import { computeHash } from '@/server/hashes';
import { ApiError } from '@/server/http/apiError';
import { getLiveSession, type SessionKey } from '@/server/sync/sessionRows';

import { findResult, storeResult, type ResultKey } from './plannerResults';

export type PlannerJob = {
  sessionKey: SessionKey;
  /** Jobs of one session with equal keys get one result. */
  idempotencyKey: (string | number)[];
  computeResult(): Promise<PlannerResult>;
};

async function requirePlanningAccess(db: Database, sessionKey: SessionKey): Promise<void> {
  const session = await getLiveSession(db, sessionKey);
  if (session.hasBegun) return;
  const entitlement = getEntitlement(await getUser(db, sessionKey.userId));
  if (!canStartSession(entitlement)) {
    throw new ApiError(
      'subscription_required',
      `A session cannot begin while the entitlement status is "${entitlement.status}".`,
    );
  }
}

/** A job continues after its client disconnects, so that the retry finds the result. */
export function createJobRunner({ db }: ServerContext) {
  const pendingResults = new Map<string, Promise<PlannerResult>>();

  async function findOrComputeResult(resultKey: ResultKey, job: PlannerJob) {
    const storedResult = await findResult(db, resultKey);
    return storedResult ?? storeResult(db, resultKey, await job.computeResult());
  }

  return async function runJob(job: PlannerJob): Promise<PlannerResult> {
    const { userId, sessionId } = job.sessionKey;
    await requirePlanningAccess(db, job.sessionKey);

    const requestHash = computeHash(JSON.stringify([userId, sessionId, ...job.idempotencyKey]));
    const pendingResult = pendingResults.get(requestHash);
    if (pendingResult) return pendingResult;

    const result = findOrComputeResult({ userId, sessionId, requestHash }, job);
    pendingResults.set(requestHash, result);
    return result.finally(() => pendingResults.delete(requestHash));
  };
}
