import { ApiError } from '@/services/api/apiError';

const MAX_FAILURES_PER_RUN = 5;

/** Runs `transfers` in order. One that the API refuses blocks no other, and rejects at the end. */
export async function runTransfers(transfers: (() => Promise<unknown>)[]): Promise<void> {
  const failures: unknown[] = [];
  for (const transfer of transfers) {
    try {
      await transfer();
    } catch (error) {
      failures.push(error);
      const wasRefused = error instanceof ApiError && error.code !== 'unreachable';
      if (!wasRefused || failures.length === MAX_FAILURES_PER_RUN) throw error;
    }
  }
  if (failures.length > 0) throw failures[0];
}
