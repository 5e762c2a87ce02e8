import type { Session, Step } from '@/types/session';

import { CHEER_LINES, type CheerMoment } from './cheerLines';

type Progress = Pick<Session, 'doneCount' | 'stepCount'>;

/** `progress` already counts `step` as done. */
export function getCheerMoment(
  step: Pick<Step, 'effort' | 'splitDepth'>,
  { doneCount, stepCount, plan }: Progress & Pick<Session, 'plan'>,
): CheerMoment {
  // Starter steps precede the plan, so their count says nothing about the end of the list.
  const remainingCount = plan ? stepCount - doneCount : Infinity;
  if (remainingCount === 0) return 'last';
  if (doneCount === 1) return 'first';
  if (remainingCount === 1) return 'penultimate';
  if (remainingCount === Math.floor(stepCount / 2)) return 'halfway';
  if (step.effort === 'deep') return 'deep';
  return step.splitDepth > 0 ? 'split' : 'general';
}

function rotateLines(lines: string[], offset: number): string[] {
  const startIndex = offset % lines.length;
  return [...lines.slice(startIndex), ...lines.slice(0, startIndex)];
}

/**
 * Repeats a line only after every line that fits `moment` is in `usedLines`. An `offset` that
 * grows with each done step also avoids repeats after a restart, when `usedLines` is empty.
 */
export function selectCheerLine(moment: CheerMoment, usedLines: string[], offset: number): string {
  const candidates = [CHEER_LINES[moment], CHEER_LINES.general].flatMap((lines) =>
    rotateLines(lines, offset),
  );
  return candidates.find((line) => !usedLines.includes(line)) ?? (candidates[0] as string);
}
