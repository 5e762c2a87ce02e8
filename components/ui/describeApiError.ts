import { ApiError } from '@/services/api/apiError';

const FALLBACK_MESSAGE = 'That didn’t work just now. Please try again in a moment.';

const MESSAGES_BY_CODE: Partial<Record<ApiError['code'], string>> = {
  unreachable: 'I can’t reach Smidge right now. Check your connection and try again.',
  invalid_code: 'That code doesn’t match. Have another look at the newest email.',
  expired_code: 'That code has run out. Send a new one and use that.',
  rate_limited: 'That’s a lot of tries in a short time. Please try again in an hour.',
  invalid_passkey: 'That passkey didn’t work. An email code always will.',
  invalid_receipt: 'The store’s receipt couldn’t be confirmed. Try Restore in a moment.',
};

export function describeApiError(error: unknown, fallback = FALLBACK_MESSAGE): string {
  return (error instanceof ApiError && MESSAGES_BY_CODE[error.code]) || fallback;
}
