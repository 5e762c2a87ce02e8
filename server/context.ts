import type { FastifyBaseLogger } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { PurchaseVerifier } from './billing/purchaseVerifier';
import { openDatabase, type Database } from './db/database';
import { migrateDatabase } from './db/migrate';
import {
  createRateLimiter,
  DEFAULT_RATE_LIMITS,
  type RateLimiter,
  type RateLimits,
} from './http/rateLimiter';
import type { CodeSender } from './mail/codeSender';
import type { RelyingParty } from './passkeys/relyingParty';
import type { PhotoStorage } from './photos/photoStorage';
import type { Planner } from './planner/planner';

/** The settings and services that an entry point hands in. */
export type ServerOptions = {
  databaseUrl: string;
  /** The key for the hashes of sign-in codes and rate-limit subjects. */
  secret: string;
  relyingParty: RelyingParty;
  codeSender: CodeSender;
  photoStorage: PhotoStorage;
  planner: Planner;
  plannerTimeoutMs: number;
  purchaseVerifier: PurchaseVerifier | null;
  rateLimits?: Partial<RateLimits>;
};

export type ServerContext = ServerOptions & {
  db: Database;
  log: FastifyBaseLogger;
  rateLimiter: RateLimiter;
};

export type RoutePlugin = FastifyPluginAsyncZod<ServerContext>;

/** Migrates the database and opens its pool, which the `api` plugin closes. */
export async function createServerContext(
  options: ServerOptions,
  log: FastifyBaseLogger,
): Promise<ServerContext> {
  await migrateDatabase(options.databaseUrl);
  const db = openDatabase(options.databaseUrl, log);
  const limits = { ...DEFAULT_RATE_LIMITS, ...options.rateLimits };
  return { ...options, db, log, rateLimiter: createRateLimiter(db, options.secret, limits) };
}
