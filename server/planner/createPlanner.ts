import { createDetectorPlanner } from './detector/detectorPlanner';
import { createObjectDetector } from './detector/objectDetector';
import type { Planner } from './planner';
import { readChatSettings } from './vision/chatSettings';
import { createVisionPlanner } from './vision/visionPlanner';

/** True for incomplete settings too, so that `createPlanner` reports what is missing. */
export function hasPlannerSettings(env: NodeJS.ProcessEnv): boolean {
  return Boolean(env.PLANNER_URL || env.PLANNER_MODEL || env.PLANNER_DETECTOR_DIRECTORY);
}

export async function createPlanner(env: NodeJS.ProcessEnv): Promise<Planner> {
  const modelDirectory = env.PLANNER_DETECTOR_DIRECTORY;
  if (!modelDirectory) return createVisionPlanner(readChatSettings(env));
  if (env.PLANNER_URL) throw new Error('Set PLANNER_URL or PLANNER_DETECTOR_DIRECTORY, not both.');
  return createDetectorPlanner(await createObjectDetector(modelDirectory));
}
