import { DEFAULT_SETTINGS } from '@/rules/settings';
import type { Account, Settings } from '@/types/account';
import type { PhotoDraft, Session, SessionSummary } from '@/types/session';

export type StoreState = {
  authStatus: 'loading' | 'signed_out' | 'signed_in';
  hasSeenPromise: boolean;
  /** True if the server refused the token. Local data is kept for the next sign-in. */
  wasTokenRefused: boolean;
  account: Account | null;
  settings: Settings;
  /** The total of the local FuzzEvents, including unsynced ones. */
  fuzz: number;
  /** The sessions on Home, from `listRecentSessions`. Available as soon as the store is. */
  recentSessions: SessionSummary[];
  /** Every session, newest first. Null until the index has been read, after the first paint. */
  allSessions: SessionSummary[] | null;
  /** Sessions that `loadSession` has read, by id. Null marks a deleted or unknown session. */
  loadedSessions: Record<string, Session | null>;
  /** Tags, most recently used first. */
  recentTags: string[];
  photoDraft: PhotoDraft | null;
  /** Incremented when a photo is downloaded. A view that got no URI can then ask again. */
  photoDownloadCount: number;
  /** True if the last request failed to reach the API. */
  isOffline: boolean;
  /** True from a first sign-in on this device until the last page has been pulled. */
  isInitialSyncPending: boolean;
  hasUnsyncedChanges: boolean;
  /** True while a change exists only in memory because the device refused to write it. */
  hasStorageError: boolean;
};

/** The part of the state that belongs to an account, while there is none. */
export const EMPTY_ACCOUNT_STATE = {
  account: null,
  settings: DEFAULT_SETTINGS,
  fuzz: 0,
  recentSessions: [],
  allSessions: null,
  loadedSessions: {},
  recentTags: [],
  photoDraft: null,
  photoDownloadCount: 0,
  isInitialSyncPending: false,
  hasUnsyncedChanges: false,
  hasStorageError: false,
} satisfies Partial<StoreState>;
