import type { FastifyInstance } from 'fastify';

import type { Database } from '@/server/db/database';
import { ApiError } from '@/server/http/apiError';

import { verifyToken, type TokenIdentity } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only in a scope that called `requireAuthentication`. */
    identity: TokenIdentity;
  }
}

/** Rejects every request to `scope` that lacks a valid token, before its body is read. */
export function requireAuthentication(scope: FastifyInstance, db: Database): void {
  scope.decorateRequest('identity');
  scope.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token)
      throw new ApiError('invalid_token', 'The Authorization header has no bearer token.');
    request.identity = await verifyToken(db, token);
  });
}
