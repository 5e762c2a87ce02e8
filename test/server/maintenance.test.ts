import { afterEach, beforeEach, test } from 'node:test';

import { expect } from 'expect';

import { runMaintenance } from '@/server/maintenance';

import { createPopulatedAccount, dumpTables } from './support/populatedAccount';
import { startTestServer } from './support/testServer';

let server;
beforeEach(async () => {
  server = await startTestServer();
  await createPopulatedAccount(server);
});
afterEach(() => server.stop());

test('unexpired rows are kept', async () => {
  const expectedTables = await dumpTables(server);
  await runMaintenance(server.context);
  expect(await dumpTables(server)).toEqual(expectedTables);
});

test('expired codes, challenges, tokens and counters are deleted', async () => {
  for (const table of ['sign_in_codes', 'passkey_challenges', 'tokens']) {
    await server.queryRows(`UPDATE ${table} SET expires_at = '2000-01-01'`);
  }
  await server.queryRows('UPDATE rate_limits SET expire = 0');
  await runMaintenance(server.context);
  expect(Object.keys(await dumpTables(server))).toEqual([
    'passkeys',
    'photos',
    'planner_results',
    'sessions',
    'users',
  ]);
});
