import { isValidEmail, normalizeCode, normalizeEmail } from '@/rules/signIn';
import type { RoutePlugin } from '@/server/context';
import { ApiError } from '@/server/http/apiError';
import { codeRequestSchema, codeVerificationSchema } from '@/types/api/auth';

import { consumeSignInCode, sendSignInCode } from './signInCodes';
import { signInUser } from './tokens';
import { findOrCreateUser } from './users';

export const codeRoutes: RoutePlugin = async (app, context) => {
  const { db, rateLimiter } = context;

  app.post('/v1/auth/codes', { schema: { body: codeRequestSchema } }, async ({ body, ip }) => {
    if (!isValidEmail(body.email)) throw new ApiError('invalid_request', 'email is malformed.');
    await rateLimiter.consumeRequest('codesPerIp', ip);
    return { requestId: await sendSignInCode(context, normalizeEmail(body.email)) };
  });

  app.post(
    '/v1/auth/codes/verify',
    { schema: { body: codeVerificationSchema } },
    async ({ body, ip }) => {
      await rateLimiter.consumeRequest('signInAttemptsPerIp', ip);
      const email = await consumeSignInCode(context, body.requestId, normalizeCode(body.code));
      return signInUser(db, await findOrCreateUser(db, email));
    },
  );
};
