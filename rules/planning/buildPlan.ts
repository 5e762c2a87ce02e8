import { isTinyStep, MAX_TINY_STEP_MINUTES, STEP_COUNT_BY_LEVEL } from '@/rules/overwhelmLevels';
import { sortSteps } from '@/rules/stepOrder';
import type { PlanRequest } from '@/types/api/planner';
import type { Plan, Scene } from '@/types/plan';

import { validateCandidates, type CandidateStep, type ValidatedStep } from './candidateSteps';
import { listFillerSteps } from './fillerSteps';
import { GENERIC_STEPS } from './genericSteps';
import { prioritizeSteps } from './prerequisites';
import { splitText } from './splitText';

export type PlanProposal = { scene: Scene; candidates: CandidateStep[] };
type PlanOptions = Pick<PlanRequest, 'level' | 'existingSteps'>;

/** The ranges of adjacent levels overlap, so without this a raised level could add nothing. */
const MIN_ADDED_STEP_COUNT = 2;

/** The number of steps to add to `existingSteps`. */
export function getAddedStepRange({ level, existingSteps }: PlanOptions) {
  const { min, target, max } = STEP_COUNT_BY_LEVEL[level];
  const capacity = Math.max(max - existingSteps.length, 0);
  const getAddedCount = (totalCount: number) =>
    Math.min(Math.max(totalCount - existingSteps.length, MIN_ADDED_STEP_COUNT), capacity);
  return { min: getAddedCount(min), target: getAddedCount(target) };
}

/** Replaces a step that is too large for level 1 with its first part. */
function reduceToTinyStep(step: ValidatedStep): CandidateStep {
  if (isTinyStep(step)) return step;
  const [text] = splitText(step.text, []);
  return { ...step, text, minutes: Math.min(step.minutes / 2, MAX_TINY_STEP_MINUTES) };
}

function selectSteps(candidates: CandidateStep[], options: PlanOptions): ValidatedStep[] {
  const { level, existingSteps } = options;
  const steps = prioritizeSteps(validateCandidates(candidates, existingSteps));
  const eligibleSteps =
    level === 1 ? validateCandidates(steps.map(reduceToTinyStep), existingSteps) : steps;
  return eligibleSteps.slice(0, getAddedStepRange(options).target);
}

function addFillerSteps(steps: ValidatedStep[], options: PlanOptions): ValidatedStep[] {
  const missingCount = Math.max(getAddedStepRange(options).min - steps.length, 0);
  const usedTexts = [...options.existingSteps, ...steps.map((step) => step.text)];
  const candidates = listFillerSteps(steps.map((step) => step.zone));
  return [...steps, ...validateCandidates(candidates, usedTexts).slice(0, missingCount)];
}

/** Turns any planner's proposal into a plan that satisfies the count, order and wording rules. */
export function buildPlan({ scene, candidates }: PlanProposal, options: PlanOptions): Plan {
  // A photo that already has steps was planned as a mess, and the user has asked for more.
  if (scene !== 'mess' && options.existingSteps.length === 0) {
    return { scene, steps: [...GENERIC_STEPS], notice: null };
  }
  const selectedSteps = addFillerSteps(selectSteps(candidates, options), options);
  const steps = sortSteps(prioritizeSteps(selectedSteps)).map(
    ({ text, zone, effort, minutes }) => ({ text, zone, effort, minutes }),
  );
  return { scene: 'mess', steps, notice: null };
}
