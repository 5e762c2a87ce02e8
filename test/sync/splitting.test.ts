import { test } from 'node:test';

import { expect } from 'expect';

import { createPlannedStep } from '@/test/support/sessionRecords';

import { setUpTestEnvironment } from './support/testEnvironment';

const { planner, startDevice } = setUpTestEnvironment();

async function startChecklist() {
  const device = await startDevice();
  const { id } = await device.createPlannedSession();
  const splitFirstStep = () => device.actions.splitStep(id, device.getSession(id).steps[0].id);
  return { device, splitFirstStep };
}

test('a double tap sends one split request', async () => {
  const { device, splitFirstStep } = await startChecklist();

  const results = await Promise.all([splitFirstStep(), splitFirstStep()]);

  expect(results).toEqual(['split', 'split']);
  expect(device.network.listRequests('split')).toHaveLength(1);
});

test('the fourth nested split is too deep', async () => {
  const { splitFirstStep } = await startChecklist();
  const results = [];

  for (let depth = 0; depth < 4; depth += 1) results.push(await splitFirstStep());

  expect(results).toEqual(['split', 'split', 'split', 'too_deep']);
});

test('a split without a connection reports offline', async () => {
  const { device, splitFirstStep } = await startChecklist();
  device.network.disconnect();

  expect(await splitFirstStep()).toBe('offline');
});

test('a split that the planner fails reports failed', async () => {
  const { splitFirstStep } = await startChecklist();
  planner.splitStep = () => Promise.reject(new Error('The model is unavailable'));

  expect(await splitFirstStep()).toBe('failed');
});

test('a split with a blocked word in one of two children reports failed', async () => {
  const { splitFirstStep } = await startChecklist();
  const children = [createPlannedStep('Stop being lazy'), createPlannedStep('Pick up one mug')];
  planner.splitStep = async () => children;

  expect(await splitFirstStep()).toBe('failed');
});

test('a split pushes a session that the server does not know yet', async () => {
  const device = await startDevice();
  device.network.disconnect();
  const { id, steps } = await device.createPlannedSession();
  await device.restart();
  device.network.clearFaults();

  expect(await device.actions.splitStep(id, steps[0].id)).toBe('split');
});

test('a step in which the user typed a blocked word can be split', async () => {
  const device = await startDevice();
  const { id, steps } = await device.createPlannedSession();
  device.actions.setStepText(id, steps[0].id, 'Wash four smelly socks');

  expect(await device.actions.splitStep(id, steps[0].id)).toBe('split');
});
