import type { SplitRequest } from '@/types/api/planner';
import { MAX_SPLIT_CHILD_COUNT, MIN_SPLIT_CHILD_COUNT } from '@/types/limits';
import type { PlannedStep } from '@/types/plan';

import { splitText } from './splitText';
import { filterSteps } from './stepFilter';
import { getStepKey, listWords, parseCount, sharesContentWord } from './words';

type SplitOptions = Pick<SplitRequest, 'step' | 'ancestorSteps'>;

function findCount(text: string): number | undefined {
  return listWords(text)
    .map(parseCount)
    .find((count) => count > 1);
}

/** A child is not smaller if it contains its whole parent, or handles as many objects. */
function isSmallerText(childText: string, parentText: string): boolean {
  const containsParent = getStepKey(childText).includes(getStepKey(parentText));
  return !containsParent && (findCount(childText) ?? 0) < (findCount(parentText) ?? Infinity);
}

function selectChildTexts(proposedTexts: string[], { step, ancestorSteps }: SplitOptions) {
  const pathTexts = [...ancestorSteps, step.text];
  const proposedSteps = proposedTexts.map((text) => ({ text }));
  const texts = filterSteps(proposedSteps, pathTexts)
    .map(({ text }) => text)
    .filter((text) => isSmallerText(text, step.text))
    .slice(0, MAX_SPLIT_CHILD_COUNT);
  const isOnTopic = sharesContentWord(texts.join(' '), pathTexts.join(' '));
  return texts.length >= MIN_SPLIT_CHILD_COUNT && isOnTopic
    ? texts
    : splitText(step.text, ancestorSteps);
}

/** Uses `proposedTexts` if they make a valid split, and the rule-based splitter otherwise. */
export function buildSplit(proposedTexts: string[], options: SplitOptions): PlannedStep[] {
  const { zone, minutes: parentMinutes } = options.step;
  const texts = selectChildTexts(proposedTexts, options);
  const minutes = Math.max(Math.floor(parentMinutes / texts.length), 1);
  return texts.map((text) => ({ text, zone, effort: 'quick', minutes }));
}
