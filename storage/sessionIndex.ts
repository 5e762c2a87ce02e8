// The stored index: one row per session, appended to fixed-size segments. The manifest lists a
// session as stale before the session is written, so a tick writes no segment, and a kill between
// two writes never leaves an outdated row that is trusted.
import { readEntry, writeEntry } from './entries';
import type { IndexManifest, IndexRow } from './formats';
import type { KeyValueStorage } from './keyValueStorage';

const ROWS_PER_SEGMENT = 100;
const MAX_STALE_SESSION_COUNT = 16;

export function createSessionIndex(storage: KeyValueStorage, keyPrefix: string) {
  const manifestKey = `${keyPrefix}index`;
  const getSegmentKey = (segmentIndex: number) => `${manifestKey}:${segmentIndex}`;
  // Insertion order determines a row's segment. Rows are never removed.
  const rowsById = new Map<string, IndexRow>();
  let manifest: IndexManifest = { segmentCount: 0, staleSessionIds: [] };
  let hasDeletedSummary = false;

  async function writeManifest(nextManifest: IndexManifest): Promise<void> {
    await writeEntry(storage, manifestKey, nextManifest);
    manifest = nextManifest;
  }

  return {
    listRows: () => [...rowsById.values()],
    listStaleSessionIds: () => manifest.staleSessionIds,
    hasRow: (sessionId: string) => rowsById.has(sessionId),

    /** Resolves false, and loads nothing, if the manifest or a segment is unreadable. */
    async loadRows(): Promise<boolean> {
      const storedManifest = await readEntry<IndexManifest>(storage, manifestKey);
      if (!storedManifest) return false;
      const segments = await Promise.all(
        Array.from({ length: storedManifest.segmentCount }, (_, segmentIndex) =>
          readEntry<IndexRow[]>(storage, getSegmentKey(segmentIndex)),
        ),
      );
      if (!segments.every((segment) => segment !== null)) return false;
      for (const row of segments.flat()) rowsById.set(row.id, row);
      manifest = storedManifest;
      return true;
    },

    /** Discards the stored index, and treats every session in `sessionIds` as stale. */
    async startRebuild(sessionIds: string[]): Promise<void> {
      await storage.removeItem(manifestKey);
      manifest = { segmentCount: 0, staleSessionIds: sessionIds };
    },

    /** Must resolve before the sessions are written. */
    async markStale(sessionIds: string[]): Promise<void> {
      const staleSessionIds = [...new Set([...manifest.staleSessionIds, ...sessionIds])];
      if (staleSessionIds.length === manifest.staleSessionIds.length) return;
      await writeManifest({ ...manifest, staleSessionIds });
    },

    /** `row` must describe the session as it is stored. */
    setRow(row: IndexRow): void {
      if (rowsById.get(row.id)?.summary && !row.summary) hasDeletedSummary = true;
      rowsById.set(row.id, row);
    },

    /**
     * Rewrites the segments of the stale sessions once there are enough to slow a launch, or if a
     * segment may still hold the tags of a deleted session.
     */
    async compactSegments(): Promise<void> {
      if (manifest.staleSessionIds.length <= MAX_STALE_SESSION_COUNT && !hasDeletedSummary) return;
      const staleIds = new Set(manifest.staleSessionIds);
      const rows = [...rowsById.values()];
      const segmentCount = Math.ceil(rows.length / ROWS_PER_SEGMENT);
      for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex += 1) {
        const startIndex = segmentIndex * ROWS_PER_SEGMENT;
        const segment = rows.slice(startIndex, startIndex + ROWS_PER_SEGMENT);
        if (segment.some((row) => staleIds.has(row.id))) {
          await writeEntry(storage, getSegmentKey(segmentIndex), segment);
        }
      }
      await writeManifest({ segmentCount, staleSessionIds: [] });
      hasDeletedSummary = false;
    },
  };
}
