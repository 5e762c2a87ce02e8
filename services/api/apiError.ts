import type { ApiErrorCode } from '@/types/api/errors';

export class ApiError extends Error {
  /** `unreachable` is a timeout, a network failure, or a response that the API did not send. */
  readonly code: ApiErrorCode | 'unreachable';

  constructor(code: ApiError['code']) {
    super(`API request failed with code "${code}"`);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiError['code'][]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
