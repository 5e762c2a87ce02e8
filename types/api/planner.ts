import { z } from 'zod';

import {
  MAX_PLANNED_STEP_COUNT,
  MAX_SPLIT_CHILD_COUNT,
  MIN_SPLIT_CHILD_COUNT,
} from '@/types/limits';
import { overwhelmLevelSchema, plannedStepSchema } from '@/types/plan';
import { stepIdSchema } from '@/types/records';

/** Idempotent per `photoId` and `level`. The response is a `Plan` with only the steps to add. */
export const planRequestSchema = z.object({
  photoId: z.uuid(),
  level: overwhelmLevelSchema,
  /** Texts of the steps already planned from this photo. They count towards the level's total. */
  existingSteps: z.array(plannedStepSchema.shape.text).max(MAX_PLANNED_STEP_COUNT),
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

/** Idempotent per `stepId`, `attempt` and `step.text`. */
export const splitRequestSchema = z.object({
  stepId: stepIdSchema,
  attempt: z.int().min(0),
  step: plannedStepSchema,
  /** Texts of the steps that this one was split from, outermost first. */
  ancestorSteps: z.array(plannedStepSchema.shape.text).max(2),
});
export type SplitRequest = z.infer<typeof splitRequestSchema>;

export const splitResponseSchema = z.object({
  steps: z.array(plannedStepSchema).min(MIN_SPLIT_CHILD_COUNT).max(MAX_SPLIT_CHILD_COUNT),
});
