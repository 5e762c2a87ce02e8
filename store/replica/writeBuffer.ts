import { listRemovedPhotoIds } from '@/rules/records';
import { writeAccountEntry } from '@/storage/accountEntries';
import type { AccountEntries, LocalSession } from '@/storage/formats';
import type { SessionRepository } from '@/storage/sessionRepository';
import type { StoreContext } from '@/store/dependencies';
import type { Account } from '@/types/account';

// The cursor goes last, so it is never stored ahead of the records that it covers.
const ENTRY_WRITE_ORDER = ['settings', 'account', 'home', 'draft', 'sync'] as const;

/** Holds each change from when it is made until the device has stored it. */
export function createWriteBuffer(
  { keyValueStorage, photoFiles }: StoreContext,
  account: Account,
  repository: SessionRepository,
) {
  const sessionsById = new Map<string, LocalSession>();
  const entriesByName = new Map<keyof AccountEntries, AccountEntries[keyof AccountEntries]>();
  const obsoletePhotoIds = new Set<string>();

  /** Writes a snapshot of the buffer. Whatever fails, or changes meanwhile, stays buffered. */
  async function writeChanges(): Promise<void> {
    const sessions = [...sessionsById.values()];
    const entries = new Map(entriesByName);
    const photoIds = [...obsoletePhotoIds];

    await repository.writeSessions(sessions);
    for (const session of sessions) {
      if (sessionsById.get(session.id) === session) sessionsById.delete(session.id);
    }
    for (const name of ENTRY_WRITE_ORDER) {
      const data = entries.get(name);
      if (data) await writeAccountEntry(keyValueStorage, account, name, data);
      if (entriesByName.get(name) === data) entriesByName.delete(name);
    }
    for (const photoId of photoIds) {
      await photoFiles.deletePhoto(account.id, photoId);
      obsoletePhotoIds.delete(photoId);
    }
    await repository.compactIndex();
  }

  return {
    writeChanges,
    hasUnwrittenData: () => sessionsById.size > 0 || entriesByName.size > 0,
    getSession: (sessionId: string) => sessionsById.get(sessionId),
    /** The files of the photos that only `previous` refers to are deleted once `next` is stored. */
    addSession(previous: LocalSession, next: LocalSession): void {
      sessionsById.set(next.id, next);
      for (const photoId of listRemovedPhotoIds(previous.records, next.records)) {
        obsoletePhotoIds.add(photoId);
      }
    },
    addEntry<Name extends keyof AccountEntries>(name: Name, data: AccountEntries[Name]): void {
      entriesByName.set(name, data);
    },
  };
}
