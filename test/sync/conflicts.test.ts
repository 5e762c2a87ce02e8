import { test } from 'node:test';

import { expect } from 'expect';

import { DAY_MS, syncDevices } from './support/testDevice';
import { setUpTestEnvironment } from './support/testEnvironment';

const { startDevicePair } = setUpTestEnvironment();

test('two devices that tick the same step earn its Fuzz once', async () => {
  const { first, second, sessionId, stepIds } = await startDevicePair();
  first.actions.setStepDone(sessionId, stepIds[0], true);
  second.actions.setStepDone(sessionId, stepIds[0], true);

  await syncDevices(first, second);

  expect([first.state.fuzz, second.state.fuzz, first.state.account.fuzz]).toEqual([5, 5, 5]);
});

test('two devices that split the same step get one set of children', async () => {
  const { first, second, sessionId, stepIds } = await startDevicePair();
  await first.actions.splitStep(sessionId, stepIds[0]);
  await second.actions.splitStep(sessionId, stepIds[0]);

  await syncDevices(first, second);

  const { steps } = first.getSession(sessionId);
  expect(steps.filter((step) => step.parentStepId === stepIds[0])).toHaveLength(2);
  expect(second.getSession(sessionId).steps).toEqual(steps);
});

test('two devices that each tick one of the last two steps earn one bonus', async () => {
  const { first, second, sessionId, stepIds } = await startDevicePair();
  first.actions.setStepDone(sessionId, stepIds[0], true);
  await syncDevices(first, second);
  first.actions.setStepDone(sessionId, stepIds[1], true);
  second.actions.setStepDone(sessionId, stepIds[2], true);

  await syncDevices(first, second);

  expect(first.getSession(sessionId)).toMatchObject({ status: 'completed', fuzz: 40 });
  expect(second.getSession(sessionId)).toEqual(first.getSession(sessionId));
});

test('a later text edit does not undo a tick', async () => {
  const { first, second, sessionId, stepIds } = await startDevicePair();
  first.actions.setStepDone(sessionId, stepIds[0], true);
  second.actions.setStepText(sessionId, stepIds[0], 'Reworded');

  await syncDevices(first, second);

  expect(first.getSession(sessionId).steps[0]).toMatchObject({ text: 'Reworded', done: true });
});

test('a deletion beats a later edit', async () => {
  const { first, second, sessionId } = await startDevicePair();
  await first.actions.deleteSession(sessionId);
  second.actions.setPaused(sessionId, true);

  await syncDevices(second, first);

  expect([first.getSession(sessionId), second.getSession(sessionId)]).toEqual([null, null]);
});

test('a deleted session keeps its Fuzz on every device', async () => {
  const { first, second, sessionId, stepIds } = await startDevicePair();
  first.actions.setStepDone(sessionId, stepIds[0], true);
  await first.actions.deleteSession(sessionId);

  await syncDevices(first, second);

  expect([first.state.fuzz, second.state.fuzz]).toEqual([5, 5]);
});

test('the later edit wins against a device whose clock is a day ahead', async () => {
  const { first, second, sessionId } = await startDevicePair({ clockSkewMs: DAY_MS });
  second.actions.setTags(sessionId, ['Earlier']);
  first.clock.skewMs += 60_000;
  first.actions.setTags(sessionId, ['Later']);

  await syncDevices(first, second);

  expect(second.getSession(sessionId).tags).toEqual(['Later']);
});

test('an edit takes effect after the clock is set back', async () => {
  const { first, second, sessionId } = await startDevicePair();
  first.clock.skewMs = -DAY_MS;
  first.actions.setTags(sessionId, ['Desk']);

  await syncDevices(first, second);

  expect(second.getSession(sessionId).tags).toEqual(['Desk']);
});

test('settings changed on different devices are both kept', async () => {
  const { first, second } = await startDevicePair();
  first.actions.updateSetting('soundOn', false);
  second.actions.updateSetting('hapticsOn', false);

  await syncDevices(first, second);

  expect(first.state.settings).toMatchObject({ soundOn: false, hapticsOn: false });
  expect(second.state.settings).toEqual(first.state.settings);
});
