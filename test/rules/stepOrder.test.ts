import fc from 'fast-check';

import { addStep } from '@/rules/edits/stepEdits';
import { EFFORTS, sortSteps } from '@/rules/stepOrder';
import { PROPERTY_OPTIONS } from '@/test/support/randomEdits';
import {
  applyPlan,
  applyTicks,
  createPlannedRecords,
  createPlannedStep,
  createUnplannedRecords,
  editRecords,
  listStepIds,
  viewSession,
} from '@/test/support/sessionRecords';

const stepArbitrary = fc
  .record({ effort: fc.constantFrom(...EFFORTS), zone: fc.constantFrom('Sink', 'Floor', 'Table') })
  .map((fields) => createPlannedStep('Step', fields));

function listEffortRanks(steps) {
  return steps.map((step) => EFFORTS.indexOf(step.effort));
}

test("any plan lists its lowest efforts first, up to the level's maximum", () => {
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), (steps) => {
    const session = viewSession(applyPlan(createUnplannedRecords(4), steps));

    expect(listEffortRanks(session.steps)).toEqual(listEffortRanks(steps).sort().slice(0, 14));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("steps of one effort are grouped by zone, in the planner's order", () => {
  const steps = ['Sink', 'Floor', 'Sink'].map((zone, index) =>
    createPlannedStep(`${zone} ${index}`, { zone }),
  );

  expect(sortSteps(steps).map((step) => step.text)).toEqual(['Sink 0', 'Sink 2', 'Floor 1']);
});

test('a done step keeps its position', () => {
  const records = createPlannedRecords(3);

  expect(listStepIds(applyTicks(records, [listStepIds(records)[1]]))).toEqual(listStepIds(records));
});

test('a custom step follows the last step of its effort', () => {
  const records = createPlannedRecords(3);
  const drafts = addStep(records, 'custom', { text: 'Open the window', effort: 'quick' });

  const { steps } = viewSession(editRecords(records, drafts));

  expect(steps[steps.findIndex((step) => step.effort === 'medium') - 1].id).toBe('custom');
});
