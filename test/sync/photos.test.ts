import { test } from 'node:test';

import { expect } from 'expect';

import { SAMPLE_PHOTO } from '@/test/support/memoryPhotoFiles';
import { waitUntil } from '@/test/support/waitUntil';

import { syncDevices } from './support/testDevice';
import { setUpTestEnvironment } from './support/testEnvironment';
import { respondWithError } from './support/testNetwork';

const { getServer, startDevice, startDevicePair, startSignedOutDevice } = setUpTestEnvironment();

/** `second` is signed in to an account with one session, and has not synced. */
async function startSecondDevice() {
  const first = await startDevice();
  const { id, beforePhoto } = await first.createPlannedSession();
  const second = await startSignedOutDevice();
  await second.signIn(first.state.account.email);
  const resolveThumbnail = () =>
    second.actions.resolvePhotoUri(id, beforePhoto.photoId, 'thumbnail');
  return { first, second, sessionId: id, photoId: beforePhoto.photoId, resolveThumbnail };
}

test('a second device downloads the thumbnails, newest first, and then the full photos', async () => {
  const { first, second, photoId: olderId } = await startSecondDevice();
  const newerId = (await first.createPlannedSession()).beforePhoto.photoId;

  await second.actions.syncNow();
  await waitUntil(() => second.state.photoDownloadCount === 4);

  expect(second.network.listRequests('download').map(({ url }) => url.split('/').at(-1))).toEqual([
    `${newerId}?size=thumbnail`,
    `${olderId}?size=thumbnail`,
    `${newerId}?size=full`,
    `${olderId}?size=full`,
  ]);
});

test('a downloaded photo is available offline after a restart', async () => {
  const { second, photoId, resolveThumbnail } = await startSecondDevice();
  await second.actions.syncNow();
  await waitUntil(() => second.state.photoDownloadCount === 2);

  second.network.disconnect();
  await second.restart();

  expect(await resolveThumbnail()).toContain(photoId);
});

test('downloads that a kill interrupted continue at launch', async () => {
  const { second, photoId } = await startSecondDevice();
  const { suspension } = second.network.suspendResponse('download');
  await Promise.all([second.actions.syncNow(), suspension]);

  await second.restart();
  await second.fireTimers();

  expect(second.listPhotoIds()).toEqual([photoId]);
});

test('a photo that the server fails to send blocks no other download', async () => {
  const { first, second, photoId } = await startSecondDevice();
  await first.createPlannedSession();
  const failRequest = respondWithError(500, 'internal_error');
  second.network.intercept('download', (request, forwardRequest) =>
    request.url.includes(photoId) ? forwardRequest() : failRequest(request, forwardRequest),
  );

  await second.actions.syncNow();
  await waitUntil(() => second.state.photoDownloadCount === 2);

  expect(second.listPhotoIds()).toEqual([photoId]);
});

test('a login page is never stored as a photo', async () => {
  const { second, resolveThumbnail } = await startSecondDevice();
  second.network.intercept('download', () => ({ status: 200, body: '<h1>Hotel Wi-Fi</h1>' }));
  await second.actions.syncNow();

  expect(await resolveThumbnail()).toBeNull();
});

test('deleting a session during its download leaves no file', async () => {
  const { second, sessionId, resolveThumbnail } = await startSecondDevice();
  const { suspension, releaseResponse } = second.network.suspendResponse('download');
  await Promise.all([second.actions.syncNow(), suspension]);

  await second.actions.deleteSession(sessionId);
  releaseResponse();
  await resolveThumbnail();

  expect(second.listPhotoIds()).toEqual([]);
});

test('deleting a session during its upload leaves no photo on the server', async () => {
  const device = await startDevice();
  const { suspension, releaseResponse } = device.network.suspendResponse('upload');
  const [sessionId] = await Promise.all([device.createSession(), suspension]);

  await device.actions.deleteSession(sessionId);
  releaseResponse();
  await device.actions.syncNow();

  expect(await getServer().listObjectKeys(device.state.account.id)).toEqual([]);
});

async function deleteSessionOffline() {
  const device = await startDevice();
  const { id, steps } = await device.createPlannedSession(1, ['Bedroom']);
  device.network.disconnect();
  await device.actions.deleteSession(id);
  return { device, steps };
}

test('deleting a session offline removes its photo files', async () => {
  const { device } = await deleteSessionOffline();

  expect(device.listPhotoIds()).toEqual([]);
});

test('deleting a session offline removes its text from storage', async () => {
  const { device, steps } = await deleteSessionOffline();

  const storedText = [...device.disk.keyValueStorage.items.values()].join();
  expect(storedText).not.toContain('Bedroom');
  expect(storedText).not.toContain(steps[0].text);
});

test('a retake removes the previous photo from the server and every device', async () => {
  const { first, second, sessionId } = await startDevicePair();
  await first.actions.savePhoto(sessionId, 'after', SAMPLE_PHOTO);
  const previousId = first.getSession(sessionId).afterPhoto.photoId;
  await syncDevices(first, second);
  await waitUntil(() => second.listPhotoIds().includes(previousId));

  await first.actions.savePhoto(sessionId, 'after', SAMPLE_PHOTO);
  await syncDevices(first, second);

  expect([...first.listPhotoIds(), ...second.listPhotoIds()]).not.toContain(previousId);
  expect(await getServer().listObjectKeys(first.state.account.id)).toHaveLength(4);
});

test('a photo saved to a deleted session leaves no file', async () => {
  const device = await startDevice();
  const { id } = await device.createPlannedSession();
  await device.actions.deleteSession(id);

  await device.actions.savePhoto(id, 'after', SAMPLE_PHOTO);

  expect(device.listPhotoIds()).toEqual([]);
});
