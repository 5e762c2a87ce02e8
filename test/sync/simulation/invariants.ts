import { expect } from 'expect';

import type { TestServer } from '@/test/server/support/testServer';
import { waitUntil } from '@/test/support/waitUntil';
import type { TestDevice } from '@/test/sync/support/testDevice';
import type { SessionRecords } from '@/types/records';
import type { Session } from '@/types/session';

import type { HistoryLog, SessionLog } from './historyLog';

const EXPECTED_STEP_FUZZ = { quick: 5, medium: 10, deep: 20 };
const EXPECTED_BONUS = 25;

/** `session` is undefined if it was deleted. */
type Outcome = SessionLog & { id: string; session?: Session; serverRecords: SessionRecords };

async function readSnapshot({ state, actions }: TestDevice) {
  const { fuzz, settings, recentSessions, allSessions, account } = state;
  const sessions = await Promise.all(allSessions.map(({ id }) => actions.readSession(id)));
  return { account, fuzz, settings, recentSessions, allSessions, sessions };
}

function isTickedOnServer({ serverRecords }: Outcome, stepId: string) {
  return serverRecords[`tick:${stepId}`]?.reversed === false;
}

function expectNoTickLost(outcome: Outcome) {
  for (const [stepId, { lastValueByDevice }] of outcome.ticks) {
    const isTicked = isTickedOnServer(outcome, stepId);
    expect([...lastValueByDevice.values()]).toContain(isTicked);
    if (outcome.session && !outcome.deletedStepIds.has(stepId)) {
      expect(outcome.session.steps.some((step) => step.id === stepId && step.done)).toBe(isTicked);
    }
  }
}

function expectDeletedStepsAbsent({ session, deletedStepIds }: Outcome) {
  expect(session?.steps.filter((step) => deletedStepIds.has(step.id)) ?? []).toEqual([]);
}

function computeExpectedFuzz(outcome: Outcome) {
  const { session, serverRecords, ticks } = outcome;
  const stepFuzz = [...ticks]
    .filter(([stepId]) => isTickedOnServer(outcome, stepId))
    .reduce((total, [, { effort }]) => total + EXPECTED_STEP_FUZZ[effort], 0);
  const hasBonus = session
    ? session.plan && session.steps.length > 0 && session.steps.every((step) => step.done)
    : serverRecords.bonus?.reversed === false;
  return stepFuzz + (hasBonus ? EXPECTED_BONUS : 0);
}

async function expectNoOrphanPhoto(server: TestServer, devices: TestDevice[], sessions: Session[]) {
  const photoIds = sessions
    .flatMap((session) => [session.beforePhoto, session.afterPhoto ?? []].flat())
    .map((photo) => photo.photoId);
  const fileCount = photoIds.length * 2;
  for (const device of devices) {
    await waitUntil(() => device.disk.photoFiles.files.size === fileCount);
    expect(device.listPhotoIds().sort()).toEqual(photoIds.sort());
  }
  const userId = devices[0].state.account.id;
  await waitUntil(async () => (await server.listObjectKeys(userId)).length === fileCount);
}

/** Checks synced devices and the server against the log of what the user did. */
export async function expectInvariants(server: TestServer, devices: TestDevice[], log: HistoryLog) {
  const [snapshot, ...otherSnapshots] = await Promise.all(devices.map(readSnapshot));
  for (const otherSnapshot of otherSnapshots) expect(otherSnapshot).toEqual(snapshot);

  const { account, sessions, fuzz } = snapshot;
  const rows = await server.queryRows('SELECT * FROM sessions WHERE user_id = $1', [account.id]);
  const outcomes: Outcome[] = [...log]
    .filter(([, sessionLog]) => sessionLog.epoch === account.epoch)
    .map(([id, sessionLog]) => ({
      ...sessionLog,
      id,
      session: sessions.find((session) => session.id === id),
      serverRecords: rows.find((row) => row.id === id).records,
    }));

  const expectedIds = outcomes.filter((outcome) => !outcome.isDeleted).map(({ id }) => id);
  expect(sessions.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  expect(rows).toHaveLength(outcomes.length);
  expect(sessions.filter((session) => session.isPlanPending)).toEqual([]);
  outcomes.forEach(expectNoTickLost);
  outcomes.forEach(expectDeletedStepsAbsent);

  const expectedFuzz = outcomes.map(computeExpectedFuzz).reduce((sum, value) => sum + value, 0);
  expect({ device: fuzz, server: account.fuzz }).toEqual({
    device: expectedFuzz,
    server: expectedFuzz,
  });

  await expectNoOrphanPhoto(server, devices, sessions);
  expect(devices.flatMap((device) => device.reportedErrors)).toEqual([]);
}
