import { buildAccount, requireUser } from '@/server/accounts/users';
import type { RoutePlugin } from '@/server/context';
import { ApiError } from '@/server/http/apiError';
import { purchaseRequestSchema } from '@/types/api/billing';

import { setEntitlement } from './entitlements';

export const purchaseRoutes: RoutePlugin = async (app, { db, purchaseVerifier, rateLimiter }) => {
  app.post('/v1/purchases', { schema: { body: purchaseRequestSchema } }, async (request) => {
    if (!purchaseVerifier) {
      throw new ApiError('service_unavailable', 'No purchase verifier is configured.');
    }
    const { userId } = request.identity;
    await rateLimiter.consumeRequest('accountWritesPerUser', userId);

    const entitlement = await purchaseVerifier
      .verifyReceipt(request.body.receipt, userId)
      .catch((cause: unknown) => {
        throw new ApiError('service_unavailable', 'The purchase verifier failed.', { cause });
      });
    if (!entitlement) throw new ApiError('invalid_receipt', 'The store rejected receipt.');
    return buildAccount(requireUser(await setEntitlement(db, { userId }, entitlement)));
  });
};
