// What each storage entry holds. A change here needs a new FORMAT_VERSION and a migration.
import type { Account, SettingRecord } from '@/types/account';
import type { OverwhelmLevel } from '@/types/plan';
import type { SessionRecords } from '@/types/records';
import type { EditedSession, PhotoDraft, PlanState, SessionSummary } from '@/types/session';

export const FORMAT_VERSION = 1;

export type DeviceEntry = {
  deviceId: string;
  hasSeenPromise: boolean;
  /** The owner of the stored token, or null while signed out. */
  userId: string | null;
  tokenIssuedAt: number;
  wasTokenRefused: boolean;
  /** True from a request to delete the account until its outcome is known. */
  isAccountDeletionPending: boolean;
};

export type SettingsEntry = { records: SettingRecord[]; dirtyNames: SettingRecord['name'][] };

export type SyncEntry = {
  cursor: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** False from a reset of the cursor, or a page with more to follow, until the last page. */
  isPullComplete: boolean;
  isInitialSyncPending: boolean;
  /** True if either side lost data, so every record must be pushed and pulled again. */
  isResyncRequired: boolean;
};

/** A cache of what Home shows, so that launch does not wait for the index. */
export type HomeEntry = {
  fuzz: number;
  newestSessions: SessionSummary[];
  /** The session edited last, if it is in progress and not in `newestSessions`. */
  resumedSession: EditedSession | null;
  recentTags: string[];
  hasDirtySessions: boolean;
};

export type DraftEntry = { photoDraft: PhotoDraft | null };

/** The fixed-size entries of an account. Launch reads nothing else. */
export type AccountEntries = {
  account: Account;
  settings: SettingsEntry;
  home: HomeEntry;
  draft: DraftEntry;
  sync: SyncEntry;
};

/** The outcome of a plan request. A retake or another level makes it obsolete. */
export type PlanFailure = {
  photoId: string;
  level: OverwhelmLevel;
  reason: Extract<PlanState, 'failed' | 'subscription_required'>;
};

/** A session's records with this device's sync state. */
export type LocalSession = {
  id: string;
  records: SessionRecords;
  /** The keys of the records that the server has not acknowledged. */
  dirtyKeys: string[];
  /** The photos whose files the server has. */
  uploadedPhotoIds: string[];
  planFailure: PlanFailure | null;
  /** Never stored, so a session that was `planning` is `pending_plan` at the next launch. */
  isPlanning: boolean;
};

/** What lists and the sync engine need of a session without reading it. */
export type IndexRow = {
  id: string;
  /** Null for a deleted session. */
  summary: SessionSummary | null;
  fuzz: number;
  checklistEditedAt: number;
  tagsUpdatedAt: number;
  isDirty: boolean;
  /** The photos whose files the server lacks. */
  pendingPhotoIds: string[];
  /** Null if no plan is pending. */
  pendingPlanState: PlanState | null;
};

export type IndexManifest = {
  segmentCount: number;
  /** The sessions whose rows in the segments may be missing or out of date. */
  staleSessionIds: string[];
};
