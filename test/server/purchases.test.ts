import { after, before, beforeEach, test } from 'node:test';

import { expect } from 'expect';

import { expectApiError } from './support/httpClient';
import { signInDevice } from './support/testDevice';
import { generateEmail, startTestServer } from './support/testServer';

let server, device;
before(async () => (server = await startTestServer()));
after(() => server.stop());
beforeEach(async () => (device = await signInDevice(server, generateEmail(), 'none')));

const submitReceipt = (receipt) => device.sendRequest('POST', '/v1/purchases', { receipt });

async function getEntitlementStatus() {
  return (await device.sendRequest('GET', '/v1/account')).body.entitlement.status;
}

for (const [receipt, status] of Object.entries({ 'dev:weekly': 'active', 'dev:yearly': 'trial' })) {
  test(`the verified receipt ${receipt} sets status ${status}`, async () => {
    expect((await submitReceipt(receipt)).body.entitlement.status).toBe(status);
    expect(await getEntitlementStatus()).toBe(status);
  });
}

test('an invalid receipt grants nothing', async () => {
  expectApiError(await submitReceipt('unknown'), 'invalid_receipt');
  expect(await getEntitlementStatus()).toBe('none');
});

test('an unreachable store leaves the entitlement unchanged', async (testContext) => {
  await submitReceipt('dev:weekly');
  testContext.mock.method(server.context.purchaseVerifier, 'verifyReceipt', () =>
    Promise.reject(new Error('The store is unreachable.')),
  );
  expectApiError(await submitReceipt('dev:yearly'), 'service_unavailable');
  expect(await getEntitlementStatus()).toBe('active');
});

test('an entitlement expires at its end date', async () => {
  await submitReceipt('dev:weekly');
  await server.queryRows("UPDATE users SET entitlement_until = now() - interval '1 minute'");
  expect(await getEntitlementStatus()).toBe('expired');
});

test('a server without a verifier accepts no receipt', async (testContext) => {
  const serverWithoutVerifier = await startTestServer({ purchaseVerifier: null });
  testContext.after(() => serverWithoutVerifier.stop());
  device = await signInDevice(serverWithoutVerifier);
  expectApiError(await submitReceipt('dev:weekly'), 'service_unavailable');
});
