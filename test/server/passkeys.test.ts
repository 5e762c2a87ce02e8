import { after, before, beforeEach, describe, test } from 'node:test';

import { expect } from 'expect';

import { passkeyListSchema, signInResponseSchema } from '@/types/api/auth';

import { createHttpClient, expectApiError } from './support/httpClient';
import {
  createRegistration,
  createSoftwareAuthenticator,
  registerPasskey,
} from './support/softwareAuthenticator';
import { signInDevice } from './support/testDevice';
import { startTestServer, TEST_ORIGIN } from './support/testServer';

const FINGERPRINT = Array(32).fill('FB').join(':');
const relyingParty = {
  id: 'localhost',
  webOrigins: [TEST_ORIGIN],
  iosAppIds: ['ABCDE12345.com.example.smidge'],
  android: { packageName: 'com.example.smidge', certificateFingerprints: [FINGERPRINT] },
};

let server, sendRequest, device, authenticator;
before(async () => {
  server = await startTestServer({ relyingParty });
  sendRequest = createHttpClient(server.url);
});
after(() => server.stop());
beforeEach(async () => {
  device = await signInDevice(server);
  authenticator = createSoftwareAuthenticator();
  await registerPasskey(device, authenticator);
});

async function requestChallenge() {
  return (await sendRequest('POST', '/v1/auth/passkeys/options')).body;
}

function submitAssertion({ challengeId, options }, credentialOverrides = {}) {
  const credential = { ...authenticator.createAssertion(options), ...credentialOverrides };
  return sendRequest('POST', '/v1/auth/passkeys/verify', { challengeId, credential });
}

async function signInWithPasskey(credentialOverrides?) {
  return submitAssertion(await requestChallenge(), credentialOverrides);
}

async function listPasskeys() {
  return passkeyListSchema.parse((await device.sendRequest('GET', '/v1/passkeys')).body).passkeys;
}

describe('registration', () => {
  test('the options require a new, discoverable credential with user verification', async () => {
    const { body } = await device.sendRequest('POST', '/v1/passkeys/options');
    expect(body.options).toMatchObject({
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      excludeCredentials: [{ id: authenticator.id }],
    });
  });

  test('a new passkey is listed as unused', async () => {
    expect(await listPasskeys()).toMatchObject([{ id: authenticator.id, lastUsedAt: null }]);
  });

  test('a credential cannot be registered to a second account', async () => {
    expectApiError(
      await registerPasskey(await signInDevice(server), authenticator),
      'invalid_passkey',
    );
  });

  test("another user's challenge is rejected", async () => {
    const registration = await createRegistration(await signInDevice(server));
    expectApiError(
      await device.sendRequest('POST', '/v1/passkeys', registration),
      'invalid_passkey',
    );
  });

  test('a malformed credential is rejected', async () => {
    const registration = { ...(await createRegistration(device)), credential: {} };
    expectApiError(
      await device.sendRequest('POST', '/v1/passkeys', registration),
      'invalid_passkey',
    );
  });

  test('a passkey with the longest possible id can be deleted', async () => {
    const { body } = await registerPasskey(device, createSoftwareAuthenticator(1023));
    expect((await device.sendRequest('DELETE', `/v1/passkeys/${body.id}`)).status).toBe(204);
  });
});

describe('sign-in', () => {
  test('a passkey signs in its owner', async () => {
    const { body } = await signInWithPasskey();
    expect(signInResponseSchema.parse(body).account).toEqual(device.account);
  });

  test('the time of use is recorded', async () => {
    await signInWithPasskey();
    expect(await listPasskeys()).toMatchObject([{ lastUsedAt: expect.any(Number) }]);
  });

  test("the Android app's origin is accepted", async () => {
    authenticator.origin = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`;
    expect((await signInWithPasskey()).status).toBe(200);
  });

  const invalidFields = { origin: 'https://other.example', isUserVerified: false, counter: 0 };
  for (const [field, value] of Object.entries(invalidFields)) {
    test(`an authenticator with ${field} = ${value} is rejected`, async () => {
      authenticator[field] = value;
      expectApiError(await signInWithPasskey(), 'invalid_passkey');
    });
  }

  test('a signature from another key is rejected', async () => {
    const { id } = authenticator;
    authenticator = createSoftwareAuthenticator();
    authenticator.counter = 10;
    expectApiError(await signInWithPasskey({ id, rawId: id }), 'invalid_passkey');
  });

  test('a malformed credential id is rejected', async () => {
    expectApiError(await signInWithPasskey({ id: '\u0000' }), 'invalid_passkey');
  });

  test('a challenge works once', async () => {
    const challenge = await requestChallenge();
    await submitAssertion(challenge);
    expectApiError(await submitAssertion(challenge), 'invalid_passkey');
  });

  test('a challenge expires after five minutes', async () => {
    const challenge = await requestChallenge();
    await server.queryRows(
      "UPDATE passkey_challenges SET expires_at = expires_at - interval '5 minutes'",
    );
    expectApiError(await submitAssertion(challenge), 'invalid_passkey');
  });

  test('a deleted passkey is rejected', async () => {
    await device.sendRequest('DELETE', `/v1/passkeys/${authenticator.id}`);
    expectApiError(await signInWithPasskey(), 'invalid_passkey');
  });
});

describe('association files', () => {
  test('the iOS file lists the app id', async () => {
    const { body } = await sendRequest('GET', '/.well-known/apple-app-site-association');
    expect(body).toEqual({ webcredentials: { apps: ['ABCDE12345.com.example.smidge'] } });
  });

  test('the Android file lists the package and its certificate', async () => {
    const [statement] = (await sendRequest('GET', '/.well-known/assetlinks.json')).body;
    expect(statement.relation).toContain('delegate_permission/common.get_login_creds');
    expect(statement.target).toEqual({
      namespace: 'android_app',
      package_name: 'com.example.smidge',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });
});
