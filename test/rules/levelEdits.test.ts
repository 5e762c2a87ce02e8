import fc from 'fast-check';

import { setOverwhelmLevel } from '@/rules/edits/levelEdits';
import { getPendingPlanRequest } from '@/rules/edits/planEdits';
import { deleteStep } from '@/rules/edits/stepEdits';
import { isTinyStep } from '@/rules/overwhelmLevels';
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

const records = createPlannedRecords(3);

function applyLevel(current, level) {
  return editRecords(current, setOverwhelmLevel(current, level));
}

/** Calls `expectOutcome` with an arbitrarily edited session before and after lowering its level. */
function assertForAnyLowering(expectOutcome) {
  const property = fc.property(editSequenceArbitrary, (edits) => {
    const edited = applyEditSequence(records, edits);
    const before = viewSession(edited);
    fc.pre(before.overwhelmLevel > 1);
    expectOutcome(before, viewSession(applyLevel(edited, before.overwhelmLevel - 1)));
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

test('level 1 leaves three tiny steps', () => {
  expect(viewSession(applyLevel(records, 1)).steps.map(isTinyStep)).toEqual([true, true, true]);
});

test("a lower level keeps every done step and every step of the user's own", () => {
  assertForAnyLowering((before, after) => {
    const protectedSteps = before.steps.filter((step) => step.done || step.source === 'user');

    expect(after.steps).toEqual(expect.arrayContaining(protectedSteps));
  });
});

test('a lower level never adds a step', () => {
  assertForAnyLowering((before, after) =>
    expect(before.steps).toEqual(expect.arrayContaining(after.steps)),
  );
});

test('a lower level never completes or reopens a session', () => {
  assertForAnyLowering((before, after) => expect(after.status).toBe(before.status));
});

test('a lower level keeps a step to do when the next step was split and its children deleted', () => {
  const stepIds = listStepIds(records);
  const split = applySplit(applyTicks(records, stepIds.slice(0, 3)), stepIds[3]);
  const childIds = listStepIds(split).slice(3, 5);
  const emptied = editRecords(
    split,
    childIds.flatMap((id) => deleteStep(split, id, NOW)),
  );

  expect(viewSession(applyLevel(emptied, 1))).toMatchObject({ stepCount: 4, doneCount: 3 });
});

test("a higher level restores hidden steps without a request, up to the plan's level", () => {
  expect(viewSession(applyLevel(applyLevel(records, 1), 3))).toEqual(viewSession(records));
});

test("a level above the plan's requests further steps", () => {
  const existingSteps = viewSession(records).steps.map((step) => step.text);

  expect(getPendingPlanRequest(applyLevel(records, 4))).toMatchObject({ level: 4, existingSteps });
});

test('a request for further steps excludes a step that the user deleted', () => {
  const [step] = viewSession(records).steps;

  const raised = applyLevel(editRecords(records, deleteStep(records, step.id, NOW)), 4);

  expect(getPendingPlanRequest(raised).existingSteps).toContain(step.text);
});

test('a session completed while more steps were pending requests none', () => {
  const completed = applyTicks(applyLevel(records, 4), listStepIds(records));

  expect(getPendingPlanRequest(completed)).toBeNull();
});
