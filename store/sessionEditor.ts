import type { RecordDraft, SessionRecords } from '@/types/records';
import type { Photo, PreparedPhoto } from '@/types/session';

import type { AccountRuntime } from './account/accountRuntime';
import type { StoreContext } from './dependencies';
import { applyEdit } from './replica/sessionChanges';

/** Wraps a function of rules/edits. `now` is server-corrected time. */
type SessionEdit = (records: SessionRecords, now: number) => RecordDraft[];

export type SessionEditor = ReturnType<typeof createSessionEditor>;

/** Applies the edits of the actions to the signed-in account's replica. */
export function createSessionEditor(
  { photoFiles, createUuid }: StoreContext,
  getRuntime: () => AccountRuntime | null,
) {
  function requireRuntime(): AccountRuntime {
    const runtime = getRuntime();
    if (!runtime) throw new Error('No account is signed in');
    return runtime;
  }

  function editSession(sessionId: string, edit: SessionEdit): void {
    const replica = getRuntime()?.replica;
    replica?.updateLoadedSession(sessionId, (session) => {
      const writeContext = replica.getWriteContext();
      return applyEdit(session, edit(session.records, writeContext.now), writeContext);
    });
  }

  /** Stores the files, then the records that refer to them. If either fails, neither remains. */
  async function editSessionWithPhoto(
    sessionId: string,
    preparedPhoto: PreparedPhoto,
    edit: (photo: Photo, now: number) => RecordDraft[],
  ): Promise<void> {
    const { replica } = requireRuntime();
    const photoId = createUuid();
    const writeContext = replica.getWriteContext();
    const drafts = edit({ ...preparedPhoto, photoId }, writeContext.now);
    try {
      await replica.updateSessionDurably(
        sessionId,
        () => photoFiles.importPhoto(replica.userId, photoId, preparedPhoto),
        (session) => applyEdit(session, drafts, writeContext),
      );
    } finally {
      const isReferenced = replica.catalog.hasPhoto(sessionId, photoId);
      if (!isReferenced) await photoFiles.deletePhoto(replica.userId, photoId);
    }
  }

  return { getRuntime, requireRuntime, editSession, editSessionWithPhoto };
}
