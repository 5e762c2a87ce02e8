import { expect } from 'expect';

import { registerPasskey } from './softwareAuthenticator';
import { createTickDraft, signInDevice } from './testDevice';

/** Creates an account with a row in every table that holds user data. */
export async function createPopulatedAccount(server) {
  const device = await signInDevice(server);
  const session = await device.createSessionWithPhoto();
  const setting = { name: 'soundOn', value: false, stamp: { time: 1, deviceId: 'a' } };
  await device.pushDrafts(session.sessionId, [createTickDraft()]);
  await device.syncChanges({ settings: [setting] });

  const responses = await Promise.all([
    registerPasskey(device),
    device.requestPlan(session),
    device.requestSplit(session),
    device.sendRequest('POST', '/v1/passkeys/options'),
    device.sendRequest('POST', '/v1/auth/codes', { email: device.account.email }),
  ]);
  for (const response of responses) expect(response.status).toBe(200);
  return { device, ...session, passkeyId: responses[0].body.id };
}

/** The rows of every non-empty table, by table name. */
export async function dumpTables(server) {
  const tables = await server.queryRows(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    const rows = await server.queryRows(`SELECT * FROM ${tablename}`);
    if (rows.length > 0) rowsByTable[tablename] = rows;
  }
  return rowsByTable;
}
