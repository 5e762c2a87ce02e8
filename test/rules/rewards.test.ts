import fc from 'fast-check';

import { deleteSession } from '@/rules/edits/sessionEdits';
import { addStep, deleteStep, restoreStep } from '@/rules/edits/stepEdits';
import { getLevel, getLevelProgress } from '@/rules/fuzz';
import { getSessionFuzz } from '@/rules/rewards';
import {
  applyEditSequence,
  editSequenceArbitrary,
  PROPERTY_OPTIONS,
} from '@/test/support/randomEdits';
import {
  applyTicks,
  createPlannedRecords,
  editRecords,
  listStepIds,
  NOW,
  viewSession,
} from '@/test/support/sessionRecords';

const records = createPlannedRecords(1);
const stepIds = listStepIds(records);
const completed = applyTicks(records, stepIds);

function applyDeletion(current, stepId) {
  return editRecords(current, deleteStep(current, stepId, NOW));
}

test('after any edits, Fuzz is the done steps plus one bonus if none is left', () => {
  const property = fc.property(editSequenceArbitrary, (edits) => {
    const { steps, fuzz } = viewSession(applyEditSequence(createPlannedRecords(3), edits));
    const doneSteps = steps.filter((step) => step.done);
    const bonus = doneSteps.length > 0 && doneSteps.length === steps.length ? 25 : 0;
    const amounts = doneSteps.map((step) => ({ quick: 5, medium: 10, deep: 20 })[step.effort]);

    expect(fuzz).toBe(amounts.reduce((total, amount) => total + amount, bonus));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('after any edits, undoing a deletion restores the list and the Fuzz', () => {
  const describeList = (current) => ({
    rows: viewSession(current).steps.map(({ text, done }) => ({ text, done })),
    fuzz: getSessionFuzz(current),
  });
  const property = fc.property(editSequenceArbitrary, (edits) => {
    const edited = applyEditSequence(records, edits);
    for (const stepId of listStepIds(edited)) {
      const restored = editRecords(applyDeletion(edited, stepId), restoreStep(edited, stepId));

      expect(describeList(restored)).toEqual(describeList(edited));
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a hundred rounds of ticks and unticks net zero, bonus included', () => {
  let current = records;
  for (let roundIndex = 0; roundIndex < 100; roundIndex += 1) {
    current = applyTicks(applyTicks(current, stepIds), stepIds, false);
  }

  expect(getSessionFuzz(current)).toBe(0);
});

test('the last tick completes the session and adds the bonus', () => {
  expect(viewSession(completed)).toMatchObject({ status: 'completed', completedAt: NOW, fuzz: 40 });
});

test('an untick reopens a completed session and reverses the bonus', () => {
  const reopened = applyTicks(completed, [stepIds[0]], false);

  expect(viewSession(reopened)).toMatchObject({ status: 'active', completedAt: null, fuzz: 10 });
});

test('an added step reopens a completed session', () => {
  const drafts = addStep(completed, 'custom', { text: 'Open the window', effort: 'quick' });

  expect(viewSession(editRecords(completed, drafts)).status).toBe('active');
});

test('deleting the last undone step completes the session', () => {
  const current = applyDeletion(applyTicks(records, stepIds.slice(1)), stepIds[0]);

  expect(viewSession(current).status).toBe('completed');
});

test('an emptied list earns nothing', () => {
  expect(viewSession(stepIds.reduce(applyDeletion, records))).toMatchObject({
    status: 'active',
    fuzz: 0,
  });
});

test('a deleted session keeps its Fuzz', () => {
  expect(getSessionFuzz(editRecords(completed, deleteSession()))).toBe(40);
});

test.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [199, 2],
  [200, 3],
  [4050, 10],
])('%i Fuzz is level %i', (fuzz, level) => {
  expect(getLevel(fuzz)).toBe(level);
});

test('level progress is the fraction between two thresholds', () => {
  expect([50, 125].map(getLevelProgress)).toEqual([0, 0.5]);
});
