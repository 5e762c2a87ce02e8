import { z } from 'zod';

import type { RoutePlugin } from '@/server/context';
import { planRequestSchema, splitRequestSchema } from '@/types/api/planner';

import { createJobRunner } from './jobRunner';
import { createPlanJob, createSplitJob } from './plannerJobs';

const paramsSchema = z.object({ sessionId: z.uuid() });

export const planningRoutes: RoutePlugin = async (app, context) => {
  const runJob = createJobRunner(context);

  app.post(
    '/v1/sessions/:sessionId/plan',
    { schema: { params: paramsSchema, body: planRequestSchema } },
    ({ identity, params, body }) =>
      runJob(createPlanJob(context, { ...params, userId: identity.userId }, body)),
  );

  app.post(
    '/v1/sessions/:sessionId/split',
    { schema: { params: paramsSchema, body: splitRequestSchema } },
    ({ identity, params, body }) =>
      runJob(createSplitJob(context, { ...params, userId: identity.userId }, body)),
  );
};
