import { afterEach, beforeEach, test } from 'node:test';

import { expect } from 'expect';

import { expectApiError } from './support/httpClient';
import { createPopulatedAccount } from './support/populatedAccount';
import { SPLIT_REQUEST } from './support/testDevice';
import { startTestServer } from './support/testServer';

let server, device, sessionId;
beforeEach(async () => {
  server = await startTestServer({ logLevel: 'info' });
  ({ device, sessionId } = await createPopulatedAccount(server));
});
afterEach(() => server.stop());

function expectLogWithoutUserData(expectedText) {
  const log = server.logLines.join('');
  expect(log).toContain(expectedText);
  for (const value of [device.account.email, device.token, 'kitchen', SPLIT_REQUEST.step.text]) {
    expect(log).not.toContain(value);
  }
  expect(log).not.toMatch(new RegExp(`\\b${server.inbox.messages[0].code}\\b`));
}

test('successful requests are logged by route pattern', () => {
  expectLogWithoutUserData('/v1/sessions/:sessionId/photos/:photoId');
});

test('a database error is logged by SQLSTATE, without its query parameters', async () => {
  await server.queryRows('ALTER TABLE sessions ADD CHECK (false) NOT VALID');
  const records = device.editSession(sessionId, [{ type: 'tags', tags: ['kitchen', 'desk'] }]);
  const request = {
    deviceId: 'a',
    epoch: 0,
    cursor: 0,
    sessions: [{ id: sessionId, records }],
    settings: [],
  };
  expectApiError(await device.sendRequest('POST', '/v1/sync', request), 'internal_error');
  expectLogWithoutUserData('"code":"23514"');
});

test('an SMTP error is logged by code, without its recipient', async (testContext) => {
  testContext.mock.method(server.context.codeSender, 'sendCode', async ({ email }) => {
    throw Object.assign(new Error(`550 <${email}> rejected`), {
      code: 'EENVELOPE',
      rejected: [email],
    });
  });
  await device.sendRequest('POST', '/v1/auth/codes', { email: device.account.email });
  expectLogWithoutUserData('EENVELOPE');
});

test('an unexpected planner error is logged without its message', async (testContext) => {
  testContext.mock.method(server.context.planner, 'splitStep', async ({ step }) => {
    throw new SyntaxError(`Unexpected token\n    at ${step.text}`);
  });
  await device.requestSplit({ sessionId }, { attempt: 1 });
  expectLogWithoutUserData('SyntaxError');
});

test('an invalid request is logged without its body', async () => {
  const { to, code } = server.inbox.messages[0];
  await device.sendRequest('POST', '/v1/auth/codes/verify', { requestId: to, code });
  expectLogWithoutUserData('"statusCode":400');
});

test('an unknown route is logged without its URL', async () => {
  await device.sendRequest('GET', `/kitchen?token=${device.token}`);
  expectLogWithoutUserData('"statusCode":404');
});
