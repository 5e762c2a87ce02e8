import { test } from 'node:test';

import { expect } from 'expect';

import { SAMPLE_PHOTO } from '@/test/support/memoryPhotoFiles';

import { setUpTestEnvironment } from './support/testEnvironment';

const { startDevice } = setUpTestEnvironment();

async function startDeviceWithDraft() {
  const device = await startDevice();
  await device.actions.savePhotoDraft(SAMPLE_PHOTO, ['Desk']);
  return device;
}

test('a draft survives a restart and the removal of orphaned files', async () => {
  const device = await startDeviceWithDraft();

  await device.restart();
  await device.actions.syncNow();
  await device.waitForWrites();

  expect(device.listPhotoIds()).toEqual([device.state.photoDraft.photoId]);
});

test('a new draft deletes the files of the previous one', async () => {
  const device = await startDeviceWithDraft();

  await device.actions.savePhotoDraft(SAMPLE_PHOTO, []);

  expect(device.listPhotoIds()).toEqual([device.state.photoDraft.photoId]);
});

for (const actionName of ['discardPhotoDraft', 'deleteAllData', 'deleteAccount']) {
  test(`${actionName} deletes the draft and its files`, async () => {
    const device = await startDeviceWithDraft();

    await device.actions[actionName]();

    expect(device.state.photoDraft).toBeNull();
    expect(device.listPhotoIds()).toEqual([]);
  });
}
