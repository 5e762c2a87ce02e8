import { createContext, useMemo, useState, type PropsWithChildren } from 'react';

import type { OverwhelmLevel } from '@/types/plan';

import { useRequiredContext } from './useRequiredContext';

type CaptureChoices = { tags: string[]; level: OverwhelmLevel };

const DEFAULT_CHOICES: CaptureChoices = { tags: [], level: 1 };

type CaptureChoicesValue = CaptureChoices & {
  updateChoices: (changes: Partial<CaptureChoices>) => void;
  resetChoices: () => void;
};

const CaptureChoicesContext = createContext<CaptureChoicesValue | null>(null);

/** Holds the choices made before "Make my list", so that a retake keeps the tags and level. */
export function CaptureChoicesProvider({ children }: PropsWithChildren) {
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const value = useMemo<CaptureChoicesValue>(
    () => ({
      ...choices,
      updateChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
      resetChoices: () => setChoices(DEFAULT_CHOICES),
    }),
    [choices],
  );
  return <CaptureChoicesContext value={value}>{children}</CaptureChoicesContext>;
}

export function useCaptureChoices(): CaptureChoicesValue {
  return useRequiredContext(CaptureChoicesContext, 'CaptureChoicesContext');
}
