// Logs are built from an allowlist, because library errors embed query parameters and recipients.
import type { FastifyRequest } from 'fastify';

import { PlannerError } from '@/server/planner/planner';

import { ApiError } from './apiError';

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: string;
  cause?: SerializedError;
};

function getStackFrames({ stack = '', message }: Error): string {
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => line.startsWith('    at ')).join('\n');
}

export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '[redacted]', stack: '' };
  const hasSafeMessage = error instanceof ApiError || error instanceof PlannerError;
  return {
    type: error.name,
    message: hasSafeMessage ? error.message : '[redacted]',
    code: 'code' in error ? String(error.code) : undefined,
    stack: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route pattern instead of the URL, and no IP address or header. */
export function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}
