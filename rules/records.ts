import type {
  PhotoKind,
  RecordDraft,
  RecordOfType,
  SessionRecords,
  SyncRecord,
} from '@/types/records';

/** A record's identity within its session. A tombstone takes the key of the record it deletes. */
export function getRecordKey(record: RecordDraft): string {
  switch (record.type) {
    case 'session_tombstone':
      return 'session';
    case 'step_tombstone':
      return `step:${record.stepId}`;
    case 'step':
    case 'split':
    case 'tick':
      return `${record.type}:${record.stepId}`;
    case 'photo':
      return `photo:${record.kind}`;
    default:
      return record.type;
  }
}

/** `id` is the step id or the photo kind, for the record types that have one. */
export function findRecord<Type extends SyncRecord['type']>(
  records: SessionRecords,
  type: Type,
  id?: string,
): RecordOfType<Type> | undefined {
  const record = records[id === undefined ? type : `${type}:${id}`];
  return record?.type === type ? (record as RecordOfType<Type>) : undefined;
}

export function listRecords<Type extends SyncRecord['type']>(
  records: SessionRecords,
  type: Type,
): RecordOfType<Type>[] {
  return Object.values(records).filter(
    (record): record is RecordOfType<Type> => record.type === type,
  );
}

/** True for the id of a deleted step too, because a tombstone is permanent. */
export function isStepIdUsed(records: SessionRecords, stepId: string): boolean {
  return `step:${stepId}` in records;
}

/** A tombstone is permanent, so a step whose deletion is undone returns under this id. */
export function getRestoredStepId(stepId: string): string {
  return `${stepId}~`;
}

export function isStepDone(records: SessionRecords, stepId: string): boolean {
  return findRecord(records, 'tick', stepId)?.reversed === false;
}

export function isSessionDeleted(records: SessionRecords): boolean {
  return records.session?.type === 'session_tombstone';
}

export function findPhotoId(records: SessionRecords, kind: PhotoKind): string | undefined {
  return findRecord(records, 'photo', kind)?.photoId;
}

export function listPhotoIds(records: SessionRecords): string[] {
  return listRecords(records, 'photo').map((photo) => photo.photoId);
}

/** The photos that a retake or a deletion left without a record. */
export function listRemovedPhotoIds(previous: SessionRecords, current: SessionRecords): string[] {
  const currentPhotoIds = listPhotoIds(current);
  return listPhotoIds(previous).filter((photoId) => !currentPhotoIds.includes(photoId));
}

/** The plan of the current before photo. A retake outdates the stored plan. */
export function findCurrentPlan(records: SessionRecords): RecordOfType<'plan'> | undefined {
  const plan = findRecord(records, 'plan');
  return plan?.photoId === findPhotoId(records, 'before') ? plan : undefined;
}
