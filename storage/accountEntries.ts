import type { Account } from '@/types/account';
import type { SessionSummary } from '@/types/session';

import { listKeys, readEntry, writeEntry } from './entries';
import type { AccountEntries, DraftEntry, HomeEntry, SettingsEntry, SyncEntry } from './formats';
import { getAccountKey, getEpochPrefix, getUserPrefix } from './keys';
import type { KeyValueStorage } from './keyValueStorage';

const EMPTY_SETTINGS: SettingsEntry = { records: [], dirtyNames: [] };
const EMPTY_HOME: HomeEntry = {
  fuzz: 0,
  newestSessions: [],
  resumedSession: null,
  recentTags: [],
  hasDirtySessions: false,
};
const INITIAL_SYNC: SyncEntry = {
  cursor: 0,
  clockOffsetMs: 0,
  isPullComplete: false,
  isInitialSyncPending: true,
  isResyncRequired: true,
};

function getEntryKey(account: Account, name: keyof AccountEntries): string {
  return name === 'account' ? getAccountKey(account.id) : `${getEpochPrefix(account)}${name}`;
}

function resetPlanningStatus(summary: SessionSummary): SessionSummary {
  return summary.status === 'planning' ? { ...summary, status: 'pending_plan' } : summary;
}

function resetPlanningStatuses(home: HomeEntry): HomeEntry {
  const { newestSessions, resumedSession } = home;
  return {
    ...home,
    newestSessions: newestSessions.map(resetPlanningStatus),
    resumedSession: resumedSession && {
      ...resumedSession,
      summary: resetPlanningStatus(resumedSession.summary),
    },
  };
}

export function readAccount(storage: KeyValueStorage, userId: string): Promise<Account | null> {
  return readEntry<Account>(storage, getAccountKey(userId));
}

/** `entries` has a default in place of each entry in `missingNames`. */
export async function readAccountEntries(storage: KeyValueStorage, account: Account) {
  const [settings, home, draft, sync] = await Promise.all([
    readEntry<SettingsEntry>(storage, getEntryKey(account, 'settings')),
    readEntry<HomeEntry>(storage, getEntryKey(account, 'home')),
    readEntry<DraftEntry>(storage, getEntryKey(account, 'draft')),
    readEntry<SyncEntry>(storage, getEntryKey(account, 'sync')),
  ]);
  const entries: AccountEntries = {
    account,
    settings: settings ?? EMPTY_SETTINGS,
    home: home ? resetPlanningStatuses(home) : EMPTY_HOME,
    draft: draft ?? { photoDraft: null },
    sync: sync ? { ...sync, isResyncRequired: sync.isResyncRequired || !settings } : INITIAL_SYNC,
  };
  const stored = { settings, home, sync };
  const missingNames = (['settings', 'home', 'sync'] as const).filter((name) => !stored[name]);
  return { entries, missingNames };
}

export function writeAccountEntry<Name extends keyof AccountEntries>(
  storage: KeyValueStorage,
  account: Account,
  name: Name,
  data: AccountEntries[Name],
): Promise<void> {
  return writeEntry(storage, getEntryKey(account, name), data);
}

async function deleteKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  // AsyncStorage on Android rejects an empty list.
  if (keys.length > 0) await storage.multiRemove(keys);
}

async function listDataKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  const keys = await listKeys(storage, getUserPrefix(userId));
  return keys.filter((key) => key !== getAccountKey(userId));
}

export async function deleteOtherEpochs(storage: KeyValueStorage, account: Account): Promise<void> {
  const keys = await listDataKeys(storage, account.id);
  const otherEpochKeys = keys.filter((key) => !key.startsWith(getEpochPrefix(account)));
  await deleteKeys(storage, otherEpochKeys);
}

/** The account entry goes last, so an interrupted deletion is found and repeated. */
export async function deleteUserEntries(storage: KeyValueStorage, userId: string): Promise<void> {
  await deleteKeys(storage, await listDataKeys(storage, userId));
  await storage.removeItem(getAccountKey(userId));
}
