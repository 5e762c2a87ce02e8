// A stand-in for /v1/chat/completions. The error bodies follow the source of each real server.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** The stand-in holds the connection open and never answers. */
export const NO_RESPONSE = null;

export function createCompletion(content, finishReason = 'stop') {
  const message = {
    role: 'assistant',
    content: typeof content === 'object' && content !== null ? JSON.stringify(content) : content,
  };
  return { status: 200, body: { choices: [{ index: 0, message, finish_reason: finishReason }] } };
}

export function createErrorResponse(status, type, message) {
  return { status, body: { error: { code: status, type, message } } };
}

/** Sends `responses` in order, then repeats the last. Closes when the test of `context` ends. */
export async function startModelServer(context, responses) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await json(request) });
    const next = responses[Math.min(requests.length, responses.length) - 1];
    if (next === NO_RESPONSE) return server.emit('requestHeld', response);
    response.writeHead(next.status, { 'content-type': 'application/json', ...next.headers });
    response.end(typeof next.body === 'string' ? next.body : JSON.stringify(next.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  return { server, requests, url: `http://127.0.0.1:${server.address().port}` };
}
