import { useMemo, useState } from 'react';

import { filterByTag, isSavedPair, listSessionTags } from '@/rules/galleryRows';
import { isSameTag } from '@/rules/tags';
import type { SessionSummary } from '@/types/session';

import { GalleryList } from './GalleryList';
import { GalleryTabs, type GalleryTab } from './GalleryTabs';
import { NoMatches } from './NoMatches';
import { PlaceTimeline } from './PlaceTimeline';
import { TagFilter } from './TagFilter';

type FilteredGalleryProps = { sessions: SessionSummary[] };

export function FilteredGallery({ sessions }: FilteredGalleryProps) {
  const [tab, setTab] = useState<GalleryTab>(() => (sessions.some(isSavedPair) ? 'pairs' : 'all'));
  const [requestedTag, setRequestedTag] = useState<string | null>(null);
  const tags = useMemo(() => listSessionTags(sessions), [sessions]);
  // Deleting a tag's last session removes the tag, and with it the filter.
  const tag = tags.find((other) => requestedTag !== null && isSameTag(other, requestedTag)) ?? null;
  const matches = useMemo(
    () => filterByTag(tab === 'pairs' ? sessions.filter(isSavedPair) : sessions, tag),
    [sessions, tab, tag],
  );

  return (
    <>
      <GalleryTabs tab={tab} onChange={setTab} />
      <TagFilter tags={tags} selectedTag={tag} onChange={setRequestedTag} />
      {matches.length === 0 ? (
        <NoMatches tag={tag} onShowSessions={() => setTab('all')} />
      ) : (
        <GalleryList
          key={`${tab}:${tag}`}
          sessions={matches}
          shape={tab === 'pairs' ? 'tile' : 'row'}
          header={
            tab === 'pairs' && tag !== null ? <PlaceTimeline tag={tag} pairs={matches} /> : null
          }
        />
      )}
    </>
  );
}
