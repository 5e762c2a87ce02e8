import type { Effort, PlannedStep } from '@/types/plan';
import type { SessionRecords } from '@/types/records';

import { listRecords } from './records';

export const EFFORTS: readonly Effort[] = ['quick', 'medium', 'deep'];

/** Each effort has its own range of `order` values, so a later addition joins its effort. */
const ORDER_RANGE_SIZE = 10_000;

/** Quick, medium, deep. Within an effort, zones and their steps keep the planner's order. */
export function sortSteps<Item extends PlannedStep>(steps: Item[]): Item[] {
  return EFFORTS.flatMap((effort) => {
    const effortSteps = steps.filter((step) => step.effort === effort);
    const zones = [...new Set(effortSteps.map((step) => step.zone))];
    return zones.flatMap((zone) => effortSteps.filter((step) => step.zone === zone));
  });
}

/** The `order` that follows every top-level step of this effort. */
export function getNextOrder(records: SessionRecords, effort: Effort): number {
  const nextOrders = listRecords(records, 'step')
    .filter((step) => !step.parent && step.effort === effort)
    .map((step) => step.order + 1);
  return Math.max(EFFORTS.indexOf(effort) * ORDER_RANGE_SIZE, ...nextOrders);
}
