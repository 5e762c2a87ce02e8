import { Client, DatabaseError, escapeIdentifier } from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/smidge_dev';
const UNKNOWN_DATABASE_CODE = '3D000';

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${getQuotedName(databaseUrl)}`,
    );
  }
}

/** Creates the database if it is missing. On failure, the error's message is one sentence. */
export async function ensureDatabase(
  databaseUrl: string = process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
): Promise<void> {
  await createDatabaseIfMissing(databaseUrl).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${cause.message || cause.code}): ` +
        'start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/smidge_dev.',
      { cause },
    );
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`,
  );
}
