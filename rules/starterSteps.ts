import type { PlannedStep } from '@/types/plan';

const STARTER_DEFAULTS = { zone: 'To get going', effort: 'quick' } as const;

/** Offered while a session has no plan. They fit any room. */
export const STARTER_STEPS: readonly PlannedStep[] = [
  { ...STARTER_DEFAULTS, minutes: 1, text: 'Drop one piece of rubbish in the bin' },
  { ...STARTER_DEFAULTS, minutes: 1, text: 'Pick up one thing from the floor and put it away' },
  { ...STARTER_DEFAULTS, minutes: 2, text: 'Carry one thing to the room where it lives' },
];
