import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 5;

export async function waitUntil(isConditionMet: () => unknown) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (Date.now() > deadline) {
      throw new Error(`Not true after ${TIMEOUT_MS} ms: ${isConditionMet}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
