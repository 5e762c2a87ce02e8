// Each function returns the drafts of one user action, for `applyDrafts`.
import { findRecord } from '@/rules/records';
import { STARTER_STEPS } from '@/rules/starterSteps';
import { normalizeTags } from '@/rules/tags';
import type { OverwhelmLevel } from '@/types/plan';
import type { PhotoKind, RecordDraft, SessionRecords } from '@/types/records';
import type { Photo } from '@/types/session';

import { createStepDraft } from './stepEdits';

type NewSession = { photo: Photo; tags: string[]; overwhelmLevel: OverwhelmLevel };

export function createSession(
  { photo, tags, overwhelmLevel }: NewSession,
  now: number,
): RecordDraft[] {
  return [
    { type: 'session', createdAt: now, overwhelmLevel, paused: false, savedToGallery: true },
    ...setTags(tags),
    ...setPhoto('before', photo),
    ...STARTER_STEPS.map((step, index) =>
      createStepDraft(step, { stepId: `starter-${index}`, order: index, source: 'starter' }),
    ),
  ];
}

export function setTags(tags: string[]): RecordDraft[] {
  return [{ type: 'tags', tags: normalizeTags(tags) }];
}

export function setPhoto(kind: PhotoKind, photo: Photo): RecordDraft[] {
  const { photoId, width, height, cameraZoom } = photo;
  return [{ type: 'photo', kind, photoId, width, height, cameraZoom }];
}

export function setSessionFlag(
  records: SessionRecords,
  flag: 'paused' | 'savedToGallery',
  value: boolean,
): RecordDraft[] {
  const session = findRecord(records, 'session');
  return session && session[flag] !== value ? [{ ...session, [flag]: value }] : [];
}

export function deleteSession(): RecordDraft[] {
  return [{ type: 'session_tombstone' }];
}
