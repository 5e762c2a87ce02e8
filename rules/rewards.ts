import type { RecordDraft, SessionRecords } from '@/types/records';

import { COMPLETION_BONUS, FUZZ_BY_EFFORT } from './fuzz';
import { findCurrentPlan, findRecord, isSessionDeleted, listRecords } from './records';
import { listVisibleSteps } from './visibleSteps';

export function hasBonus(records: SessionRecords): boolean {
  return findRecord(records, 'bonus')?.reversed === false;
}

/** Also defined for a deleted session, which keeps what it earned. */
export function getSessionFuzz(records: SessionRecords): number {
  const stepFuzz = listRecords(records, 'tick')
    .filter((tick) => !tick.reversed)
    .reduce((total, tick) => total + FUZZ_BY_EFFORT[tick.effort], 0);
  return stepFuzz + (hasBonus(records) ? COMPLETION_BONUS : 0);
}

function isSessionComplete(records: SessionRecords): boolean {
  if (!findCurrentPlan(records)) return false;
  const steps = listVisibleSteps(records);
  return steps.length > 0 && steps.every((step) => step.done);
}

/** The drafts that make each tick match its step's effort, and the bonus match completion. */
export function createRewardCorrections(records: SessionRecords, now: number): RecordDraft[] {
  if (isSessionDeleted(records)) return [];

  const corrections: RecordDraft[] = [];
  for (const tick of listRecords(records, 'tick')) {
    const step = findRecord(records, 'step', tick.stepId);
    if (step && step.effort !== tick.effort) corrections.push({ ...tick, effort: step.effort });
  }
  const isComplete = isSessionComplete(records);
  if (isComplete !== hasBonus(records)) {
    corrections.push({ type: 'bonus', reversed: !isComplete, createdAt: now });
  }
  return corrections;
}
