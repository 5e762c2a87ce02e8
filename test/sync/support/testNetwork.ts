import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import type { TestServer } from '@/test/server/support/testServer';

type Request = { route: string; url: string; body: Buffer };
type Response = { status: number; contentType?: string; body: string | Buffer };

/** `forwardRequest` sends the request to the API. Returning null drops the connection. */
type Interceptor = (
  request: Request,
  forwardRequest: () => Promise<Response>,
) => Promise<Response | null> | Response | null;

export const passThroughRequest: Interceptor = (_request, forwardRequest) => forwardRequest();
export const dropRequest: Interceptor = () => null;
export const dropResponse: Interceptor = (_request, forwardRequest) =>
  forwardRequest().then(() => null);

export function respondWithError(status: number, code: string): Interceptor {
  const body = JSON.stringify({ error: { code, message: 'Injected by the test.' } });
  return () => ({ status, contentType: 'application/json', body });
}

/** `upload`, `download`, or the last segment of the path, such as `sync` or `plan`. */
function getRoute(method: string, url: string) {
  if (url.includes('/photos/')) return method === 'PUT' ? 'upload' : 'download';
  return url.split('/').at(-1);
}

/** One device's connection: a loopback proxy in front of the test server that injects faults. */
export async function startTestNetwork(server: TestServer) {
  const requests: Request[] = [];
  const forwardedReplies: Promise<unknown>[] = [];
  const interceptorsByRoute = new Map<string, Interceptor>();

  const proxy = createServer(async (incoming, outgoing) => {
    const { method, url, headers } = incoming;
    const body = await buffer(incoming).catch(() => null);
    if (!body) return;
    const request = { route: getRoute(method, url), url, body };
    requests.push(request);

    async function forwardRequest() {
      const pendingReply = Promise.resolve(server.app.inject({ method, url, headers, body }));
      forwardedReplies.push(pendingReply);
      const reply = await pendingReply;
      const contentType = reply.headers['content-type'];
      return { status: reply.statusCode, contentType, body: reply.rawPayload };
    }
    const interceptor = interceptorsByRoute.get(request.route) ?? interceptorsByRoute.get('*');
    const response = await (interceptor ?? passThroughRequest)(request, forwardRequest);
    if (!response) return void outgoing.destroy();
    outgoing.writeHead(response.status, { 'content-type': response.contentType ?? 'text/html' });
    outgoing.end(response.body);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    requests,
    listRequests: (route: string) => requests.filter((request) => request.route === route),

    /** The route `*` matches every request that has no interceptor of its own. */
    intercept: (route: string, interceptor: Interceptor) =>
      void interceptorsByRoute.set(route, interceptor),
    disconnect: () => void interceptorsByRoute.set('*', dropRequest),
    clearFaults: () => interceptorsByRoute.clear(),

    /** Delays the next response of `route`. `suspension` resolves once the API has produced it. */
    suspendResponse(route: string) {
      let releaseResponse;
      const released = new Promise((resolve) => (releaseResponse = resolve));
      const suspension = new Promise<void>((resolve) => {
        interceptorsByRoute.set(route, async (_request, forwardRequest) => {
          interceptorsByRoute.delete(route);
          const response = await forwardRequest();
          resolve();
          await released;
          return response;
        });
      });
      return { suspension, releaseResponse };
    },

    async stop() {
      proxy.close();
      proxy.closeAllConnections();
      await Promise.all(forwardedReplies);
    },
  };
}
