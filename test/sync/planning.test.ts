import { test } from 'node:test';

import { expect } from 'expect';

import { samplePlanner } from '@/dev/server/samplePlanner';
import { SAMPLE_PHOTO } from '@/test/support/memoryPhotoFiles';
import { createPlannedStep, createPlannedSteps } from '@/test/support/sessionRecords';
import { waitUntil } from '@/test/support/waitUntil';

import { setUpTestEnvironment } from './support/testEnvironment';
import { dropRequest, dropResponse, respondWithError } from './support/testNetwork';

const { getServer, planner, startDevice, startDevicePair } = setUpTestEnvironment();

async function createFailedSession() {
  const device = await startDevice();
  planner.createPlan = () => Promise.reject(new Error('The model is unavailable'));
  const { id } = await device.createPlannedSession(2, ['Desk']);
  planner.createPlan = samplePlanner.createPlan;
  return { device, id };
}

test('a new session is pushed, uploaded and planned without waiting for a timer', async () => {
  const device = await startDevice();
  device.network.requests.length = 0;

  const id = await device.createSession();
  await waitUntil(() => device.getSession(id).status === 'active');

  expect(device.network.requests.map(({ route }) => route)).toEqual(['sync', 'upload', 'plan']);
});

test('a new session is planning until its list arrives', async () => {
  const device = await startDevice();
  const id = await device.createSession();
  const statuses = new Set([device.getSession(id).status]);
  device.store.state.subscribe(() => statuses.add(device.getSession(id).status));

  await device.actions.syncNow();

  expect([...statuses]).toEqual(['planning', 'active']);
});

for (const [cause, route, interceptor] of [
  ['no connection', '*', dropRequest],
  ['a dropped upload', 'upload', dropRequest],
  ['a lost plan response', 'plan', dropResponse],
  ['a server error', 'plan', respondWithError(500, 'internal_error')],
  ['a rate limit', 'plan', respondWithError(429, 'rate_limited')],
  ['a photo that the server lost', 'plan', respondWithError(409, 'photo_not_uploaded')],
  ["a proxy's 502 page", 'plan', () => ({ status: 502, body: '<h1>Bad Gateway</h1>' })],
] as const) {
  test(`${cause} leaves the session pending_plan until a retry succeeds`, async () => {
    const device = await startDevice();
    device.network.intercept(route, interceptor);
    const { id } = await device.createPlannedSession();
    await waitUntil(() => device.getSession(id).status === 'pending_plan');

    device.network.clearFaults();
    await device.fireTimers();

    expect(device.getSession(id)).toMatchObject({ status: 'active', stepCount: 3 });
  });
}

test('an offline retry never shows the session as planning', async () => {
  const device = await startDevice();
  device.network.disconnect();
  await device.actions.syncNow();
  const statuses = new Set();
  device.store.state.subscribe(({ allSessions }) => statuses.add(allSessions[0].status));

  await device.createPlannedSession();
  await device.fireTimers();

  expect([...statuses]).toEqual(['pending_plan']);
});

test('a session that was planning at a kill is pending_plan at launch', async () => {
  const device = await startDevice();
  const { suspension } = device.network.suspendResponse('plan');
  const id = await device.createSession();
  await suspension;

  await device.restart();

  expect(device.state.recentSessions[0].status).toBe('pending_plan');
  expect((await device.loadSession(id)).status).toBe('pending_plan');
});

test('a failed plan is not retried by a sync or a restart', async () => {
  const { device, id } = await createFailedSession();

  await device.restart();
  await device.actions.syncNow();

  expect((await device.loadSession(id)).status).toBe('failed');
});

test('retryPlan plans a failed session', async () => {
  const { device, id } = await createFailedSession();

  device.actions.retryPlan(id);

  expect(device.getSession(id).status).toBe('planning');
  await waitUntil(() => device.getSession(id).status === 'active');
});

test('a retake plans a failed session, and keeps its tags and level', async () => {
  const { device, id } = await createFailedSession();

  await device.actions.savePhoto(id, 'before', SAMPLE_PHOTO);
  await waitUntil(() => device.getSession(id).status === 'active');

  expect(device.getSession(id)).toMatchObject({ tags: ['Desk'], overwhelmLevel: 2, stepCount: 5 });
});

test('a photo that the server cannot decode fails the session', async () => {
  const device = await startDevice();
  const photo = { ...SAMPLE_PHOTO, uri: 'data:image/jpeg;base64,AAAA' };

  const id = await device.actions.createSession({ photo, tags: [], overwhelmLevel: 1 });
  await device.actions.syncNow();

  expect(device.getSession(id).status).toBe('failed');
});

test('a plan that needs a subscription waits without a timer', async () => {
  const device = await startDevice({ entitlement: 'expired' });

  const session = await device.createPlannedSession();

  expect(session).toMatchObject({ status: 'pending_plan', planState: 'subscription_required' });
  expect(device.timers).toEqual([]);
});

test('a plan that needs a subscription is requested once the account is entitled', async () => {
  const device = await startDevice({ entitlement: 'expired' });
  const { id } = await device.createPlannedSession();
  const { account } = await getServer().signIn(device.state.account.email, 'active');

  device.actions.updateAccount(account);
  await waitUntil(() => !device.getSession(id).isPlanPending);

  expect(device.getSession(id).status).toBe('active');
});

test('a higher level adds steps without another upload', async () => {
  const device = await startDevice();
  const { id } = await device.createPlannedSession(1);

  device.actions.setOverwhelmLevel(id, 3);
  await waitUntil(() => !device.getSession(id).isPlanPending);

  expect(device.getSession(id).stepCount).toBe(8);
  expect(device.network.listRequests('upload')).toHaveLength(1);
});

for (const route of ['upload', 'plan']) {
  test(`a slow ${route} does not delay the push of a tick`, async () => {
    const { first, sessionId, stepIds } = await startDevicePair();
    const { suspension } = first.network.suspendResponse(route);
    await first.createSession();
    await suspension;

    first.actions.setStepDone(sessionId, stepIds[0], true);
    await first.fireTimers();

    expect(first.state.account.fuzz).toBe(5);
  });
}

/** Two plans are pending after a restart, and the response to the first is suspended. */
async function startPlanBacklog() {
  const device = await startDevice();
  device.network.disconnect();
  await device.createPlannedSession();
  await device.createPlannedSession();
  await device.restart();
  device.network.clearFaults();
  const { suspension } = device.network.suspendResponse('plan');
  void device.actions.syncNow();
  await suspension;
  return device;
}

function listStatuses(device) {
  return device.state.allSessions.map(({ status }) => status).sort();
}

test('a backlog of plans is requested one at a time', async () => {
  const device = await startPlanBacklog();

  expect(listStatuses(device)).toEqual(['pending_plan', 'planning']);
});

test('a new session is planned ahead of a backlog', async () => {
  const device = await startPlanBacklog();

  const id = await device.createSession();
  await waitUntil(() => device.getSession(id).status === 'active');

  expect(listStatuses(device)).toEqual(['active', 'pending_plan', 'planning']);
});

test('a device does not retry a plan whose photo is only on another device', async () => {
  const first = await startDevice();
  first.network.intercept('upload', dropRequest);
  await first.createPlannedSession();

  const second = await startDevice({ email: first.state.account.email });

  expect(second.state.allSessions[0].status).toBe('pending_plan');
  expect(second.timers).toEqual([]);
});

test('a blocked word from the planner never reaches the list', async () => {
  const device = await startDevice();
  const steps = [createPlannedStep('Scrub the disgusting sink'), ...createPlannedSteps(2)];
  planner.createPlan = async () => ({ scene: 'mess', steps, notice: null });

  const session = await device.createPlannedSession();

  expect(session).toMatchObject({ status: 'active', stepCount: 3 });
  expect(JSON.stringify(session)).not.toContain('disgusting');
});
