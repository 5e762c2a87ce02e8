import { findRecord, isStepDone, isStepIdUsed } from '@/rules/records';
import { getStepPath, MAX_SPLIT_DEPTH } from '@/rules/visibleSteps';
import type { SplitRequest } from '@/types/api/planner';
import type { PlannedStep } from '@/types/plan';
import type { RecordDraft, SessionRecords } from '@/types/records';

import { createStepDraft } from './stepEdits';

/** Derived, so two devices that split the same step create the same children. */
function getChildStepId(stepId: string, attempt: number, index: number): string {
  return `${stepId}.${attempt}-${index}`;
}

/** Returns null if the step is deleted or already at `MAX_SPLIT_DEPTH`. */
export function getSplitRequest(records: SessionRecords, stepId: string): SplitRequest | null {
  const step = findRecord(records, 'step', stepId);
  if (!step) return null;
  const ancestors = getStepPath(records, step).slice(0, -1);
  if (ancestors.length >= MAX_SPLIT_DEPTH) return null;

  let attempt = 0;
  while (isStepIdUsed(records, getChildStepId(stepId, attempt, 0))) attempt += 1;

  const { text, zone, effort, minutes } = step;
  const ancestorSteps = ancestors.map((ancestor) => ancestor.text);
  return { stepId, attempt, step: { text, zone, effort, minutes }, ancestorSteps };
}

/**
 * Children inherit the parent's zone, are quick, and take no longer than the parent. Has no effect
 * if the parent was deleted or ticked during the request.
 */
export function splitStep(
  records: SessionRecords,
  { stepId, attempt }: SplitRequest,
  children: PlannedStep[],
): RecordDraft[] {
  const parent = findRecord(records, 'step', stepId);
  if (!parent || isStepDone(records, stepId)) return [];
  const split: RecordDraft = { type: 'split', stepId, attempt };
  if (isStepIdUsed(records, getChildStepId(stepId, attempt, 0))) return [split];

  const childDrafts = children.map(({ text, minutes }, index) =>
    createStepDraft(
      { text, zone: parent.zone, effort: 'quick', minutes: Math.min(minutes, parent.minutes) },
      {
        stepId: getChildStepId(stepId, attempt, index),
        order: index,
        source: 'split',
        parent: { stepId, attempt },
      },
    ),
  );
  return [split, ...childDrafts];
}

export function undoSplit(records: SessionRecords, stepId: string): RecordDraft[] {
  const split = findRecord(records, 'split', stepId);
  return split && split.attempt !== null ? [{ ...split, attempt: null }] : [];
}
