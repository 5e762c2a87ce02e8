import { DEFAULT_ZONE } from '@/rules/wording';
import type { PlannedStep } from '@/types/plan';

const GENERIC_DEFAULTS = { zone: DEFAULT_ZONE, effort: 'quick' } as const;

/** The plan for a photo with no recognisable mess. */
export const GENERIC_STEPS: readonly PlannedStep[] = [
  { ...GENERIC_DEFAULTS, minutes: 1, text: 'Put one thing within reach back where it lives' },
  { ...GENERIC_DEFAULTS, minutes: 1, text: 'Straighten one thing that catches your eye' },
  { ...GENERIC_DEFAULTS, minutes: 2, text: 'Wipe one small surface with a damp cloth' },
];
