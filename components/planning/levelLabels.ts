import type { OverwhelmLevel } from '@/types/plan';

export const LEVEL_LABELS: Record<
  OverwhelmLevel,
  { short: string; title: string; detail: string }
> = {
  1: { short: '3 tiny tasks', title: '3 tiny tasks', detail: 'Five minutes each, at most.' },
  2: { short: '~5', title: 'About 5 steps', detail: 'A gentle nudge forward.' },
  3: { short: '~8', title: 'About 8 steps', detail: 'Enough to see a difference.' },
  4: { short: '~12', title: 'About 12 steps', detail: 'The quick ones come first.' },
  5: { short: 'full reset', title: 'Full reset', detail: 'Up to 20 steps. Stop any time.' },
};
