import type { Effort } from '@/types/plan';

export const FUZZ_BY_EFFORT: Record<Effort, number> = { quick: 5, medium: 10, deep: 20 };
export const COMPLETION_BONUS = 25;
const LEVEL_SCALE = 50;

export function getLevel(fuzz: number): number {
  return Math.floor(Math.sqrt(fuzz / LEVEL_SCALE)) + 1;
}

function getLevelThreshold(level: number): number {
  return (level - 1) ** 2 * LEVEL_SCALE;
}

/** The fraction of the way from the current level to the next, from 0 to 1. */
export function getLevelProgress(fuzz: number): number {
  const level = getLevel(fuzz);
  const threshold = getLevelThreshold(level);
  return (fuzz - threshold) / (getLevelThreshold(level + 1) - threshold);
}
