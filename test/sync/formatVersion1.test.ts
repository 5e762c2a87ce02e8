// The fixture is what a device holds in format version 1. It is never regenerated: every later
// release must open it as it is.
import { test } from 'node:test';

import { expect } from 'expect';

import storedItems from './fixtures/storageVersion1.json';
import { setUpTestEnvironment } from './support/testEnvironment';

const { startSignedOutDevice } = setUpTestEnvironment();

async function launchFromFixture() {
  const device = await startSignedOutDevice();
  const { keyValueStorage, tokenStore } = device.disk;
  for (const [key, text] of Object.entries(storedItems)) keyValueStorage.items.set(key, text);
  await tokenStore.writeToken('token');
  device.network.disconnect();
  await device.restart();
  return device;
}

test('format version 1 opens with its account, Fuzz, settings and tags', async () => {
  const device = await launchFromFixture();

  expect(device.state).toMatchObject({
    hasSeenPromise: true,
    account: { email: 'fixture@example.com' },
    fuzz: 50,
    settings: { soundOn: false },
    recentTags: ['Desk', 'Kitchen'],
  });
});

test('format version 1 opens with every session', async () => {
  const device = await launchFromFixture();
  await device.fireTimers();

  const sessions = await Promise.all(
    device.state.allSessions.map(({ id }) => device.loadSession(id)),
  );

  expect(sessions).toMatchObject([
    { status: 'active', steps: [{ done: true }, { splitDepth: 1 }, { splitDepth: 1 }] },
    { status: 'failed', stepCount: 3 },
    { status: 'completed', fuzz: 40, afterPhoto: { width: 8 } },
  ]);
});

test('format version 1 pushes exactly its unsynced records', async () => {
  const device = await launchFromFixture();

  await device.fireTimers();

  const { sessions, settings } = JSON.parse(device.network.listRequests('sync')[0].body);
  expect(sessions.flatMap(({ records }) => Object.values(records))).toMatchObject([
    { type: 'tick' },
  ]);
  expect(settings).toMatchObject([{ name: 'soundOn' }]);
});
