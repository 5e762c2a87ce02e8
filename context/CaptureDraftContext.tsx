import { createContext, useMemo, useState, type PropsWithChildren } from 'react';

import type { OverwhelmLevel } from '@/types/plan';

import { useRequiredContext } from './useRequiredContext';

type CaptureDraft = { tags: string[]; level: OverwhelmLevel };

const EMPTY_DRAFT: CaptureDraft = { tags: [], level: 1 };

type CaptureDraftValue = CaptureDraft & {
  updateDraft: (changes: Partial<CaptureDraft>) => void;
  clearDraft: () => void;
};

const CaptureDraftContext = createContext<CaptureDraftValue | null>(null);

/** Holds the choices made before "Make my list", so that a retake keeps the tags and level. */
export function CaptureDraftProvider({ children }: PropsWithChildren) {
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const value = useMemo<CaptureDraftValue>(
    () => ({
      ...draft,
      updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
      clearDraft: () => setDraft(EMPTY_DRAFT),
    }),
    [draft],
  );
  return <CaptureDraftContext value={value}>{children}</CaptureDraftContext>;
}

export function useCaptureDraft(): CaptureDraftValue {
  return useRequiredContext(CaptureDraftContext, 'CaptureDraftContext');
}
