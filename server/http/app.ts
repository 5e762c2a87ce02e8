import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { MAX_CREDENTIAL_ID_LENGTH } from '@/server/passkeys/credentialId';

import { ApiError } from './apiError';
import { handleError } from './errorHandler';
import { serializeError, serializeRequest } from './logSerializers';

// The time allowed for receiving a request, sized for a photo on a weak connection.
const REQUEST_TIMEOUT_MS = 120_000;

type AppOptions = {
  logLevel: string;
  /** Defaults to standard output. */
  logStream?: { write(line: string): void };
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string[];
};

/** `close()` would otherwise wait for the keep-alive timeout of each connection that was busy. */
function disableKeepAliveOnClose(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}

/** A Fastify instance with logging, validation and error handling, and no routes. */
export function createApp({ logLevel, logStream, trustedProxies }: AppOptions): FastifyInstance {
  const app = Fastify({
    logger: {
      level: logLevel,
      stream: logStream,
      serializers: { req: serializeRequest, err: serializeError },
    },
    trustProxy: trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    routerOptions: { maxParamLength: MAX_CREDENTIAL_ID_LENGTH },
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async () => {
    throw new ApiError('not_found', 'No route matches the method and path.');
  });
  disableKeepAliveOnClose(app);
  return app;
}
