import type { ZodType } from 'zod';

import { accountSchema, passkeySchema } from '@/types/account';
import {
  codeResponseSchema,
  passkeyChallengeSchema,
  passkeyListSchema,
  signInResponseSchema,
  tokenResponseSchema,
  type WebAuthnJson,
} from '@/types/api/auth';
import { type PlanRequest, type SplitRequest, splitResponseSchema } from '@/types/api/planner';
import { type SyncRequest, syncResponseSchema } from '@/types/api/sync';
import { planSchema } from '@/types/plan';
import type { PhotoSize } from '@/types/session';

import {
  createJsonParser,
  createTransport,
  parseJpeg,
  parseNoContent,
  type TransportOptions,
} from './transport';

const PHOTO_TIMEOUT_MS = 90_000;
// The server enforces the planner's deadline, which an operator may raise above the default 30 s.
const PLANNER_TIMEOUT_MS = 180_000;

export type ApiClient = ReturnType<typeof createApiClient>;

/** One method per route. Every method rejects only with an `ApiError`. */
export function createApiClient(options: TransportOptions) {
  const sendRequest = createTransport(options);

  function postJson<Result>(url: string, schema: ZodType<Result>, data?: object) {
    return sendRequest({ method: 'POST', url, data }, createJsonParser(schema));
  }

  function postToPlanner<Result>(url: string, schema: ZodType<Result>, data: object) {
    const config = { method: 'POST', url, data, timeout: PLANNER_TIMEOUT_MS };
    return sendRequest(config, createJsonParser(schema));
  }

  return {
    requestCode: (email: string) => postJson('/v1/auth/codes', codeResponseSchema, { email }),
    verifyCode: (requestId: string, code: string) =>
      postJson('/v1/auth/codes/verify', signInResponseSchema, { requestId, code }),
    refreshToken: () => postJson('/v1/auth/refresh', tokenResponseSchema),
    signOut: () => sendRequest({ method: 'POST', url: '/v1/auth/sign-out' }, parseNoContent),

    createPasskeySignInChallenge: () =>
      postJson('/v1/auth/passkeys/options', passkeyChallengeSchema),
    verifyPasskeySignIn: (challengeId: string, credential: WebAuthnJson) =>
      postJson('/v1/auth/passkeys/verify', signInResponseSchema, { challengeId, credential }),
    createPasskeyRegistrationChallenge: () =>
      postJson('/v1/passkeys/options', passkeyChallengeSchema),
    registerPasskey: (challengeId: string, credential: WebAuthnJson) =>
      postJson('/v1/passkeys', passkeySchema, { challengeId, credential }),
    listPasskeys: async () =>
      (await sendRequest({ url: '/v1/passkeys' }, createJsonParser(passkeyListSchema))).passkeys,
    deletePasskey: (passkeyId: string) =>
      sendRequest(
        { method: 'DELETE', url: `/v1/passkeys/${encodeURIComponent(passkeyId)}` },
        parseNoContent,
      ),

    getAccount: () => sendRequest({ url: '/v1/account' }, createJsonParser(accountSchema)),
    deleteAllData: () =>
      sendRequest({ method: 'DELETE', url: '/v1/account/data' }, createJsonParser(accountSchema)),
    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/v1/account' }, parseNoContent),
    submitPurchase: (receipt: string) => postJson('/v1/purchases', accountSchema, { receipt }),

    syncRecords: (request: SyncRequest) => postJson('/v1/sync', syncResponseSchema, request),

    uploadPhoto: (sessionId: string, photoId: string, bytes: Uint8Array) =>
      sendRequest(
        {
          method: 'PUT',
          url: `/v1/sessions/${sessionId}/photos/${photoId}`,
          headers: { 'Content-Type': 'image/jpeg' },
          // axios sends a view's whole backing buffer, so the bytes are copied to one of their own.
          data: new Uint8Array(bytes).buffer,
          timeout: PHOTO_TIMEOUT_MS,
        },
        parseNoContent,
      ),
    downloadPhoto: (sessionId: string, photoId: string, size: PhotoSize) =>
      sendRequest(
        {
          url: `/v1/sessions/${sessionId}/photos/${photoId}`,
          params: { size },
          responseType: 'arraybuffer',
          timeout: PHOTO_TIMEOUT_MS,
        },
        parseJpeg,
      ),

    requestPlan: (sessionId: string, request: PlanRequest) =>
      postToPlanner(`/v1/sessions/${sessionId}/plan`, planSchema, request),
    requestSplit: async (sessionId: string, request: SplitRequest) =>
      (await postToPlanner(`/v1/sessions/${sessionId}/split`, splitResponseSchema, request)).steps,
  };
}
