import { z } from 'zod';

import { mergeRecords } from '@/rules/merge';
import { overwhelmLevelSchema } from '@/types/plan';
import { syncRecordSchema } from '@/types/records';

import type { LocalSession } from './formats';
import { createEmptySession } from './localSession';

const sessionEntrySchema = z.object({
  // An invalid record becomes null, so that it costs no other record.
  records: z.array(syncRecordSchema.nullable().catch(null)),
  dirtyKeys: z.array(z.string()),
  uploadedPhotoIds: z.array(z.string()),
  planFailure: z
    .object({
      photoId: z.string(),
      level: overwhelmLevelSchema,
      reason: z.enum(['failed', 'subscription_required']),
    })
    .nullable(),
});

export function serializeSession(session: LocalSession): z.infer<typeof sessionEntrySchema> {
  const { records, dirtyKeys, uploadedPhotoIds, planFailure } = session;
  return { records: Object.values(records), dirtyKeys, uploadedPhotoIds, planFailure };
}

/** Returns every valid record of `data`. `isIntact` is false if anything was left out. */
export function parseSession(id: string, data: unknown) {
  const entry = sessionEntrySchema.safeParse(data).data;
  if (!entry) return { session: createEmptySession(id), isIntact: false };

  const validRecords = entry.records.filter((record) => record !== null);
  const records = mergeRecords({}, validRecords);
  const dirtyKeys = entry.dirtyKeys.filter((key) => key in records);
  const session: LocalSession = { ...entry, id, records, dirtyKeys, isPlanning: false };
  return { session, isIntact: validRecords.length === entry.records.length };
}
