import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { buildAccount } from '@/server/accounts/users';
import { setEntitlement } from '@/server/billing/entitlements';
import type { ServerContext } from '@/server/context';
import { ApiError } from '@/server/http/apiError';
import { entitlementSchema } from '@/types/account';

import { createDevEntitlement } from './devPurchaseVerifier';
import { signInWithoutCode } from './devSignIn';
import type { Inbox } from './inbox';
import { samplePlanner } from './samplePlanner';

const statusSchema = entitlementSchema.shape.status;
const entitlementBody = z.object({ email: z.string(), status: statusSchema });
const signInBody = z.object({ email: z.string(), entitlement: statusSchema.optional() });

type DevRouteOptions = { context: ServerContext; inbox: Inbox };

export const devRoutes: FastifyPluginAsyncZod<DevRouteOptions> = async (app, options) => {
  const { db, planner } = options.context;

  app.get('/dev/status', async () => ({ planner: planner === samplePlanner ? 'sample' : 'model' }));

  app.get('/dev/inbox', async () => ({ messages: options.inbox.messages }));

  app.put('/dev/entitlement', { schema: { body: entitlementBody } }, async ({ body }) => {
    const user = await setEntitlement(db, { email: body.email }, createDevEntitlement(body.status));
    if (!user) throw new ApiError('not_found', 'No account has this email address.');
    return buildAccount(user);
  });

  app.post('/dev/sign-in', { schema: { body: signInBody } }, ({ body }) =>
    signInWithoutCode(db, body.email, body.entitlement),
  );
};
