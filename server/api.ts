import helmet from '@fastify/helmet';

import { accountRoutes } from './accounts/accountRoutes';
import { requireAuthentication } from './accounts/authentication';
import { codeRoutes } from './accounts/codeRoutes';
import { tokenRoutes } from './accounts/tokenRoutes';
import { purchaseRoutes } from './billing/purchaseRoutes';
import type { RoutePlugin } from './context';
import { healthRoutes } from './http/healthRoutes';
import { startMaintenance } from './maintenance';
import { associationRoutes } from './passkeys/associationRoutes';
import { passkeyRoutes, passkeySignInRoutes } from './passkeys/passkeyRoutes';
import { photoRoutes } from './photos/photoRoutes';
import { planningRoutes } from './planning/planningRoutes';
import { syncRoutes } from './sync/syncRoutes';

const PUBLIC_ROUTES = [healthRoutes, associationRoutes, codeRoutes, passkeySignInRoutes];
const AUTHENTICATED_ROUTES = [
  tokenRoutes,
  accountRoutes,
  passkeyRoutes,
  purchaseRoutes,
  syncRoutes,
  photoRoutes,
  planningRoutes,
];

export const api: RoutePlugin = async (app, context) => {
  const stopMaintenance = startMaintenance(context);
  app.addHook('onClose', async () => {
    await stopMaintenance();
    await context.db.$client.end();
  });

  await app.register(helmet);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'private, no-store');
  });

  for (const routes of PUBLIC_ROUTES) app.register(routes, context);
  app.register(async (scope) => {
    requireAuthentication(scope, context.db);
    for (const routes of AUTHENTICATED_ROUTES) scope.register(routes, context);
  });
};
