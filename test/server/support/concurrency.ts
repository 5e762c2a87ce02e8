import { setTimeout } from 'node:timers/promises';

export async function waitUntil(isConditionMet: () => unknown, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isConditionMet())) {
    if (Date.now() > deadline) throw new Error(`Not true after ${timeoutMs} ms: ${isConditionMet}`);
    await setTimeout(10);
  }
}

export function runInParallel(count: number, runTask) {
  return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)));
}

/** Suspends callers of `waitForRelease` until the test calls `releaseWaiters`. */
export function createLatch() {
  let releaseWaiters;
  const released = new Promise((resolve) => (releaseWaiters = resolve));
  let waiterCount = 0;
  return {
    releaseWaiters,
    waitForRelease() {
      waiterCount += 1;
      return released;
    },
    waitForWaiters: (count = 1) => waitUntil(() => waiterCount >= count),
  };
}
