import { waitUntil } from '@/test/support/waitUntil';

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
