import { isSessionInProgress, listNewestSessions } from '@/rules/recentSessions';
import { deduplicateTags } from '@/rules/tags';
import type { HomeEntry, IndexRow } from '@/storage/formats';
import type { EditedSession, SessionSummary } from '@/types/session';

import { reuseFields } from './structuralSharing';

const RECENT_TAG_COUNT = 12;

export function compareNewestFirst(left: SessionSummary, right: SessionSummary): number {
  return right.createdAt - left.createdAt || (left.id < right.id ? -1 : 1);
}

function compareLastEditedFirst(left: EditedSession, right: EditedSession): number {
  return right.editedAt - left.editedAt || compareNewestFirst(left.summary, right.summary);
}

export function listSummaryPhotoIds(summary: SessionSummary | null | undefined): string[] {
  return [summary?.beforePhoto, summary?.afterPhoto].flatMap((photo) => photo?.photoId ?? []);
}

function hasPendingWork(row: IndexRow): boolean {
  return row.isDirty || row.pendingPhotoIds.length > 0 || row.pendingPlanState !== null;
}

/** Of sessions edited at the same time, every device selects the newest. */
function findLastEditedSession(rows: Iterable<IndexRow>): EditedSession | null {
  let lastEdited: EditedSession | null = null;
  for (const { summary, checklistEditedAt: editedAt } of rows) {
    if (!summary) continue;
    const session = { summary, editedAt };
    if (!lastEdited || compareLastEditedFirst(session, lastEdited) < 0) lastEdited = session;
  }
  return lastEdited;
}

function listRecentTags(rows: IndexRow[]): string[] {
  const tags = rows
    .filter((row) => row.summary?.tags.length)
    .sort((left, right) => right.tagsUpdatedAt - left.tagsUpdatedAt)
    .flatMap((row) => row.summary?.tags ?? []);
  return deduplicateTags(tags).slice(0, RECENT_TAG_COUNT);
}

/** The index rows in memory, with the lists and totals that derive from them. A tick sorts nothing. */
export function createSessionCatalog() {
  const rowsById = new Map<string, IndexRow>();
  const pendingRowsById = new Map<string, IndexRow>();
  let summaries: SessionSummary[] = [];
  let recentTags: string[] = [];
  let fuzz = 0;

  function replaceSummary(previous: SessionSummary, next: SessionSummary): void {
    if (previous !== next) summaries = summaries.map((item) => (item === previous ? next : item));
  }

  function updateRows(rows: IndexRow[]): void {
    let hasOrderChanged = false;
    let haveTagsChanged = false;
    for (const builtRow of rows) {
      const previous = rowsById.get(builtRow.id);
      const summary = builtRow.summary && reuseFields(previous?.summary, builtRow.summary);
      const row = { ...builtRow, summary };
      rowsById.set(row.id, row);
      if (hasPendingWork(row)) pendingRowsById.set(row.id, row);
      else pendingRowsById.delete(row.id);

      fuzz += row.fuzz - (previous?.fuzz ?? 0);
      if (previous?.summary?.tags !== summary?.tags) haveTagsChanged = true;
      if (previous?.summary?.createdAt !== summary?.createdAt) hasOrderChanged = true;
      else if (previous?.summary && summary) replaceSummary(previous.summary, summary);
    }
    if (haveTagsChanged) recentTags = listRecentTags([...rowsById.values()]);
    if (hasOrderChanged) {
      summaries = [...rowsById.values()].flatMap((row) => row.summary ?? []);
      summaries.sort(compareNewestFirst);
    }
  }

  /** The rows with dirty records, photos that the server lacks, or a pending plan. */
  const listPendingRows = () => [...pendingRowsById.values()];

  function buildHomeEntry(): HomeEntry {
    const newestSessions = listNewestSessions(summaries);
    const lastEdited = findLastEditedSession(rowsById.values());
    const isResumed =
      lastEdited &&
      isSessionInProgress(lastEdited.summary) &&
      !newestSessions.includes(lastEdited.summary);
    return {
      fuzz,
      newestSessions,
      resumedSession: isResumed ? lastEdited : null,
      recentTags,
      hasDirtySessions: listPendingRows().some((row) => row.isDirty),
    };
  }

  return {
    updateRows,
    buildHomeEntry,
    listPendingRows,
    getRow: (sessionId: string) => rowsById.get(sessionId),
    listSessionIds: () => [...rowsById.keys()],
    listSummaries: () => summaries,
    hasPhoto: (sessionId: string, photoId: string) =>
      listSummaryPhotoIds(rowsById.get(sessionId)?.summary).includes(photoId),
  };
}
