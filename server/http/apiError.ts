import type { ApiErrorCode } from '@/types/api/errors';

/** The message is sent to the client, so it never contains user content. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class RateLimitError extends ApiError {
  constructor(
    limitName: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', `Rate limit ${limitName} exceeded. Retry in ${retryAfterSeconds} s.`);
  }
}
