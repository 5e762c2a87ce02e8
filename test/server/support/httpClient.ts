import { expect } from 'expect';

import { apiErrorSchema, HTTP_STATUS_BY_ERROR_CODE } from '@/types/api/errors';

/** Returns a request function. A Buffer body is sent as a JPEG, and any other body as JSON. */
export function createHttpClient(serverUrl: string, token?: string) {
  return async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const isBinary = Buffer.isBuffer(body);
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': isBinary ? 'image/jpeg' : 'application/json' }),
        ...headers,
      },
      body: isBinary ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  };
}

export function expectApiError(response, code) {
  expect(apiErrorSchema.safeParse(response.body).data?.error.code).toBe(code);
  expect(response.status).toBe(HTTP_STATUS_BY_ERROR_CODE[code]);
}
