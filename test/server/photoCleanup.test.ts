import { after, before, beforeEach, test } from 'node:test';

import { expect } from 'expect';

import { deleteSession, setPhoto } from '@/rules/edits/sessionEdits';
import { runMaintenance } from '@/server/maintenance';
import { queueCleanups } from '@/server/photos/photoCleanup';

import { createLatch } from './support/concurrency';
import { expectApiError } from './support/httpClient';
import { createPhoto, signInDevice } from './support/testDevice';
import { startTestServer } from './support/testServer';

let server, device, session;
before(async () => (server = await startTestServer()));
after(() => server.stop());
beforeEach(async () => {
  device = await signInDevice(server);
  session = await device.createSession();
});

const listObjectKeys = () => server.listObjectKeys(device.account.id);

/** Suspends an upload after its first object is written. Returns the function that resumes it. */
async function suspendUpload(testContext) {
  const { photoStorage } = server.context;
  const { putObject } = photoStorage;
  const latch = createLatch();
  testContext.mock.method(photoStorage, 'putObject', async (key, jpeg) => {
    await putObject(key, jpeg);
    await latch.waitForRelease();
  });
  const response = device.uploadPhoto(session);
  await latch.waitForWaiters();

  const resumeUpload = () => {
    latch.releaseWaiters();
    return response;
  };
  testContext.after(resumeUpload);
  return resumeUpload;
}

test('deleting a session deletes its objects before the sync responds', async () => {
  await device.uploadPhoto(session);
  expect(await listObjectKeys()).toHaveLength(2);
  await device.pushDrafts(session.sessionId, deleteSession());
  expect(await listObjectKeys()).toEqual([]);
});

test("deleting a session keeps another session's photo", async () => {
  await device.uploadPhoto(session);
  const otherSession = await device.createSessionWithPhoto();
  await device.pushDrafts(session.sessionId, deleteSession());
  expect((await device.downloadPhoto(otherSession)).status).toBe(200);
});

test('a retake deletes only the replaced photo', async () => {
  await device.uploadPhoto(session);
  const beforePhotoKeys = await listObjectKeys();
  const afterPhoto = createPhoto();
  await device.pushDrafts(session.sessionId, setPhoto('after', afterPhoto));
  await device.uploadPhoto({ ...session, photoId: afterPhoto.photoId });
  expect(await listObjectKeys()).toHaveLength(4);

  await device.pushDrafts(session.sessionId, setPhoto('after', createPhoto()));
  expect(await listObjectKeys()).toEqual(beforePhotoKeys);
});

test('a session deleted during its upload leaves no object', async (testContext) => {
  const resumeUpload = await suspendUpload(testContext);
  await device.pushDrafts(session.sessionId, deleteSession());
  expectApiError(await resumeUpload(), 'not_found');
  expect(await listObjectKeys()).toEqual([]);
});

test('an account deleted during an upload leaves no object', async (testContext) => {
  const resumeUpload = await suspendUpload(testContext);
  await device.sendRequest('DELETE', '/v1/account');
  expectApiError(await resumeUpload(), 'invalid_token');
  expect(await listObjectKeys()).toEqual([]);
});

test('maintenance keeps the objects of an upload in progress', async (testContext) => {
  const resumeUpload = await suspendUpload(testContext);
  await runMaintenance(server.context);
  await resumeUpload();
  expect(await listObjectKeys()).toHaveLength(2);
});

test('maintenance deletes the objects of an upload that never commits', async (testContext) => {
  await suspendUpload(testContext);
  expect(await listObjectKeys()).toHaveLength(1);
  await server.queryRows("UPDATE photo_cleanups SET due_at = due_at - interval '15 minutes'");
  await runMaintenance(server.context);
  expect(await listObjectKeys()).toEqual([]);
});

test('maintenance retries a deletion that photo storage failed', async (testContext) => {
  await device.uploadPhoto(session);
  const rejectDeletion = () => Promise.reject(new Error('Storage is unavailable.'));
  testContext.mock.method(server.context.photoStorage, 'deleteObjects', rejectDeletion, {
    times: 1,
  });
  await device.pushDrafts(session.sessionId, deleteSession());
  expect(await listObjectKeys()).toHaveLength(2);

  await runMaintenance(server.context);
  expect(await listObjectKeys()).toEqual([]);
});

test('an object that cannot be deleted blocks no other cleanup', async (testContext) => {
  const { db, photoStorage } = server.context;
  const userId = device.account.id;
  const keyPrefixes = Array.from({ length: 60 }, (_, index) => `${userId}/${index}`);
  await queueCleanups(db, userId, keyPrefixes);
  testContext.mock.method(photoStorage, 'deleteObjects', async (keyPrefix) => {
    if (keyPrefix === keyPrefixes[0]) throw new Error('Permission denied.');
  });

  await runMaintenance(server.context);

  const queuedRows = await server.queryRows('SELECT key_prefix FROM photo_cleanups');
  expect(queuedRows).toEqual([{ key_prefix: keyPrefixes[0] }]);
});
