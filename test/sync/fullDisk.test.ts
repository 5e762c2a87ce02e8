import { test } from 'node:test';

import { expect } from 'expect';

import { SAMPLE_PHOTO } from '@/test/support/memoryPhotoFiles';

import { setUpTestEnvironment } from './support/testEnvironment';

const { startDevice, startDevicePair } = setUpTestEnvironment();

async function tickOnFullDisk() {
  const device = await startDevice();
  const session = await device.createPlannedSession();
  device.network.disconnect();
  device.disk.failingMethods = ['setItem'];
  device.actions.setStepDone(session.id, session.steps[0].id, true);
  await device.waitForWrites();
  return { device, session };
}

test('a tick that cannot be written stays on screen and sets hasStorageError', async () => {
  const { device } = await tickOnFullDisk();

  expect(device.state).toMatchObject({ fuzz: 5, hasStorageError: true });
});

test('a failed write damages nothing stored', async () => {
  const { device, session } = await tickOnFullDisk();

  await device.restart();

  expect(await device.loadSession(session.id)).toEqual(session);
});

test('a failed write is retried until there is space', async () => {
  const { device } = await tickOnFullDisk();

  device.disk.failingMethods = [];
  await device.fireTimers();

  expect(device.state.hasStorageError).toBe(false);
  await device.restart();
  expect(device.state.fuzz).toBe(5);
});

test('a tick that cannot be written still reaches the server', async () => {
  const { device } = await tickOnFullDisk();

  device.network.clearFaults();
  await device.actions.syncNow();

  expect(device.state.account.fuzz).toBe(5);
});

test('the cursor is not stored ahead of a pulled session that did not fit', async (context) => {
  const { first, second, sessionId } = await startDevicePair();
  first.actions.setTags(sessionId, ['Desk']);
  await first.actions.syncNow();
  const { keyValueStorage } = second.disk;
  context.mock.method(keyValueStorage, 'setItem', async (key, text) => {
    if (key.endsWith(sessionId)) throw new Error('setItem: no space left on device');
    keyValueStorage.items.set(key, text);
  });
  await second.actions.syncNow();

  await second.restart();
  await second.actions.syncNow();

  expect(second.state.recentTags).toEqual(['Desk']);
});

for (const method of ['importPhoto', 'setItem']) {
  test(`createSession rejects and leaves nothing if ${method} fails`, async () => {
    const device = await startDevice();
    device.disk.failingMethods = [method];

    await expect(device.createSession()).rejects.toThrow('no space left');

    expect([device.state.allSessions, device.listPhotoIds()]).toEqual([[], []]);
  });

  test(`savePhoto rejects and keeps the previous photo if ${method} fails`, async () => {
    const device = await startDevice();
    const { id, beforePhoto } = await device.createPlannedSession();
    device.disk.failingMethods = [method];

    await expect(device.actions.savePhoto(id, 'before', SAMPLE_PHOTO)).rejects.toThrow();

    expect(device.getSession(id).beforePhoto).toBe(beforePhoto);
    expect(device.listPhotoIds()).toEqual([beforePhoto.photoId]);
  });
}

test('deleting a session frees its photos even on a full disk', async () => {
  const { device, session } = await tickOnFullDisk();

  await device.actions.deleteSession(session.id);

  expect(device.listPhotoIds()).toEqual([]);
});
