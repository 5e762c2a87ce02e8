import { after, before, test } from 'node:test';

import { expect } from 'expect';

import { deleteSession } from '@/rules/edits/sessionEdits';

import { createHttpClient, expectApiError } from './support/httpClient';
import { createJpeg } from './support/images';
import { createPopulatedAccount } from './support/populatedAccount';
import {
  createPhoto,
  createSessionDrafts,
  signInDevice,
  SPLIT_REQUEST,
} from './support/testDevice';
import { startTestServer } from './support/testServer';

const PUBLIC_URLS = [
  '/health',
  '/.well-known/apple-app-site-association',
  '/.well-known/assetlinks.json',
  '/v1/auth/codes',
  '/v1/auth/codes/verify',
  '/v1/auth/passkeys/options',
  '/v1/auth/passkeys/verify',
];

let server, owner, privateRoutes;
before(async () => {
  server = await startTestServer();
  owner = await createPopulatedAccount(server);
  privateRoutes = server.routes.filter(({ url }) => !PUBLIC_URLS.includes(url));
  expect(privateRoutes.length).toBeGreaterThan(10);
});
after(() => server.stop());

/** Calls `route` with the owner's ids, and a body that is valid wherever the route takes an id. */
async function callRoute({ method, url }, token?) {
  const path = url.replace(/:(\w+)/g, (_match, parameterName) => owner[parameterName]);
  const planRequest = { photoId: owner.photoId, level: 1, existingSteps: [] };
  const syncRequest = {
    deviceId: 'a',
    epoch: 0,
    cursor: 0,
    sessions: [{ id: owner.sessionId, records: {} }],
    settings: [],
  };
  const bodyByMethod = {
    PUT: await createJpeg(),
    POST: { ...planRequest, ...SPLIT_REQUEST, ...syncRequest },
  };
  return createHttpClient(server.url, token)(method, path, bodyByMethod[method]);
}

async function readOwnerData() {
  const { account, sessions, settings } = await owner.device.syncChanges({ cursor: 0 });
  const { body: passkeys } = await owner.device.sendRequest('GET', '/v1/passkeys');
  const { body: photo } = await owner.device.downloadPhoto(owner);
  return { account, sessions, settings, passkeys, photo };
}

for (const token of [undefined, 'unknown']) {
  test(`every private route returns 401 when the token is ${token}`, async () => {
    for (const route of privateRoutes) {
      const { status } = await callRoute(route, token);
      expect({ ...route, status }).toEqual({ ...route, status: 401 });
    }
  });
}

test("every route with an id parameter returns 404 for another user's ids", async () => {
  const { token } = await server.signIn();
  for (const route of privateRoutes.filter(({ url }) => url.includes(':'))) {
    const { status } = await callRoute(route, token);
    expect({ ...route, status }).toEqual({ ...route, status: 404 });
  }
});

test("no route returns or changes another user's data", async () => {
  const expectedData = await readOwnerData();
  const { id, email } = owner.device.account;
  for (const route of privateRoutes) {
    const { body } = await callRoute(route, (await server.signIn()).token);
    for (const value of [id, email, owner.photoId, owner.passkeyId]) {
      expect(JSON.stringify(body)).not.toContain(value);
    }
  }
  expect(await readOwnerData()).toEqual(expectedData);
});

test("a tombstone for another user's session id deletes nothing of theirs", async () => {
  const expectedData = await readOwnerData();
  const otherDevice = await signInDevice(server);
  await otherDevice.pushDrafts(owner.sessionId, deleteSession());
  expect(await readOwnerData()).toEqual(expectedData);
});

test("a session that reuses another user's ids gets neither their photo nor their plan", async () => {
  const otherDevice = await signInDevice(server);
  await otherDevice.pushDrafts(
    owner.sessionId,
    createSessionDrafts({ ...createPhoto(), photoId: owner.photoId }),
  );
  expectApiError(await otherDevice.downloadPhoto(owner), 'not_found');
  expectApiError(await otherDevice.requestPlan(owner), 'photo_not_uploaded');
});
