import { z } from 'zod';

import { stampSchema } from './records';

export const entitlementSchema = z.object({
  status: z.enum(['none', 'trial', 'active', 'expired']),
  /** Milliseconds since the Unix epoch, or null if there is no end date. */
  until: z.int().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  createdAt: z.int(),
  /** Incremented by "Delete all data". Records of an earlier epoch are discarded. */
  epoch: z.int(),
  fuzz: z.int(),
  level: z.int(),
  entitlement: entitlementSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const settingRecordSchema = z.discriminatedUnion('name', [
  z.object({
    name: z.enum(['soundOn', 'hapticsOn', 'calmCelebrations', 'focusModeEnabled']),
    value: z.boolean(),
    stamp: stampSchema,
  }),
  z.object({ name: z.literal('celebratedLevel'), value: z.int().min(1), stamp: stampSchema }),
]);
export type SettingRecord = z.infer<typeof settingRecordSchema>;

export type Settings = { [Setting in SettingRecord as Setting['name']]: Setting['value'] };

export const passkeySchema = z.object({
  id: z.string(),
  createdAt: z.int(),
  lastUsedAt: z.int().nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;
