import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { expect } from 'expect';

import { createSoftwareAuthenticator } from '@/test/server/support/softwareAuthenticator';
import { generateEmail } from '@/test/server/support/testServer';

import { setUpTestEnvironment } from './support/testEnvironment';

const { getServer, startDevice, startSignedOutDevice } = setUpTestEnvironment();

async function registerPasskey() {
  const { store, state } = await startDevice();
  const authenticator = createSoftwareAuthenticator();
  const { challengeId, options } = await store.api.createPasskeyRegistrationChallenge();
  await store.api.registerPasskey(challengeId, authenticator.createCredential(options));
  return { api: store.api, account: state.account, authenticator };
}

test('a mailed code signs the user in', async () => {
  const { api } = (await startSignedOutDevice()).store;
  const email = generateEmail();

  const { requestId } = await api.requestCode(email);
  const response = await api.verifyCode(requestId, getServer().inbox.messages[0].code);

  expect(response.account.email).toBe(email);
});

test('a registered passkey signs the user in', async () => {
  const { api, account, authenticator } = await registerPasskey();

  const { challengeId, options } = await api.createPasskeySignInChallenge();
  const response = await api.verifyPasskeySignIn(
    challengeId,
    authenticator.createAssertion(options),
  );

  expect(response.account).toEqual(account);
});

test('a listed passkey can be deleted', async () => {
  const { api } = await registerPasskey();
  const [passkey] = await api.listPasskeys();

  await api.deletePasskey(passkey.id);

  expect(await api.listPasskeys()).toEqual([]);
});

test('a purchase resolves with the entitled account', async () => {
  const { api } = (await startDevice({ entitlement: 'none' })).store;

  expect((await api.submitPurchase('dev:yearly')).entitlement.status).toBe('trial');
});

test("a failed download rejects with the API's error code", async () => {
  const { api } = (await startDevice()).store;

  const download = api.downloadPhoto(randomUUID(), randomUUID(), 'full');

  await expect(download).rejects.toMatchObject({ code: 'not_found' });
});

test('an upload sends only the bytes of the view that it is given', async () => {
  const { store, network } = await startDevice();
  network.intercept('upload', () => ({ status: 204, body: '' }));

  await store.api.uploadPhoto(randomUUID(), randomUUID(), Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

  expect([...network.listRequests('upload')[0].body]).toEqual([2, 3]);
});
