import { test } from 'node:test';

import { expect } from 'expect';

import { DAY_MS, syncDevices, type TestDevice } from './support/testDevice';
import { setUpTestEnvironment } from './support/testEnvironment';

const { startDevice } = setUpTestEnvironment();

function listRecentIds(device: TestDevice) {
  return device.state.recentSessions.map(({ id }) => id);
}

async function startDeviceWithFourSessions() {
  const device = await startDevice();
  const sessionIds = [];
  for (let index = 0; index < 4; index += 1) {
    sessionIds.unshift((await device.createPlannedSession()).id);
  }
  return { device, newestIds: sessionIds.slice(0, 3), oldestId: sessionIds[3] };
}

/** Gives the next edit a later stamp than the previous one. */
function advanceClock(device: TestDevice, durationMs = 1000) {
  device.clock.skewMs += durationMs;
}

function tickStep(device: TestDevice, sessionId: string, stepIndex = 0) {
  advanceClock(device);
  device.actions.setStepDone(sessionId, device.getSession(sessionId).steps[stepIndex].id, true);
}

test('a paused session is in the gallery but not on Home', async () => {
  const device = await startDevice();
  const { id } = await device.createPlannedSession();

  device.actions.setPaused(id, true);

  expect(device.state).toMatchObject({ recentSessions: [], allSessions: [{ id }] });
});

test('Home lists the three newest sessions', async () => {
  const { device, newestIds } = await startDeviceWithFourSessions();

  expect(listRecentIds(device)).toEqual(newestIds);
});

test('a tick in one of the newest sessions keeps their order', async () => {
  const { device, newestIds } = await startDeviceWithFourSessions();

  tickStep(device, newestIds[2]);

  expect(listRecentIds(device)).toEqual(newestIds);
});

test('an older session that was edited last is first on Home at launch', async () => {
  const { device, newestIds, oldestId } = await startDeviceWithFourSessions();
  tickStep(device, oldestId);

  await device.restart();

  expect(listRecentIds(device)).toEqual([oldestId, newestIds[0], newestIds[1]]);
});

test('a resumed session stays on Home once the index is loaded', async () => {
  const { device, oldestId } = await startDeviceWithFourSessions();
  tickStep(device, oldestId);
  await device.restart();

  await device.fireTimers();

  expect(listRecentIds(device)[0]).toBe(oldestId);
});

test('a resumed session is on Home on another device', async () => {
  const { device, oldestId } = await startDeviceWithFourSessions();
  const otherDevice = await startDevice({ email: device.state.account.email });
  tickStep(device, oldestId);

  await syncDevices(device, otherDevice);

  expect(listRecentIds(otherDevice)[0]).toBe(oldestId);
});

test('unpausing an older session puts it on Home', async () => {
  const { device, oldestId } = await startDeviceWithFourSessions();
  device.actions.setPaused(oldestId, true);
  advanceClock(device);

  device.actions.setPaused(oldestId, false);

  expect(listRecentIds(device)[0]).toBe(oldestId);
});

test('a resumed session leaves Home when it is paused', async () => {
  const { device, newestIds, oldestId } = await startDeviceWithFourSessions();
  tickStep(device, oldestId);

  device.actions.setPaused(oldestId, true);

  expect(listRecentIds(device)).toEqual(newestIds);
});

test('a resumed session leaves Home when it is completed', async () => {
  const { device, newestIds, oldestId } = await startDeviceWithFourSessions();

  for (const stepIndex of [0, 1, 2]) tickStep(device, oldestId, stepIndex);

  expect(listRecentIds(device)).toEqual(newestIds);
});

test('a resumed session leaves Home when another session is edited', async () => {
  const { device, newestIds, oldestId } = await startDeviceWithFourSessions();
  tickStep(device, oldestId);

  tickStep(device, newestIds[0]);

  expect(listRecentIds(device)).toEqual(newestIds);
});

test('a resumed session leaves Home three days after its last edit', async () => {
  const { device, newestIds, oldestId } = await startDeviceWithFourSessions();
  tickStep(device, oldestId);

  advanceClock(device, 3 * DAY_MS + 1);
  await device.restart();

  expect(listRecentIds(device)).toEqual(newestIds);
});
