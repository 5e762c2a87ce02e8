import type { RoutePlugin } from '@/server/context';
import { syncRequestSchema } from '@/types/api/sync';

import { syncDevice } from './syncDevice';

const MAX_SYNC_BODY_BYTES = 8 * 1024 * 1024;

export const syncRoutes: RoutePlugin = async (app, context) => {
  app.post(
    '/v1/sync',
    { schema: { body: syncRequestSchema }, bodyLimit: MAX_SYNC_BODY_BYTES },
    (request) => syncDevice(context, request.identity.userId, request.body),
  );
};
