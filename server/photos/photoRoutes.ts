import { z } from 'zod';

import type { RoutePlugin } from '@/server/context';
import { ApiError } from '@/server/http/apiError';

import { readPhoto } from './readPhoto';
import { uploadPhoto } from './uploadPhoto';

export const MAX_UPLOAD_BYTES = 8 * 1024 * 1024;
const CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const PHOTO_PATH = '/v1/sessions/:sessionId/photos/:photoId';

const params = z.object({ sessionId: z.uuid(), photoId: z.uuid() });
const querystring = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
const body = z.instanceof(Buffer);

export const photoRoutes: RoutePlugin = async (app, context) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    CONTENT_TYPES,
    { parseAs: 'buffer', bodyLimit: MAX_UPLOAD_BYTES },
    (_request, upload, done) => done(null, upload),
  );
  app.addContentTypeParser('*', async () => {
    throw new ApiError('unsupported_image', `Content-Type must be ${CONTENT_TYPES.join(' or ')}.`);
  });

  app.put(PHOTO_PATH, { schema: { params, body } }, async (request, reply) => {
    const photoKey = { ...request.params, userId: request.identity.userId };
    await uploadPhoto(context, photoKey, request.body);
    return reply.status(204).send();
  });

  app.get(PHOTO_PATH, { schema: { params, querystring } }, async (request, reply) => {
    const photoKey = { ...request.params, userId: request.identity.userId };
    const jpeg = await readPhoto(context, photoKey, request.query.size);
    if (!jpeg) throw new ApiError('not_found', 'No photo is stored for sessionId and photoId.');
    return reply.type('image/jpeg').send(jpeg);
  });
};
