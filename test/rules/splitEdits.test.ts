import { getSplitRequest, undoSplit } from '@/rules/edits/splitEdits';
import {
  applySplit,
  applyTicks,
  createPlannedRecords,
  createPlannedStep,
  editRecords,
  listStepIds,
  viewSession,
} from '@/test/support/sessionRecords';

const records = createPlannedRecords(1);
const parent = viewSession(records).steps[1];
const split = applySplit(records, parent.id);

function applyUndo(current) {
  return editRecords(current, undoSplit(current, parent.id));
}

function splitSecondStep(current) {
  return applySplit(current, listStepIds(current)[1]);
}

test("children take their parent's position", () => {
  const parentIds = viewSession(split).steps.map((step) => step.parentStepId);

  expect(parentIds).toEqual([null, parent.id, parent.id, null]);
});

test("children are quick, in the parent's zone, and no longer than the parent", () => {
  const child = createPlannedStep('Child', { zone: 'Garden', effort: 'deep', minutes: 60 });

  const { steps } = viewSession(applySplit(records, parent.id, [child, child]));

  expect(steps[1]).toMatchObject({ zone: parent.zone, effort: 'quick', minutes: parent.minutes });
});

test('a split request lists the ancestors, outermost first', () => {
  const splitTwice = splitSecondStep(split);

  const request = getSplitRequest(splitTwice, listStepIds(splitTwice)[1]);

  expect(request.ancestorSteps).toEqual([parent.text, viewSession(split).steps[1].text]);
});

test('a step at depth 3 cannot be split', () => {
  const splitThrice = splitSecondStep(splitSecondStep(split));

  expect(getSplitRequest(splitThrice, listStepIds(splitThrice)[1])).toBeNull();
});

test('undoing a split restores the list, also after a nested split', () => {
  expect(viewSession(applyUndo(splitSecondStep(split)))).toEqual(viewSession(records));
});

test('undoing a split keeps a done child and its Fuzz', () => {
  const undone = applyUndo(applyTicks(split, [listStepIds(split)[1]]));

  expect(viewSession(undone)).toMatchObject({ stepCount: 4, doneCount: 1, fuzz: 5 });
});

test('a split after an undo is a new attempt', () => {
  expect(getSplitRequest(applyUndo(split), parent.id).attempt).toBe(1);
});

test('a split that arrives after its step was ticked is ignored', () => {
  const ticked = applyTicks(records, [parent.id]);

  expect(applySplit(ticked, parent.id)).toEqual(ticked);
});
