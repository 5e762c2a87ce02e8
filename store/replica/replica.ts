import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';

import type { WriteContext } from '@/rules/stamps';
import { readAccountEntries, writeAccountEntry } from '@/storage/accountEntries';
import type { AccountEntries, LocalSession } from '@/storage/formats';
import { buildIndexRow } from '@/storage/localSession';
import { createSessionRepository } from '@/storage/sessionRepository';
import type { StoreContext } from '@/store/dependencies';
import { createRetryingTask } from '@/store/retryingTask';
import { EMPTY_ACCOUNT_STATE, type StoreState } from '@/store/state';
import type { Account } from '@/types/account';

import { createSessionCatalog } from './sessionCatalog';
import { projectAccountEntries, projectLoadedSessions } from './stateProjection';
import { createWriteBuffer } from './writeBuffer';

export type Replica = Awaited<ReturnType<typeof openReplica>>;

/** Returns its argument to change nothing. */
export type SessionUpdate = (session: LocalSession) => LocalSession;

type ReplicaOptions = {
  account: Account;
  deviceId: string;
  /** Once aborted, the replica accepts no change and publishes no state. */
  signal: AbortSignal;
};

/**
 * This device's copy of one account at one epoch. A change is published to the state
 * synchronously, and its write starts at once.
 */
export async function openReplica(context: StoreContext, options: ReplicaOptions) {
  const { keyValueStorage, state, getTime, reportError } = context;
  const { account, deviceId, signal } = options;
  const { entries, missingNames } = await readAccountEntries(keyValueStorage, account);
  const repository = createSessionRepository(keyValueStorage, account, requireResync);
  const buffer = createWriteBuffer(context, account, repository);
  const catalog = createSessionCatalog();
  const writeTask = createRetryingTask(context, { run: writeChanges, signal });
  const storageMutex = new Mutex();
  // The sessions that are loaded or being planned.
  const cachedSessions = new Map<string, LocalSession>();
  const loadedIds = new Set<string>();
  let isIndexLoaded = false;

  function getServerTime(): number {
    return Math.max(getTime() + entries.sync.clockOffsetMs, 0);
  }

  function publishState(changes: Partial<StoreState> = {}): void {
    if (signal.aborted) return;
    state.setState((previous) => ({
      ...changes,
      ...projectAccountEntries(previous, entries, getServerTime()),
    }));
  }

  async function writeChanges(): Promise<void> {
    let hasStorageError = false;
    try {
      await storageMutex.runExclusive(buffer.writeChanges);
    } catch (error) {
      hasStorageError = buffer.hasUnwrittenData();
      throw error;
    } finally {
      if (hasStorageError !== state.getState().hasStorageError) publishState({ hasStorageError });
    }
  }

  function setEntry<Name extends keyof AccountEntries>(name: Name, data: AccountEntries[Name]) {
    if (isEqual(entries[name], data)) return;
    entries[name] = data;
    buffer.addEntry(name, data);
    void writeTask.runNow();
  }

  function updateEntry<Name extends keyof AccountEntries>(
    name: Name,
    changes: Partial<AccountEntries[Name]>,
  ): void {
    setEntry(name, { ...entries[name], ...changes });
    publishState();
  }

  // Bypasses the buffer, because the loss is undetectable once the session is rewritten.
  async function requireResync(): Promise<void> {
    updateEntry('sync', { isResyncRequired: true });
    await writeAccountEntry(keyValueStorage, account, 'sync', entries.sync).catch(reportError);
  }

  function publishSessions(sessions: LocalSession[]): void {
    const loadedSessions = sessions.filter((session) => loadedIds.has(session.id));
    setEntry('home', catalog.buildHomeEntry());
    publishState({
      allSessions: catalog.listSummaries(),
      loadedSessions: projectLoadedSessions(state.getState().loadedSessions, loadedSessions),
    });
  }

  /** Runs `operation` with the index loaded and no other storage access in progress. */
  function runExclusive<Result>(operation: () => Promise<Result> | Result): Promise<Result> {
    return storageMutex.runExclusive(async () => {
      if (signal.aborted) throw new Error('The replica is closed');
      if (!isIndexLoaded) {
        catalog.updateRows(await repository.loadIndex());
        isIndexLoaded = true;
        void writeTask.runNow();
        publishSessions([]);
      }
      return operation();
    });
  }

  async function readLatestSession(sessionId: string): Promise<LocalSession> {
    const session = cachedSessions.get(sessionId) ?? buffer.getSession(sessionId);
    return session ?? repository.readSession(sessionId);
  }

  function applyUpdate(sessions: LocalSession[], update: SessionUpdate): void {
    const changedSessions: LocalSession[] = [];
    for (const session of sessions) {
      // A synchronous edit may have replaced a loaded session since it was read.
      const previous = cachedSessions.get(session.id) ?? session;
      const next = update(previous);
      if (next === previous) continue;
      if (loadedIds.has(next.id) || next.isPlanning) cachedSessions.set(next.id, next);
      else cachedSessions.delete(next.id);
      buffer.addSession(previous, next);
      changedSessions.push(next);
    }
    if (changedSessions.length === 0) return;
    catalog.updateRows(changedSessions.map(buildIndexRow));
    void writeTask.runNow();
    publishSessions(changedSessions);
  }

  for (const name of missingNames) buffer.addEntry(name, entries[name]);

  return {
    userId: account.id,
    catalog,
    entries: entries as Readonly<AccountEntries>,
    updateEntry,
    runExclusive,

    /** Replaces the previous account's state, and applies `changes` in the same update. */
    activate: (changes: Partial<StoreState>) =>
      publishState({ ...EMPTY_ACCOUNT_STATE, ...changes }),

    loadIndex: () => runExclusive(() => undefined),

    getWriteContext: (): WriteContext => ({ now: getServerTime(), deviceId }),

    readSession: (sessionId: string) => runExclusive(() => readLatestSession(sessionId)),

    loadSession: (sessionId: string) =>
      runExclusive(async () => {
        const storedSession = await readLatestSession(sessionId);
        const session = cachedSessions.get(sessionId) ?? storedSession;
        cachedSessions.set(sessionId, session);
        loadedIds.add(sessionId);
        publishSessions([session]);
      }),

    /** Synchronous. Has no effect unless the session is loaded. */
    updateLoadedSession(sessionId: string, update: SessionUpdate): void {
      const session = cachedSessions.get(sessionId);
      if (session && !signal.aborted) applyUpdate([session], update);
    },

    updateSessions: (sessionIds: string[], update: SessionUpdate) =>
      runExclusive(async () => {
        applyUpdate(await Promise.all(sessionIds.map(readLatestSession)), update);
      }),

    /** Runs `prepare` and stores the update before publishing it, so a failure changes nothing. */
    updateSessionDurably: (
      sessionId: string,
      prepare: () => Promise<void>,
      update: SessionUpdate,
    ) =>
      runExclusive(async () => {
        await prepare();
        const session = await readLatestSession(sessionId);
        await repository.writeSessions([update(session)]);
        applyUpdate([session], update);
      }),

    /** Resolves false if a change could not be stored. It is then retried. */
    flushWrites: writeTask.runNow,

    /** Call after aborting the signal. Nothing is written once this resolves. */
    close: () => storageMutex.runExclusive(buffer.writeChanges).catch(reportError),
  };
}
