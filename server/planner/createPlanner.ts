import { z } from 'zod';

import { parseEnvironment } from '@/server/environment';

import type { Planner } from './planner';
import { createVisionPlanner } from './vision/visionPlanner';

const visionSettingsSchema = z.object({
  PLANNER_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  PLANNER_MODEL: z.string(),
  PLANNER_KEY: z.string().optional(),
});

/** True for incomplete settings too, so that `createPlanner` reports what is missing. */
export function hasPlannerSettings(env: NodeJS.ProcessEnv): boolean {
  return Boolean(env.PLANNER_URL || env.PLANNER_MODEL);
}

export async function createPlanner(env: NodeJS.ProcessEnv): Promise<Planner> {
  const { PLANNER_URL, PLANNER_MODEL, PLANNER_KEY } = parseEnvironment(visionSettingsSchema, env);
  return createVisionPlanner({ url: PLANNER_URL, model: PLANNER_MODEL, key: PLANNER_KEY });
}
