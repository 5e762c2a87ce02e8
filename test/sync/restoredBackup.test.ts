import { test } from 'node:test';

import { expect } from 'expect';

import { syncDevices, type TestDevice } from './support/testDevice';
import { setUpTestEnvironment } from './support/testEnvironment';

const { getServer, startDevice, startDevicePair } = setUpTestEnvironment();

/** Returns the database to the moment when the account was created. */
async function restoreEmptyBackup({ state }: TestDevice) {
  for (const statement of [
    'DELETE FROM photos WHERE user_id = $1',
    'DELETE FROM sessions WHERE user_id = $1',
    `UPDATE users SET epoch = DEFAULT, fuzz = DEFAULT, settings = DEFAULT, sequence = DEFAULT,
       issued_cursors = DEFAULT WHERE id = $1`,
  ]) {
    await getServer().queryRows(statement, [state.account.id]);
  }
}

test('sessions, Fuzz and settings that a restored server lacks are pushed again', async () => {
  const { first, sessionId, stepIds } = await startDevicePair();
  first.actions.setStepDone(sessionId, stepIds[0], true);
  first.actions.updateSetting('soundOn', false);
  await first.actions.syncNow();

  await restoreEmptyBackup(first);
  await first.actions.syncNow();

  const { state } = await startDevice({ email: first.state.account.email });
  expect(state).toMatchObject({ fuzz: 5, settings: { soundOn: false } });
  expect(state.allSessions).toEqual(first.state.allSessions);
});

test('a photo that a restored server lacks is uploaded again', async () => {
  const device = await startDevice();
  const { id, beforePhoto } = await device.createPlannedSession();

  await restoreEmptyBackup(device);
  await device.actions.syncNow();

  const bytes = await device.store.api.downloadPhoto(id, beforePhoto.photoId, 'full');
  expect(bytes.length).toBeGreaterThan(0);
});

test('a session deleted after the backup stays deleted', async () => {
  const { first, second, sessionId } = await startDevicePair();
  await first.actions.deleteSession(sessionId);
  await first.actions.syncNow();

  await restoreEmptyBackup(first);
  await syncDevices(second, first);

  expect(second.state.allSessions).toEqual([]);
});

test('signing in to a server restored to an earlier epoch keeps the local data', async () => {
  const device = await startDevice();
  await device.actions.deleteAllData();
  const { id } = await device.createPlannedSession();

  await restoreEmptyBackup(device);
  await device.signIn(device.state.account.email);
  await device.actions.syncNow();

  expect(device.state).toMatchObject({ allSessions: [{ id }], hasUnsyncedChanges: false });
});
