import { getSplitRequest, splitStep } from '@/rules/edits/splitEdits';
import { filterSplitWording } from '@/rules/edits/wordingFilter';
import { findRecord } from '@/rules/records';
import { hasErrorCode } from '@/services/api/apiError';
import type { SplitResult } from '@/store/actions';
import { applyEdit } from '@/store/replica/sessionChanges';
import type { SplitRequest } from '@/types/api/planner';

import { createSingleFlight } from './singleFlight';
import type { SyncContext } from './syncContext';

/** The user is waiting for a split, so a failed one is reported and never retried. */
export function createStepSplitter(
  { replica, api, state, signal }: SyncContext,
  pushRecords: () => Promise<void>,
) {
  const runOnce = createSingleFlight<SplitResult>();

  async function fetchChildren(sessionId: string, request: SplitRequest) {
    try {
      return await api.requestSplit(sessionId, request);
    } catch (error) {
      // The server does not know a session until it has been pushed.
      if (!hasErrorCode(error, 'not_found')) throw error;
      await pushRecords();
      return api.requestSplit(sessionId, request);
    }
  }

  async function requestSplit(sessionId: string, stepId: string): Promise<SplitResult> {
    const { records } = await replica.readSession(sessionId);
    const request = getSplitRequest(records, stepId);
    if (!request) return findRecord(records, 'step', stepId) ? 'too_deep' : 'failed';

    const proposedChildren = await fetchChildren(sessionId, request).catch(() => null);
    const children = proposedChildren && filterSplitWording(proposedChildren, request.step.text);
    if (!children || signal.aborted) return state.getState().isOffline ? 'offline' : 'failed';

    let result: SplitResult = 'failed';
    await replica.updateSessions([sessionId], (session) => {
      const drafts = splitStep(session.records, request, children);
      if (drafts.length > 0) result = 'split';
      return applyEdit(session, drafts, replica.getWriteContext());
    });
    return result;
  }

  return (sessionId: string, stepId: string) =>
    runOnce(`${sessionId}:${stepId}`, () => requestSplit(sessionId, stepId));
}
