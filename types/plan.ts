import { z } from 'zod';

import { MAX_STEP_MINUTES, MAX_STEP_TEXT_LENGTH, MAX_ZONE_LENGTH } from './limits';

const effortSchema = z.enum(['quick', 'medium', 'deep']);
export type Effort = z.infer<typeof effortSchema>;

export const overwhelmLevelSchema = z.literal([1, 2, 3, 4, 5]);
export type OverwhelmLevel = z.infer<typeof overwhelmLevelSchema>;

export const plannedStepSchema = z.object({
  text: z.string().min(1).max(MAX_STEP_TEXT_LENGTH),
  zone: z.string().min(1).max(MAX_ZONE_LENGTH),
  effort: effortSchema,
  minutes: z.int().min(1).max(MAX_STEP_MINUTES),
});
export type PlannedStep = z.infer<typeof plannedStepSchema>;

/** What the planner saw. Every scene but `mess` gets the three generic steps. */
export const sceneSchema = z.enum(['mess', 'tidy', 'not_a_room']);
export type Scene = z.infer<typeof sceneSchema>;

export const planSchema = z.object({
  scene: sceneSchema,
  steps: z.array(plannedStepSchema),
  /** A line from the planner that the checklist shows above the steps. */
  notice: z.string().max(200).nullable(),
});
export type Plan = z.infer<typeof planSchema>;
