import { lt } from 'drizzle-orm';

import type { ServerContext } from './context';
import { passkeyChallenges, rateLimits, signInCodes, tokens } from './db/schema';
import { runDueCleanups } from './photos/photoCleanup';

const MAINTENANCE_INTERVAL_MS = 60_000;

/** Idempotent, so every instance runs it without coordination. */
export async function runMaintenance(context: ServerContext): Promise<void> {
  const now = new Date();
  for (const table of [signInCodes, passkeyChallenges, tokens]) {
    await context.db.delete(table).where(lt(table.expiresAt, now));
  }
  await context.db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  await runDueCleanups(context);
}

/** Returns a function that stops the timer and waits for a run in progress. */
export function startMaintenance(context: ServerContext): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  const timer = setInterval(() => {
    activeRun ??= runMaintenance(context)
      .catch((error: unknown) => context.log.error({ err: error }, 'Maintenance failed'))
      .finally(() => {
        activeRun = null;
      });
  }, MAINTENANCE_INTERVAL_MS).unref();

  return async () => {
    clearInterval(timer);
    await activeRun;
  };
}
