import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';

import { expect } from 'expect';

import { dropDatabase } from '@/dev/server/database';

import { createHttpClient } from './support/httpClient';
import { findFreePort, spawnNode, startServerProcess } from './support/serverProcess';
import { generateDatabaseUrl } from './support/testDatabase';
import { generateEmail, TEST_ORIGIN } from './support/testServer';

const NODE_ARGUMENTS = ['--import', 'tsx', 'dev/server/main.ts'];

// The database does not exist yet: the dev server creates it.
const databaseUrl = generateDatabaseUrl();
let webDirectory, devServer, sendRequest;
before(async () => {
  webDirectory = await mkdtemp(join(tmpdir(), 'smidge-web-'));
  await writeFile(join(webDirectory, 'index.html'), '<title>Smidge</title>');
  devServer = await startServerProcess(NODE_ARGUMENTS, {
    DATABASE_URL: databaseUrl,
    WEB_BUILD_DIRECTORY: webDirectory,
  });
  sendRequest = createHttpClient(devServer.url);
});
after(async () => {
  await devServer.stop();
  await dropDatabase(databaseUrl);
  await rm(webDirectory, { recursive: true });
});

test('without PostgreSQL it prints one sentence and exits with code 1', async () => {
  const env = { DATABASE_URL: `postgres://postgres@127.0.0.1:${await findFreePort()}/smidge_dev` };
  const { exitCode, output } = await spawnNode(NODE_ARGUMENTS, env).result;
  expect(output).toMatch(/^Cannot use PostgreSQL at 127\.0\.0\.1:.*\.\n$/);
  expect(exitCode).toBe(1);
});

test('without planner settings it reports the sample planner', async () => {
  expect((await sendRequest('GET', '/dev/status')).body).toEqual({ planner: 'sample' });
});

test('the inbox lists the newest code first', async () => {
  const emails = [generateEmail(), generateEmail()];
  for (const email of emails) await sendRequest('POST', '/v1/auth/codes', { email });
  const { body } = await sendRequest('GET', '/dev/inbox');
  expect(body.messages.map(({ to }) => to)).toEqual(emails.toReversed());
});

test('dev sign-in sets the requested entitlement', async () => {
  const { body } = await sendRequest('POST', '/dev/sign-in', {
    email: generateEmail(),
    entitlement: 'trial',
  });
  expect(body.account.entitlement.status).toBe('trial');
});

test('the entitlement of an account can be changed', async () => {
  const email = generateEmail();
  const { token } = (await sendRequest('POST', '/dev/sign-in', { email })).body;
  await sendRequest('PUT', '/dev/entitlement', { email, status: 'expired' });
  const { body } = await createHttpClient(devServer.url, token)('GET', '/v1/account');
  expect(body.entitlement.status).toBe('expired');
});

test('a 401 response is readable from the web origin', async () => {
  const { status, headers } = await sendRequest('GET', '/v1/account', undefined, {
    origin: TEST_ORIGIN,
  });
  expect([status, headers.get('access-control-allow-origin')]).toEqual([401, TEST_ORIGIN]);
});

test('a preflight request allows PUT without a token', async () => {
  const requestHeaders = { origin: TEST_ORIGIN, 'access-control-request-method': 'PUT' };
  const { headers } = await sendRequest(
    'OPTIONS',
    '/v1/sessions/1/photos/2',
    undefined,
    requestHeaders,
  );
  expect(headers.get('access-control-allow-methods')).toContain('PUT');
});

test('the web build is served without a Content-Security-Policy', async () => {
  const { body, headers } = await sendRequest('GET', '/');
  expect(body.toString()).toBe('<title>Smidge</title>');
  expect(headers.has('content-security-policy')).toBe(false);
});
