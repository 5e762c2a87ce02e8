// Builds a session's records with the real rules, and no store or server.
import { addPlan, getPendingPlanRequest } from '@/rules/edits/planEdits';
import { createSession } from '@/rules/edits/sessionEdits';
import { getSplitRequest, splitStep } from '@/rules/edits/splitEdits';
import { setStepDone } from '@/rules/edits/stepEdits';
import { applyDrafts } from '@/rules/merge';
import { STEP_COUNT_BY_LEVEL } from '@/rules/overwhelmLevels';
import { buildSession } from '@/rules/sessionView';
import { EFFORTS } from '@/rules/stepOrder';
import type { OverwhelmLevel, PlannedStep } from '@/types/plan';
import type { RecordDraft, SessionRecords } from '@/types/records';

export const NOW = 1_800_000_000_000;
export const PHOTO = {
  photoId: '00000000-0000-4000-8000-0000000000a1',
  width: 1600,
  height: 1200,
  cameraZoom: 0,
};

export function createPlannedStep(text: string, fields: Partial<PlannedStep> = {}): PlannedStep {
  return { text, zone: 'Counter', effort: 'quick', minutes: 2, ...fields };
}

/** The first three steps are quick. The later ones cycle through the efforts. */
export function createPlannedSteps(stepCount: number) {
  return Array.from({ length: stepCount }, (_, index) =>
    createPlannedStep(`Put item ${index} in the cupboard`, {
      effort: index < 3 ? 'quick' : EFFORTS[index % 3],
    }),
  );
}

export function editRecords(records: SessionRecords, drafts: RecordDraft[], deviceId = 'first') {
  return applyDrafts(records, drafts, { now: NOW, deviceId });
}

export function viewSession(records: SessionRecords) {
  return buildSession('session', records, 'idle');
}

export function listStepIds(records: SessionRecords) {
  return viewSession(records).steps.map((step) => step.id);
}

export function createUnplannedRecords(overwhelmLevel: OverwhelmLevel = 1) {
  return editRecords({}, createSession({ photo: PHOTO, tags: ['Kitchen'], overwhelmLevel }, NOW));
}

export function applyPlan(records: SessionRecords, steps: PlannedStep[]) {
  const plan = { scene: 'mess', steps, notice: null } as const;
  return editRecords(records, addPlan(records, getPendingPlanRequest(records), plan));
}

export function createPlannedRecords(level: OverwhelmLevel = 1) {
  const steps = createPlannedSteps(STEP_COUNT_BY_LEVEL[level].target);
  return applyPlan(createUnplannedRecords(level), steps);
}

export function applyTicks(records: SessionRecords, stepIds: string[], done = true) {
  return stepIds.reduce(
    (current, stepId) => editRecords(current, setStepDone(current, stepId, done, NOW)),
    records,
  );
}

export function applySplit(
  records: SessionRecords,
  stepId: string,
  children = createPlannedSteps(2),
) {
  return editRecords(records, splitStep(records, getSplitRequest(records, stepId), children));
}
