import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

import { apiErrorSchema } from '@/types/api/errors';

import { ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 20_000;

export type TransportOptions = {
  apiUrl: string;
  getBearerToken?(): string | null;
  /** Called with the token that the API answered with `invalid_token`. */
  onTokenRefused?(token: string): void;
  /** Called after each request, with whether the API itself answered. */
  onReachability?(isReachable: boolean): void;
  /** Aborts the pending requests and every later one. */
  signal?: AbortSignal;
};

/** Returns the result of a 2xx response, and throws if the response is not the route's. */
type ResponseParser<Result> = (response: AxiosResponse) => Result;

export function createJsonParser<Result>(schema: ZodType<Result>): ResponseParser<Result> {
  return (response) => schema.parse(response.data);
}

export function parseNoContent({ status }: AxiosResponse): void {
  if (status !== 204) throw new Error(`Expected status 204, received ${status}`);
}

export function parseJpeg({ headers, data }: AxiosResponse<ArrayBuffer>): Uint8Array {
  const contentType = headers['content-type'];
  if (contentType !== 'image/jpeg') throw new Error(`Expected image/jpeg, received ${contentType}`);
  return new Uint8Array(data);
}

function parseApiError({ config, data }: AxiosResponse): ApiError {
  const isBinary = config.responseType === 'arraybuffer';
  const body: unknown = isBinary ? JSON.parse(new TextDecoder().decode(data)) : data;
  return new ApiError(apiErrorSchema.parse(body).error.code);
}

/** The returned function rejects only with an `ApiError`. */
export function createTransport(options: TransportOptions) {
  const { apiUrl, getBearerToken, onTokenRefused, onReachability, signal } = options;

  return async function sendRequest<Result>(
    config: AxiosRequestConfig,
    parseResponse: ResponseParser<Result>,
  ): Promise<Result> {
    const token = getBearerToken?.();
    try {
      const response = await axios.request({
        baseURL: apiUrl,
        timeout: DEFAULT_TIMEOUT_MS,
        validateStatus: null,
        signal,
        ...config,
        headers: {
          // `false` omits the header, which axios would otherwise add to a POST with no body.
          'Content-Type': config.data ? 'application/json' : false,
          Authorization: token ? `Bearer ${token}` : false,
          ...config.headers,
        },
      });
      if (response.status >= 300) throw parseApiError(response);
      const result = parseResponse(response);
      onReachability?.(true);
      return result;
    } catch (cause) {
      const error = cause instanceof ApiError ? cause : new ApiError('unreachable');
      if (!signal?.aborted) onReachability?.(error.code !== 'unreachable');
      if (token && error.code === 'invalid_token') onTokenRefused?.(token);
      throw error;
    }
  };
}
