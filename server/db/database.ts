import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { FastifyBaseLogger } from 'fastify';
import { Pool, type PoolClient } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
// Releases the row locks of an instance that stalls or disconnects inside a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = NodePgDatabase & { $client: PoolClient };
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

// Reusing one executor per connection lets `definePreparedQuery` reuse its queries.
const executorsByClient = new WeakMap<PoolClient, Transaction>();

/** Use this instead of `db.transaction`, which leaks its pooled connection if BEGIN fails. */
export async function runTransaction<Result>(
  db: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const transaction = executorsByClient.get(client) ?? drizzle(client);
  executorsByClient.set(client, transaction);
  try {
    await client.query('BEGIN');
    const result = await callback(transaction);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
