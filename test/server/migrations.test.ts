import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import { expect } from 'expect';

import { dropDatabase } from '@/dev/server/database';
import { openDatabase } from '@/server/db/database';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '@/server/db/migrate';

import { runInParallel } from './support/concurrency';
import { createTestDatabase } from './support/testDatabase';

test('instances that start together apply each migration once', async (testContext) => {
  const databaseUrl = await createTestDatabase();
  testContext.after(() => dropDatabase(databaseUrl));
  await runInParallel(4, () => migrateDatabase(databaseUrl));

  const db = openDatabase(databaseUrl, { warn() {} });
  const { rowCount } = await db.execute('SELECT * FROM drizzle.__drizzle_migrations');
  await db.$client.end();
  const migrationFiles = readdirSync(MIGRATIONS_DIRECTORY).filter((name) => name.endsWith('.sql'));
  expect(rowCount).toBe(migrationFiles.length);
});
