import type { RoutePlugin } from '@/server/context';
import { syncRequestSchema } from '@/types/api/sync';

import { syncDevice } from './syncDevice';

export const MAX_SYNC_BODY_BYTES = 8 * 1024 * 1024;

// PostgreSQL returns UUIDs in lower case, and an upsert cannot write one row twice.
const body = syncRequestSchema
  .refine(
    ({ sessions }) => sessions.every(({ id }) => id === id.toLowerCase()),
    'sessions[].id must be lower case',
  )
  .refine(
    ({ sessions }) => new Set(sessions.map(({ id }) => id)).size === sessions.length,
    'sessions[].id must be unique',
  );

export const syncRoutes: RoutePlugin = async (app, context) => {
  app.post('/v1/sync', { schema: { body }, bodyLimit: MAX_SYNC_BODY_BYTES }, (request) =>
    syncDevice(context, request.identity.userId, request.body),
  );
};
