import { afterEach, beforeEach, test } from 'node:test';

import { expect } from 'expect';

import { dropDatabase } from '@/dev/server/database';
import { waitUntil } from '@/test/support/waitUntil';

import { startDatabaseProxy } from './support/databaseProxy';
import { expectApiError } from './support/httpClient';
import { createTestDatabase } from './support/testDatabase';
import { signInDevice } from './support/testDevice';
import { startTestServer } from './support/testServer';

let databaseUrl, proxy, server, device, session;
beforeEach(async () => {
  databaseUrl = await createTestDatabase();
  proxy = await startDatabaseProxy(databaseUrl);
  server = await startTestServer({ databaseUrl: proxy.databaseUrl });
  device = await signInDevice(server);
  session = await device.createSessionWithPhoto();
});
afterEach(async () => {
  await server.stop();
  proxy.stop();
  await dropDatabase(databaseUrl);
});

async function startOutage() {
  proxy.isRefusingConnections = true;
  proxy.dropConnections();
  await waitUntil(() => server.db.$client.totalCount === 0);
}

test('the health route reports an outage', async () => {
  expect((await device.sendRequest('HEAD', '/health')).status).toBe(200);
  await startOutage();
  expectApiError(await device.sendRequest('GET', '/health'), 'service_unavailable');
});

test('an outage is not reported as an invalid token', async () => {
  await startOutage();
  expectApiError(await device.sendRequest('GET', '/v1/account'), 'internal_error');
});

test('requests succeed after an outage', async () => {
  await startOutage();
  proxy.isRefusingConnections = false;
  expect((await device.syncChanges()).status).toBe('ok');
});

test('a connection lost inside a transaction rolls it back', async () => {
  proxy.disconnectPattern = /update_sync_state/;
  expectApiError(await device.sendRequest('DELETE', '/v1/account/data'), 'internal_error');
  expect((await device.downloadPhoto(session)).status).toBe(200);
});

test('a connection lost at BEGIN is released from the pool', async () => {
  proxy.disconnectPattern = /BEGIN/;
  expectApiError(await device.sendRequest('DELETE', '/v1/account/data'), 'internal_error');
  expect(server.db.$client.idleCount).toBe(server.db.$client.totalCount);
});
