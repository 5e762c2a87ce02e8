import { setOverwhelmLevel } from '@/rules/edits/levelEdits';
import { addPlan, getPendingPlanRequest } from '@/rules/edits/planEdits';
import { setPhoto } from '@/rules/edits/sessionEdits';
import { setStepText } from '@/rules/edits/stepEdits';
import { applyDrafts, mergeRecords } from '@/rules/merge';
import {
  applyPlan,
  applyTicks,
  createPlannedSteps,
  createUnplannedRecords,
  editRecords,
  listStepIds,
  NOW,
  PHOTO,
  viewSession,
} from '@/test/support/sessionRecords';

const unplanned = createUnplannedRecords(1);
const starterIds = listStepIds(unplanned);
const request = getPendingPlanRequest(unplanned);
const plan = { scene: 'mess', steps: createPlannedSteps(3), notice: null };
const planned = applyPlan(unplanned, plan.steps);

test('a session without a plan offers three starter steps', () => {
  expect(viewSession(unplanned)).toMatchObject({ status: 'pending_plan', stepCount: 3 });
});

test('ticking every starter step does not complete the session', () => {
  expect(viewSession(applyTicks(unplanned, starterIds))).toMatchObject({
    status: 'pending_plan',
    fuzz: 15,
  });
});

test('the plan replaces the untouched starter steps', () => {
  expect(viewSession(planned).steps).toMatchObject(plan.steps);
});

test('a done starter step stays with its Fuzz when the plan arrives', () => {
  const session = viewSession(applyPlan(applyTicks(unplanned, [starterIds[1]]), plan.steps));

  expect(session).toMatchObject({ fuzz: 5, steps: [{ id: starterIds[1] }, ...plan.steps] });
});

test.each([
  ['was already applied', planned],
  [
    'is for a retaken photo',
    editRecords(unplanned, setPhoto('before', { ...PHOTO, photoId: 'new' })),
  ],
  ['is for another level', editRecords(unplanned, setOverwhelmLevel(unplanned, 2))],
])('a plan that %s is ignored', (_description, records) => {
  expect(addPlan(records, request, plan)).toEqual([]);
});

test('a higher level requests nothing for a room that is tidy', () => {
  const tidy = editRecords(unplanned, addPlan(unplanned, request, { ...plan, scene: 'tidy' }));

  expect(getPendingPlanRequest(editRecords(tidy, setOverwhelmLevel(tidy, 5)))).toBeNull();
});

test('the same plan applied later on another device neither doubles steps nor undoes an edit', () => {
  const edited = editRecords(planned, setStepText(planned, listStepIds(planned)[0], 'Reworded'));
  const laterWrite = { now: NOW + 60_000, deviceId: 'second' };
  const plannedLater = applyDrafts(unplanned, addPlan(unplanned, request, plan), laterWrite);

  expect(viewSession(mergeRecords(edited, Object.values(plannedLater)))).toEqual(
    viewSession(edited),
  );
});
