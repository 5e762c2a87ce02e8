import { undoSplit } from '@/rules/edits/splitEdits';
import {
  addStep,
  deleteStep,
  restoreStep,
  setStepDone,
  setStepText,
} from '@/rules/edits/stepEdits';
import { getRecordKey, isSessionDeleted } from '@/rules/records';
import type { RecordDraft, SessionRecords } from '@/types/records';

import type { StepActions } from './actions';
import type { StoreContext } from './dependencies';
import type { SessionEditor } from './sessionEditor';

/** False after the session's deletion, and after an earlier undo on any device. */
function canRestoreStep(records: SessionRecords, drafts: RecordDraft[]): boolean {
  return !isSessionDeleted(records) && !drafts.some((draft) => getRecordKey(draft) in records);
}

export function createStepActions(
  { createUuid }: StoreContext,
  { getRuntime, editSession }: SessionEditor,
): StepActions {
  return {
    setStepDone(sessionId, stepId, done) {
      editSession(sessionId, (records, now) => setStepDone(records, stepId, done, now));
    },

    setStepText(sessionId, stepId, text) {
      editSession(sessionId, (records) => setStepText(records, stepId, text));
    },

    addStep(sessionId, step) {
      editSession(sessionId, (records) => addStep(records, createUuid(), step));
    },

    deleteStep(sessionId, stepId) {
      let undoDrafts: RecordDraft[] = [];
      editSession(sessionId, (records, now) => {
        undoDrafts = restoreStep(records, stepId);
        return deleteStep(records, stepId, now);
      });
      return () =>
        editSession(sessionId, (records) =>
          canRestoreStep(records, undoDrafts) ? undoDrafts : [],
        );
    },

    async splitStep(sessionId, stepId) {
      return getRuntime()?.engine.splitStep(sessionId, stepId) ?? 'failed';
    },

    undoSplit(sessionId, parentStepId) {
      editSession(sessionId, (records) => undoSplit(records, parentStepId));
    },
  };
}
