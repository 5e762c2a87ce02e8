import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';

import { expect } from 'expect';

import { computeKeyedHash } from '@/server/hashes';
import { signInResponseSchema } from '@/types/api/auth';

import { runInParallel } from './support/concurrency';
import { createHttpClient, expectApiError } from './support/httpClient';
import { generateEmail, startTestServer } from './support/testServer';

let server, sendRequest;
before(async () => {
  server = await startTestServer();
  sendRequest = createHttpClient(server.url);
});
after(() => server.stop());

const requestCode = (email) => sendRequest('POST', '/v1/auth/codes', { email });
const verifyCode = (verification) => sendRequest('POST', '/v1/auth/codes/verify', verification);
const listMessages = (email) => server.inbox.messages.filter(({ to }) => to === email);
const countErrors = (responses, code) =>
  responses.filter(({ body }) => body.error?.code === code).length;

async function receiveCode(email = generateEmail()) {
  const { body } = await requestCode(email);
  return { requestId: body.requestId, code: server.inbox.messages[0].code };
}

function verifyWrongCode({ requestId, code }) {
  return verifyCode({ requestId, code: code === '000000' ? '000001' : '000000' });
}

describe('sending', () => {
  test('a six-digit code arrives over SMTP', async () => {
    const email = generateEmail();
    await requestCode(email);
    expect(listMessages(email)).toMatchObject([{ code: expect.stringMatching(/^\d{6}$/) }]);
  });

  test('known and unknown addresses get the same response', async () => {
    const { account } = await server.signIn();
    for (const email of [account.email, generateEmail()]) {
      const { status, body } = await requestCode(email);
      expect({ status, body }).toEqual({ status: 200, body: { requestId: expect.any(String) } });
    }
  });

  for (const email of [
    '',
    'name',
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'a\u0000@example.com',
  ]) {
    test(`the address ${JSON.stringify(email)} is invalid`, async () => {
      expectApiError(await requestCode(email), 'invalid_request');
    });
  }

  test('parallel requests send an address five codes at most', async () => {
    const email = generateEmail();
    const responses = await runInParallel(12, () => requestCode(email));
    expect(countErrors(responses, 'rate_limited')).toBe(7);
    expect(listMessages(email)).toHaveLength(5);
  });

  test('failed sends do not count towards the limit', async (testContext) => {
    const email = generateEmail();
    const rejectMessage = () => Promise.reject(new Error('SMTP is unavailable.'));
    testContext.mock.method(server.context.codeSender, 'sendCode', rejectMessage, { times: 5 });
    const responses = await runInParallel(5, () => requestCode(email));
    expect(countErrors(responses, 'service_unavailable')).toBe(5);
    expect((await requestCode(email)).status).toBe(200);
  });

  test('a code is stored as a keyed hash', async () => {
    const { requestId, code } = await receiveCode();
    const [row] = await server.queryRows('SELECT * FROM sign_in_codes WHERE request_id = $1', [
      requestId,
    ]);
    expect(Object.values(row)).not.toContain(code);
    expect(row.code_hash).toBe(computeKeyedHash(server.context.secret, `${requestId}:${code}`));
  });
});

describe('verifying', () => {
  test('the first sign-in creates an empty account', async () => {
    const email = generateEmail();
    const { body } = await verifyCode(await receiveCode(email));
    expect(signInResponseSchema.parse(body).account).toMatchObject({
      email,
      epoch: 0,
      fuzz: 0,
      level: 1,
      entitlement: { status: 'none', until: null },
    });
  });

  test('the token authenticates its account', async () => {
    const { body } = await verifyCode(await receiveCode());
    const response = await createHttpClient(server.url, body.token)('GET', '/v1/account');
    expect(response.body).toEqual(body.account);
  });

  test('letter case and spaces in the address select the same account', async () => {
    const { account } = await server.signIn();
    const { body } = await verifyCode(await receiveCode(` ${account.email.toUpperCase()} `));
    expect(body.account.id).toBe(account.id);
  });

  test('a code pasted with spaces is accepted', async () => {
    const { requestId, code } = await receiveCode();
    const pastedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
    expect((await verifyCode({ requestId, code: pastedCode })).status).toBe(200);
  });

  test('the correct code is accepted after four wrong ones', async () => {
    const verification = await receiveCode();
    await runInParallel(4, () => verifyWrongCode(verification));
    expect((await verifyCode(verification)).status).toBe(200);
  });

  test('the correct code is rejected after five wrong ones', async () => {
    const verification = await receiveCode();
    await runInParallel(5, () => verifyWrongCode(verification));
    expectApiError(await verifyCode(verification), 'expired_code');
  });

  test('only five of thirty parallel guesses are evaluated', async () => {
    const verification = await receiveCode();
    const responses = await runInParallel(30, () => verifyWrongCode(verification));
    expect(countErrors(responses, 'invalid_code')).toBe(5);
    expect(countErrors(responses, 'expired_code')).toBe(25);
  });

  test('a code submitted in parallel signs in once', async () => {
    const verification = await receiveCode();
    const responses = await runInParallel(5, () => verifyCode(verification));
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(countErrors(responses, 'expired_code')).toBe(4);
  });

  test('a code expires after ten minutes', async () => {
    const verification = await receiveCode();
    await server.queryRows(
      "UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'",
    );
    expectApiError(await verifyCode(verification), 'expired_code');
  });

  test('a code is bound to its request', async () => {
    const email = generateEmail();
    const { code } = await receiveCode(email);
    const { requestId } = await receiveCode(email);
    expectApiError(await verifyCode({ requestId, code }), 'invalid_code');
  });

  test('an unknown request id is reported as expired', async () => {
    expectApiError(await verifyCode({ requestId: randomUUID(), code: '123456' }), 'expired_code');
  });
});
