// Each function returns the drafts of one user action, for `applyDrafts`.
import { findRecord, getRestoredStepId, isStepDone } from '@/rules/records';
import { getNextOrder } from '@/rules/stepOrder';
import { normalizeText } from '@/rules/text';
import { MAX_STEP_TEXT_LENGTH } from '@/types/limits';
import type { Effort, PlannedStep } from '@/types/plan';
import type { RecordDraft, SessionRecords, StepRecord } from '@/types/records';

const CUSTOM_STEP_ZONE = 'Your own';
const CUSTOM_STEP_MINUTES: Record<Effort, number> = { quick: 2, medium: 10, deep: 20 };

type StepIdentity = Pick<StepRecord, 'stepId' | 'order' | 'source'> &
  Partial<Pick<StepRecord, 'photoId' | 'parent'>>;

export function createStepDraft(step: PlannedStep, identity: StepIdentity): RecordDraft {
  const { text, zone, effort, minutes } = step;
  const defaults = { photoId: null, parent: null, deferred: false };
  return { type: 'step', text, zone, effort, minutes, ...defaults, ...identity };
}

export function setStepDone(
  records: SessionRecords,
  stepId: string,
  done: boolean,
  now: number,
): RecordDraft[] {
  const step = findRecord(records, 'step', stepId);
  if (!step || isStepDone(records, stepId) === done) return [];
  return [{ type: 'tick', stepId, effort: step.effort, reversed: !done, createdAt: now }];
}

/** A reworded step becomes the user's own, so no later plan or level change hides it. */
export function setStepText(records: SessionRecords, stepId: string, input: string): RecordDraft[] {
  const step = findRecord(records, 'step', stepId);
  const text = normalizeText(input, MAX_STEP_TEXT_LENGTH);
  if (!step || !text || text === step.text) return [];
  return [{ ...step, text, source: 'user' }];
}

export function addStep(
  records: SessionRecords,
  stepId: string,
  { text: input, effort }: Pick<PlannedStep, 'text' | 'effort'>,
): RecordDraft[] {
  const text = normalizeText(input, MAX_STEP_TEXT_LENGTH);
  if (!text) return [];
  const step = { text, effort, zone: CUSTOM_STEP_ZONE, minutes: CUSTOM_STEP_MINUTES[effort] };
  return [createStepDraft(step, { stepId, order: getNextOrder(records, effort), source: 'user' })];
}

export function deleteStep(records: SessionRecords, stepId: string, now: number): RecordDraft[] {
  if (!findRecord(records, 'step', stepId)) return [];
  return [...setStepDone(records, stepId, false, now), { type: 'step_tombstone', stepId }];
}

/** Undoes `deleteStep`. */
export function restoreStep(recordsBeforeDeletion: SessionRecords, stepId: string): RecordDraft[] {
  const step = findRecord(recordsBeforeDeletion, 'step', stepId);
  if (!step) return [];
  const tick = findRecord(recordsBeforeDeletion, 'tick', stepId);
  const restored = tick && !tick.reversed ? [step, tick] : [step];
  return restored.map((record) => ({ ...record, stepId: getRestoredStepId(stepId) }));
}
