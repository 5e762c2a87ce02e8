import { EFFORTS, sortSteps } from '@/rules/stepOrder';

import type { ValidatedStep } from './candidateSteps';
import { getHeadNoun } from './words';

const SURFACE_STEP_PATTERN =
  /^(?:dust|hoover|mop|polish|sweep|vacuum|wipe) |^(?:make|pull|smooth) .*\b(?:bed|covers|duvet|sheets?)\b|^(?:clean|rinse|scrub)(?: out)? the (?:\w+ )?(?:basin|bath|counter|floor|sink|table)\b/i;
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
  const objectSteps = steps.filter((step) => !isSurfaceStep(step));
  const orderedSteps: ValidatedStep[] = [];
  for (const step of [...objectSteps, ...steps.filter(isSurfaceStep)]) {
    orderedSteps.push(deferStep(step, orderedSteps));
  }
  return EFFORTS.flatMap((effort) => orderedSteps.filter((step) => step.effort === effort));
}
