import { after, before, beforeEach, test } from 'node:test';

import { expect } from 'expect';

import { DEFAULT_RATE_LIMITS } from '@/server/http/rateLimiter';

import { expectApiError } from './support/httpClient';
import { signInDevice } from './support/testDevice';
import { generateEmail, startTestServer } from './support/testServer';

const rateLimits = Object.fromEntries(Object.keys(DEFAULT_RATE_LIMITS).map((name) => [name, 1]));

let server, device;
before(async () => (server = await startTestServer({ rateLimits })));
after(() => server.stop());
beforeEach(async () => {
  await server.queryRows('DELETE FROM rate_limits');
  device = await signInDevice(server);
});

const requestCode = (headers?) =>
  device.sendRequest('POST', '/v1/auth/codes', { email: generateEmail() }, headers);

const requestsByLimit = {
  codesPerIp: requestCode,
  signInAttemptsPerIp: () => device.sendRequest('POST', '/v1/auth/passkeys/options'),
  accountWritesPerUser: () => device.sendRequest('POST', '/v1/auth/refresh'),
  uploadsPerUser: async () => device.uploadPhoto(await device.createSession()),
  splitsPerUser: async () => device.requestSplit(await device.createSession()),
};

for (const [limitName, sendRequest] of Object.entries(requestsByLimit)) {
  test(`${limitName} is enforced`, async () => {
    expect((await sendRequest()).status).toBeLessThan(300);
    expectApiError(await sendRequest(), 'rate_limited');
  });
}

test('plansPerUser counts new plans but not retries', async () => {
  const session = await device.createSessionWithPhoto();
  await device.requestPlan(session);
  expect((await device.requestPlan(session)).status).toBe(200);
  expectApiError(await device.requestPlan(session, { level: 2 }), 'rate_limited');
});

test('users have separate counters', async () => {
  await requestsByLimit.splitsPerUser();
  device = await signInDevice(server);
  expect((await requestsByLimit.splitsPerUser()).status).toBe(200);
});

test('Retry-After gives the seconds left in the window', async () => {
  await requestCode();
  const { headers } = await requestCode();
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(3500);
});

test('a counter resets after an hour', async () => {
  await requestCode();
  await server.queryRows('UPDATE rate_limits SET expire = expire - 3600000');
  expect((await requestCode()).status).toBe(200);
});

test('X-Forwarded-For is ignored without a trusted proxy', async () => {
  await requestCode();
  expectApiError(await requestCode({ 'x-forwarded-for': '192.0.2.1' }), 'rate_limited');
});
