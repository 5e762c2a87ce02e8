import { after, before, beforeEach, test } from 'node:test';

import { expect } from 'expect';

import { createTickDraft, signInDevice } from './support/testDevice';
import { startTestServer } from './support/testServer';

const BACKUP_SQL = `
  DROP TABLE IF EXISTS users_backup, sessions_backup, tokens_backup;
  CREATE TABLE users_backup AS TABLE users;
  CREATE TABLE sessions_backup AS TABLE sessions;
  CREATE TABLE tokens_backup AS TABLE tokens;`;
const RESTORE_SQL = `
  DELETE FROM users;
  INSERT INTO users TABLE users_backup;
  INSERT INTO sessions TABLE sessions_backup;
  INSERT INTO tokens TABLE tokens_backup;`;

let server, device, sessionId;
before(async () => (server = await startTestServer()));
after(() => server.stop());
beforeEach(async () => {
  device = await signInDevice(server);
  ({ sessionId } = await device.createSession());
  await server.queryRows(BACKUP_SQL);
});

const restoreBackup = () => server.queryRows(RESTORE_SQL);

test('a device with no later changes continues normally', async () => {
  await restoreBackup();
  expect((await device.syncChanges()).status).toBe('ok');
});

test('a device whose tick was lost gets server_behind', async () => {
  await device.pushDrafts(sessionId, [createTickDraft()]);
  await restoreBackup();
  expect(await device.syncChanges()).toMatchObject({
    status: 'server_behind',
    account: { fuzz: 0 },
  });
});

test('a device whose setting was lost gets server_behind', async () => {
  await device.syncChanges({
    settings: [{ name: 'soundOn', value: false, stamp: { time: 1, deviceId: 'a' } }],
  });
  await restoreBackup();
  expect((await device.syncChanges()).status).toBe('server_behind');
});

test('server_behind is detected after another device has advanced the counter', async () => {
  await device.pushDrafts(sessionId, [createTickDraft()]);
  await restoreBackup();
  const secondDevice = await signInDevice(server, device.account.email);
  while (secondDevice.cursor <= device.cursor) await secondDevice.createSession();
  expect((await device.syncChanges()).status).toBe('server_behind');
});

test('pushing everything from cursor 0 recovers the lost tick', async () => {
  await device.pushDrafts(sessionId, [createTickDraft()]);
  await restoreBackup();
  device.cursor = 0;
  const response = await device.pushRecords(sessionId, device.recordsBySessionId[sessionId]);
  expect(response).toMatchObject({ status: 'ok', account: { fuzz: 5 } });
});

test('a lost "Delete all data" is applied again', async () => {
  await device.sendRequest('DELETE', '/v1/account/data');
  await restoreBackup();
  const request = { epoch: 1, cursor: 0 };
  expect(await device.syncChanges(request)).toMatchObject({
    status: 'server_behind',
    account: { epoch: 1 },
  });
  expect(await device.syncChanges(request)).toMatchObject({ status: 'ok', sessions: [] });
});
