import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { HTTP_STATUS_BY_ERROR_CODE } from '@/types/api/errors';

import { ApiError, RateLimitError } from './apiError';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (statusCode < 500) return new ApiError('invalid_request', error.message);
  return new ApiError('internal_error', 'Internal server error.');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = convertToApiError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500) request.log.error({ err: error }, code);
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  reply.status(status).send({ error: { code, message } });
}
