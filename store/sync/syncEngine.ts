import { Mutex } from 'async-mutex';

import { ApiError } from '@/services/api/apiError';
import { setPlanning } from '@/store/replica/sessionChanges';
import { createRetryingTask, type RetryingTask } from '@/store/retryingTask';

import { auditPhotoFiles } from './photoAudit';
import { createPhotoDownloader } from './photoDownloader';
import { createPhotoUploader } from './photoUploader';
import { createPlanRequester } from './planRequester';
import { createRecordSync, type RecordSyncListeners } from './recordSync';
import { createStepSplitter } from './stepSplitter';
import type { SyncContext } from './syncContext';

/** Lets Home paint before the index is read and the first request is built. */
const LAUNCH_DELAY_MS = 100;
/** Batches fast ticks, and keeps the request out of a tick's first frames. */
const PUSH_DELAY_MS = 500;

export type SyncListeners = Pick<RecordSyncListeners, 'onEpochChanged'> & { onSynced(): void };

/**
 * Decides when each job runs. Records, uploads, downloads and each session's plan are separate
 * tasks, so a slow one never delays another.
 */
export function startSyncEngine(context: SyncContext, { onEpochChanged, onSynced }: SyncListeners) {
  const { replica, state, signal } = context;
  const createTask = (run: () => Promise<void>) => createRetryingTask(context, { run, signal });

  const { uploadPhoto, uploadPendingPhotos } = createPhotoUploader(context);
  const { downloadPhoto, queueSessions, downloadQueuedPhotos } = createPhotoDownloader(context);
  const { isPlanDue, requestPlan } = createPlanRequester(context, { pushRecords, uploadPhoto });
  const { syncRecords, hasPendingWork } = createRecordSync(context, {
    onEpochChanged,
    onSessionsPulled: queueSessions,
  });

  const recordTask = createRetryingTask(context, { run: runRecordSync, hasPendingWork, signal });
  const uploadTask = createTask(uploadPendingPhotos);
  const downloadTask = createTask(runDownloads);
  const planTasks = new Map<string, RetryingTask>();
  const planBacklogMutex = new Mutex();
  let isPhotoAuditDue = true;

  // A backlog goes out one plan at a time, because the server's deadline includes its queue.
  function runPlan(sessionId: string): Promise<void> {
    const isUserWaiting = replica.catalog.getRow(sessionId)?.pendingPlanState === 'planning';
    if (isUserWaiting) return requestPlan(sessionId);
    return planBacklogMutex.runExclusive(() => requestPlan(sessionId));
  }

  function getPlanTask(sessionId: string): RetryingTask {
    const task = planTasks.get(sessionId) ?? createTask(() => runPlan(sessionId));
    planTasks.set(sessionId, task);
    return task;
  }

  /** The most recent first. */
  function listDuePlanTasks(): RetryingTask[] {
    const sessionIds = replica.catalog.listPendingRows().map((row) => row.id);
    return sessionIds.filter(isPlanDue).reverse().map(getPlanTask);
  }

  async function runRecordSync(): Promise<void> {
    await syncRecords();
    for (const task of [...listDuePlanTasks(), uploadTask, downloadTask]) {
      void task.runUnlessScheduled();
    }
    onSynced();
  }

  async function runDownloads(): Promise<void> {
    if (isPhotoAuditDue) {
      const incompleteSessionIds = await auditPhotoFiles(context);
      isPhotoAuditDue = incompleteSessionIds === null;
      queueSessions(incompleteSessionIds ?? []);
    }
    await downloadQueuedPhotos();
  }

  async function pushRecords(): Promise<void> {
    if (!(await recordTask.runNow())) throw new ApiError('unreachable');
  }

  async function syncNow(): Promise<void> {
    if (!(await recordTask.runNow())) return;
    void downloadTask.runNow();
    await Promise.all([...listDuePlanTasks(), uploadTask].map((task) => task.runNow()));
    if (hasPendingWork()) await recordTask.runNow();
  }

  /** Call after an action that may have made the session's plan due. */
  function startPlanIfDue(sessionId: string): void {
    if (!isPlanDue(sessionId)) return;
    if (!state.getState().isOffline) {
      replica.updateLoadedSession(sessionId, (session) => setPlanning(session, true));
    }
    void getPlanTask(sessionId).runNow();
  }

  const unsubscribe = state.subscribe(() => {
    if (hasPendingWork()) recordTask.scheduleRun(PUSH_DELAY_MS);
  });
  signal.addEventListener('abort', unsubscribe);
  recordTask.scheduleRun(LAUNCH_DELAY_MS);
  downloadTask.scheduleRun(LAUNCH_DELAY_MS);

  return {
    syncNow,
    startPlanIfDue,
    downloadPhoto,
    splitStep: createStepSplitter(context, pushRecords),
  };
}
