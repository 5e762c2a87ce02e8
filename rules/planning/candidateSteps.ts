import { clampValue } from '@/rules/geometry';
import { MAX_TINY_STEP_MINUTES } from '@/rules/overwhelmLevels';
import { normalizeText } from '@/rules/text';
import { containsBlockedWord, DEFAULT_ZONE } from '@/rules/wording';
import { MAX_STEP_MINUTES, MAX_ZONE_LENGTH } from '@/types/limits';
import type { Effort, PlannedStep } from '@/types/plan';

import { filterSteps } from './stepFilter';
import { ACTION_VERB, capitalizeText, mentionsObject } from './words';

/** A planner's unvalidated proposal. `objectName` is the object in the photo that it is about. */
export type CandidateStep = { text: string; zone: string; minutes: number; objectName: string };
export type ValidatedStep = PlannedStep & Pick<CandidateStep, 'objectName'>;

const MAX_MEDIUM_STEP_MINUTES = 15;
const ZONE_PATTERN = /^\p{L}[\p{L} '’-]*$/u;
const ACTION_PATTERN = new RegExp(`^(?:\\w+ly )?${ACTION_VERB} `, 'i');

function getEffort(minutes: number): Effort {
  if (minutes <= MAX_TINY_STEP_MINUTES) return 'quick';
  return minutes <= MAX_MEDIUM_STEP_MINUTES ? 'medium' : 'deep';
}

function normalizeZone(input: string): string {
  const zone = normalizeText(capitalizeText(input.trim().toLowerCase()), MAX_ZONE_LENGTH);
  return ZONE_PATTERN.test(zone) && !containsBlockedWord(zone) ? zone : DEFAULT_ZONE;
}

/** Keeps the allowed candidates that start with a physical action and name their object. */
export function validateCandidates(
  candidates: CandidateStep[],
  excludedTexts: string[],
): ValidatedStep[] {
  return filterSteps(candidates, excludedTexts)
    .filter(({ text, objectName }) => ACTION_PATTERN.test(text) && mentionsObject(text, objectName))
    .map((step) => {
      const minutes = clampValue(Math.ceil(step.minutes), 1, MAX_STEP_MINUTES);
      return { ...step, zone: normalizeZone(step.zone), effort: getEffort(minutes), minutes };
    });
}
