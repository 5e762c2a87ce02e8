import type { PhotoKind, SessionRecords } from '@/types/records';
import type { Photo, PlanState, Session, SessionStatus } from '@/types/session';

import { getPendingPlanRequest } from './edits/planEdits';
import { findCurrentPlan, findRecord } from './records';
import { getSessionFuzz, hasBonus } from './rewards';
import { listVisibleSteps } from './visibleSteps';

function findPhoto(records: SessionRecords, kind: PhotoKind): Photo | null {
  const record = findRecord(records, 'photo', kind);
  if (!record) return null;
  const { photoId, width, height, cameraZoom } = record;
  return { photoId, width, height, cameraZoom };
}

function getStatus(records: SessionRecords, planState: PlanState): SessionStatus {
  if (hasBonus(records)) return 'completed';
  if (findRecord(records, 'session')?.paused) return 'paused';
  if (findCurrentPlan(records)) return 'active';
  return planState === 'planning' || planState === 'failed' ? planState : 'pending_plan';
}

/** Returns null if the session is deleted, or lacks its session record or before photo. */
export function buildSession(
  id: string,
  records: SessionRecords,
  planState: PlanState,
): Session | null {
  const session = findRecord(records, 'session');
  const beforePhoto = findPhoto(records, 'before');
  if (!session || !beforePhoto) return null;

  const steps = listVisibleSteps(records);
  const plan = findCurrentPlan(records);
  const bonus = findRecord(records, 'bonus');
  return {
    id,
    status: getStatus(records, planState),
    createdAt: session.createdAt,
    completedAt: bonus && !bonus.reversed ? bonus.createdAt : null,
    tags: findRecord(records, 'tags')?.tags ?? [],
    beforePhoto,
    afterPhoto: findPhoto(records, 'after'),
    savedToGallery: session.savedToGallery,
    overwhelmLevel: session.overwhelmLevel,
    steps,
    stepCount: steps.length,
    doneCount: steps.filter((step) => step.done).length,
    fuzz: getSessionFuzz(records),
    plan: plan ? { scene: plan.scene, notice: plan.notice } : null,
    isPlanPending: getPendingPlanRequest(records) !== null,
    planState,
  };
}
