import { randomUUID } from 'node:crypto';

import { expect } from 'expect';

import { createSession } from '@/rules/edits/sessionEdits';
import { applyDrafts, listNewerKeys, mergeRecords } from '@/rules/merge';
import { syncResponseSchema } from '@/types/api/sync';

import { createHttpClient } from './httpClient';
import { createJpeg } from './images';

export const SPLIT_REQUEST = {
  stepId: 'step-1',
  attempt: 0,
  step: { text: 'Wash four plates', zone: 'Sink', effort: 'medium', minutes: 8 },
  ancestorSteps: [],
};

export function createPhoto() {
  return { photoId: randomUUID(), width: 64, height: 48, cameraZoom: 0 };
}

/** The session has three quick steps, `starter-0` to `starter-2`. */
export function createSessionDrafts(photo = createPhoto(), tags = ['kitchen']) {
  return createSession({ photo, tags, overwhelmLevel: 1 }, Date.now());
}

export function createTickDraft(stepId = 'starter-0', overrides = {}) {
  return { type: 'tick', stepId, effort: 'quick', reversed: false, createdAt: 1, ...overrides };
}

export function getPhotoPath({ sessionId, photoId }) {
  return `/v1/sessions/${sessionId}/photos/${photoId}`;
}

/** A minimal sync client with no retries and no persistence. */
export function createTestDevice(serverUrl: string, { token, account }) {
  const device = {
    deviceId: randomUUID(),
    token,
    account,
    cursor: 0,
    recordsBySessionId: {},
    sendRequest: createHttpClient(serverUrl, token),

    async syncChanges(overrides = {}) {
      const { deviceId, cursor } = device;
      const request = { deviceId, epoch: account.epoch, cursor, sessions: [], settings: [] };
      const { status, body } = await device.sendRequest('POST', '/v1/sync', {
        ...request,
        ...overrides,
      });
      expect(status).toBe(200);
      const response = syncResponseSchema.parse(body);
      if (response.status !== 'ok') return response;

      device.cursor = response.cursor;
      for (const { id, records } of response.sessions) {
        device.recordsBySessionId[id] = mergeRecords(device.recordsBySessionId[id] ?? {}, records);
      }
      return response;
    },

    pushRecords(sessionId, records) {
      return device.syncChanges({ sessions: [{ id: sessionId, records }] });
    },

    /** Applies `drafts` locally, and returns the dirty records by key. */
    editSession(sessionId, drafts) {
      const previous = device.recordsBySessionId[sessionId] ?? {};
      const records = applyDrafts(previous, drafts, { now: Date.now(), deviceId: device.deviceId });
      device.recordsBySessionId[sessionId] = records;
      return Object.fromEntries(listNewerKeys(records, previous).map((key) => [key, records[key]]));
    },

    pushDrafts(sessionId, drafts) {
      return device.pushRecords(sessionId, device.editSession(sessionId, drafts));
    },

    async createSession(tags?: string[]) {
      const sessionId = randomUUID();
      const photo = createPhoto();
      await device.pushDrafts(sessionId, createSessionDrafts(photo, tags));
      return { sessionId, photoId: photo.photoId };
    },

    async uploadPhoto(session, image?: Buffer, contentType = 'image/jpeg') {
      const body = image ?? (await createJpeg());
      return device.sendRequest('PUT', getPhotoPath(session), body, {
        'content-type': contentType,
      });
    },

    downloadPhoto(session, size = 'full') {
      return device.sendRequest('GET', `${getPhotoPath(session)}?size=${size}`);
    },

    async createSessionWithPhoto(tags?: string[]) {
      const session = await device.createSession(tags);
      expect((await device.uploadPhoto(session)).status).toBe(204);
      return session;
    },

    requestPlan({ sessionId, photoId }, overrides = {}) {
      const body = { photoId, level: 1, existingSteps: [], ...overrides };
      return device.sendRequest('POST', `/v1/sessions/${sessionId}/plan`, body);
    },

    requestSplit({ sessionId }, overrides = {}) {
      const body = { ...SPLIT_REQUEST, ...overrides };
      return device.sendRequest('POST', `/v1/sessions/${sessionId}/split`, body);
    },
  };
  return device;
}

/** Signs in a new device. Without `email`, the account is new too. */
export async function signInDevice(server, email?: string, entitlement?: string) {
  return createTestDevice(server.url, await server.signIn(email, entitlement));
}
