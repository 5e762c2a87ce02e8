import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { after, before, describe, test } from 'node:test';

import { expect } from 'expect';

import { waitUntil } from '@/test/support/waitUntil';

import { createHttpClient } from './support/httpClient';
import { createImage, createJpeg } from './support/images';
import {
  buildServer,
  createProductionEnvironment,
  spawnNode,
  startServerProcess,
} from './support/serverProcess';
import { createTestDevice, getPhotoPath, signInDevice } from './support/testDevice';
import { generateEmail, startTestServer } from './support/testServer';

// `testServer` supplies the database, the inbox and the accounts that the built server uses.
let testServer, build, env;
before(async () => {
  [testServer, build] = await Promise.all([startTestServer(), buildServer()]);
  env = await createProductionEnvironment(testServer);
});
after(() => Promise.all([testServer.stop(), build.deleteFiles()]));

describe('a running instance', () => {
  let instance, sendRequest;
  before(async () => {
    instance = await startServerProcess([build.mainPath], { ...env, TRUSTED_PROXIES: '127.0.0.1' });
    sendRequest = createHttpClient(instance.url);
  });
  after(() => instance.stop());

  test('signs in with an emailed code', async () => {
    const { body } = await sendRequest('POST', '/v1/auth/codes', { email: generateEmail() });
    const verification = { requestId: body.requestId, code: testServer.inbox.messages[0].code };
    expect((await sendRequest('POST', '/v1/auth/codes/verify', verification)).status).toBe(200);
  });

  for (const format of ['jpeg', 'png', 'webp']) {
    test(`decodes a ${format} upload`, async () => {
      const device = createTestDevice(instance.url, await testServer.signIn());
      const image = await createImage().toFormat(format).toBuffer();
      expect(
        (await device.uploadPhoto(await device.createSession(), image, `image/${format}`)).status,
      ).toBe(204);
    });
  }

  test('has no dev routes', async () => {
    expect((await sendRequest('POST', '/dev/sign-in', { email: generateEmail() })).status).toBe(
      404,
    );
  });

  test('counts each client behind a trusted proxy separately', async () => {
    await testServer.queryRows('DELETE FROM rate_limits');
    for (const address of ['198.51.100.1', '198.51.100.2']) {
      await sendRequest('POST', '/v1/auth/passkeys/options', {}, { 'x-forwarded-for': address });
    }
    expect(await testServer.queryRows('SELECT points FROM rate_limits')).toEqual([
      { points: 1 },
      { points: 1 },
    ]);
  });
});

describe('lifecycle', () => {
  for (const name of ['AUTH_SECRET', 'PLANNER_MODEL']) {
    test(`a missing ${name} stops the server with its name`, async () => {
      const { result } = spawnNode([build.mainPath], { ...env, [name]: '' });
      expect(await result).toEqual({ exitCode: 1, output: expect.stringContaining(name) });
    });
  }

  test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
    const instance = await startServerProcess([build.mainPath], env);
    const device = createTestDevice(instance.url, await testServer.signIn());
    const upload = sendHttpRequest(instance.url + getPhotoPath(await device.createSession()), {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${device.token}`,
        'content-type': 'image/jpeg',
        expect: '100-continue',
      },
    });
    await once(upload, 'continue');

    const result = instance.stop();
    await waitUntil(() =>
      fetch(`${instance.url}/health`, { method: 'HEAD' }).then(
        () => false,
        () => true,
      ),
    );
    const [response] = await once(upload.end(await createJpeg()), 'response');
    expect(response.statusCode).toBe(204);
    expect((await result).exitCode).toBe(0);
  });
});

describe('set-entitlement', () => {
  const runCommand = (...commandArguments) =>
    spawnNode([build.setEntitlementPath, ...commandArguments], { DATABASE_URL: env.DATABASE_URL })
      .result;

  test('sets the status and the end date', async () => {
    const device = await signInDevice(testServer, generateEmail(), 'none');
    await runCommand(
      '--email',
      device.account.email,
      '--status',
      'active',
      '--until',
      '2099-01-01',
    );
    const { body } = await device.sendRequest('GET', '/v1/account');
    expect(body.entitlement).toEqual({ status: 'active', until: Date.UTC(2099, 0, 1) });
  });

  test('fails for an unknown address', async () => {
    const result = await runCommand('--email', generateEmail(), '--status', 'active');
    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('No account') });
  });

  test('prints its usage for an invalid status', async () => {
    const result = await runCommand('--email', generateEmail(), '--status', 'premium');
    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('Usage:') });
  });
});
