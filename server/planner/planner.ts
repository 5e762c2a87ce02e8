import type { PlanRequest, SplitRequest } from '@/types/api/planner';
import type { Plan, PlannedStep } from '@/types/plan';

/** `photo` is an upright JPEG without metadata. */
export type PlanInput = Pick<PlanRequest, 'level' | 'existingSteps'> & { photo: Buffer };
export type SplitInput = Pick<SplitRequest, 'step' | 'ancestorSteps'>;

/** Results already satisfy the rules in rules/. Work stops when `signal` aborts. */
export interface Planner {
  createPlan(input: PlanInput, signal: AbortSignal): Promise<Plan>;
  splitStep(input: SplitInput, signal: AbortSignal): Promise<PlannedStep[]>;
}

/** The message names the cause for the operator's log and holds no user content. */
export class PlannerError extends Error {
  override name = 'PlannerError';
}
