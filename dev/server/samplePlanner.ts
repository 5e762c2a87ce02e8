import { isTinyStep, STEP_COUNT_BY_LEVEL } from '@/rules/overwhelmLevels';
import { buildSplit } from '@/rules/planning/buildSplit';
import { sortSteps } from '@/rules/stepOrder';
import type { Planner } from '@/server/planner/planner';
import type { PlannedStep } from '@/types/plan';

const SAMPLE_NOTICE = 'These are sample steps. They don’t come from your photo.';

/** A level takes a prefix of this list, so every level above 1 has mixed efforts and zones. */
const SAMPLE_STEPS: PlannedStep[] = [
  { zone: 'Counter', effort: 'quick', minutes: 1, text: 'Drop the banana peel in the bin' },
  { zone: 'Counter', effort: 'quick', minutes: 2, text: 'Carry two mugs to the sink' },
  { zone: 'Floor', effort: 'quick', minutes: 1, text: 'Drop two socks in the laundry basket' },
  { zone: 'Table', effort: 'quick', minutes: 2, text: 'Put three books on a shelf' },
  { zone: 'Sink', effort: 'medium', minutes: 8, text: 'Wash four plates' },
  { zone: 'Counter', effort: 'quick', minutes: 1, text: 'Put the cereal box in the cupboard' },
  { zone: 'Table', effort: 'medium', minutes: 6, text: 'Open three envelopes' },
  { zone: 'Sink', effort: 'deep', minutes: 20, text: 'Scrub the pot' },
  { zone: 'Counter', effort: 'quick', minutes: 1, text: 'Put the green bottle in the recycling' },
  { zone: 'Table', effort: 'quick', minutes: 1, text: 'Drop the wrapper in the bin' },
  { zone: 'Floor', effort: 'quick', minutes: 3, text: 'Take the cardboard box to the recycling' },
  { zone: 'Sink', effort: 'medium', minutes: 6, text: 'Wash two mugs' },
  { zone: 'Floor', effort: 'quick', minutes: 1, text: 'Put the tea towel in the laundry basket' },
  { zone: 'Sink', effort: 'medium', minutes: 6, text: 'Dry four plates' },
  { zone: 'Counter', effort: 'medium', minutes: 6, text: 'Wipe the counter with a damp cloth' },
  { zone: 'Table', effort: 'medium', minutes: 6, text: 'Wipe the table with a damp cloth' },
  { zone: 'Sink', effort: 'deep', minutes: 20, text: 'Scrub the sink with a soapy sponge' },
  { zone: 'Floor', effort: 'deep', minutes: 20, text: 'Sweep the kitchen floor' },
];

export const samplePlanner: Planner = {
  async createPlan({ level, existingSteps }) {
    const stepCount = Math.max(STEP_COUNT_BY_LEVEL[level].target - existingSteps.length, 0);
    const steps = SAMPLE_STEPS.filter((step) => !existingSteps.includes(step.text))
      .filter((step) => level > 1 || isTinyStep(step))
      .slice(0, stepCount);
    return { scene: 'mess', steps: sortSteps(steps), notice: SAMPLE_NOTICE };
  },

  async splitStep(input) {
    return buildSplit([], input);
  },
};
