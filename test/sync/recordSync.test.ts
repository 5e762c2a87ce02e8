import { test } from 'node:test';

import { expect } from 'expect';

import { measureTick, seedDevice, seedServer } from './support/sampleSessions';
import { syncDevices } from './support/testDevice';
import { setUpTestEnvironment } from './support/testEnvironment';
import { dropResponse } from './support/testNetwork';

const { getServer, startDevice, startDevicePair, startSignedOutDevice } = setUpTestEnvironment();

async function signInToSeededAccount(sessionCount: number) {
  const signInResponse = await getServer().signIn();
  await seedServer(getServer().url, signInResponse, sessionCount);
  const device = await startSignedOutDevice();
  await device.actions.completeSignIn(signInResponse);
  return device;
}

test('fast ticks are pushed by one timer in one request', async () => {
  const device = await startDevice();
  const { id, steps } = await device.createPlannedSession();
  device.network.requests.length = 0;

  for (const step of steps) device.actions.setStepDone(id, step.id, true);
  await device.fireTimers();

  expect(device.network.requests).toHaveLength(1);
  expect(device.state).toMatchObject({ account: { fuzz: 40 }, hasUnsyncedChanges: false });
});

test('no timer runs once everything is synced', async () => {
  const device = await startDevice();
  await device.createPlannedSession();
  await device.waitForWrites();

  expect(device.timers).toEqual([]);
});

test('no timer runs offline while nothing is pending', async () => {
  const device = await startDevice();
  device.network.disconnect();

  await device.actions.syncNow();

  expect(device.state.isOffline).toBe(true);
  expect(device.timers).toEqual([]);
});

test('the retry delay doubles up to a minute', async () => {
  const device = await startDevice();
  device.network.disconnect();
  device.actions.updateSetting('soundOn', false);

  for (const expectedSeconds of [1, 2, 4, 8, 16, 32, 60, 60]) {
    await device.fireTimers();

    expect(device.timers[0].delayMs).toBeGreaterThanOrEqual(expectedSeconds * 750);
    expect(device.timers[0].delayMs).toBeLessThanOrEqual(expectedSeconds * 1000);
  }
});

test('changes made offline are pushed at the next launch', async () => {
  const device = await startDevice();
  const { id, steps } = await device.createPlannedSession();
  device.actions.setStepDone(id, steps[0].id, true);

  await device.restart();
  await device.fireTimers();

  expect(device.state.account.fuzz).toBe(5);
});

test('a record that changes while its push is in flight is pushed again', async () => {
  const { first, second, sessionId } = await startDevicePair();
  first.actions.setTags(sessionId, ['Pushed']);
  const { suspension, releaseResponse } = first.network.suspendResponse('sync');
  void first.actions.syncNow();
  await suspension;

  first.actions.setTags(sessionId, ['Changed']);
  releaseResponse();
  await syncDevices(first, second);

  expect(second.getSession(sessionId).tags).toEqual(['Changed']);
});

test('a push repeated after a lost response awards nothing twice', async () => {
  const { first, sessionId, stepIds } = await startDevicePair();
  first.actions.setStepDone(sessionId, stepIds[0], true);
  first.network.intercept('sync', dropResponse);
  await first.actions.syncNow();

  first.network.clearFaults();
  await first.actions.syncNow();

  expect(first.state).toMatchObject({ fuzz: 5, account: { fuzz: 5 }, hasUnsyncedChanges: false });
});

test('a rejected record blocks no other record', async () => {
  const { first, second, sessionId, stepIds } = await startDevicePair();
  first.actions.addStep(sessionId, { text: 'Invalid effort', effort: 'enormous' });
  first.actions.setStepDone(sessionId, stepIds[0], true);

  await syncDevices(first, second);

  expect(second.state.fuzz).toBe(5);
  expect(first.reportedErrors).toEqual([new Error('The server rejected 1 records')]);
});

test('a second device shows the Fuzz before its first sync', async () => {
  const { first, sessionId, stepIds } = await startDevicePair();
  first.actions.setStepDone(sessionId, stepIds[0], true);
  await first.actions.syncNow();
  const device = await startSignedOutDevice();

  await device.signIn(first.state.account.email);

  expect(device.state).toMatchObject({ authStatus: 'signed_in', fuzz: 5 });
  expect(device.network.requests).toEqual([]);
});

test('a first sync publishes each page as it arrives', async () => {
  const device = await signInToSeededAccount(120);
  const countsDuringSync = new Set();
  device.store.state.subscribe(({ allSessions, isInitialSyncPending }) => {
    if (isInitialSyncPending) countsDuringSync.add(allSessions.length);
  });

  await device.actions.syncNow();

  expect([...countsDuringSync]).toEqual([0, 50, 100, 120]);
  expect(device.state.isInitialSyncPending).toBe(false);
});

test('a tick writes and sends as much with 1,000 sessions as with 10', async () => {
  const [smallDevice, largeDevice] = [await startDevice(), await startDevice()];
  await seedDevice(smallDevice, 10);
  await seedDevice(largeDevice, 1000);

  const [small, large] = [await measureTick(smallDevice), await measureTick(largeDevice)];

  expect(large).toMatchObject({ writeCount: small.writeCount, sentBytes: small.sentBytes });
  // The stored clock offset varies by a few digits.
  expect(Math.abs(large.writtenBytes - small.writtenBytes)).toBeLessThan(10);
});
