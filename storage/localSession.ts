import { getPendingPlanRequest } from '@/rules/edits/planEdits';
import { getChecklistEditTime } from '@/rules/recentSessions';
import { findRecord, listPhotoIds } from '@/rules/records';
import { getSessionFuzz } from '@/rules/rewards';
import { buildSession } from '@/rules/sessionView';
import type { PlanState, Session, SessionSummary } from '@/types/session';

import type { IndexRow, LocalSession } from './formats';

export function createEmptySession(id: string): LocalSession {
  return {
    id,
    records: {},
    dirtyKeys: [],
    uploadedPhotoIds: [],
    planFailure: null,
    isPlanning: false,
  };
}

function getPlanState({ records, planFailure, isPlanning }: LocalSession): PlanState {
  const request = getPendingPlanRequest(records);
  if (!request) return 'idle';
  if (isPlanning) return 'planning';
  const hasFailed = planFailure?.photoId === request.photoId && planFailure.level === request.level;
  return hasFailed ? planFailure.reason : 'idle';
}

export function buildSessionView(session: LocalSession): Session | null {
  return buildSession(session.id, session.records, getPlanState(session));
}

function buildSummary(view: Session): SessionSummary {
  const { overwhelmLevel, completedAt, steps, plan, isPlanPending, planState, ...summary } = view;
  return summary;
}

export function buildIndexRow(session: LocalSession): IndexRow {
  const { id, records, dirtyKeys, uploadedPhotoIds } = session;
  const view = buildSessionView(session);
  return {
    id,
    summary: view && buildSummary(view),
    fuzz: getSessionFuzz(records),
    checklistEditedAt: getChecklistEditTime(records),
    tagsUpdatedAt: findRecord(records, 'tags')?.stamp.time ?? 0,
    isDirty: dirtyKeys.length > 0,
    pendingPhotoIds: listPhotoIds(records).filter((photoId) => !uploadedPhotoIds.includes(photoId)),
    pendingPlanState: view?.isPlanPending ? view.planState : null,
  };
}
