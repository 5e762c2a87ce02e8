import { containsBlockedWord } from '@/rules/wording';
import { MAX_STEP_TEXT_LENGTH } from '@/types/limits';

import { isSafeStep } from './safety';
import { capitalizeText, getStepKey, listWords } from './words';

const LIST_MARKER_PATTERN = /^(?:\d+[.)]|[-•]) /;
// Links, addresses, phone numbers and markup come from an echoed prompt or from text in the photo.
const COPIED_CONTENT_PATTERN = /[<>{}[\]@]|:\/\/|\w\.[a-z]{2,}\b|(?:\d[ -]?){7}/i;

export function formatStepText(text: string): string {
  const line = text.replace(/[\s*\p{Cc}]+/gu, ' ').trim();
  return capitalizeText(line.replace(LIST_MARKER_PATTERN, '').replace(/[.! ]+$/, ''));
}

/** Overlong text is dropped rather than truncated, because its end holds the stopping point. */
function isAllowedText(text: string): boolean {
  return (
    listWords(text).length >= 2 &&
    text.length <= MAX_STEP_TEXT_LENGTH &&
    !COPIED_CONTENT_PATTERN.test(text) &&
    !containsBlockedWord(text) &&
    isSafeStep(text)
  );
}

/** Formats generated steps, then drops disallowed ones, duplicates and `excludedTexts`. */
export function filterSteps<Item extends { text: string }>(
  steps: Item[],
  excludedTexts: string[],
): Item[] {
  const usedKeys = new Set(excludedTexts.map(getStepKey));
  const allowedSteps: Item[] = [];
  for (const step of steps) {
    const text = formatStepText(step.text);
    const key = getStepKey(text);
    if (usedKeys.has(key) || !isAllowedText(text)) continue;
    usedKeys.add(key);
    allowedSteps.push({ ...step, text });
  }
  return allowedSteps;
}
