import isEqual from 'fast-deep-equal';

import { mergeSettingRecords } from '@/rules/settings';
import type { SettingsEntry } from '@/storage/formats';
import {
  acknowledgePush,
  applyPull,
  markAllDirty,
  selectDirtyRecords,
} from '@/store/replica/sessionChanges';
import type { Account, SettingRecord } from '@/types/account';
import type { SyncResponse } from '@/types/api/sync';
import { MAX_SESSIONS_PER_SYNC } from '@/types/limits';
import type { SessionRecords } from '@/types/records';

import type { SyncContext } from './syncContext';

type Push = { sessions: { id: string; records: SessionRecords }[]; settings: SettingRecord[] };
type Page = Extract<SyncResponse, { status: 'ok' }>;

export type RecordSyncListeners = {
  onSessionsPulled(sessionIds: string[]): void;
  /** Closes this replica, and resolves once its successor is open. */
  onEpochChanged(account: Account): Promise<void>;
};

function listDirtySettings({ records, dirtyNames }: SettingsEntry): SettingRecord[] {
  return records.filter((record) => dirtyNames.includes(record.name));
}

function mergeSettings(entry: SettingsEntry, push: Push, page: Page): SettingsEntry {
  const dirtyNames = listDirtySettings(entry)
    .filter((record) => !push.settings.some((pushed) => isEqual(pushed, record)))
    .map((record) => record.name);
  return { records: mergeSettingRecords(page.settings, entry.records), dirtyNames };
}

/** Pushes dirty records and pulls changed sessions, one page per request. */
export function createRecordSync(context: SyncContext, listeners: RecordSyncListeners) {
  const { replica, api, getTime, reportError, signal } = context;
  const { entries, catalog } = replica;

  function hasPendingWork(): boolean {
    const { sync, home, settings } = entries;
    const hasDirtyRecords = home.hasDirtySessions || settings.dirtyNames.length > 0;
    return hasDirtyRecords || sync.isResyncRequired || !sync.isPullComplete;
  }

  async function prepareResync(): Promise<void> {
    const sessionIds = catalog.listSessionIds();
    while (sessionIds.length > 0) {
      await replica.updateSessions(sessionIds.splice(0, MAX_SESSIONS_PER_SYNC), markAllDirty);
    }
    const dirtyNames = entries.settings.records.map((record) => record.name);
    replica.updateEntry('settings', { dirtyNames });
    replica.updateEntry('sync', { cursor: 0, isPullComplete: false, isResyncRequired: false });
  }

  async function collectPush(): Promise<Push> {
    // The last rows became pending last, so a backlog does not delay a new session.
    const dirtyRows = catalog.listPendingRows().filter((row) => row.isDirty);
    const sessions = await Promise.all(
      dirtyRows.slice(-MAX_SESSIONS_PER_SYNC).map((row) => replica.readSession(row.id)),
    );
    return {
      sessions: sessions
        .filter((session) => session.dirtyKeys.length > 0)
        .map((session) => ({ id: session.id, records: selectDirtyRecords(session) })),
      settings: listDirtySettings(entries.settings),
    };
  }

  // A rejected record is acknowledged too. It stays on this device, and is pushed again whenever
  // a later pull shows that the server lacks it.
  function mergeSessions(push: Push, page: Page): Promise<void> {
    const pushedById = new Map(push.sessions.map(({ id, records }) => [id, records]));
    const pulledById = new Map(page.sessions.map((pulled) => [pulled.id, pulled]));
    const sessionIds = [...new Set([...pushedById.keys(), ...pulledById.keys()])];
    return replica.updateSessions(sessionIds, (session) => {
      const pulled = pulledById.get(session.id);
      const merged = pulled ? applyPull(session, pulled, replica.getWriteContext()) : session;
      return acknowledgePush(merged, pushedById.get(session.id) ?? {});
    });
  }

  async function applyPage(push: Push, page: Page): Promise<void> {
    const clockOffsetMs = page.serverTime - getTime();
    if (page.rejected.length > 0) {
      reportError(new Error(`The server rejected ${page.rejected.length} records`));
    }
    await mergeSessions(push, page);
    replica.updateEntry('settings', mergeSettings(entries.settings, push, page));
    replica.updateEntry('sync', {
      cursor: page.cursor,
      clockOffsetMs,
      isPullComplete: !page.hasMore,
      isInitialSyncPending: entries.sync.isInitialSyncPending && page.hasMore,
    });
    listeners.onSessionsPulled(page.sessions.map((session) => session.id));
  }

  async function exchangePage(): Promise<void> {
    const push = await collectPush();
    const { account, sync } = entries;
    const { deviceId } = replica.getWriteContext();
    const request = { deviceId, epoch: account.epoch, cursor: sync.cursor, ...push };
    const response = await api.syncRecords(request);

    if (response.status === 'epoch_changed') return listeners.onEpochChanged(response.account);
    // An account that arrived meanwhile, for example from a purchase, may be newer than this one.
    if (entries.account === account) replica.updateEntry('account', response.account);
    if (response.status === 'ok') await applyPage(push, response);
    else replica.updateEntry('sync', { isResyncRequired: true });
  }

  async function syncRecords(): Promise<void> {
    await replica.loadIndex();
    do {
      if (entries.sync.isResyncRequired) await prepareResync();
      await exchangePage();
    } while (hasPendingWork() && !signal.aborted);
    await replica.flushWrites();
  }

  return { syncRecords, hasPendingWork };
}
