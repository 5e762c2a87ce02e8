// How an edit, a pull and an acknowledgement change a session and its dirty marks.
import isEqual from 'fast-deep-equal';

import { applyDrafts, applyRecords, listNewerKeys, mergeRecords } from '@/rules/merge';
import { isSessionDeleted, listPhotoIds } from '@/rules/records';
import type { WriteContext } from '@/rules/stamps';
import type { LocalSession } from '@/storage/formats';
import type { PulledSession } from '@/types/api/sync';
import type { RecordDraft, SessionRecords } from '@/types/records';

/** Drops the sync state of records and photos that no longer exist. */
function pruneSyncState(session: LocalSession): LocalSession {
  const { records, dirtyKeys, uploadedPhotoIds, planFailure } = session;
  return {
    ...session,
    dirtyKeys: Object.keys(records).filter((key) => dirtyKeys.includes(key)),
    uploadedPhotoIds: listPhotoIds(records).filter((id) => uploadedPhotoIds.includes(id)),
    planFailure: isSessionDeleted(records) ? null : planFailure,
  };
}

export function applyEdit(
  session: LocalSession,
  drafts: RecordDraft[],
  context: WriteContext,
): LocalSession {
  if (drafts.length === 0) return session;
  const records = applyDrafts(session.records, drafts, context);
  const dirtyKeys = [...session.dirtyKeys, ...listNewerKeys(records, session.records)];
  return pruneSyncState({ ...session, records, dirtyKeys });
}

/** Whatever the server lacks becomes dirty, because absence never means deletion. */
export function applyPull(
  session: LocalSession,
  pulled: PulledSession,
  context: WriteContext,
): LocalSession {
  const serverRecords = mergeRecords({}, pulled.records);
  // Merging into the server's records lets the server win equal stamps on every device.
  const records = applyRecords(serverRecords, Object.values(session.records), context);
  const dirtyKeys = listNewerKeys(records, serverRecords);
  return pruneSyncState({
    ...session,
    records,
    dirtyKeys,
    uploadedPhotoIds: pulled.storedPhotoIds,
  });
}

export function selectDirtyRecords({ records, dirtyKeys }: LocalSession): SessionRecords {
  return Object.fromEntries(Object.entries(records).filter(([key]) => dirtyKeys.includes(key)));
}

/** A record that changed after it was pushed stays dirty. */
export function acknowledgePush(session: LocalSession, pushed: SessionRecords): LocalSession {
  const dirtyKeys = session.dirtyKeys.filter((key) => !isEqual(session.records[key], pushed[key]));
  return { ...session, dirtyKeys };
}

export function markAllDirty(session: LocalSession): LocalSession {
  return { ...session, dirtyKeys: Object.keys(session.records) };
}

export function setPhotoUploaded(
  session: LocalSession,
  photoId: string,
  isUploaded: boolean,
): LocalSession {
  if (session.uploadedPhotoIds.includes(photoId) === isUploaded) return session;
  const otherIds = session.uploadedPhotoIds.filter((id) => id !== photoId);
  const uploadedPhotoIds = isUploaded ? [...otherIds, photoId] : otherIds;
  return pruneSyncState({ ...session, uploadedPhotoIds });
}

export function setPlanning(session: LocalSession, isPlanning: boolean): LocalSession {
  return session.isPlanning === isPlanning ? session : { ...session, isPlanning };
}
