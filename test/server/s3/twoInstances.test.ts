// Needs S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY. It creates and deletes a bucket.
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';

import { expect } from 'expect';
import sharp from 'sharp';

import { dropDatabase } from '@/dev/server/database';
import { startInbox } from '@/dev/server/inbox';
import { deleteSession } from '@/rules/edits/sessionEdits';
import { createS3Client } from '@/server/photos/s3Storage';
import { readS3Settings } from '@/server/settings';
import { runInParallel } from '@/test/server/support/concurrency';
import { createHttpClient, expectApiError } from '@/test/server/support/httpClient';
import {
  buildServer,
  createProductionEnvironment,
  startServerProcess,
} from '@/test/server/support/serverProcess';
import { createTestDatabase } from '@/test/server/support/testDatabase';
import { createTestDevice } from '@/test/server/support/testDevice';
import { generateEmail } from '@/test/server/support/testServer';

const bucket = `smidge-test-${randomUUID().slice(0, 8)}`;
const s3Environment = {
  S3_ENDPOINT: process.env.S3_ENDPOINT,
  S3_ACCESS_KEY_ID: process.env.S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY: process.env.S3_SECRET_ACCESS_KEY,
  S3_BUCKET: bucket,
};
const s3Client = createS3Client(readS3Settings(s3Environment));

let build, inbox, databaseUrl, instances, devices, session;

async function listObjectKeys(prefix?) {
  const { Contents: objects = [] } = await s3Client.listObjectsV2({
    Bucket: bucket,
    Prefix: prefix,
  });
  return objects.map((object) => object.Key);
}

async function emptyBucket() {
  for (const key of await listObjectKeys())
    await s3Client.deleteObject({ Bucket: bucket, Key: key });
}

/** Requests the code from the first instance and verifies it on the second. */
async function signInAcrossInstances() {
  const [sendToFirst, sendToSecond] = instances.map(({ url }) => createHttpClient(url));
  const { requestId } = (await sendToFirst('POST', '/v1/auth/codes', { email: generateEmail() }))
    .body;
  const { code } = inbox.messages[0];
  return (await sendToSecond('POST', '/v1/auth/codes/verify', { requestId, code })).body;
}

before(async () => {
  await s3Client.createBucket({ Bucket: bucket });
  [build, inbox, databaseUrl] = await Promise.all([
    buildServer(),
    startInbox(),
    createTestDatabase(),
  ]);
  const env = { ...(await createProductionEnvironment({ databaseUrl, inbox })), ...s3Environment };
  instances = await runInParallel(2, () => startServerProcess([build.mainPath], env));
});

after(async () => {
  await Promise.all(instances.map((instance) => instance.stop()));
  await Promise.all([build.deleteFiles(), inbox.stop(), dropDatabase(databaseUrl), emptyBucket()]);
  await s3Client.deleteBucket({ Bucket: bucket });
});

beforeEach(async () => {
  const signInResponse = await signInAcrossInstances();
  devices = instances.map(({ url }) => createTestDevice(url, signInResponse));
  session = await devices[0].createSessionWithPhoto();
});

const listUserObjectKeys = () => listObjectKeys(devices[0].account.id);

test('a session pushed to one instance is pulled from the other', async () => {
  const { sessions } = await devices[1].syncChanges();
  expect(sessions).toMatchObject([{ id: session.sessionId, storedPhotoIds: [session.photoId] }]);
});

test('a photo uploaded to one instance is served by the other', async () => {
  const { body } = await devices[1].downloadPhoto(session);
  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
});

test('parallel uploads to both instances store one image and one thumbnail', async () => {
  const secondSession = await devices[0].createSession();
  await Promise.all(devices.map((device) => device.uploadPhoto(secondSession)));
  expect(await listUserObjectKeys()).toHaveLength(2 + 2);
});

test('deleting a session deletes its objects', async () => {
  expect(await listUserObjectKeys()).toHaveLength(2);
  await devices[1].pushDrafts(session.sessionId, deleteSession());
  expect(await listUserObjectKeys()).toEqual([]);
});

for (const path of ['/v1/account/data', '/v1/account']) {
  test(`DELETE ${path} deletes the user's objects`, async () => {
    await devices[1].sendRequest('DELETE', path);
    expect(await listUserObjectKeys()).toEqual([]);
  });
}

test('an object missing from the bucket is not found', async () => {
  await emptyBucket();
  expectApiError(await devices[0].downloadPhoto(session), 'not_found');
});

test('the instances share rate limits', async () => {
  const email = generateEmail();
  await runInParallel(8, (index) =>
    devices[index % 2].sendRequest('POST', '/v1/auth/codes', { email }),
  );
  expect(inbox.messages.filter(({ to }) => to === email)).toHaveLength(5);
});
