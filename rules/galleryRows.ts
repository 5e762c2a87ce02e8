import type { SessionSummary } from '@/types/session';

import { deduplicateTags, getTagKey } from './tags';

export type GalleryRow =
  | { type: 'month'; key: string; time: number }
  | { type: 'sessions'; key: string; sessions: SessionSummary[] };

export function isSavedPair(session: SessionSummary): boolean {
  return session.afterPhoto !== null && session.savedToGallery;
}

export function listSessionTags(sessions: SessionSummary[]): string[] {
  return deduplicateTags(sessions.flatMap((session) => session.tags));
}

export function filterByTag(sessions: SessionSummary[], tag: string | null): SessionSummary[] {
  if (tag === null) return sessions;
  const tagKey = getTagKey(tag);
  return sessions.filter((session) => session.tags.map(getTagKey).includes(tagKey));
}

function getMonthKey(time: number): string {
  const date = new Date(time);
  return `${date.getFullYear()}-${date.getMonth()}`;
}

/** A heading row for each local month, followed by its sessions in rows of `columnCount`. */
export function buildGalleryRows(sessions: SessionSummary[], columnCount: number): GalleryRow[] {
  const rows: GalleryRow[] = [];
  let currentMonthKey = '';
  for (const session of sessions) {
    const monthKey = getMonthKey(session.createdAt);
    if (monthKey !== currentMonthKey) {
      rows.push({ type: 'month', key: monthKey, time: session.createdAt });
      currentMonthKey = monthKey;
    }
    const lastRow = rows.at(-1);
    if (lastRow?.type === 'sessions' && lastRow.sessions.length < columnCount) {
      lastRow.sessions.push(session);
    } else {
      rows.push({ type: 'sessions', key: session.id, sessions: [session] });
    }
  }
  return rows;
}
