import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { Client, escapeIdentifier } from 'pg';

/** The paths of the user's files in the server's photo storage. */
export async function listServerPhotos(userId: string) {
  const directory = process.env.E2E_PHOTO_DIRECTORY;
  const names = await readdir(join(directory, userId), { recursive: true }).catch(() => []);
  return names.filter((name) => name.endsWith('.jpg')).map((name) => join(directory, userId, name));
}

/** The names of the tables that have a row containing `text`. */
export async function findTablesContaining(text: string) {
  const client = new Client(process.env.E2E_DATABASE_URL);
  await client.connect();
  const { rows } = await client.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const query = `SELECT 1 FROM ${escapeIdentifier(tablename)} AS entry WHERE strpos(entry::text, $1) > 0`;
    if ((await client.query(query, [text])).rowCount > 0) tableNames.push(tablename);
  }
  await client.end();
  return tableNames;
}
