import { test } from 'node:test';

import { expect } from 'expect';

import { syncDevices, type TestDevice } from './support/testDevice';
import { setUpTestEnvironment } from './support/testEnvironment';
import { dropResponse } from './support/testNetwork';

const { startDevice, startDevicePair } = setUpTestEnvironment();

function expectDataDeleted(device: TestDevice, deletedId: string) {
  expect(device.state).toMatchObject({ fuzz: 0, recentSessions: [], recentTags: [] });
  expect([...device.disk.keyValueStorage.items].join()).not.toContain(deletedId);
  expect(device.listPhotoIds()).toEqual([]);
}

test('deleting all data leaves nothing of it on the device', async () => {
  const device = await startDevice();
  const { id, steps } = await device.createPlannedSession(1, ['Kitchen']);
  device.actions.setStepDone(id, steps[0].id, true);

  await device.actions.deleteAllData();

  expectDataDeleted(device, id);
});

test('a device with unsynced edits brings nothing back after all data is deleted', async () => {
  const { first, second, sessionId, stepIds } = await startDevicePair();
  second.actions.setStepDone(sessionId, stepIds[0], true);

  await first.actions.deleteAllData();
  await syncDevices(second, first);

  expectDataDeleted(first, sessionId);
  expectDataDeleted(second, sessionId);
});

test('an open session becomes null when another device deletes all data', async () => {
  const { first, second, sessionId } = await startDevicePair();

  await first.actions.deleteAllData();
  await second.actions.syncNow();

  expect(second.getSession(sessionId)).toBeNull();
});

test('a plan that arrives after all data is deleted is dropped', async () => {
  const device = await startDevice();
  const { suspension, releaseResponse } = device.network.suspendResponse('plan');
  const [sessionId] = await Promise.all([device.createSession(), suspension]);

  await device.actions.deleteAllData();
  releaseResponse();
  await device.actions.syncNow();

  expectDataDeleted(device, sessionId);
});

test('deleting the account leaves nothing of it on the device', async () => {
  const device = await startDevice();
  const userId = device.state.account.id;
  await device.createPlannedSession();

  await device.actions.deleteAccount();

  expectDataDeleted(device, userId);
  expect(await device.disk.tokenStore.readToken()).toBeNull();
});

test('an account deletion whose response was lost completes at the next sync', async () => {
  const { first: device } = await startDevicePair();
  const userId = device.state.account.id;
  device.network.intercept('account', dropResponse);
  await expect(device.actions.deleteAccount()).rejects.toThrow();

  await device.actions.syncNow();
  await device.waitForWrites();

  expectDataDeleted(device, userId);
});

for (const actionName of ['deleteAllData', 'deleteAccount']) {
  test(`${actionName} deletes nothing while the server is unreachable`, async () => {
    const device = await startDevice();
    const { email } = device.state.account;
    device.network.disconnect();
    const id = await device.createSession();

    await expect(device.actions[actionName]()).rejects.toMatchObject({ code: 'unreachable' });
    await device.actions.signOut();
    await device.signIn(email);

    expect(device.state.recentSessions).toMatchObject([{ id }]);
  });
}
