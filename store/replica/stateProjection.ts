import { listRecentSessions } from '@/rules/recentSessions';
import { buildSettings } from '@/rules/settings';
import type { AccountEntries, LocalSession } from '@/storage/formats';
import { buildSessionView } from '@/storage/localSession';
import type { StoreState } from '@/store/state';

import { reuseFields, reuseItems, reuseValue } from './structuralSharing';

export function projectAccountEntries(
  previous: StoreState,
  { account, settings, home, draft, sync }: AccountEntries,
  now: number,
): Partial<StoreState> {
  const recentSessions = listRecentSessions(home.newestSessions, home.resumedSession, now);
  return {
    account,
    settings: reuseValue(previous.settings, buildSettings(settings.records)),
    // The server's total is used until every FuzzEvent has been pulled.
    fuzz: sync.isInitialSyncPending ? Math.max(home.fuzz, account.fuzz) : home.fuzz,
    recentSessions: reuseItems(previous.recentSessions, recentSessions),
    recentTags: reuseValue(previous.recentTags, home.recentTags),
    photoDraft: draft.photoDraft,
    isInitialSyncPending: sync.isInitialSyncPending,
    hasUnsyncedChanges: home.hasDirtySessions || settings.dirtyNames.length > 0,
  };
}

export function projectLoadedSessions(
  previous: StoreState['loadedSessions'],
  sessions: LocalSession[],
): StoreState['loadedSessions'] {
  let loadedSessions = previous;
  for (const session of sessions) {
    const previousView = previous[session.id];
    const builtView = buildSessionView(session);
    const steps = reuseItems(previousView?.steps ?? [], builtView?.steps ?? []);
    const view = builtView && reuseFields(previousView, { ...builtView, steps });
    if (view !== previousView) loadedSessions = { ...loadedSessions, [session.id]: view };
  }
  return loadedSessions;
}
