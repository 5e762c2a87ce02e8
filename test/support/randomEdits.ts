// Arbitrary sequences of checklist edits, for property tests.
import fc from 'fast-check';

import { setOverwhelmLevel } from '@/rules/edits/levelEdits';
import { getSplitRequest, undoSplit } from '@/rules/edits/splitEdits';
import { addStep, deleteStep, restoreStep, setStepText } from '@/rules/edits/stepEdits';
import { OVERWHELM_LEVELS } from '@/rules/overwhelmLevels';
import { EFFORTS } from '@/rules/stepOrder';
import type { SessionRecords } from '@/types/records';
import type { Step } from '@/types/session';

import {
  applySplit,
  applyTicks,
  editRecords,
  listStepIds,
  NOW,
  viewSession,
} from './sessionRecords';

type Edit = (records: SessionRecords, step: Step, choice: number) => SessionRecords;

const EDITS: Record<string, Edit> = {
  toggleStep: (records, step) => applyTicks(records, [step.id], !step.done),
  tickAllSteps: (records) => applyTicks(records, listStepIds(records)),
  splitStep: (records, step) =>
    getSplitRequest(records, step.id) ? applySplit(records, step.id) : records,
  undoSplit: (records, step) => editRecords(records, undoSplit(records, step.parentStepId)),
  rewordStep: (records, step, choice) =>
    editRecords(records, setStepText(records, step.id, `Edit ${choice}`)),
  deleteStep: (records, step) => editRecords(records, deleteStep(records, step.id, NOW)),
  deleteAndRestoreStep: (records, step, choice) =>
    editRecords(EDITS.deleteStep(records, step, choice), restoreStep(records, step.id)),
  addStep(records, _step, choice) {
    const stepId = `custom-${Object.keys(records).length}`;
    return editRecords(
      records,
      addStep(records, stepId, { text: 'Custom', effort: EFFORTS[choice % 3] }),
    );
  },
  changeLevel: (records, _step, choice) =>
    editRecords(records, setOverwhelmLevel(records, OVERWHELM_LEVELS[choice % 5])),
};

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

export const editSequenceArbitrary = fc.array(
  fc.record({ name: fc.constantFrom(...Object.keys(EDITS)), choice: fc.nat(99) }),
  { maxLength: 30, size: 'max' },
);

export function applyEditSequence(
  records: SessionRecords,
  edits: { name: string; choice: number }[],
) {
  return edits.reduce((current, { name, choice }) => {
    const { steps } = viewSession(current);
    return steps.length > 0 ? EDITS[name](current, steps[choice % steps.length], choice) : current;
  }, records);
}
