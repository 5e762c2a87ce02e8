import type { ServerContext } from '@/server/context';
import { ApiError } from '@/server/http/apiError';
import { readPhoto } from '@/server/photos/readPhoto';
import type { SessionKey } from '@/server/sync/sessionRows';
import type { PlanRequest, SplitRequest } from '@/types/api/planner';

import type { PlannerJob } from './jobRunner';

async function callWithTimeout<Result>(
  timeoutMs: number,
  callPlanner: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await callPlanner(signal);
  } catch (cause) {
    const message = signal.aborted
      ? `The planner timed out after ${timeoutMs} ms.`
      : 'The planner failed.';
    throw new ApiError('planner_failed', message, { cause });
  }
}

export function createPlanJob(
  context: ServerContext,
  sessionKey: SessionKey,
  { photoId, level, existingSteps }: PlanRequest,
): PlannerJob {
  return {
    sessionKey,
    idempotencyKey: ['plan', photoId, level],
    async computeResult() {
      const photo = await readPhoto(context, { ...sessionKey, photoId }, 'full');
      if (!photo) throw new ApiError('photo_not_uploaded', 'photoId has not been uploaded.');
      await context.rateLimiter.consumeRequest('plansPerUser', sessionKey.userId);
      return callWithTimeout(context.plannerTimeoutMs, (signal) =>
        context.planner.createPlan({ photo, level, existingSteps }, signal),
      );
    },
  };
}

export function createSplitJob(
  context: ServerContext,
  sessionKey: SessionKey,
  { stepId, attempt, step, ancestorSteps }: SplitRequest,
): PlannerJob {
  return {
    sessionKey,
    idempotencyKey: ['split', stepId, attempt, step.text],
    async computeResult() {
      await context.rateLimiter.consumeRequest('splitsPerUser', sessionKey.userId);
      const steps = await callWithTimeout(context.plannerTimeoutMs, (signal) =>
        context.planner.splitStep({ step, ancestorSteps }, signal),
      );
      return { steps };
    },
  };
}
