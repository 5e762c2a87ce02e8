import { STEP_COUNT_BY_LEVEL } from '@/rules/overwhelmLevels';
import {
  findCurrentPlan,
  findPhotoId,
  findRecord,
  isStepIdUsed,
  listRecords,
} from '@/rules/records';
import { hasBonus } from '@/rules/rewards';
import { getNextOrder, sortSteps } from '@/rules/stepOrder';
import { hasUserWork } from '@/rules/visibleSteps';
import type { PlanRequest } from '@/types/api/planner';
import type { Plan, PlannedStep } from '@/types/plan';
import type { RecordDraft, SessionRecords, StepRecord } from '@/types/records';

import { createStepDraft } from './stepEdits';

/** The top-level steps planned from the current before photo, in display order. */
export function listPlannedSteps(records: SessionRecords): StepRecord[] {
  const photoId = findPhotoId(records, 'before');
  return listRecords(records, 'step')
    .filter((step) => step.photoId === photoId)
    .sort((left, right) => left.order - right.order);
}

/** Non-null for a new session, after a retake, and after the level rises above the plan's. */
export function getPendingPlanRequest(records: SessionRecords): PlanRequest | null {
  const level = findRecord(records, 'session')?.overwhelmLevel;
  const photoId = findPhotoId(records, 'before');
  if (!level || !photoId) return null;
  // Steps that arrived after completion would reopen the session and reverse its bonus.
  if (hasBonus(records)) return null;

  const plan = findCurrentPlan(records);
  if (plan && (plan.level >= level || plan.scene !== 'mess')) return null;
  return { photoId, level, existingSteps: plan?.stepTexts ?? [] };
}

/** Derived, so a repeated request or a second device creates the same steps. */
function getPlannedStepId({ photoId, level }: PlanRequest, index: number): string {
  return `${photoId.slice(-8)}-${level}-${index}`;
}

/** Truncates to the level's maximum, keeping quick steps first. */
function selectNewSteps(records: SessionRecords, { level }: PlanRequest, plan: Plan) {
  const capacity = STEP_COUNT_BY_LEVEL[level].max - listPlannedSteps(records).length;
  return sortSteps(plan.steps).slice(0, Math.max(capacity, 0));
}

function createPlannedStepDrafts(
  records: SessionRecords,
  request: PlanRequest,
  steps: PlannedStep[],
) {
  if (isStepIdUsed(records, getPlannedStepId(request, 0))) return [];
  return steps.map((step, index) =>
    createStepDraft(step, {
      stepId: getPlannedStepId(request, index),
      order: getNextOrder(records, step.effort) + index,
      source: 'ai',
      photoId: request.photoId,
    }),
  );
}

/** Starter steps disappear when the plan arrives, except those that the user has worked on. */
function retainUsedStarterSteps(records: SessionRecords): RecordDraft[] {
  return listRecords(records, 'step')
    .filter((step) => step.source === 'starter' && hasUserWork(records, step.stepId))
    .map((step) => ({ ...step, source: 'user' }));
}

/** Ignores a plan whose photo was retaken, or whose level changed, during the request. */
export function addPlan(records: SessionRecords, request: PlanRequest, plan: Plan): RecordDraft[] {
  const { photoId, level } = request;
  const pendingRequest = getPendingPlanRequest(records);
  if (pendingRequest?.photoId !== photoId || pendingRequest.level !== level) return [];

  const scene = findCurrentPlan(records)?.scene ?? plan.scene;
  const newSteps = selectNewSteps(records, request, plan);
  const stepTexts = [...pendingRequest.existingSteps, ...newSteps.map((step) => step.text)];
  return [
    { type: 'plan', photoId, level, scene, notice: plan.notice, stepTexts },
    ...retainUsedStarterSteps(records),
    ...createPlannedStepDrafts(records, request, newSteps),
  ];
}
