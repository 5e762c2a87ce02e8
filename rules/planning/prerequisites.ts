import { EFFORTS, sortSteps } from '@/rules/stepOrder';

import type { ValidatedStep } from './candidateSteps';
import { createAlternation, getHeadNoun } from './words';

const CLEANING_VERB = createAlternation(
  'clean dust hoover make mop polish pull rinse scrub smooth sweep vacuum wipe',
);
const SURFACE_NOUN = createAlternation(
  'basin bed carpet counter covers desk duvet floor rug shelf sink sofa table worktop',
);
// The lookbehind excludes a mere location, as in "Rinse the mug in the sink".
const SURFACE_STEP_PATTERN = new RegExp(
  `^${CLEANING_VERB} .*\\b(?<! [io]n the (?:\\w+ )?)${SURFACE_NOUN}\\b`,
  'i',
);
const SOURCE_PATTERN = /\b(?:from|off)\b/i;

/** A surface is cleared before it is cleaned, and steps on one object keep the planner's order. */
function isPrerequisite(earlierStep: ValidatedStep, step: ValidatedStep): boolean {
  const isSameZone = earlierStep.zone === step.zone;
  if (isSameZone && isSurfaceStep(step) && !isSurfaceStep(earlierStep)) return true;
  // A step that names its own source in another zone is about another object of the same kind.
  const isSameKind = getHeadNoun(earlierStep.objectName) === getHeadNoun(step.objectName);
  return isSameKind && (isSameZone || !SOURCE_PATTERN.test(step.text));
}

function isSurfaceStep({ text }: ValidatedStep): boolean {
  return SURFACE_STEP_PATTERN.test(text);
}

/** Moves each surface step behind the other steps of its zone. */
function moveSurfaceStepsLast(steps: ValidatedStep[]): ValidatedStep[] {
  const getSortIndex = (step: ValidatedStep) => {
    if (!isSurfaceStep(step)) return steps.indexOf(step);
    const lastIndex = steps.findLastIndex(
      (other) => other.zone === step.zone && !isSurfaceStep(other),
    );
    return Math.max(steps.indexOf(step), lastIndex + 0.5);
  };
  return [...steps].sort((left, right) => getSortIndex(left) - getSortIndex(right));
}

/** Raises the effort of `step`, and changes its zone only if it would still sort too early. */
function deferStep(step: ValidatedStep, earlierSteps: ValidatedStep[]): ValidatedStep {
  const lastPrerequisite = sortSteps(earlierSteps)
    .filter((earlierStep) => isPrerequisite(earlierStep, step))
    .at(-1);
  if (!lastPrerequisite) return step;

  const { effort, zone } = lastPrerequisite;
  const sortsAfterPrerequisite = (variant: ValidatedStep) => {
    const sortedSteps = sortSteps([...earlierSteps, variant]);
    return sortedSteps.indexOf(variant) > sortedSteps.indexOf(lastPrerequisite);
  };
  return [step, { ...step, effort }].find(sortsAfterPrerequisite) ?? { ...step, effort, zone };
}

/**
 * Orders by effort, then by the planner's order. Every prefix of the result includes its own
 * prerequisites, and `sortSteps` keeps them before the steps that depend on them.
 */
export function prioritizeSteps(steps: ValidatedStep[]): ValidatedStep[] {
  const orderedSteps: ValidatedStep[] = [];
  for (const step of moveSurfaceStepsLast(steps)) {
    orderedSteps.push(deferStep(step, orderedSteps));
  }
  return EFFORTS.flatMap((effort) => orderedSteps.filter((step) => step.effort === effort));
}
