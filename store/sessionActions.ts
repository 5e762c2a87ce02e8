import { setOverwhelmLevel } from '@/rules/edits/levelEdits';
import { createSession, deleteSession, setSessionFlag, setTags } from '@/rules/edits/sessionEdits';
import { buildSessionView } from '@/storage/localSession';

import type { SessionActions } from './actions';
import type { StoreContext } from './dependencies';
import { listSummaryPhotoIds } from './replica/sessionCatalog';
import { applyEdit } from './replica/sessionChanges';
import type { SessionEditor } from './sessionEditor';

export function createSessionActions(
  { photoFiles, createUuid }: StoreContext,
  { getRuntime, requireRuntime, editSession, editSessionWithPhoto }: SessionEditor,
): SessionActions {
  return {
    async createSession(input) {
      const { replica, engine } = requireRuntime();
      const sessionId = createUuid();
      await editSessionWithPhoto(sessionId, input.photo, (photo, now) =>
        createSession({ ...input, photo }, now),
      );
      await replica.loadSession(sessionId);
      engine.startPlanIfDue(sessionId);
      return sessionId;
    },

    async loadSession(sessionId) {
      await getRuntime()?.replica.loadSession(sessionId);
    },

    async readSession(sessionId) {
      return buildSessionView(await requireRuntime().replica.readSession(sessionId));
    },

    retryPlan(sessionId) {
      const runtime = getRuntime();
      runtime?.replica.updateLoadedSession(sessionId, (session) => ({
        ...session,
        planFailure: null,
      }));
      runtime?.engine.startPlanIfDue(sessionId);
    },

    setOverwhelmLevel(sessionId, level) {
      editSession(sessionId, (records) => setOverwhelmLevel(records, level));
      getRuntime()?.engine.startPlanIfDue(sessionId);
    },

    setPaused(sessionId, paused) {
      editSession(sessionId, (records) => setSessionFlag(records, 'paused', paused));
    },

    setSavedToGallery(sessionId, isSaved) {
      editSession(sessionId, (records) => setSessionFlag(records, 'savedToGallery', isSaved));
    },

    setTags(sessionId, tags) {
      editSession(sessionId, () => setTags(tags));
    },

    async deleteSession(sessionId) {
      const { replica } = requireRuntime();
      await replica.loadIndex();
      const photoIds = listSummaryPhotoIds(replica.catalog.getRow(sessionId)?.summary);
      if (photoIds.length === 0) return;
      await replica.updateSessions([sessionId], (session) =>
        applyEdit(session, deleteSession(), replica.getWriteContext()),
      );
      if (await replica.flushWrites()) return;
      // On a full disk, deleting the files first frees space for the tombstone.
      for (const photoId of photoIds) await photoFiles.deletePhoto(replica.userId, photoId);
      await replica.flushWrites();
    },
  };
}
