import { describe, test } from 'node:test';

import { expect } from 'expect';

import { validateCandidates } from '@/rules/planning/candidateSteps';
import { CLUTTER_CATALOG, FIXTURE_STEPS } from '@/server/planner/detector/catalog';
import { createDetectorPlanner } from '@/server/planner/detector/detectorPlanner';
import { writeSteps } from '@/server/planner/detector/writeSteps';

import { createSolidPhoto, listTexts } from './support/fixtures';

/** One object as three crops report it. */
function createDetections(label, [x, y, width, height], score = 0.8) {
  return Array.from({ length: 3 }, () => ({ label, score, box: { x, y, width, height } }));
}

async function createPlan(objects, { level = 3, background = 'grey' } = {}) {
  const planner = createDetectorPlanner(async () => objects.flat());
  const photo = await createSolidPhoto(background);
  return planner.createPlan({ photo, level, existingSteps: [] }, new AbortController().signal);
}

async function createTexts(objects, options = {}) {
  return listTexts((await createPlan(objects, options)).steps);
}

const LEFT_BOX = [0.1, 0.6, 0.1, 0.1];
const RIGHT_BOX = [0.8, 0.6, 0.1, 0.1];
const LOWER_HALF_BOX = [0, 0.5, 1, 0.5];
const CUP = createDetections('cup', LEFT_BOX);
const BED = createDetections('bed', LOWER_HALF_BOX);
const SINK = createDetections('sink', LOWER_HALF_BOX);

describe('steps', () => {
  test('an object on no known surface is located within the photo', async () => {
    expect(await createTexts([CUP])).toContain('Carry the cup on the left to the kitchen sink');
  });

  test('an object inside a piece of furniture is on it', async () => {
    expect(await createTexts([CUP, BED])).toContain(
      'Carry the cup from the bed to the kitchen sink',
    );
  });

  test('an object level with a keyboard and a mouse is on the desk', async () => {
    const keyboard = createDetections('keyboard', [0.4, 0.6, 0.3, 0.1]);
    const texts = await createTexts([CUP, keyboard, createDetections('mouse', RIGHT_BOX)]);
    expect(texts).toContain('Carry the cup from the desk to the kitchen sink');
  });

  test('separate objects with one label are counted', async () => {
    const texts = await createTexts([CUP, createDetections('cup', RIGHT_BOX)]);
    expect(texts).toContain('Carry two cups to the kitchen sink');
  });

  test('a vivid colour is named', async () => {
    expect(await createTexts([CUP], { background: 'red' })).toContain(
      'Wash the red cup in the sink',
    );
  });

  test('brown is not called red', async () => {
    expect(await createTexts([CUP], { background: 'sienna' })).toContain(
      'Wash the cup in the sink',
    );
  });

  test('a dish is carried, washed and dried in that order', async () => {
    const cupTexts = (await createTexts([CUP])).filter((text) => text.includes('cup'));
    expect(cupTexts.map((text) => text.split(' ')[0])).toEqual(['Carry', 'Wash', 'Dry']);
  });

  test('a dish in the sink is not carried there', async () => {
    expect((await createTexts([CUP, SINK]))[0]).toBe('Wash the cup in the sink');
  });

  test('an object in the oven is moved only once cool', async () => {
    const objects = [createDetections('food', LEFT_BOX), createDetections('oven', LOWER_HALF_BOX)];
    expect((await createTexts(objects))[0]).toMatch(/from the oven .*, once cool$/);
  });

  test('only the better of two labels for one box is named', async () => {
    const texts = await createTexts([CUP, createDetections('bottle', LEFT_BOX, 0.7)]);
    expect(texts).toEqual(await createTexts([CUP]));
  });

  test('every step in the catalog passes the planning rules', async () => {
    const clutter = Object.entries(CLUTTER_CATALOG).map(([label, entry]) => ({
      ...CUP[0],
      label,
      entry,
      surface: 'table',
    }));
    const reading = { scene: 'mess', clutter, fixtureNames: FIXTURE_STEPS.map(({ name }) => name) };
    const candidates = await writeSteps(await createSolidPhoto(), reading);
    expect(listTexts(validateCandidates(candidates, []))).toEqual(listTexts(candidates));
  });
});

describe('scenes', () => {
  const createRow = (label, y, width, score) =>
    [0.1, 0.3, 0.5, 0.7].map((x) => createDetections(label, [x, y, width, 0.1], score));
  const cases = [
    ['a cup', [CUP], 'mess'],
    ['a book on a bed', [createDetections('book', LEFT_BOX), BED], 'mess'],
    ['a cup beside a pet', [CUP, createDetections('animal', RIGHT_BOX)], 'mess'],
    ['four unidentified objects on a bed', [...createRow('bag', 0.6, 0.1, 0.3), BED], 'mess'],
    ['only unidentified objects', createRow('bag', 0.6, 0.1, 0.3), 'tidy'],
    ['nothing recognisable', [], 'tidy'],
    ['only furniture', [BED], 'tidy'],
    ['a cup that only one crop shows', [CUP.slice(0, 1)], 'tidy'],
    ['cups on a high shelf', createRow('cup', 0.1, 0.1), 'tidy'],
    ['cups in the background', createRow('cup', 0.6, 0.02), 'tidy'],
    ['upright books', createRow('book', 0.6, 0.04), 'tidy'],
    ['soap bottles behind a sink', [...createRow('bottle', 0.35, 0.05), SINK], 'tidy'],
    ['a close-up of a pet', [createDetections('animal', LOWER_HALF_BOX), CUP], 'not_a_room'],
    ['only a distant vehicle', [createDetections('outdoors', LEFT_BOX)], 'not_a_room'],
  ];

  for (const [description, objects, scene] of cases) {
    test(`${description} gives ${scene}`, async () => {
      expect((await createPlan(objects)).scene).toBe(scene);
    });
  }
});
