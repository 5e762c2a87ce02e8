import { Mutex } from 'async-mutex';

import { ApiError } from '@/services/api/apiError';

import type { StoreContext } from './dependencies';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

type TaskOptions = {
  run(): Promise<void>;
  /** No timer outlives a run after which this returns false. */
  hasPendingWork?(): boolean;
  /** Cancels the timer and prevents further runs. */
  signal: AbortSignal;
};

export type RetryingTask = ReturnType<typeof createRetryingTask>;

/** Jitter of up to 25% keeps devices from retrying simultaneously after an outage. */
function getBackoffMs(failureCount: number): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return backoffMs * (1 - Math.random() / 4);
}

/** Runs `run` one call at a time, and repeats a failed call with exponential backoff. */
export function createRetryingTask(
  { startTimer, reportError }: StoreContext,
  { run, hasPendingWork = () => true, signal }: TaskOptions,
) {
  const mutex = new Mutex();
  let queuedRun: Promise<boolean> | null = null;
  let cancelTimer: (() => void) | null = null;
  let failureCount = 0;

  function clearTimer(): void {
    cancelTimer?.();
    cancelTimer = null;
    signal.removeEventListener('abort', clearTimer);
  }

  /** Has no effect while a timer is pending, so it never shortens a backoff. */
  function scheduleRun(delayMs: number): void {
    if (cancelTimer || signal.aborted) return;
    cancelTimer = startTimer(runNow, delayMs);
    signal.addEventListener('abort', clearTimer);
  }

  async function attemptRun(): Promise<boolean> {
    queuedRun = null;
    clearTimer();
    if (signal.aborted) return false;
    try {
      await run();
      failureCount = 0;
      if (!hasPendingWork()) clearTimer();
      return true;
    } catch (error) {
      if (signal.aborted) return false;
      if (failureCount === 0 && !(error instanceof ApiError)) reportError(error);
      clearTimer();
      if (hasPendingWork()) scheduleRun(getBackoffMs(failureCount));
      failureCount += 1;
      return false;
    }
  }

  /** Resolves with whether a run that started after this call succeeded. */
  function runNow(): Promise<boolean> {
    queuedRun ??= mutex.runExclusive(attemptRun);
    return queuedRun;
  }

  async function runUnlessScheduled(): Promise<void> {
    await mutex.waitForUnlock();
    if (!cancelTimer) await runNow();
  }

  return { runNow, runUnlessScheduled, scheduleRun };
}
