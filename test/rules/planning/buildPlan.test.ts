import fc from 'fast-check';

import { isTinyStep, OVERWHELM_LEVELS, STEP_COUNT_BY_LEVEL } from '@/rules/overwhelmLevels';
import { buildPlan } from '@/rules/planning/buildPlan';
import { GENERIC_STEPS } from '@/rules/planning/genericSteps';
import { isSafeStep } from '@/rules/planning/safety';
import { sortSteps } from '@/rules/stepOrder';
import { containsBlockedWord } from '@/rules/wording';
import { planSchema } from '@/types/plan';

fc.configureGlobal({ seed: 1, numRuns: 100 });

function createCandidate(text, objectName, overrides = {}) {
  return { text, objectName, zone: 'Desk', minutes: 1, ...overrides };
}

function buildSteps(candidates, level, existingSteps = []) {
  return buildPlan({ scene: 'mess', candidates }, { level, existingSteps }).steps;
}

function buildTexts(candidates, level, existingSteps = []) {
  return buildSteps(candidates, level, existingSteps).map((step) => step.text);
}

const MUG = createCandidate('Carry the mug to the sink', 'mug');
const NOUNS = ['mug', 'plate', 'book', 'sock', 'cable', 'towel', 'letter', 'cat', 'filthy pan'];

const levelArbitrary = fc.constantFrom(...OVERWHELM_LEVELS);
const overridesArbitrary = fc.record({
  zone: fc.constantFrom('Desk', 'Floor', 'Sink'),
  minutes: fc.integer({ min: 1, max: 30 }),
});
const candidatesArbitrary = fc.array(
  fc
    .tuple(
      fc.constantFrom('Put the # on the shelf', 'Wash the #', 'Drop the # in the bin', 'Admire #'),
      fc.constantFrom(...NOUNS),
      fc.oneof(overridesArbitrary, fc.record({ zone: fc.string(), minutes: fc.integer() })),
    )
    .map(([template, noun, overrides]) =>
      createCandidate(template.replace('#', noun), noun, overrides),
    ),
  { maxLength: 40, size: 'max' },
);

function assertForAllProposals(assertion) {
  fc.assert(fc.property(candidatesArbitrary, levelArbitrary, assertion));
}

describe('for any proposal', () => {
  test('the plan matches the schema', () => {
    assertForAllProposals((candidates, level) => {
      const plan = buildPlan({ scene: 'mess', candidates }, { level, existingSteps: [] });
      expect(planSchema.parse(plan)).toEqual(plan);
    });
  });

  test('the step count is within the range of the level', () => {
    assertForAllProposals((candidates, level) => {
      const stepCount = buildSteps(candidates, level).length;
      expect(stepCount).toBeGreaterThanOrEqual(STEP_COUNT_BY_LEVEL[level].min);
      expect(stepCount).toBeLessThanOrEqual(STEP_COUNT_BY_LEVEL[level].max);
    });
  });

  test('level 1 is three tiny steps', () => {
    assertForAllProposals((candidates) => {
      expect(buildSteps(candidates, 1).map(isTinyStep)).toEqual([true, true, true]);
    });
  });

  test('the steps are already in display order', () => {
    assertForAllProposals((candidates, level) => {
      const steps = buildSteps(candidates, level);
      expect(sortSteps(steps)).toEqual(steps);
    });
  });

  test('no step is unkind or unsafe', () => {
    assertForAllProposals((candidates, level) => {
      const texts = buildTexts(candidates, level);
      expect(texts.filter((text) => containsBlockedWord(text) || !isSafeStep(text))).toEqual([]);
    });
  });
});

describe('raising the level from 1 to 5', () => {
  function buildTextsByLevel(candidates) {
    let texts = [];
    return OVERWHELM_LEVELS.map((level) => {
      const addedTexts = buildTexts(candidates, level, texts);
      texts = [...texts, ...addedTexts];
      return { level, addedTexts, texts };
    });
  }

  test('adds steps every time', () => {
    assertForAllProposals((candidates) => {
      for (const { addedTexts } of buildTextsByLevel(candidates))
        expect(addedTexts).not.toEqual([]);
    });
  });

  test('keeps the total within the range of each level', () => {
    assertForAllProposals((candidates) => {
      for (const { level, texts } of buildTextsByLevel(candidates)) {
        expect(texts.length).toBeGreaterThanOrEqual(STEP_COUNT_BY_LEVEL[level].min);
        expect(texts.length).toBeLessThanOrEqual(STEP_COUNT_BY_LEVEL[level].max);
      }
    });
  });

  test('repeats no step', () => {
    assertForAllProposals((candidates) => {
      const { texts } = buildTextsByLevel(candidates).at(-1);
      expect([...new Set(texts)]).toEqual(texts);
    });
  });
});

describe('scenes', () => {
  test.each(['tidy', 'not_a_room'])('%s gives the generic steps at any level', (scene) => {
    const plan = buildPlan({ scene, candidates: [MUG] }, { level: 4, existingSteps: [] });
    expect(plan).toEqual({ scene, steps: GENERIC_STEPS, notice: null });
  });

  test('a photo that already has steps stays a mess', () => {
    const options = { level: 2, existingSteps: [MUG.text] };
    expect(buildPlan({ scene: 'tidy', candidates: [] }, options).scene).toBe('mess');
  });
});

describe('candidates', () => {
  test.each([
    ['does not name its object', 'Carry the plate to the sink'],
    ['is not a physical action', 'Remember to keep the mug clean'],
    ['holds a link', 'Take the mug to prizes.example'],
    ['holds a phone number', 'Take the mug and ring 020 7946 0000'],
    ['holds a placeholder', 'Take the mug to the <zone>'],
    ['is too long', `Carry the mug ${'very '.repeat(30)}far`],
  ])('a candidate is dropped if it %s', (_, text) => {
    expect(buildTexts([createCandidate(text, 'mug')], 1)).toEqual(buildTexts([], 1));
  });

  test('a duplicate that differs in case, articles and punctuation is dropped', () => {
    const duplicate = createCandidate('carry your mug to sink!', 'mug');
    expect(buildTexts([MUG, duplicate], 1)).toEqual(buildTexts([MUG], 1));
  });

  test('list markers, emphasis and the full stop are removed', () => {
    const candidate = createCandidate('1. **carry** the mug\nto the sink.', 'mug');
    expect(buildTexts([candidate], 1)[0]).toBe(MUG.text);
  });

  test('a plural matches the singular name of its object', () => {
    const candidate = createCandidate('Rinse two glasses', 'wine glass on the table');
    expect(buildTexts([candidate], 1)[0]).toBe('Rinse two glasses');
  });

  test('an unkind zone is replaced', () => {
    expect(buildSteps([{ ...MUG, zone: 'Disaster area' }], 1)[0].zone).toBe('Around the room');
  });

  test.each([
    [5, 'quick'],
    [6, 'medium'],
    [15, 'medium'],
    [16, 'deep'],
  ])('%i minutes is %s', (minutes, effort) => {
    const steps = buildSteps([{ ...MUG, minutes }], 2);
    expect(steps).toContainEqual({ text: MUG.text, zone: 'Desk', effort, minutes });
  });
});

describe('counts', () => {
  test('truncation keeps the quick steps', () => {
    const deepStep = createCandidate('Scrub the pot', 'pot', { minutes: 30 });
    const quickSteps = NOUNS.slice(0, 5).map((noun) => createCandidate(`Move the ${noun}`, noun));
    expect(buildTexts([deepStep, ...quickSteps], 2)).toEqual(quickSteps.map((step) => step.text));
  });

  test('level 1 takes the first part of a large step', () => {
    const candidate = createCandidate('Wash six plates', 'plates', { minutes: 10 });
    expect(buildTexts([candidate], 1)[0]).toBe('Wash three plates');
  });

  test('a short list is filled from its own surface first', () => {
    expect(buildTexts([MUG], 1)).toEqual([
      MUG.text,
      'Put away up to three stray things from the desk',
      'Put away up to three things from the floor',
    ]);
  });
});

describe('prerequisites', () => {
  test('steps on one object keep their order for any minutes and zones', () => {
    const texts = ['Carry the pot to the sink', 'Wash the pot', 'Put the pot in the cupboard'];
    const overridesListArbitrary = fc.array(overridesArbitrary, { minLength: 4, maxLength: 4 });
    fc.assert(
      fc.property(overridesListArbitrary, ([mugOverrides, ...overrides]) => {
        const potSteps = texts.map((text, index) => createCandidate(text, 'pot', overrides[index]));
        const planTexts = buildTexts([{ ...MUG, ...mugOverrides }, ...potSteps], 2);
        expect(planTexts.filter((text) => texts.includes(text))).toEqual(texts);
      }),
    );
  });

  test('a surface is cleared before it is wiped', () => {
    const wipeStep = createCandidate('Wipe the desk', 'desk');
    const clearStep = createCandidate('Shelve ten books', 'books', { minutes: 10 });
    expect(buildTexts([wipeStep, clearStep, MUG], 2)).toEqual([
      MUG.text,
      clearStep.text,
      wipeStep.text,
    ]);
  });

  test('the same kind of object in another zone is independent', () => {
    const candidates = [
      createCandidate('Shelve ten books from the desk', 'books', { minutes: 10 }),
      createCandidate('Shelve one book from the floor', 'books', { zone: 'Floor' }),
    ];
    expect(buildTexts(candidates, 2)[0]).toBe('Shelve one book from the floor');
  });
});
