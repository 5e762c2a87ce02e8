import { isTinyStep, STEP_COUNT_BY_LEVEL } from '@/rules/overwhelmLevels';
import { findCurrentPlan, findRecord } from '@/rules/records';
import { hasUserWork, listVisibleSubtree } from '@/rules/visibleSteps';
import type { OverwhelmLevel } from '@/types/plan';
import type { RecordDraft, SessionRecords, StepRecord } from '@/types/records';

import { listPlannedSteps } from './planEdits';

/** Always selects at least one step, so a lower level never completes the session. */
function selectSteps(candidates: StepRecord[], count: number, level: OverwhelmLevel) {
  const eligible = level === 1 ? candidates.filter(isTinyStep) : candidates;
  const selected = eligible.slice(0, Math.max(count, 0));
  return selected.length > 0 ? selected : candidates.slice(0, 1);
}

/**
 * Hides or restores planned steps to fit `level`, without the network. Done steps and the user's
 * own are never touched. A level above the plan's also makes a plan request pending.
 */
export function setOverwhelmLevel(records: SessionRecords, level: OverwhelmLevel): RecordDraft[] {
  const session = findRecord(records, 'session');
  if (!session || session.overwhelmLevel === level) return [];

  const plannedSteps = listPlannedSteps(records);
  const untouchedSteps = plannedSteps.filter((step) => !hasUserWork(records, step.stepId));
  const touchedCount = plannedSteps.length - untouchedSteps.length;
  const plannedLevel = findCurrentPlan(records)?.level ?? level;
  // A lower level adds no step, and never keeps only a split step whose children are all deleted.
  const candidates =
    level < session.overwhelmLevel
      ? untouchedSteps.filter((step) => listVisibleSubtree(records, step.stepId).length > 0)
      : untouchedSteps;
  const selectedSteps =
    level >= plannedLevel
      ? candidates
      : selectSteps(candidates, STEP_COUNT_BY_LEVEL[level].target - touchedCount, level);

  const drafts: RecordDraft[] = [{ ...session, overwhelmLevel: level }];
  for (const step of untouchedSteps) {
    const deferred = !selectedSteps.includes(step);
    if (deferred !== step.deferred) drafts.push({ ...step, deferred });
  }
  return drafts;
}
