import type { RoutePlugin } from '@/server/context';

import { deleteAccount, deleteAllData } from './deletion';
import { buildAccount, getUser } from './users';

export const accountRoutes: RoutePlugin = async (app, context) => {
  app.get('/v1/account', async ({ identity }) => {
    return buildAccount(await getUser(context.db, identity.userId));
  });

  app.delete('/v1/account/data', async ({ identity }) => {
    return buildAccount(await deleteAllData(context, identity.userId));
  });

  app.delete('/v1/account', async ({ identity }, reply) => {
    await deleteAccount(context, identity.userId);
    return reply.status(204).send();
  });
};
