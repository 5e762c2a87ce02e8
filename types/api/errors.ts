import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  expired_code: 400,
  invalid_passkey: 400,
  invalid_receipt: 400,
  invalid_token: 401,
  subscription_required: 402,
  not_found: 404,
  photo_not_uploaded: 409,
  payload_too_large: 413,
  unsupported_image: 415,
  rate_limited: 429,
  internal_error: 500,
  planner_failed: 502,
  service_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** The body of every error response. A response without it did not come from the API. */
export const apiErrorSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ApiErrorCode[]),
    message: z.string(),
  }),
});
