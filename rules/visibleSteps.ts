import type { SessionRecords, StepRecord } from '@/types/records';
import type { Step } from '@/types/session';

import {
  findCurrentPlan,
  findPhotoId,
  findRecord,
  getRestoredStepId,
  isStepDone,
  isStepIdUsed,
  listRecords,
} from './records';

export const MAX_SPLIT_DEPTH = 3;

function findStepOrRestored(records: SessionRecords, stepId: string): StepRecord | undefined {
  if (!isStepIdUsed(records, stepId)) return undefined;
  const step = findRecord(records, 'step', stepId);
  return step ?? findStepOrRestored(records, getRestoredStepId(stepId));
}

/** The steps that `step` was split from, outermost first, followed by `step` itself. */
export function getStepPath(records: SessionRecords, step: StepRecord): StepRecord[] {
  const path = [step];
  let current = step;
  // The length bound also ends a parent cycle in malformed records.
  while (current.parent && path.length <= MAX_SPLIT_DEPTH) {
    const parent = findStepOrRestored(records, current.parent.stepId);
    if (!parent) break;
    path.unshift(parent);
    current = parent;
  }
  return path;
}

function getSplitAttempt(records: SessionRecords, stepId: string): number | null {
  return findRecord(records, 'split', stepId)?.attempt ?? null;
}

function isStepCurrent(records: SessionRecords, step: StepRecord): boolean {
  if (step.parent) {
    const { stepId, attempt } = step.parent;
    const isParentOpen = !!findRecord(records, 'step', stepId) && !isStepDone(records, stepId);
    return isParentOpen && getSplitAttempt(records, stepId) === attempt;
  }
  if (step.source === 'starter') return !findCurrentPlan(records);
  if (step.source === 'ai')
    return !step.deferred && step.photoId === findPhotoId(records, 'before');
  return true;
}

function compareStepPaths(left: StepRecord[], right: StepRecord[]): number {
  for (const [index, leftStep] of left.entries()) {
    const rightStep = right[index];
    if (rightStep && leftStep.stepId !== rightStep.stepId) {
      return leftStep.order - rightStep.order || (leftStep.stepId < rightStep.stepId ? -1 : 1);
    }
  }
  return left.length - right.length;
}

/**
 * The checklist in display order, with children in their parent's position. A done step is always
 * visible, so a split or a lowered level on another device never hides a tick.
 */
export function listVisibleSteps(records: SessionRecords): Step[] {
  return listRecords(records, 'step')
    .map((step) => ({
      step,
      path: getStepPath(records, step),
      done: isStepDone(records, step.stepId),
    }))
    .filter(({ step, path, done }) => {
      const isSplit = getSplitAttempt(records, step.stepId) !== null;
      return done || (!isSplit && path.every((pathStep) => isStepCurrent(records, pathStep)));
    })
    .sort((left, right) => compareStepPaths(left.path, right.path))
    .map(({ step, path, done }) => ({
      id: step.stepId,
      text: step.text,
      zone: step.zone,
      effort: step.effort,
      minutes: step.minutes,
      source: step.source,
      parentStepId: step.parent?.stepId ?? null,
      splitDepth: path.length - 1,
      done,
    }));
}

/** The step itself if it is visible, and its visible descendants. */
export function listVisibleSubtree(records: SessionRecords, stepId: string): Step[] {
  const subtreeIds = listRecords(records, 'step')
    .filter((step) => getStepPath(records, step).some((pathStep) => pathStep.stepId === stepId))
    .map((step) => step.stepId);
  return listVisibleSteps(records).filter((step) => subtreeIds.includes(step.id));
}

/** True if the user has done or reworded the step, or any step split from it. */
export function hasUserWork(records: SessionRecords, stepId: string): boolean {
  return listVisibleSubtree(records, stepId).some((step) => step.done || step.source === 'user');
}
