import { afterEach, beforeEach, describe, test } from 'node:test';
import { readdir } from 'node:fs/promises';

import { expect } from 'expect';

import { expectApiError } from './support/httpClient';
import { createPopulatedAccount, dumpTables } from './support/populatedAccount';
import { signInDevice } from './support/testDevice';
import { startTestServer } from './support/testServer';

let server, device, sessionId;
beforeEach(async () => {
  server = await startTestServer();
  ({ device, sessionId } = await createPopulatedAccount(server));
});
afterEach(() => server.stop());

describe('delete all data', () => {
  const deleteAllData = () => device.sendRequest('DELETE', '/v1/account/data');

  test('the account starts a new epoch and keeps its entitlement', async () => {
    expect((await deleteAllData()).body).toEqual({
      ...device.account,
      epoch: 1,
      fuzz: 0,
      level: 1,
    });
  });

  test('only the sign-in tables keep rows', async () => {
    await deleteAllData();
    expect(Object.keys(await dumpTables(server))).toEqual([
      'passkey_challenges',
      'passkeys',
      'rate_limits',
      'sign_in_codes',
      'tokens',
      'users',
    ]);
  });

  test('photo storage holds no object', async () => {
    await deleteAllData();
    expect(await server.listObjectKeys(device.account.id)).toEqual([]);
  });

  test('a stale device cannot push anything back', async () => {
    await deleteAllData();
    const response = await device.pushRecords(sessionId, device.recordsBySessionId[sessionId]);
    expect(response.status).toBe('epoch_changed');

    const newDevice = await signInDevice(server, device.account.email);
    expect(await newDevice.syncChanges()).toMatchObject({ sessions: [], settings: [] });
  });
});

describe('delete account', () => {
  const deleteAccount = () => device.sendRequest('DELETE', '/v1/account');

  test('only the per-IP counter remains in the database', async () => {
    expect((await deleteAccount()).status).toBe(204);
    expect(await dumpTables(server)).toEqual({
      rate_limits: [expect.objectContaining({ key: expect.stringMatching(/^codesPerIp:/) })],
    });
  });

  test('photo storage is empty', async () => {
    await deleteAccount();
    expect(await readdir(server.photoDirectory)).toEqual([]);
  });

  test('other devices are signed out', async () => {
    const secondDevice = await signInDevice(server, device.account.email);
    await deleteAccount();
    expectApiError(await secondDevice.sendRequest('GET', '/v1/account'), 'invalid_token');
  });
});

for (const path of ['/v1/account/data', '/v1/account']) {
  test(`DELETE ${path} keeps another user's photo`, async () => {
    const otherUser = await createPopulatedAccount(server);
    await device.sendRequest('DELETE', path);
    expect((await otherUser.device.downloadPhoto(otherUser)).status).toBe(200);
  });
}
