import { z } from 'zod';

import { signInUser } from '@/server/accounts/tokens';
import { getUser } from '@/server/accounts/users';
import type { RoutePlugin } from '@/server/context';
import { passkeyVerificationSchema } from '@/types/api/auth';

import { finishAssertion, startAssertion } from './assertion';
import { credentialIdSchema } from './credentialId';
import { deletePasskey, listPasskeys } from './passkeyRows';
import { finishRegistration, startRegistration } from './registration';

const verificationOptions = { schema: { body: passkeyVerificationSchema } };
const deletionOptions = { schema: { params: z.object({ passkeyId: credentialIdSchema }) } };

export const passkeySignInRoutes: RoutePlugin = async (app, context) => {
  app.addHook('onRequest', ({ ip }) =>
    context.rateLimiter.consumeRequest('signInAttemptsPerIp', ip),
  );

  app.post('/v1/auth/passkeys/options', () => startAssertion(context));

  app.post('/v1/auth/passkeys/verify', verificationOptions, async ({ body }) => {
    const userId = await finishAssertion(context, body);
    return signInUser(context.db, await getUser(context.db, userId));
  });
};

export const passkeyRoutes: RoutePlugin = async (app, context) => {
  app.post('/v1/passkeys/options', async ({ identity }) => {
    await context.rateLimiter.consumeRequest('accountWritesPerUser', identity.userId);
    return startRegistration(context, identity.userId);
  });

  app.post('/v1/passkeys', verificationOptions, ({ identity, body }) =>
    finishRegistration(context, identity.userId, body),
  );

  app.get('/v1/passkeys', async ({ identity }) => {
    return { passkeys: await listPasskeys(context.db, identity.userId) };
  });

  app.delete('/v1/passkeys/:passkeyId', deletionOptions, async ({ identity, params }, reply) => {
    await deletePasskey(context.db, identity.userId, params.passkeyId);
    return reply.status(204).send();
  });
};
