import { test } from 'node:test';

import { expect } from 'expect';

import { samplePlanner } from '@/dev/server/samplePlanner';
import { isTinyStep, OVERWHELM_LEVELS, STEP_COUNT_BY_LEVEL } from '@/rules/overwhelmLevels';

import { listTexts } from './support/fixtures';

function createPlan(level, existingSteps = []) {
  return samplePlanner.createPlan({ level, existingSteps });
}

for (const level of OVERWHELM_LEVELS) {
  test(`level ${level} has its target number of steps`, async () => {
    expect((await createPlan(level)).steps).toHaveLength(STEP_COUNT_BY_LEVEL[level].target);
  });
}

test('level 1 has only tiny steps', async () => {
  expect((await createPlan(1)).steps.every(isTinyStep)).toBe(true);
});

test('a raised level adds only new steps', async () => {
  const existingSteps = listTexts((await createPlan(1)).steps);
  const addedSteps = listTexts((await createPlan(3, existingSteps)).steps);
  const expectedSteps = listTexts((await createPlan(3)).steps);
  expect([...existingSteps, ...addedSteps].sort()).toEqual(expectedSteps.sort());
});

test('the notice says that the steps are samples', async () => {
  expect((await createPlan(1)).notice).toMatch(/sample steps/);
});
