import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import { expect } from 'expect';

import { createPlanner, hasPlannerSettings } from '@/server/planner/createPlanner';
import { MODELS } from '@/server/planner/detector/models';

import { createSolidPhoto, createTemporaryDirectory, PLAN_REPLY } from './support/fixtures';
import { createCompletion, startModelServer } from './support/modelServer';

const PLANNER_URL = 'http://127.0.0.1:8080';

test('an empty variable is not a planner setting', () => {
  expect(hasPlannerSettings({ PLANNER_URL: '', PLANNER_TIMEOUT_SECONDS: '60' })).toBe(false);
});

for (const name of ['PLANNER_URL', 'PLANNER_MODEL', 'PLANNER_DETECTOR_DIRECTORY']) {
  test(`${name} alone is a planner setting`, () => {
    expect(hasPlannerSettings({ [name]: 'value' })).toBe(true);
  });
}

for (const [env, message] of [
  [{ PLANNER_MODEL: 'model' }, 'PLANNER_URL is not set.'],
  [{ PLANNER_URL }, 'PLANNER_MODEL is not set.'],
  [{ PLANNER_URL: 'localhost:8080', PLANNER_MODEL: 'model' }, 'PLANNER_URL is invalid'],
  [{ PLANNER_URL, PLANNER_DETECTOR_DIRECTORY: 'models' }, 'not both'],
]) {
  test(`invalid settings fail with "${message}"`, async () => {
    await expect(createPlanner(env)).rejects.toThrow(message);
  });
}

test('the vision planner requests PLANNER_MODEL from PLANNER_URL', async (context) => {
  const { url, requests } = await startModelServer(context, [createCompletion(PLAN_REPLY)]);
  const planner = await createPlanner({ PLANNER_URL: url, PLANNER_MODEL: 'test-model' });
  const input = { photo: await createSolidPhoto(), level: 1, existingSteps: [] };

  await planner.createPlan(input, context.signal);

  expect(requests[0].body.model).toBe('test-model');
});

test('a missing model file is named at startup', async (context) => {
  const env = { PLANNER_DETECTOR_DIRECTORY: await createTemporaryDirectory(context) };
  await expect(createPlanner(env)).rejects.toThrow('has no mobiledet.tflite');
});

test('a corrupt model file fails in the inference runtime at startup', async (context) => {
  const directory = await createTemporaryDirectory(context);
  for (const { fileName } of Object.values(MODELS)) {
    await writeFile(join(directory, fileName), 'This is not a model file.');
  }
  await expect(createPlanner({ PLANNER_DETECTOR_DIRECTORY: directory })).rejects.toThrow(
    'Failed to build interpreter',
  );
});
