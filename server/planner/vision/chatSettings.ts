import { z } from 'zod';

import { parseEnvironment } from '@/server/environment';

import type { ChatSettings } from './chatClient';

const environmentSchema = z.object({
  PLANNER_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  PLANNER_MODEL: z.string(),
  PLANNER_KEY: z.string().optional(),
});

export function readChatSettings(env: NodeJS.ProcessEnv): ChatSettings {
  const { PLANNER_URL, PLANNER_MODEL, PLANNER_KEY } = parseEnvironment(environmentSchema, env);
  return { url: PLANNER_URL, model: PLANNER_MODEL, key: PLANNER_KEY };
}
