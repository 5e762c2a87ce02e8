import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, test } from 'node:test';

import { expect } from 'expect';

import { addPlan } from '@/rules/edits/planEdits';
import { deleteSession, setTags } from '@/rules/edits/sessionEdits';
import { MAX_RECORDS_PER_SESSION } from '@/server/sync/mergePush';

import { runInParallel } from './support/concurrency';
import { createSessionDrafts, createTickDraft, signInDevice } from './support/testDevice';
import { startTestServer } from './support/testServer';

const EARLY_STAMP = { time: 1, deviceId: 'other' };

let server, device, secondDevice, sessionId, photoId;
before(async () => (server = await startTestServer()));
after(() => server.stop());
beforeEach(async () => {
  device = await signInDevice(server);
  secondDevice = await signInDevice(server, device.account.email);
  ({ sessionId, photoId } = await device.createSession());
  await secondDevice.syncChanges();
});

async function pullRecords() {
  await secondDevice.syncChanges();
  return secondDevice.recordsBySessionId[sessionId];
}

function pushNewSessions(count) {
  const ids = Array.from({ length: count }, () => randomUUID());
  const sessions = ids.map((id) => ({
    id,
    records: device.editSession(id, createSessionDrafts()),
  }));
  return device.syncChanges({ sessions });
}

function createTickDrafts(count) {
  return Array.from({ length: count }, (_, index) => createTickDraft(`step-${index}`));
}

describe('push', () => {
  test('an edit reaches the second device', async () => {
    await device.pushDrafts(sessionId, setTags(['desk']));
    expect(await pullRecords()).toEqual(device.recordsBySessionId[sessionId]);
  });

  test('text with NUL and a lone surrogate round-trips', async () => {
    const tags = ['a\u0000b', '\ud83d', "'; --"];
    await device.pushDrafts(sessionId, [{ type: 'tags', tags }]);
    expect((await pullRecords()).tags.tags).toEqual(tags);
  });

  test('an invalid record is rejected without blocking the others', async () => {
    const tick = device.editSession(sessionId, [createTickDraft()]);
    const response = await device.pushRecords(sessionId, { tags: { type: 'tags' }, ...tick });
    expect(response.rejected).toEqual([{ sessionId, key: 'tags' }]);
    expect(await pullRecords()).toMatchObject(tick);
  });

  test('a record under the wrong key is rejected', async () => {
    const tick = { ...createTickDraft('starter-0'), stamp: EARLY_STAMP };
    const response = await device.pushRecords(sessionId, { 'tick:starter-1': tick });
    expect(response.rejected).toEqual([{ sessionId, key: 'tick:starter-1' }]);
  });

  test('a session with only invalid records is not created', async () => {
    await device.pushRecords(randomUUID(), { session: null });
    expect((await secondDevice.syncChanges()).sessions).toEqual([]);
  });

  test('a stamp one year in the future is accepted', async () => {
    const stamp = { time: Date.now() + 365 * 86_400_000, deviceId: device.deviceId };
    await device.pushRecords(sessionId, { tags: { type: 'tags', tags: [], stamp } });
    expect((await pullRecords()).tags.stamp).toEqual(stamp);
  });

  test('a repeated push changes neither Fuzz nor the cursor', async () => {
    const tick = device.editSession(sessionId, [createTickDraft()]);
    const { cursor } = await device.pushRecords(sessionId, tick);
    expect(await device.pushRecords(sessionId, tick)).toMatchObject({
      cursor,
      account: { fuzz: 5 },
    });
  });

  test('records above the per-session limit are rejected', async () => {
    const existingCount = Object.keys(device.recordsBySessionId[sessionId]).length;
    const response = await device.pushDrafts(sessionId, createTickDrafts(MAX_RECORDS_PER_SESSION));
    expect(response.rejected).toHaveLength(existingCount);
  });

  test('a session at the record limit can be deleted', async () => {
    await device.pushDrafts(sessionId, createTickDrafts(MAX_RECORDS_PER_SESSION));
    await device.pushDrafts(sessionId, deleteSession());
    expect((await pullRecords()).session.type).toBe('session_tombstone');
  });

  test('a session listed twice in one request is merged in full', async () => {
    const sessions = createTickDrafts(2).map((tick) => ({
      id: sessionId,
      records: device.editSession(sessionId, [tick]),
    }));
    expect((await device.syncChanges({ sessions })).account.fuzz).toBe(10);
  });

  test('the later setting wins regardless of arrival order', async () => {
    const later = { name: 'soundOn', value: false, stamp: { time: 2, deviceId: 'a' } };
    const earlier = { name: 'soundOn', value: true, stamp: EARLY_STAMP };
    await device.syncChanges({ settings: [later] });
    expect((await secondDevice.syncChanges({ settings: [earlier] })).settings).toEqual([later]);
  });
});

describe('pull', () => {
  test('a tick on an up-to-date session is not echoed', async () => {
    expect((await device.pushDrafts(sessionId, [createTickDraft()])).sessions).toEqual([]);
  });

  test("a tick on a stale session returns the other device's edit", async () => {
    await secondDevice.pushDrafts(sessionId, setTags(['desk']));
    await device.pushDrafts(sessionId, [createTickDraft()]);
    expect(device.recordsBySessionId[sessionId].tags.tags).toEqual(['desk']);
  });

  test('an omitted echo does not hide another changed session', async () => {
    const otherSession = await secondDevice.createSession();
    const response = await device.pushDrafts(sessionId, [createTickDraft()]);
    expect(response.sessions.map(({ id }) => id)).toEqual([otherSession.sessionId]);
  });

  test('a device whose record lost receives the winner', async () => {
    const tags = { type: 'tags', tags: ['stale'], stamp: EARLY_STAMP };
    const response = await device.pushRecords(sessionId, { tags });
    expect(response.sessions[0].records).toContainEqual(
      expect.objectContaining({ tags: ['kitchen'] }),
    );
  });

  test('pages cover every session once', async () => {
    await pushNewSessions(50);
    await pushNewSessions(10);
    const firstPage = await secondDevice.syncChanges();
    const secondPage = await secondDevice.syncChanges();
    expect([firstPage.sessions.length, firstPage.hasMore]).toEqual([50, true]);
    expect([secondPage.sessions.length, secondPage.hasMore]).toEqual([10, false]);
    expect(secondDevice.recordsBySessionId).toEqual(device.recordsBySessionId);
  });

  test('pulls between parallel pushes miss no session', async () => {
    await runInParallel(20, () => Promise.all([pushNewSessions(1), secondDevice.syncChanges()]));
    await secondDevice.syncChanges();
    expect(Object.keys(secondDevice.recordsBySessionId)).toHaveLength(21);
  });
});

describe('Fuzz', () => {
  test('two devices that tick the same step earn it once', async () => {
    await device.pushDrafts(sessionId, [createTickDraft()]);
    expect((await secondDevice.pushDrafts(sessionId, [createTickDraft()])).account.fuzz).toBe(5);
  });

  test('unticking reverses the Fuzz', async () => {
    await device.pushDrafts(sessionId, [createTickDraft()]);
    const untick = createTickDraft('starter-0', { reversed: true });
    expect((await device.pushDrafts(sessionId, [untick])).account.fuzz).toBe(0);
  });

  test('the level follows the total', async () => {
    const { account } = await device.pushDrafts(sessionId, createTickDrafts(10));
    expect(account).toMatchObject({ fuzz: 50, level: 2 });
  });

  test("a tick earns its step's effort, not the effort it claims", async () => {
    const tick = createTickDraft('starter-0', { effort: 'deep', stamp: EARLY_STAMP });
    expect((await device.pushRecords(sessionId, { 'tick:starter-0': tick })).account.fuzz).toBe(5);
  });

  test('a bonus claimed for an unfinished session earns nothing', async () => {
    const bonus = { type: 'bonus', reversed: false, createdAt: 1, stamp: EARLY_STAMP };
    expect((await device.pushRecords(sessionId, { bonus })).account.fuzz).toBe(0);
  });

  test('two devices that each tick one of the last two steps earn one bonus', async () => {
    const step = { text: 'Rinse one mug', zone: 'Sink', effort: 'quick', minutes: 1 };
    const plan = { scene: 'mess', notice: null, steps: [step, step] };
    const drafts = addPlan(
      device.recordsBySessionId[sessionId],
      { photoId, level: 1, existingSteps: [] },
      plan,
    );
    const [firstStep, secondStep] = drafts.filter(({ type }) => type === 'step');
    await device.pushDrafts(sessionId, drafts);
    await secondDevice.syncChanges();

    await device.pushDrafts(sessionId, [createTickDraft(firstStep.stepId)]);
    const response = await secondDevice.pushDrafts(sessionId, [createTickDraft(secondStep.stepId)]);
    expect(response.account.fuzz).toBe(5 + 5 + 25);
  });
});

describe('deletion', () => {
  test('a tombstone beats a later edit and retains no content', async () => {
    await device.pushDrafts(sessionId, deleteSession());
    const response = await secondDevice.pushDrafts(sessionId, setTags(['desk']));
    expect(response.sessions[0].records.map(({ type }) => type)).toEqual(['session_tombstone']);
  });

  test('a deleted session keeps its Fuzz', async () => {
    await device.pushDrafts(sessionId, [createTickDraft()]);
    expect((await device.pushDrafts(sessionId, deleteSession())).account.fuzz).toBe(5);
  });
});
