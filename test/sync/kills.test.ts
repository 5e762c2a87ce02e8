import { test } from 'node:test';

import { expect } from 'expect';

import { SAMPLE_PHOTO } from '@/test/support/memoryPhotoFiles';

import { seedServer } from './support/sampleSessions';
import type { TestDevice } from './support/testDevice';
import { setUpTestEnvironment } from './support/testEnvironment';

const { getServer, startDevice, startSignedOutDevice } = setUpTestEnvironment();

type Scenario = { device: TestDevice; runOperation(): Promise<unknown>; expectOutcome(): unknown };

/** Repeats a scenario with a kill before its first write, its second, and so on to its end. */
function testEveryKillPoint(title: string, createScenario: () => Promise<Scenario>) {
  test(`a kill at any write of ${title}`, async () => {
    let changeCount = 0;
    for (let wasInterrupted = true; wasInterrupted; changeCount += 1) {
      const { device, runOperation, expectOutcome } = await createScenario();
      wasInterrupted = await device.interruptOperation(changeCount, runOperation);
      await device.fireTimers();
      await device.actions.syncNow();
      await device.waitForWrites();
      await expectOutcome();
      expect(device.reportedErrors).toEqual([]);
    }
    expect(changeCount).toBeGreaterThan(2);
  });
}

testEveryKillPoint('a new session leaves one whole session or nothing', async () => {
  const device = await startDevice();
  let wasCreated = false;
  return {
    device,
    async runOperation() {
      await device.createSession();
      wasCreated = true;
      await device.actions.syncNow();
    },
    expectOutcome() {
      const { allSessions } = device.state;
      const hasSession = wasCreated || allSessions.length > 0;
      expect(allSessions).toMatchObject(hasSession ? [{ status: 'active', stepCount: 3 }] : []);
      expect(device.listPhotoIds()).toHaveLength(allSessions.length);
    },
  };
});

testEveryKillPoint("a tick's sync awards its Fuzz once", async () => {
  const device = await startDevice();
  const { id, steps } = await device.createPlannedSession();
  device.actions.setStepDone(id, steps[0].id, true);
  await device.waitForWrites();
  return {
    device,
    runOperation: device.actions.syncNow,
    expectOutcome: () => expect(device.state).toMatchObject({ fuzz: 5, account: { fuzz: 5 } }),
  };
});

testEveryKillPoint('a retake leaves exactly the photos that the session refers to', async () => {
  const device = await startDevice();
  const { id } = await device.createPlannedSession();
  device.network.disconnect();
  const takeAfterPhoto = () => device.actions.savePhoto(id, 'after', SAMPLE_PHOTO);
  await takeAfterPhoto();
  await device.waitForWrites();
  return {
    device,
    runOperation: takeAfterPhoto,
    async expectOutcome() {
      const { beforePhoto, afterPhoto } = await device.loadSession(id);
      expect(device.listPhotoIds()).toEqual([beforePhoto.photoId, afterPhoto.photoId]);
    },
  };
});

testEveryKillPoint('a first sync loses and doubles no session', async () => {
  const signInResponse = await getServer().signIn();
  await seedServer(getServer().url, signInResponse, 18);
  const device = await startSignedOutDevice();
  await device.actions.completeSignIn(signInResponse);
  return {
    device,
    runOperation: device.actions.syncNow,
    expectOutcome: () => expect(device.state.allSessions).toHaveLength(18),
  };
});

testEveryKillPoint("a change of account never pushes one account's data to the other", async () => {
  const device = await startDevice();
  device.actions.updateSetting('soundOn', false);
  const signInResponse = await getServer().signIn();
  return {
    device,
    async runOperation() {
      await device.actions.signOut();
      await device.actions.completeSignIn(signInResponse);
    },
    async expectOutcome() {
      const observer = await startDevice({ email: signInResponse.account.email });
      expect(observer.state.settings.soundOn).toBe(true);
    },
  };
});

for (const actionName of ['deleteAllData', 'deleteAccount']) {
  testEveryKillPoint(`${actionName} leaves the device as empty as the server`, async () => {
    const device = await startDevice();
    const { id } = await device.createPlannedSession();
    return {
      device,
      runOperation: device.actions[actionName],
      async expectOutcome() {
        const rows = await getServer().queryRows('SELECT id FROM sessions WHERE id = $1', [id]);
        const isStored = [...device.disk.keyValueStorage.items].join().includes(id);
        expect(isStored).toBe(rows.length > 0);
        expect(device.listPhotoIds()).toHaveLength(rows.length);
      },
    };
  });
}
