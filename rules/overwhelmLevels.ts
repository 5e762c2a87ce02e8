import type { OverwhelmLevel, PlannedStep } from '@/types/plan';

export const OVERWHELM_LEVELS: readonly OverwhelmLevel[] = [1, 2, 3, 4, 5];

export const STEP_COUNT_BY_LEVEL: Record<
  OverwhelmLevel,
  { min: number; target: number; max: number }
> = {
  1: { min: 3, target: 3, max: 3 },
  2: { min: 3, target: 5, max: 7 },
  3: { min: 6, target: 8, max: 10 },
  4: { min: 10, target: 12, max: 14 },
  5: { min: 10, target: 18, max: 20 },
};

export const MAX_TINY_STEP_MINUTES = 5;

/** Level 1 holds only tiny steps. */
export function isTinyStep(step: PlannedStep): boolean {
  return step.effort === 'quick' && step.minutes <= MAX_TINY_STEP_MINUTES;
}
