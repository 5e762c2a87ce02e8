// Columns with users' text are `json`, because `jsonb` and `text` reject NUL and lone surrogates.
import {
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Entitlement, SettingRecord } from '@/types/account';
import type { Plan, PlannedStep } from '@/types/plan';
import type { SessionRecords } from '@/types/records';

export type IssuedCursor = { deviceId: string; cursor: number };
export type PlannerResult = Plan | { steps: PlannedStep[] };

const createTimestampColumn = (name: string) => timestamp(name, { withTimezone: true });
const createBigintColumn = (name: string) => bigint(name, { mode: 'number' });
const createUserIdColumn = () =>
  uuid('user_id').references(() => users.id, { onDelete: 'cascade' });

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  createdAt: createTimestampColumn('created_at').notNull().defaultNow(),
  epoch: createBigintColumn('epoch').notNull().default(0),
  fuzz: integer('fuzz').notNull().default(0),
  level: integer('level').notNull().default(1),
  settings: json('settings').$type<SettingRecord[]>().notNull().default([]),
  entitlementStatus: text('entitlement_status')
    .$type<Entitlement['status']>()
    .notNull()
    .default('none'),
  entitlementUntil: createTimestampColumn('entitlement_until'),
  /** The counter behind sync cursors. Incremented under this row's lock. */
  sequence: createBigintColumn('sequence').notNull().default(0),
  issuedCursors: json('issued_cursors').$type<IssuedCursor[]>().notNull().default([]),
});
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    userId: createUserIdColumn().notNull(),
    id: uuid('id').notNull(),
    records: json('records').$type<SessionRecords>().notNull(),
    sequence: createBigintColumn('sequence').notNull(),
    /** True if first synced or planned while the account was entitled. Never reset. */
    hasBegun: boolean('has_begun').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.sequence),
  ],
);
export type SessionRow = typeof sessions.$inferSelect;

/** A row exists only while its objects are in photo storage. */
export const photos = pgTable(
  'photos',
  {
    userId: uuid('user_id').notNull(),
    sessionId: uuid('session_id').notNull(),
    id: uuid('id').notNull(),
    keyPrefix: text('key_prefix').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.sessionId, table.id] }),
    // No cascade: `deletePhotos` must queue the objects for cleanup first.
    foreignKey({
      columns: [table.userId, table.sessionId],
      foreignColumns: [sessions.userId, sessions.id],
    }),
  ],
);

/** Key prefixes to delete from photo storage. `userId` has no foreign key: rows outlive the user. */
export const photoCleanups = pgTable('photo_cleanups', {
  keyPrefix: text('key_prefix').primaryKey(),
  userId: uuid('user_id').notNull(),
  dueAt: createTimestampColumn('due_at').notNull(),
});

export const plannerResults = pgTable(
  'planner_results',
  {
    userId: uuid('user_id').notNull(),
    sessionId: uuid('session_id').notNull(),
    requestHash: text('request_hash').notNull(),
    result: json('result').$type<PlannerResult>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.sessionId, table.requestHash] }),
    foreignKey({
      columns: [table.userId, table.sessionId],
      foreignColumns: [sessions.userId, sessions.id],
    }).onDelete('cascade'),
  ],
);

export const tokens = pgTable(
  'tokens',
  {
    hash: text('hash').primaryKey(),
    userId: createUserIdColumn().notNull(),
    /** Shared by the token of one sign-in and every token rotated from it. */
    familyId: uuid('family_id').notNull().defaultRandom(),
    isUsed: boolean('is_used').notNull().default(false),
    expiresAt: createTimestampColumn('expires_at').notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.familyId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  requestId: uuid('request_id').primaryKey(),
  email: text('email').notNull(),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull().default(0),
  expiresAt: createTimestampColumn('expires_at').notNull(),
});

export const passkeys = pgTable(
  'passkeys',
  {
    /** The WebAuthn credential id. It and `publicKey` are in base64url. */
    id: text('id').primaryKey(),
    userId: createUserIdColumn().notNull(),
    publicKey: text('public_key').notNull(),
    counter: createBigintColumn('counter').notNull(),
    createdAt: createTimestampColumn('created_at').notNull().defaultNow(),
    lastUsedAt: createTimestampColumn('last_used_at'),
  },
  (table) => [index().on(table.userId)],
);
export type PasskeyRow = typeof passkeys.$inferSelect;

export const passkeyChallenges = pgTable('passkey_challenges', {
  id: uuid('id').primaryKey(),
  /** Null for a sign-in challenge. */
  userId: createUserIdColumn(),
  challenge: text('challenge').notNull(),
  expiresAt: createTimestampColumn('expires_at').notNull(),
});

/** The column names and their order are fixed by rate-limiter-flexible. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull().default(0),
  expire: createBigintColumn('expire'),
});
