import { randomUUID } from 'node:crypto';

import { DEFAULT_DATABASE_URL, ensureDatabase, replaceDatabaseName } from '@/dev/server/database';

/** Creates an empty database with a unique name, and returns its URL. */
export async function createTestDatabase() {
  const serverUrl =
    process.env.TEST_DATABASE_URL || process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const databaseUrl = replaceDatabaseName(serverUrl, `smidge_test_${randomUUID().slice(0, 8)}`);
  await ensureDatabase(databaseUrl);
  return databaseUrl;
}
