import fc from 'fast-check';

import { deleteSession, setTags } from '@/rules/edits/sessionEdits';
import { deleteStep, setStepText } from '@/rules/edits/stepEdits';
import { applyDrafts, applyRecords, listNewerKeys, mergeRecords } from '@/rules/merge';
import {
  applyEditSequence,
  editSequenceArbitrary,
  PROPERTY_OPTIONS,
} from '@/test/support/randomEdits';
import {
  applySplit,
  applyTicks,
  createPlannedRecords,
  editRecords,
  listStepIds,
  NOW,
  viewSession,
} from '@/test/support/sessionRecords';
import { syncRecordSchema } from '@/types/records';

const LATER_WRITE = { now: NOW + 60_000, deviceId: 'second' };
const base = createPlannedRecords(2);
const [stepId] = listStepIds(base);

function mergeReplicas(records, other) {
  return mergeRecords(records, Object.values(other));
}

/** The records of a device that edited `base` offline, and may have deleted the session. */
function createReplicaArbitrary(deviceId) {
  return fc.tuple(editSequenceArbitrary, fc.nat(9)).map(([edits, deletionChoice]) => {
    const edited = applyEditSequence(base, edits);
    const records = deletionChoice === 9 ? editRecords(edited, deleteSession()) : edited;
    const ownRecords = listNewerKeys(records, base).map((key) => ({
      ...records[key],
      stamp: { ...records[key].stamp, deviceId },
    }));
    return mergeRecords(base, ownRecords);
  });
}

const [firstReplica, secondReplica, thirdReplica] = ['a', 'b', 'c'].map(createReplicaArbitrary);

test('the order of merges has no effect', () => {
  const property = fc.property(
    firstReplica,
    secondReplica,
    thirdReplica,
    (first, second, third) => {
      expect([first, second, third].reduce(mergeReplicas)).toEqual(
        [third, second, first].reduce(mergeReplicas),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a repeated merge changes nothing, so rewards are corrected once', () => {
  const property = fc.property(firstReplica, secondReplica, (first, second) => {
    const merged = applyRecords(first, Object.values(second), LATER_WRITE);

    expect(applyRecords(merged, Object.values(second), LATER_WRITE)).toEqual(merged);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('edits create only records that the schema accepts', () => {
  const property = fc.property(firstReplica, (records) => {
    for (const record of Object.values(records))
      expect(syncRecordSchema.parse(record)).toEqual(record);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the later write wins', () => {
  const earlier = editRecords(base, setTags(['Earlier']), 'z');
  const later = applyDrafts(base, setTags(['Later']), LATER_WRITE);

  expect(viewSession(mergeReplicas(later, earlier)).tags).toEqual(['Later']);
});

test('the greater device id wins equal times', () => {
  const [lesser, greater] = ['a', 'b'].map((id) => editRecords(base, setTags([id]), id));

  expect(viewSession(mergeReplicas(lesser, greater)).tags).toEqual(['b']);
});

test('an edit on a slow clock replaces the value that it saw', () => {
  const edited = applyDrafts(base, setTags(['Desk']), { now: 0, deviceId: 'a' });

  expect(viewSession(mergeReplicas(base, edited)).tags).toEqual(['Desk']);
});

test("a step's deletion beats a later edit", () => {
  const deleted = editRecords(base, deleteStep(base, stepId, NOW));
  const edited = applyDrafts(base, setStepText(base, stepId, 'Reworded'), LATER_WRITE);

  expect(listStepIds(mergeReplicas(deleted, edited))).not.toContain(stepId);
});

test("a session's tombstone removes its content from every later merge", () => {
  const merged = mergeReplicas(editRecords(base, deleteSession()), applyTicks(base, [stepId]));

  expect(Object.values(merged).map(({ type }) => type)).toEqual(['session_tombstone', 'tick']);
});

test('a split on another device does not hide a tick', () => {
  const ticked = applyTicks(base, [stepId]);

  expect(viewSession(mergeReplicas(ticked, applySplit(base, stepId)))).toEqual(viewSession(ticked));
});
