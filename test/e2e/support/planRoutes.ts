import type { Page } from '@playwright/test';

import { createLatch } from '@/test/server/support/concurrency';

const PLAN_URL = '**/plan';

export async function failNextPlan(page: Page) {
  const json = { error: { code: 'planner_failed', message: 'The planner timed out.' } };
  await page.route(PLAN_URL, (route) => route.fulfill({ status: 502, json }), { times: 1 });
}

export async function overrideNextPlan(page: Page, fields: object) {
  await page.route(
    PLAN_URL,
    async (route) =>
      route.fulfill({ json: { ...(await (await route.fetch()).json()), ...fields } }),
    { times: 1 },
  );
}

/** Returns a function that lets the delayed request continue. */
export async function delayNextPlan(page: Page) {
  const latch = createLatch();
  await page.route(PLAN_URL, (route) => latch.waitForRelease().then(() => route.fallback()), {
    times: 1,
  });
  return latch.releaseWaiters;
}
