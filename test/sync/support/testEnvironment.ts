import { after, afterEach, before } from 'node:test';

import { samplePlanner } from '@/dev/server/samplePlanner';
import { startTestServer, type TestServer } from '@/test/server/support/testServer';

import { startTestDevice, type TestDevice } from './testDevice';

/** Registers the hooks of a test file: one server for the file, and new devices for each test. */
export function setUpTestEnvironment() {
  const devices: TestDevice[] = [];
  // A test may replace a method. It is restored afterwards.
  const planner = { ...samplePlanner };
  let server: TestServer;

  before(async () => {
    server = await startTestServer({ planner });
  });
  afterEach(async () => {
    for (const device of devices.splice(0)) await device.stop();
    Object.assign(planner, samplePlanner);
  });
  after(() => server.stop());

  async function startSignedOutDevice(options = {}) {
    const device = await startTestDevice(server, options);
    devices.push(device);
    return device;
  }

  /** Signed in and synced, by default to a new account with a subscription. */
  async function startDevice({ email = undefined, entitlement = undefined, ...options } = {}) {
    const device = await startSignedOutDevice(options);
    await device.signIn(email, entitlement);
    await device.actions.syncNow();
    return device;
  }

  /** Two synced devices of one account, each with the same three-step session loaded. */
  async function startDevicePair(secondDeviceOptions = {}) {
    const first = await startDevice();
    const session = await first.createPlannedSession();
    const second = await startDevice({ email: first.state.account.email, ...secondDeviceOptions });
    await second.loadSession(session.id);
    const stepIds = session.steps.map((step) => step.id);
    return { first, second, session, sessionId: session.id, stepIds };
  }

  return { getServer: () => server, planner, startSignedOutDevice, startDevice, startDevicePair };
}
