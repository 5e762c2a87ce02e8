import { z } from 'zod';

import { accountSchema, settingRecordSchema } from '@/types/account';
import { MAX_SESSIONS_PER_SYNC } from '@/types/limits';
import { deviceIdSchema, syncRecordSchema } from '@/types/records';

export const syncRequestSchema = z.object({
  deviceId: deviceIdSchema,
  epoch: z.int().min(0),
  cursor: z.int().min(0),
  /** Dirty records by key. Each is validated alone, so an invalid one blocks no others. */
  sessions: z
    .array(z.object({ id: z.uuid(), records: z.record(z.string(), z.unknown()) }))
    .max(MAX_SESSIONS_PER_SYNC),
  settings: z.array(settingRecordSchema).max(20),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

/** A session is pulled whole, so completion is never computed from part of one. */
const pulledSessionSchema = z.object({
  id: z.uuid(),
  records: z.array(syncRecordSchema),
  storedPhotoIds: z.array(z.uuid()),
});
export type PulledSession = z.infer<typeof pulledSessionSchema>;

export const syncResponseSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('ok'),
    account: accountSchema,
    serverTime: z.int(),
    /** Every pushed record that is not listed here is acknowledged. */
    rejected: z.array(z.object({ sessionId: z.uuid(), key: z.string() })),
    sessions: z.array(pulledSessionSchema),
    settings: z.array(settingRecordSchema),
    cursor: z.int(),
    hasMore: z.boolean(),
  }),
  /** Nothing was written. All data was deleted: the client discards its own and starts over. */
  z.object({ status: z.literal('epoch_changed'), account: accountSchema }),
  /** Nothing was written. A backup was restored: the client pushes everything from cursor 0. */
  z.object({ status: z.literal('server_behind'), account: accountSchema }),
]);
export type SyncResponse = z.infer<typeof syncResponseSchema>;
