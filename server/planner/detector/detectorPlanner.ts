import { buildPlan } from '@/rules/planning/buildPlan';
import { buildSplit } from '@/rules/planning/buildSplit';
import type { Planner } from '@/server/planner/planner';

import type { DetectObjects } from './objectDetector';
import { readScene } from './readScene';
import { writeSteps } from './writeSteps';

const NOTICE = 'I only recognise some everyday things. Add a step for anything I missed.';

export function createDetectorPlanner(detectObjects: DetectObjects): Planner {
  return {
    async createPlan(input, signal) {
      const reading = readScene(await detectObjects(input.photo, signal));
      const candidates = await writeSteps(input.photo, reading);
      // A list made only of filler steps would say nothing about the photo.
      const scene = reading.scene === 'mess' && candidates.length === 0 ? 'tidy' : reading.scene;
      return { ...buildPlan({ scene, candidates }, input), notice: NOTICE };
    },

    async splitStep(input) {
      return buildSplit([], input);
    },
  };
}
