import { test } from 'node:test';

import { expect } from 'expect';

import { seedDevice } from './support/sampleSessions';
import type { TestDevice } from './support/testDevice';
import { setUpTestEnvironment } from './support/testEnvironment';

const { startDevice } = setUpTestEnvironment();

const truncateEntry = (text: string) => text.slice(0, text.length / 2);

async function restartWithDamage(device: TestDevice, keySuffix: string, damage = truncateEntry) {
  await device.waitForWrites();
  const { items } = device.disk.keyValueStorage;
  const key = device.findStorageKey(keySuffix);
  items.set(key, damage(items.get(key)));
  await device.restart();
}

test("launch has Home's data after six reads and no request, with 1,000 sessions", async () => {
  const device = await startDevice();
  await seedDevice(device, 1000);
  const { fuzz, account, settings, recentSessions, recentTags } = device.state;
  device.disk.calls.length = 0;
  device.network.requests.length = 0;

  await device.restart();

  expect(device.state).toMatchObject({ fuzz, account, settings, recentSessions, recentTags });
  const methods = device.disk.calls.map(({ method }) => method);
  expect(methods.sort()).toEqual([...Array(6).fill('getItem'), 'readToken']);
  expect(device.network.requests).toEqual([]);
});

test('the gallery lists an edit to an old session after an offline restart', async () => {
  const device = await startDevice();
  const { id } = await device.createPlannedSession();
  await seedDevice(device, 150);
  device.network.disconnect();
  await device.loadSession(id);
  device.actions.setTags(id, ['Attic']);

  await device.restart();
  await device.fireTimers();

  expect(device.state.allSessions.find((summary) => summary.id === id).tags).toEqual(['Attic']);
});

test('deleting an old session removes its tags from the stored index', async () => {
  const device = await startDevice();
  const { id } = await device.createPlannedSession(1, ['Attic']);
  await seedDevice(device, 150);

  await device.actions.deleteSession(id);

  expect([...device.disk.keyValueStorage.items.values()].join()).not.toContain('Attic');
});

for (const keySuffix of [':index', ':index:1', ':home']) {
  test(`an unreadable ${keySuffix} entry is rebuilt offline`, async () => {
    const device = await startDevice();
    await seedDevice(device, 150);
    const { allSessions, recentSessions } = device.state;
    device.network.disconnect();

    await restartWithDamage(device, keySuffix);
    await device.fireTimers();

    expect(device.state).toMatchObject({ allSessions, recentSessions });
  });
}

test('an unreadable session costs no other session', async () => {
  const device = await startDevice();
  const [damaged, intact] = [
    await device.createPlannedSession(),
    await device.createPlannedSession(),
  ];
  device.network.disconnect();

  await restartWithDamage(device, damaged.id);

  expect(await device.loadSession(damaged.id)).toBeNull();
  expect(await device.loadSession(intact.id)).toEqual(intact);
});

test('an invalid record costs no other record of its session', async () => {
  const device = await startDevice();
  const { id, steps } = await device.createPlannedSession(1, ['Desk']);
  device.actions.setStepDone(id, steps[0].id, true);

  await restartWithDamage(device, id, (text) => text.replace('["Desk"]', '42'));

  expect(await device.loadSession(id)).toMatchObject({ tags: [], stepCount: 3, doneCount: 1 });
});

test('one failed read does not discard an unsynced session', async (context) => {
  const device = await startDevice();
  device.network.disconnect();
  const { id } = await device.createPlannedSession();
  await device.restart();
  await device.actions.readSession(id);
  const { mock } = context.mock.method(device.disk.keyValueStorage, 'getItem');

  mock.mockImplementationOnce(() => Promise.reject(new Error('Out of memory')));

  expect(await device.loadSession(id)).toMatchObject({ id });
});

test('an unreadable session is recovered from the server', async () => {
  const device = await startDevice();
  const session = await device.createPlannedSession();

  await restartWithDamage(device, session.id);
  await device.fireTimers();

  expect(await device.loadSession(session.id)).toEqual(session);
});

// With 20 later sessions the row is in a segment, so the damage is found only on opening it.
for (const laterSessionCount of [0, 20]) {
  test(`an unreadable session keeps its photo files, with ${laterSessionCount} later sessions`, async () => {
    const device = await startDevice();
    const { id, beforePhoto } = await device.createPlannedSession();
    await seedDevice(device, laterSessionCount);
    device.network.disconnect();

    await restartWithDamage(device, id);
    await device.loadSession(id);
    await device.fireTimers();

    expect(device.listPhotoIds()).toContain(beforePhoto.photoId);
  });
}

test('unreadable settings are recovered from the server', async () => {
  const device = await startDevice();
  device.actions.updateSetting('soundOn', false);
  await device.actions.syncNow();

  await restartWithDamage(device, ':settings');
  await device.fireTimers();

  expect(device.state.settings.soundOn).toBe(false);
});

for (const keySuffix of [':device', ':account', ':sync']) {
  test(`an unreadable ${keySuffix} entry loses no unsynced session`, async () => {
    const device = await startDevice();
    const { email } = device.state.account;
    device.network.disconnect();
    const { id } = await device.createPlannedSession();

    await restartWithDamage(device, keySuffix);
    device.network.clearFaults();
    await device.signIn(email);
    await device.actions.syncNow();

    expect(device.state.allSessions).toMatchObject([{ id, status: 'active' }]);
  });
}
