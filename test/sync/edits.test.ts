import { test } from 'node:test';

import { expect } from 'expect';

import { setUpTestEnvironment } from './support/testEnvironment';

const { startDevice } = setUpTestEnvironment();

test('a tick updates the step and the Fuzz synchronously', async () => {
  const device = await startDevice();
  const { id, steps } = await device.createPlannedSession();

  device.actions.setStepDone(id, steps[0].id, true);

  expect(device.getSession(id).steps[0].done).toBe(true);
  expect(device.state.fuzz).toBe(5);
});

test('a tick keeps the identity of everything that it does not change', async () => {
  const device = await startDevice();
  await device.createPlannedSession();
  const session = await device.createPlannedSession(1, ['Kitchen']);
  const before = device.state;

  device.actions.setStepDone(session.id, session.steps[0].id, true);

  expect(device.getSession(session.id).steps[1]).toBe(session.steps[1]);
  expect(device.getSession(session.id).beforePhoto).toBe(session.beforePhoto);
  expect(device.state.allSessions[1]).toBe(before.allSessions[1]);
  expect(device.state.recentSessions[1]).toBe(before.recentSessions[1]);
  expect(device.state.recentTags).toBe(before.recentTags);
  expect(device.state.settings).toBe(before.settings);
});

test('a sync that changes nothing keeps the identity of every state field', async () => {
  const device = await startDevice();
  await device.createPlannedSession();
  const before = device.state;

  await device.actions.syncNow();

  for (const [name, value] of Object.entries(before)) expect(device.state[name]).toBe(value);
});

test('recent tags list the last used first, once each', async () => {
  const device = await startDevice();
  await device.createPlannedSession(1, ['Desk', 'kitchen']);
  await device.createPlannedSession(1, ['Kitchen']);

  expect(device.state.recentTags).toEqual(['Kitchen', 'Desk']);
});

test('a repeated undo of a step deletion has no effect', async () => {
  const device = await startDevice();
  const { id, steps } = await device.createPlannedSession();
  device.actions.setStepDone(id, steps[0].id, true);
  const undoDeletion = device.actions.deleteStep(id, steps[0].id);
  undoDeletion();
  device.actions.setStepDone(id, device.getSession(id).steps[0].id, false);

  undoDeletion();

  expect(device.state.fuzz).toBe(0);
});

test('an unknown session loads as null', async () => {
  const device = await startDevice();

  expect(await device.loadSession('unknown')).toBeNull();
});

test('readSession leaves the session out of the state', async () => {
  const device = await startDevice();
  const session = await device.createPlannedSession();
  await device.restart();

  expect(await device.actions.readSession(session.id)).toEqual(session);
  expect(device.state.loadedSessions).toEqual({});
});
