import type { RoutePlugin } from '@/server/context';

import { issueToken, revokeTokenFamily } from './tokens';

export const tokenRoutes: RoutePlugin = async (app, { db, rateLimiter }) => {
  app.post('/v1/auth/refresh', async ({ identity }) => {
    await rateLimiter.consumeRequest('accountWritesPerUser', identity.userId);
    return { token: await issueToken(db, identity.userId, identity.familyId) };
  });

  app.post('/v1/auth/sign-out', async ({ identity }, reply) => {
    await revokeTokenFamily(db, identity.familyId);
    return reply.status(204).send();
  });
};
