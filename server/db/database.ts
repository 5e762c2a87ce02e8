import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { FastifyBaseLogger } from 'fastify';
import { Pool } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
// Releases the row locks of an instance that stalls or disconnects inside a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];
export type QueryExecutor = Database | Transaction;

export function openDatabase(databaseUrl: string, log: Pick<FastifyBaseLogger, 'warn'>): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool re-emits those of idle clients.
  pool.on('connect', (client) => {
    client.on('error', (error) => log.warn({ err: error }, 'PostgreSQL connection lost'));
  });
  pool.on('error', () => {});
  return drizzle(pool);
}

/** Use this instead of `db.transaction`, which leaks its pooled connection if BEGIN fails. */
export async function runTransaction<Result>(
  db: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    return await drizzle(client).transaction(callback);
  } finally {
    client.release();
  }
}
