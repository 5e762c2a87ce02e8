import { addPlan, getPendingPlanRequest } from '@/rules/edits/planEdits';
import { filterPlanWording } from '@/rules/edits/wordingFilter';
import { canStartSession } from '@/rules/entitlement';
import { hasErrorCode } from '@/services/api/apiError';
import type { PlanFailure } from '@/storage/formats';
import type { SessionUpdate } from '@/store/replica/replica';
import { applyEdit, setPhotoUploaded, setPlanning } from '@/store/replica/sessionChanges';
import type { PlanRequest } from '@/types/api/planner';
import type { Plan } from '@/types/plan';

import type { PhotoUploader } from './photoUploader';
import type { SyncContext } from './syncContext';

type PlanPrerequisites = {
  /** Rejects unless every dirty record was pushed. */
  pushRecords(): Promise<void>;
  uploadPhoto: PhotoUploader['uploadPhoto'];
};

/** Takes one session through push, upload and plan. */
export function createPlanRequester(
  { replica, api, photoFiles, state }: SyncContext,
  { pushRecords, uploadPhoto }: PlanPrerequisites,
) {
  const { catalog, entries, userId } = replica;

  function updateSession(sessionId: string, update: SessionUpdate): Promise<void> {
    return replica.updateSessions([sessionId], update);
  }

  /** A failed plan waits for the user. A refused one waits for an entitlement. */
  function isPlanDue(sessionId: string): boolean {
    const planState = catalog.getRow(sessionId)?.pendingPlanState;
    if (planState === 'subscription_required') return canStartSession(entries.account.entitlement);
    return planState === 'idle' || planState === 'planning';
  }

  /** False while the only copy of the photo is on another device. */
  async function isPhotoAvailable(sessionId: string, photoId: string): Promise<boolean> {
    if (!catalog.getRow(sessionId)?.pendingPhotoIds.includes(photoId)) return true;
    return (await photoFiles.getPhotoUri({ userId, photoId, size: 'full' })) !== null;
  }

  /** Rejects for every outcome that a later attempt can change. */
  async function fetchPlan(
    sessionId: string,
    request: PlanRequest,
  ): Promise<Plan | PlanFailure['reason']> {
    const { photoId } = request;
    if ((await uploadPhoto(sessionId, photoId)) === 'rejected') return 'failed';
    try {
      return filterPlanWording(await api.requestPlan(sessionId, request)) ?? 'failed';
    } catch (error) {
      if (hasErrorCode(error, 'planner_failed')) return 'failed';
      if (hasErrorCode(error, 'subscription_required')) {
        // A sync refreshes the entitlement, which `isPlanDue` would otherwise still see as valid.
        await pushRecords();
        if (!canStartSession(entries.account.entitlement)) return 'subscription_required';
      }
      if (hasErrorCode(error, 'photo_not_uploaded', 'not_found')) {
        await updateSession(sessionId, (session) => setPhotoUploaded(session, photoId, false));
      }
      throw error;
    }
  }

  async function planSession(sessionId: string): Promise<void> {
    // While offline, a sync probes the connection first, so retries never flash `planning`.
    if (catalog.getRow(sessionId)?.isDirty || state.getState().isOffline) await pushRecords();
    const request = getPendingPlanRequest((await replica.readSession(sessionId)).records);
    if (!request || !(await isPhotoAvailable(sessionId, request.photoId))) return;

    await updateSession(sessionId, (session) => setPlanning(session, true));
    const outcome = await fetchPlan(sessionId, request);
    await updateSession(sessionId, (session) => {
      if (typeof outcome === 'string') {
        const planFailure = { photoId: request.photoId, level: request.level, reason: outcome };
        return { ...session, planFailure };
      }
      const drafts = addPlan(session.records, request, outcome);
      return applyEdit({ ...session, planFailure: null }, drafts, replica.getWriteContext());
    });
  }

  async function requestPlan(sessionId: string): Promise<void> {
    try {
      if (isPlanDue(sessionId)) await planSession(sessionId);
    } finally {
      await updateSession(sessionId, (session) => setPlanning(session, false));
    }
  }

  return { isPlanDue, requestPlan };
}
