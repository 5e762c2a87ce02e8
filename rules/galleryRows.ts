import { startOfMonth } from 'date-fns/startOfMonth';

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

/** A heading for each local month, then its sessions in rows. `sessions` is newest first. */
export function buildGalleryRows(sessions: SessionSummary[], columnCount: number): GalleryRow[] {
  const rows: GalleryRow[] = [];
  let monthStart = Infinity;
  for (const session of sessions) {
    if (session.createdAt < monthStart) {
      monthStart = startOfMonth(session.createdAt).getTime();
      rows.push({ type: 'month', key: String(monthStart), time: monthStart });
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
