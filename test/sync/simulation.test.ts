import { after, before, test } from 'node:test';

import { generateEmail, startTestServer, type TestServer } from '@/test/server/support/testServer';

import type { HistoryLog } from './simulation/historyLog';
import { expectInvariants } from './simulation/invariants';
import { createSession, runRandomOperation } from './simulation/operations';
import { createRandom } from './simulation/random';
import { DAY_MS, startTestDevice, syncDevices, type TestDevice } from './support/testDevice';

const RUN_COUNT = Number(process.env.SYNC_RUNS ?? 20);
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1);
const OPERATIONS_PER_HISTORY = 50;
const MAX_FINAL_ROUND_COUNT = 5;

let server: TestServer;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

/** Syncs until a round leaves the server unchanged. A plan or an upload can need another round. */
async function syncUntilStable(devices: TestDevice[], email: string) {
  let previousSequence;
  for (let roundIndex = 0; roundIndex < MAX_FINAL_ROUND_COUNT; roundIndex += 1) {
    await syncDevices(...devices);
    const [{ sequence }] = await server.queryRows('SELECT * FROM users WHERE email = $1', [email]);
    if (sequence === previousSequence) return;
    previousSequence = sequence;
  }
  throw new Error(`The devices still push after ${MAX_FINAL_ROUND_COUNT} rounds`);
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + RUN_COUNT; seed += 1) {
  test(`three devices converge after the random history of SYNC_SEED=${seed}`, async (context) => {
    const random = createRandom(String(seed));
    const log: HistoryLog = new Map();
    const email = generateEmail();
    const devices = await Promise.all(
      [-DAY_MS, 0, DAY_MS].map((clockSkewMs) => startTestDevice(server, { clockSkewMs })),
    );
    context.after(() => Promise.all(devices.map((device) => device.stop())));
    for (const device of devices) await device.signIn(email);
    await createSession({ device: devices[0], random, log });
    for (const device of devices) await device.actions.syncNow();

    for (let index = 0; index < OPERATIONS_PER_HISTORY; index += 1) {
      await runRandomOperation({ device: random.drawItem(devices), random, log });
    }

    for (const device of devices) device.network.clearFaults();
    await syncUntilStable(devices, email);
    await expectInvariants(server, devices, log);
  });
}
