// The units of sync. Last write wins per record, so values that change independently are
// separate records: a text edit cannot undo a tick, and a tag edit cannot drop a photo.
import { z } from 'zod';

import {
  MAX_PHOTO_EDGE_PIXELS,
  MAX_PLANNED_STEP_COUNT,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
} from './limits';
import { overwhelmLevelSchema, plannedStepSchema, planSchema } from './plan';

/** Milliseconds since the Unix epoch, within the range of `Date`. */
const timestampSchema = z.int().min(0).max(8.64e15);

export const deviceIdSchema = z.string().regex(/^[\w-]{1,40}$/);
export const stepIdSchema = z.string().regex(/^[\w.~-]{1,200}$/);

export const stampSchema = z.object({ time: timestampSchema, deviceId: deviceIdSchema });
export type Stamp = z.infer<typeof stampSchema>;

const stampedSchema = z.object({ stamp: stampSchema });

const sessionRecordSchema = stampedSchema.extend({
  type: z.literal('session'),
  createdAt: timestampSchema,
  overwhelmLevel: overwhelmLevelSchema,
  paused: z.boolean(),
  savedToGallery: z.boolean(),
});

const tagsRecordSchema = stampedSchema.extend({
  type: z.literal('tags'),
  tags: z.array(z.string().min(1).max(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT),
});

/** One per kind. A retake replaces `photoId`; the pixels of a `photoId` never change. */
const photoRecordSchema = stampedSchema.extend({
  type: z.literal('photo'),
  kind: z.enum(['before', 'after']),
  photoId: z.uuid(),
  width: z.int().min(1).max(MAX_PHOTO_EDGE_PIXELS),
  height: z.int().min(1).max(MAX_PHOTO_EDGE_PIXELS),
  cameraZoom: z.number().min(0).max(1),
});

/** Marks `photoId` as planned up to `level`. */
const planRecordSchema = stampedSchema.extend({
  type: z.literal('plan'),
  photoId: z.uuid(),
  level: overwhelmLevelSchema,
  scene: planSchema.shape.scene,
  notice: planSchema.shape.notice,
  /** The steps as planned, so that a higher level does not repeat a deleted or reworded one. */
  stepTexts: z.array(plannedStepSchema.shape.text).max(MAX_PLANNED_STEP_COUNT),
});

const stepRecordSchema = stampedSchema.extend({
  type: z.literal('step'),
  stepId: stepIdSchema,
  ...plannedStepSchema.shape,
  /** Position among the steps that have the same parent. */
  order: z.int().min(0),
  source: z.enum(['ai', 'split', 'user', 'starter']),
  /** The photo that a planned step describes. */
  photoId: z.uuid().nullable(),
  parent: z.object({ stepId: stepIdSchema, attempt: z.int().min(0) }).nullable(),
  /** True while a lowered level hides the step. */
  deferred: z.boolean(),
});

/** Selects the children that replace a step. `attempt` is null after the split is undone. */
const splitRecordSchema = stampedSchema.extend({
  type: z.literal('split'),
  stepId: stepIdSchema,
  attempt: z.int().min(0).nullable(),
});

/** The FuzzEvent of a step. The step is done while its tick is not reversed. */
const tickRecordSchema = stampedSchema.extend({
  type: z.literal('tick'),
  stepId: stepIdSchema,
  /** Determines the amount, which therefore outlives the step and its session. */
  effort: plannedStepSchema.shape.effort,
  reversed: z.boolean(),
  createdAt: timestampSchema,
});

/** The FuzzEvent for completing the session. */
const bonusRecordSchema = stampedSchema.extend({
  type: z.literal('bonus'),
  reversed: z.boolean(),
  createdAt: timestampSchema,
});

export const syncRecordSchema = z.discriminatedUnion('type', [
  sessionRecordSchema,
  tagsRecordSchema,
  photoRecordSchema,
  planRecordSchema,
  stepRecordSchema,
  splitRecordSchema,
  tickRecordSchema,
  bonusRecordSchema,
  stampedSchema.extend({ type: z.literal('session_tombstone') }),
  stampedSchema.extend({ type: z.literal('step_tombstone'), stepId: stepIdSchema }),
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;

export type RecordOfType<Type extends SyncRecord['type']> = Extract<SyncRecord, { type: Type }>;
export type StepRecord = RecordOfType<'step'>;
export type PhotoKind = RecordOfType<'photo'>['kind'];

/** A record before it is stamped. */
export type RecordDraft<Stamped = SyncRecord> = Stamped extends unknown
  ? Omit<Stamped, 'stamp'>
  : never;

/** All records of one session, by the key that `getRecordKey` derives. */
export type SessionRecords = Readonly<Record<string, SyncRecord>>;
