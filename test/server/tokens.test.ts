import { after, before, beforeEach, test } from 'node:test';

import { expect } from 'expect';

import { runInParallel } from './support/concurrency';
import { createHttpClient } from './support/httpClient';
import { startTestServer } from './support/testServer';

let server, token, account;
before(async () => (server = await startTestServer()));
after(() => server.stop());
beforeEach(async () => ({ token, account } = await server.signIn()));

async function getAccountStatus(bearerToken) {
  return (await createHttpClient(server.url, bearerToken)('GET', '/v1/account')).status;
}

async function refreshToken() {
  return (await createHttpClient(server.url, token)('POST', '/v1/auth/refresh')).body.token;
}

const signOut = () => createHttpClient(server.url, token)('POST', '/v1/auth/sign-out');

test('a token has 256 bits', () => {
  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
});

test('a token is not stored in plain text', async () => {
  const rows = await server.queryRows('SELECT * FROM tokens WHERE user_id = $1', [account.id]);
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});

test('the old token works until the new one is used', async () => {
  const newToken = await refreshToken();
  expect(await getAccountStatus(token)).toBe(200);
  expect(await getAccountStatus(newToken)).toBe(200);
  expect(await getAccountStatus(token)).toBe(401);
});

test('the token of a lost refresh response is revoked by the next rotation', async () => {
  const lostToken = await refreshToken();
  await getAccountStatus(await refreshToken());
  expect(await getAccountStatus(lostToken)).toBe(401);
});

test('parallel first uses of a new token all succeed', async () => {
  const newToken = await refreshToken();
  expect(await runInParallel(5, () => getAccountStatus(newToken))).toEqual(Array(5).fill(200));
});

test('sign-out revokes the token and its unused successor', async () => {
  const newToken = await refreshToken();
  expect((await signOut()).status).toBe(204);
  expect([await getAccountStatus(token), await getAccountStatus(newToken)]).toEqual([401, 401]);
});

test('sign-out leaves another device signed in', async () => {
  const secondDevice = await server.signIn(account.email);
  await signOut();
  expect(await getAccountStatus(secondDevice.token)).toBe(200);
});

test('a token older than 180 days is rejected', async () => {
  await server.queryRows("UPDATE tokens SET expires_at = expires_at - interval '181 days'");
  expect(await getAccountStatus(token)).toBe(401);
});
