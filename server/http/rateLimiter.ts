import { getTableName, inArray } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database, Transaction } from '@/server/db/database';
import { rateLimits } from '@/server/db/schema';
import { computeKeyedHash } from '@/server/hashes';

import { RateLimitError } from './apiError';

const WINDOW_SECONDS = 3600;

/** Requests per hour. The per-IP limits allow for many phones behind one carrier address. */
export const DEFAULT_RATE_LIMITS = {
  codesPerEmail: 5,
  codesPerIp: 60,
  signInAttemptsPerIp: 300,
  accountWritesPerUser: 300,
  uploadsPerUser: 1000,
  plansPerUser: 60,
  splitsPerUser: 300,
};
export type RateLimits = typeof DEFAULT_RATE_LIMITS;
type RateLimitName = keyof RateLimits;

/** Counts in PostgreSQL, so instances share limits. A subject is an email, an IP or a user id. */
export function createRateLimiter(db: Database, secret: string, limits: RateLimits) {
  const getKey = (name: string, subject: string) => `${name}:${computeKeyedHash(secret, subject)}`;

  const createCounter = (name: RateLimitName) =>
    new RateLimiterPostgres({
      storeClient: db.$client,
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: '',
      points: limits[name],
      duration: WINDOW_SECONDS,
    });

  return {
    async consumeRequest(name: RateLimitName, subject: string): Promise<void> {
      try {
        await createCounter(name).consume(getKey(name, subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new RateLimitError(name, Math.ceil(rejection.msBeforeNext / 1000));
      }
    },

    async refundRequest(name: RateLimitName, subject: string): Promise<void> {
      await createCounter(name).reward(getKey(name, subject));
    },

    async deleteCounters(transaction: Transaction, subject: string): Promise<void> {
      const keys = Object.keys(limits).map((name) => getKey(name, subject));
      await transaction.delete(rateLimits).where(inArray(rateLimits.key, keys));
    },
  };
}
export type RateLimiter = ReturnType<typeof createRateLimiter>;
