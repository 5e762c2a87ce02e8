import { randomUUID } from 'node:crypto';

import { DEFAULT_DATABASE_URL, ensureDatabase, replaceDatabaseName } from '@/dev/server/database';

/** Only the host and the credentials of the configured URL are used, never its database. */
export function generateDatabaseUrl() {
  const serverUrl =
    process.env.TEST_DATABASE_URL || process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  return replaceDatabaseName(serverUrl, `smidge_test_${randomUUID().slice(0, 8)}`);
}

/** Creates an empty database with a unique name, and returns its URL. */
export async function createTestDatabase() {
  const databaseUrl = generateDatabaseUrl();
  await ensureDatabase(databaseUrl);
  return databaseUrl;
}
