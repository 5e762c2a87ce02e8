import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import type { TestServer } from '@/test/server/support/testServer';

type Request = { route: string; url: string; body: Buffer };
type Response = { status: number; contentType?: string; body: string | Buffer };

/** `forward` sends the request to the API. Returning null drops the connection. */
type Interceptor = (
  request: Request,
  forward: () => Promise<Response>,
) => Promise<Response | null> | Response | null;

export const forwardRequest: Interceptor = (_request, forward) => forward();
export const dropRequest: Interceptor = () => null;
export const dropResponse: Interceptor = (_request, forward) => forward().then(() => null);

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

    async function forward() {
      const pendingReply = Promise.resolve(server.app.inject({ method, url, headers, body }));
      forwardedReplies.push(pendingReply);
      const reply = await pendingReply;
      const contentType = reply.headers['content-type'];
      return { status: reply.statusCode, contentType, body: reply.rawPayload };
    }
    const interceptor = interceptorsByRoute.get(request.route) ?? interceptorsByRoute.get('*');
    const response = await (interceptor ?? forwardRequest)(request, forward);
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

    /** Delays the next response of `route`. `held` resolves once the API has produced it. */
    holdResponse(route: string) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      const held = new Promise<void>((resolve) => {
        interceptorsByRoute.set(route, async (_request, forward) => {
          interceptorsByRoute.delete(route);
          const response = await forward();
          resolve();
          await released;
          return response;
        });
      });
      return { held, release };
    },

    async stop() {
      proxy.close();
      proxy.closeAllConnections();
      await Promise.all(forwardedReplies);
    },
  };
}
