import { after, before, test } from 'node:test';

import { createHttpClient, expectApiError } from './support/httpClient';
import { startTestServer } from './support/testServer';

let server, sendRequest;
before(async () => {
  server = await startTestServer({ logLevel: 'info' });
  sendRequest = createHttpClient(server.url, (await server.signIn()).token);
});
after(() => server.stop());

test('an unknown route is not_found', async () => {
  expectApiError(await sendRequest('GET', '/v1/unknown'), 'not_found');
});

test('a malformed URL is invalid_request', async () => {
  expectApiError(await sendRequest('DELETE', '/v1/passkeys/%E0%A4%A'), 'invalid_request');
});

test('an id that is not a UUID is invalid_request', async () => {
  expectApiError(await sendRequest('GET', '/v1/sessions/1/photos/2'), 'invalid_request');
});

test('malformed JSON is invalid_request', async () => {
  const headers = { 'content-type': 'application/json' };
  expectApiError(
    await sendRequest('POST', '/v1/sync', Buffer.from('{'), headers),
    'invalid_request',
  );
});

test('a missing body is invalid_request', async () => {
  expectApiError(await sendRequest('POST', '/v1/sync'), 'invalid_request');
});
