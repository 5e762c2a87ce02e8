import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;

export async function waitUntil(condition: () => unknown) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${condition}`);
    await setTimeout(2);
  }
}
