import type { TestDevice } from '@/test/sync/support/testDevice';
import type { Effort } from '@/types/plan';
import type { Step } from '@/types/session';

export type SessionLog = {
  epoch: number;
  isDeleted: boolean;
  deletedStepIds: Set<string>;
  /** A step must end as one of the devices last left it. */
  ticks: Map<string, { effort: Effort; lastValueByDevice: Map<TestDevice, boolean> }>;
};

/** What the user did, by session id. It is kept apart from the code under test. */
export type HistoryLog = Map<string, SessionLog>;

export function createSessionLog(epoch: number): SessionLog {
  return { epoch, isDeleted: false, deletedStepIds: new Set(), ticks: new Map() };
}

export function logTick({ ticks }: SessionLog, device: TestDevice, step: Step, done: boolean) {
  if (!ticks.has(step.id))
    ticks.set(step.id, { effort: step.effort, lastValueByDevice: new Map() });
  ticks.get(step.id).lastValueByDevice.set(device, done);
}
