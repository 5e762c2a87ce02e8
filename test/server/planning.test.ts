import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, mock, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { expect } from 'expect';

import { samplePlanner } from '@/dev/server/samplePlanner';
import { deleteSession, setPhoto } from '@/rules/edits/sessionEdits';
import { PlannerError } from '@/server/planner/planner';
import { waitUntil } from '@/test/support/waitUntil';
import { splitResponseSchema } from '@/types/api/planner';
import { planSchema } from '@/types/plan';

import { createLatch, runInParallel } from './support/concurrency';
import { expectApiError } from './support/httpClient';
import { createPhoto, createTestDevice, signInDevice, SPLIT_REQUEST } from './support/testDevice';
import { generateEmail, startTestServer } from './support/testServer';

const planner = {};
let server, device, session;

/** The notice differs on every call, which tells a stored plan from a recomputed one. */
async function createUniquePlan(input, signal) {
  return { ...(await samplePlanner.createPlan(input, signal)), notice: randomUUID() };
}

function suspendPlanner() {
  const latch = createLatch();
  planner.createPlan = (input, signal) =>
    latch.waitForRelease().then(() => createUniquePlan(input, signal));
  return latch;
}

before(async () => (server = await startTestServer({ planner })));
after(() => server.stop());
beforeEach(async () => {
  planner.createPlan = mock.fn(createUniquePlan);
  planner.splitStep = mock.fn(samplePlanner.splitStep);
  device = await signInDevice(server);
  session = await device.createSessionWithPhoto();
});

async function connectToSecondInstance(testContext, overrides = {}) {
  const instance = await startTestServer({
    databaseUrl: server.databaseUrl,
    photoStorage: server.context.photoStorage,
    planner,
    ...overrides,
  });
  testContext.after(() => instance.stop());
  return createTestDevice(instance.url, device);
}

function listStoredResults() {
  return server.queryRows('SELECT * FROM planner_results WHERE user_id = $1', [device.account.id]);
}

describe('plan', () => {
  test('the planner receives the stored photo, the level and the existing steps', async () => {
    await device.requestPlan(session, { level: 3, existingSteps: ['Rinse one mug'] });
    const { body: photo } = await device.downloadPhoto(session);
    const [input] = planner.createPlan.mock.calls[0].arguments;
    expect(input).toEqual({ photo, level: 3, existingSteps: ['Rinse one mug'] });
  });

  test("the response is the planner's result", async () => {
    const { body } = await device.requestPlan(session);
    expect(planSchema.parse(body)).toEqual(await planner.createPlan.mock.calls[0].result);
  });

  test('a retry returns the stored plan', async () => {
    const plan = planSchema.parse((await device.requestPlan(session)).body);
    expect((await device.requestPlan(session)).body).toEqual(plan);
  });

  test('parallel requests run the planner once', async () => {
    const responses = await runInParallel(5, () => device.requestPlan(session));
    expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(200));
    expect(planner.createPlan.mock.callCount()).toBe(1);
  });

  test('two instances that both run the planner return one plan', async (testContext) => {
    const secondDevice = await connectToSecondInstance(testContext);
    const latch = suspendPlanner();
    const responses = Promise.all([device.requestPlan(session), secondDevice.requestPlan(session)]);
    await latch.waitForWaiters(2);
    latch.releaseWaiters();
    const [first, second] = await responses;
    expect(planSchema.parse(first.body)).toEqual(second.body);
  });

  test('a retry after a disconnect does not run the planner again', async () => {
    const latch = suspendPlanner();
    const droppedResponse = device.requestPlan(session);
    await latch.waitForWaiters();
    server.app.server.closeAllConnections();
    await expect(droppedResponse).rejects.toThrow();

    planner.createPlan = mock.fn();
    latch.releaseWaiters();
    await waitUntil(async () => (await listStoredResults()).length === 1);
    expect((await device.requestPlan(session)).status).toBe(200);
    expect(planner.createPlan.mock.callCount()).toBe(0);
  });

  test('another level is planned separately', async () => {
    await device.requestPlan(session, { level: 1 });
    await device.requestPlan(session, { level: 2 });
    expect(planner.createPlan.mock.callCount()).toBe(2);
  });

  test('a photo that is not uploaded is reported', async () => {
    expectApiError(await device.requestPlan(await device.createSession()), 'photo_not_uploaded');
  });

  test('no database connection is held while the planner runs', async () => {
    const latch = suspendPlanner();
    const response = device.requestPlan(session);
    await latch.waitForWaiters();
    const { idleCount, totalCount } = server.db.$client;
    latch.releaseWaiters();
    await response;
    expect(idleCount).toBe(totalCount);
  });
});

describe('split', () => {
  test('a retry returns the stored steps', async () => {
    const split = splitResponseSchema.parse((await device.requestSplit(session)).body);
    expect((await device.requestSplit(session)).body).toEqual(split);
    expect(planner.splitStep.mock.callCount()).toBe(1);
  });

  const changes = {
    stepId: 'step-2',
    attempt: 1,
    step: { ...SPLIT_REQUEST.step, text: 'Dry a pan' },
  };
  for (const [field, value] of Object.entries(changes)) {
    test(`a changed ${field} is split separately`, async () => {
      await device.requestSplit(session);
      await device.requestSplit(session, { [field]: value });
      expect(planner.splitStep.mock.callCount()).toBe(2);
    });
  }

  test('step text with NUL can be split', async () => {
    const step = { ...SPLIT_REQUEST.step, text: 'Wash\u0000plates' };
    expect((await device.requestSplit(session, { step })).status).toBe(200);
  });

  test('a fourth level of splitting is invalid', async () => {
    expectApiError(
      await device.requestSplit(session, { ancestorSteps: ['a', 'b', 'c'] }),
      'invalid_request',
    );
  });
});

describe('failure', () => {
  const rejectPlan = () => Promise.reject(new PlannerError('The model is still loading.'));

  test('a planner error is logged with its cause', async () => {
    planner.createPlan = rejectPlan;
    expectApiError(await device.requestPlan(session), 'planner_failed');
    expect(server.logLines.join()).toContain('The model is still loading.');
  });

  test('a failure is not stored', async () => {
    planner.createPlan.mock.mockImplementationOnce(rejectPlan);
    expectApiError(await device.requestPlan(session), 'planner_failed');
    expect((await device.requestPlan(session)).status).toBe(200);
  });

  test('the timeout aborts the planner', async (testContext) => {
    const secondDevice = await connectToSecondInstance(testContext, { plannerTimeoutMs: 50 });
    planner.createPlan = (_input, signal) => setTimeout(60_000, undefined, { signal });
    const response = await secondDevice.requestPlan(session);
    expectApiError(response, 'planner_failed');
    expect(response.body.error.message).toContain('timed out after 50 ms');
  });
});

describe('deletion', () => {
  test('deleting a session deletes its plans and splits', async () => {
    await device.requestPlan(session);
    await device.requestSplit(session);
    expect(await listStoredResults()).toHaveLength(2);
    await device.pushDrafts(session.sessionId, deleteSession());
    expect(await listStoredResults()).toEqual([]);
  });

  test('a plan that finishes after the deletion is not stored', async () => {
    const latch = suspendPlanner();
    const response = device.requestPlan(session);
    await latch.waitForWaiters();
    await device.pushDrafts(session.sessionId, deleteSession());
    latch.releaseWaiters();
    expectApiError(await response, 'not_found');
    expect(await listStoredResults()).toEqual([]);
  });
});

describe('entitlement', () => {
  const setStatus = (status) => server.signIn(device.account.email, status);

  for (const [status, expectedStatus] of Object.entries({
    none: 402,
    expired: 402,
    trial: 200,
    active: 200,
  })) {
    test(`planning a new session in status ${status} returns ${expectedStatus}`, async () => {
      await setStatus(status);
      const newSession = await device.createSessionWithPhoto();
      expect((await device.requestPlan(newSession)).status).toBe(expectedStatus);
    });
  }

  test('a session synced while entitled can be planned after expiry', async () => {
    await setStatus('expired');
    expect((await device.requestPlan(session)).status).toBe(200);
  });

  test('a session synced while entitled can be split after expiry', async () => {
    await setStatus('expired');
    expect((await device.requestSplit(session)).status).toBe(200);
  });

  test('a session synced while entitled can be retaken after expiry', async () => {
    await setStatus('expired');
    const photo = createPhoto();
    const retakenSession = { ...session, photoId: photo.photoId };
    await device.pushDrafts(session.sessionId, setPhoto('before', photo));
    await device.uploadPhoto(retakenSession);
    expect((await device.requestPlan(retakenSession)).status).toBe(200);
  });

  test('a session planned while entitled can be extended after expiry', async () => {
    device = await signInDevice(server, generateEmail(), 'none');
    session = await device.createSessionWithPhoto();
    await setStatus('trial');
    await device.requestPlan(session);
    await setStatus('expired');
    expect((await device.requestPlan(session, { level: 3 })).status).toBe(200);
  });

  test('a plan record written by the client does not begin a session', async () => {
    await setStatus('none');
    session = await device.createSession();
    const plan = {
      type: 'plan',
      photoId: session.photoId,
      level: 1,
      scene: 'mess',
      notice: null,
      stepTexts: [],
    };
    await device.pushDrafts(session.sessionId, [plan]);
    expectApiError(await device.requestSplit(session), 'subscription_required');
  });
});
