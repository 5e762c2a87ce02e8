import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/services/api/apiClient';
import { createEmptySession } from '@/storage/localSession';
import { createSessionRepository } from '@/storage/sessionRepository';
import { SAMPLE_PHOTO } from '@/test/support/memoryPhotoFiles';
import { createPlannedRecords, PHOTO } from '@/test/support/sessionRecords';
import type { SignInResponse } from '@/types/api/auth';
import { MAX_SESSIONS_PER_SYNC } from '@/types/limits';

import type { TestDevice } from './testDevice';

function createSampleSessions(sessionCount: number) {
  const records = createPlannedRecords(3);
  return Array.from({ length: sessionCount }, () => ({ id: randomUUID(), records }));
}

/** Pushes eight-step sessions as another device would. Their photos are not uploaded. */
export async function seedServer(apiUrl: string, { token }: SignInResponse, sessionCount: number) {
  const api = createApiClient({ apiUrl, getBearerToken: () => token });
  const remainingSessions = createSampleSessions(sessionCount);
  while (remainingSessions.length > 0) {
    const sessions = remainingSessions.splice(0, MAX_SESSIONS_PER_SYNC);
    await api.syncRecords({ deviceId: 'seed', epoch: 0, cursor: 0, sessions, settings: [] });
  }
}

/** Stores eight-step sessions as if they were synced, and restarts the app. */
export async function seedDevice(device: TestDevice, sessionCount: number) {
  const { disk, state } = device;
  const repository = createSessionRepository(disk.keyValueStorage, state.account, async () => {});
  await repository.loadIndex();
  await repository.writeSessions(
    createSampleSessions(sessionCount).map(({ id, records }) => ({
      ...createEmptySession(id),
      records,
      uploadedPhotoIds: [PHOTO.photoId],
    })),
  );
  await repository.compactIndex();
  await disk.photoFiles.importPhoto(state.account.id, PHOTO.photoId, SAMPLE_PHOTO);
  await device.restart();
  await device.actions.syncNow();
}

/** The bytes that one tick in a new session writes and sends, up to the end of its sync. */
export async function measureTick(device: TestDevice) {
  const { id, steps } = await device.createPlannedSession(3);
  device.disk.calls.length = 0;
  device.network.requests.length = 0;

  device.actions.setStepDone(id, steps[0].id, true);
  await device.actions.syncNow();

  const writes = device.disk.calls.filter(({ method }) => method === 'setItem');
  return {
    writeCount: writes.length,
    writtenBytes: Buffer.byteLength(writes.map(({ parameters }) => parameters[1]).join('')),
    sentBytes: Buffer.concat(device.network.requests.map(({ body }) => body)).length,
  };
}
