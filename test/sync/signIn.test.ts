import { test } from 'node:test';

import { expect } from 'expect';

import { createApiClient } from '@/services/api/apiClient';
import { waitUntil } from '@/test/support/waitUntil';

import { DAY_MS, type TestDevice } from './support/testDevice';
import { setUpTestEnvironment } from './support/testEnvironment';
import { dropRequest, dropResponse, respondWithError } from './support/testNetwork';

const { getServer, startDevice, startDevicePair, startSignedOutDevice } = setUpTestEnvironment();

async function startDeviceWithUnsyncedTick() {
  const device = await startDevice();
  const { id, steps } = await device.createPlannedSession();
  device.actions.setStepDone(id, steps[0].id, true);
  return { device, email: device.state.account.email };
}

async function revokeTokens(device: TestDevice) {
  await getServer().queryRows('DELETE FROM tokens WHERE user_id = $1', [device.state.account.id]);
  await device.actions.syncNow();
  await device.waitForWrites();
}

async function rotateToken(device: TestDevice) {
  const previousToken = await device.disk.tokenStore.readToken();
  device.clock.skewMs += DAY_MS;
  await device.actions.syncNow();
  await waitUntil(async () => (await device.disk.tokenStore.readToken()) !== previousToken);
}

test('the promise stays seen after a restart', async () => {
  const device = await startSignedOutDevice();
  device.actions.markPromiseSeen();

  await device.restart();

  expect(device.state).toMatchObject({ authStatus: 'signed_out', hasSeenPromise: true });
});

test('a store starts again after it is stopped', async () => {
  const { device } = await startDeviceWithUnsyncedTick();

  device.store.stop();
  await device.store.start();
  await device.actions.syncNow();

  expect(device.state.account.fuzz).toBe(5);
});

test('a refused token signs the user out', async () => {
  const device = await startDevice();

  await revokeTokens(device);

  expect(device.state).toMatchObject({ authStatus: 'signed_out', wasTokenRefused: true });
});

test('work from before a refused token syncs after the next sign-in', async () => {
  const { device, email } = await startDeviceWithUnsyncedTick();
  await revokeTokens(device);

  await device.signIn(email);
  await device.fireTimers();

  expect(device.state).toMatchObject({ account: { fuzz: 5 }, wasTokenRefused: false });
});

for (const [cause, interceptor, isOffline] of [
  ['a dropped connection', dropRequest, true],
  ['a login page with status 200', () => ({ status: 200, body: '<h1>Hotel Wi-Fi</h1>' }), true],
  ['a login page with status 401', () => ({ status: 401, body: '{"error":"login"}' }), true],
  ['a server error', respondWithError(500, 'internal_error'), false],
] as const) {
  test(`${cause} signs nobody out and acknowledges nothing`, async () => {
    const { device } = await startDeviceWithUnsyncedTick();
    device.network.intercept('*', interceptor);

    await device.actions.syncNow();
    await device.waitForWrites();

    expect(device.state).toMatchObject({
      authStatus: 'signed_in',
      hasUnsyncedChanges: true,
      isOffline,
    });
  });
}

test('a token that is a day old is replaced by one that works after a restart', async () => {
  const device = await startDevice();

  await rotateToken(device);
  await device.restart();

  expect(await device.store.api.getAccount()).toEqual(device.state.account);
});

test('a lost refresh response signs nobody out', async () => {
  const device = await startDevice();
  device.network.intercept('refresh', dropResponse);
  device.clock.skewMs += DAY_MS;

  await device.actions.syncNow();
  await waitUntil(() => device.state.isOffline);

  expect(await device.store.api.getAccount()).toEqual(device.state.account);
});

test('the refusal of a token that was rotated meanwhile signs nobody out', async () => {
  const device = await startDevice();
  device.network.intercept('account', async (_request, forwardRequest) => {
    await rotateToken(device);
    await device.actions.syncNow();
    return forwardRequest();
  });

  await expect(device.store.api.getAccount()).rejects.toMatchObject({ code: 'invalid_token' });
  await device.waitForWrites();

  expect(device.state.authStatus).toBe('signed_in');
});

test('sign-out works offline', async () => {
  const device = await startDevice();
  device.network.disconnect();

  await device.actions.signOut();
  await device.restart();

  expect(device.state).toMatchObject({ authStatus: 'signed_out', wasTokenRefused: false });
});

test('sign-out revokes the token', async () => {
  const device = await startDevice();
  const token = await device.disk.tokenStore.readToken();
  const { suspension } = device.network.suspendResponse('sign-out');

  await Promise.all([device.actions.signOut(), suspension]);

  const api = createApiClient({ apiUrl: getServer().url, getBearerToken: () => token });
  await expect(api.getAccount()).rejects.toMatchObject({ code: 'invalid_token' });
});

test('another account on the same device starts empty', async () => {
  const { device } = await startDeviceWithUnsyncedTick();
  await device.actions.signOut();

  await device.signIn();
  await device.actions.syncNow();

  expect(device.state).toMatchObject({ fuzz: 0, allSessions: [], account: { fuzz: 0 } });
});

test("an account's unsynced work waits while another account uses the device", async () => {
  const { device, email } = await startDeviceWithUnsyncedTick();
  await device.actions.signOut();
  await device.signIn();
  await device.actions.deleteAccount();

  await device.signIn(email);
  await device.actions.syncNow();

  expect(device.state.account.fuzz).toBe(5);
});

test('a late response for the previous account is dropped', async () => {
  const { first, second } = await startDevicePair();
  await first.createPlannedSession();
  const { suspension, releaseResponse } = second.network.suspendResponse('sync');
  const lateSync = second.actions.syncNow();
  await suspension;

  await second.actions.signOut();
  await second.signIn();
  releaseResponse();
  await lateSync;

  expect(second.state.recentSessions).toEqual([]);
  expect(second.state.account.id).not.toBe(first.state.account.id);
});

test("updateAccount ignores another user's account", async () => {
  const device = await startDevice();
  const { account } = device.state;

  device.actions.updateAccount((await getServer().signIn()).account);

  expect(device.state.account).toBe(account);
});
