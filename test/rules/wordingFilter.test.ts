import { setStepText } from '@/rules/edits/stepEdits';
import { filterPlanWording, filterSplitWording } from '@/rules/edits/wordingFilter';
import { STARTER_STEPS } from '@/rules/starterSteps';
import {
  createPlannedRecords,
  createPlannedStep,
  createPlannedSteps,
  listStepIds,
} from '@/test/support/sessionRecords';

const allowedSteps = createPlannedSteps(2);
const blockedStep = createPlannedStep('Wipe the filthy counter');

function filterPlan(steps, notice = null) {
  return filterPlanWording({ scene: 'mess', steps, notice });
}

test('a starter step replaces a blocked step', () => {
  expect(filterPlan([blockedStep, ...allowedSteps]).steps).toEqual([
    ...allowedSteps,
    STARTER_STEPS[0],
  ]);
});

test('a plan with more blocked steps than replacements is refused', () => {
  expect(filterPlan(Array(4).fill(blockedStep))).toBeNull();
});

test('a blocked zone is renamed', () => {
  const step = createPlannedStep('Pick up one sock', { zone: 'Disaster area' });

  expect(filterPlan([step]).steps).toEqual([{ ...step, zone: 'Around the room' }]);
});

test('a blocked notice is dropped', () => {
  expect(filterPlan(allowedSteps, 'What a pigsty').notice).toBeNull();
});

test('a split keeps its allowed children', () => {
  expect(filterSplitWording([blockedStep, ...allowedSteps], 'Wipe the counter')).toEqual(
    allowedSteps,
  );
});

test("a child may repeat a blocked word of the user's step", () => {
  const children = [blockedStep, ...allowedSteps];

  expect(filterSplitWording(children, 'Clean my FILTHY kitchen')).toEqual(children);
});

test("a blocked word in the user's step allows no other blocked word", () => {
  const children = [blockedStep, ...allowedSteps];

  expect(filterSplitWording(children, 'Clean my smelly kitchen')).toEqual(allowedSteps);
});

test('text that the user types is never filtered', () => {
  const records = createPlannedRecords();
  const { text } = blockedStep;

  expect(setStepText(records, listStepIds(records)[0], text)).toMatchObject([{ text }]);
});
