import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createAppStore } from '@/store/createAppStore';
import type { TestServer } from '@/test/server/support/testServer';
import { SAMPLE_PHOTO } from '@/test/support/memoryPhotoFiles';
import type { OverwhelmLevel } from '@/types/plan';

import { createTestDisk } from './testDisk';
import { startTestNetwork } from './testNetwork';

export const DAY_MS = 24 * 60 * 60 * 1000;

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;

/** The real store on an in-memory disk. Its timers fire only when a test fires them. */
export async function startTestDevice(server: TestServer, { clockSkewMs = 0 } = {}) {
  const network = await startTestNetwork(server);
  const disk = createTestDisk();
  const clock = { skewMs: clockSkewMs };
  const reportedErrors: unknown[] = [];

  function createProcess() {
    const diskHandle = disk.openHandle();
    const timers = new Set<{ callback(): void; delayMs: number }>();
    const store = createAppStore({
      ...diskHandle.services,
      apiUrl: network.url,
      createUuid: randomUUID,
      reportError: (error) => reportedErrors.push(error),
      getTime: () => Date.now() + clock.skewMs,
      startTimer(callback, delayMs) {
        const timer = { callback, delayMs };
        timers.add(timer);
        return () => timers.delete(timer);
      },
    });
    return { store, timers, diskHandle };
  }

  let appProcess = createProcess();
  await appProcess.store.start();

  const device = {
    network,
    disk,
    clock,
    reportedErrors,
    get store() {
      return appProcess.store;
    },
    get actions() {
      return appProcess.store.actions;
    },
    get state() {
      return appProcess.store.state.getState();
    },
    get timers() {
      return [...appProcess.timers];
    },

    getSession: (sessionId: string) => device.state.loadedSessions[sessionId],
    listPhotoIds: () => [
      ...new Set([...disk.photoFiles.files.values()].map((file) => file.key.photoId)),
    ],
    findStorageKey: (suffix: string) =>
      [...disk.keyValueStorage.items.keys()].find((key) => key.endsWith(suffix)),

    /** The in-memory disk completes every started write within one turn of the event loop. */
    waitForWrites: () => setImmediate(),
    fireTimers: () => Promise.all(device.timers.map((timer) => timer.callback())),

    async signIn(...parameters: Parameters<TestServer['signIn']>) {
      await device.actions.completeSignIn(await server.signIn(...parameters));
    },

    createSession: (overwhelmLevel: OverwhelmLevel = 1, tags: string[] = []) =>
      device.actions.createSession({ photo: SAMPLE_PHOTO, tags, overwhelmLevel }),

    /** Resolves once the session is planned and synced. */
    async createPlannedSession(overwhelmLevel: OverwhelmLevel = 1, tags: string[] = []) {
      const sessionId = await device.createSession(overwhelmLevel, tags);
      await device.actions.syncNow();
      return device.getSession(sessionId);
    },

    async loadSession(sessionId: string) {
      await device.actions.loadSession(sessionId);
      return device.getSession(sessionId);
    },

    /** Kills the app once its started writes are done, and launches it again. */
    async restart() {
      await device.waitForWrites();
      appProcess.diskHandle.kill();
      appProcess.store.stop();
      appProcess = createProcess();
      await appProcess.store.start();
    },

    /** Restarts after `changeCount` writes, and resolves with whether that cut `operation` short. */
    async interruptOperation(changeCount: number, operation: () => Promise<unknown>) {
      const wasInterrupted = await Promise.race([
        appProcess.diskHandle.killAfterChanges(changeCount).then(() => true),
        operation()
          .then(device.waitForWrites)
          .then(() => false),
      ]);
      await device.restart();
      return wasInterrupted;
    },

    stop() {
      appProcess.store.stop();
      return network.stop();
    },
  };
  return device;
}

/** Two rounds, so that each device pulls what every other one pushed. */
export async function syncDevices(...devices: TestDevice[]) {
  for (const device of [...devices, ...devices]) await device.actions.syncNow();
}
