import type { Account } from '@/types/account';

import { listKeys, readEntry, writeEntry } from './entries';
import type { IndexRow, LocalSession } from './formats';
import { getEpochPrefix } from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import { buildIndexRow, createEmptySession } from './localSession';
import { parseSession, serializeSession } from './sessionEntry';
import { createSessionIndex } from './sessionIndex';

export type SessionRepository = ReturnType<typeof createSessionRepository>;

/**
 * Stores each session under one key, and keeps the index consistent with them. Call `loadIndex`
 * first, and never overlap a write with another call. `onDataLoss` resolves before a damaged
 * session is returned.
 */
export function createSessionRepository(
  storage: KeyValueStorage,
  account: Account,
  onDataLoss: () => Promise<void>,
) {
  const sessionKeyPrefix = `${getEpochPrefix(account)}session:`;
  const index = createSessionIndex(storage, getEpochPrefix(account));

  async function decodeSession(sessionId: string, data: unknown): Promise<LocalSession> {
    const { session, isIntact } = parseSession(sessionId, data);
    if (!isIntact) await onDataLoss();
    return session;
  }

  async function listStoredSessionIds(): Promise<string[]> {
    const keys = await listKeys(storage, sessionKeyPrefix);
    return keys.map((key) => key.slice(sessionKeyPrefix.length));
  }

  async function refreshStaleRows(): Promise<void> {
    let storedIds: string[] | undefined;
    for (const sessionId of index.listStaleSessionIds()) {
      const data = await readEntry(storage, sessionKeyPrefix + sessionId);
      if (data === null && !index.hasRow(sessionId)) {
        // A kill or a full disk can leave a new session marked stale but never written.
        storedIds ??= await listStoredSessionIds();
        if (!storedIds.includes(sessionId)) continue;
      }
      index.setRow(buildIndexRow(await decodeSession(sessionId, data)));
    }
  }

  return {
    /** Rebuilds the index from the sessions if it is unreadable. */
    async loadIndex(): Promise<IndexRow[]> {
      if (!(await index.loadRows())) await index.startRebuild(await listStoredSessionIds());
      await refreshStaleRows();
      return index.listRows();
    },

    /** Resolves with an empty session for an unknown id. */
    async readSession(sessionId: string): Promise<LocalSession> {
      if (!index.hasRow(sessionId)) return createEmptySession(sessionId);
      return decodeSession(sessionId, await readEntry(storage, sessionKeyPrefix + sessionId));
    },

    async writeSessions(sessions: LocalSession[]): Promise<void> {
      await index.markStale(sessions.map((session) => session.id));
      for (const session of sessions) {
        await writeEntry(storage, sessionKeyPrefix + session.id, serializeSession(session));
        index.setRow(buildIndexRow({ ...session, isPlanning: false }));
      }
    },

    compactIndex: index.compactSegments,
  };
}
