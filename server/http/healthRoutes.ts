import type { RoutePlugin } from '@/server/context';

import { ApiError } from './apiError';

export const healthRoutes: RoutePlugin = async (app, { db }) => {
  app.get('/health', async () => {
    await db.execute('SELECT 1').catch((cause: unknown) => {
      throw new ApiError('service_unavailable', 'PostgreSQL is unreachable.', { cause });
    });
    return { status: 'ok' };
  });
};
