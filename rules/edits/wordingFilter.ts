// The phone's own check of generated text, which holds whichever planner the server uses.
import { STARTER_STEPS } from '@/rules/starterSteps';
import { containsBlockedWord, DEFAULT_ZONE, listBlockedWords } from '@/rules/wording';
import { MIN_SPLIT_CHILD_COUNT } from '@/types/limits';
import type { Plan, PlannedStep } from '@/types/plan';

/** Starter steps replace the blocked steps, so the count holds. Null if there are too few. */
export function filterPlanWording(plan: Plan): Plan | null {
  const allowedSteps = plan.steps
    .filter((step) => !containsBlockedWord(step.text))
    .map((step) => (containsBlockedWord(step.zone) ? { ...step, zone: DEFAULT_ZONE } : step));
  const steps = [...allowedSteps, ...STARTER_STEPS].slice(0, plan.steps.length);
  if (steps.length < plan.steps.length) return null;
  return { ...plan, steps, notice: containsBlockedWord(plan.notice ?? '') ? null : plan.notice };
}

/** Null if too few children remain. A blocked word in `parentText` is the user's, so it may recur. */
export function filterSplitWording(
  children: PlannedStep[],
  parentText: string,
): PlannedStep[] | null {
  const userWords = listBlockedWords(parentText);
  const allowedChildren = children.filter((child) =>
    listBlockedWords(child.text).every((word) => userWords.includes(word)),
  );
  return allowedChildren.length >= MIN_SPLIT_CHILD_COUNT ? allowedChildren : null;
}
