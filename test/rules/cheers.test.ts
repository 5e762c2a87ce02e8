import fc from 'fast-check';

import { ACCESSORIES, findWornAccessory } from '@/rules/accessories';
import { CHEER_LINES } from '@/rules/cheerLines';
import { getCheerMoment, selectCheerLine } from '@/rules/cheers';
import { PROPERTY_OPTIONS } from '@/test/support/randomEdits';

const QUICK_STEP = { effort: 'quick', splitDepth: 0 };

test('there are at least 40 different lines', () => {
  expect(new Set(Object.values(CHEER_LINES).flat()).size).toBeGreaterThanOrEqual(40);
});

test.each([
  ['first', QUICK_STEP, 1],
  ['general', QUICK_STEP, 2],
  ['deep', { effort: 'deep', splitDepth: 0 }, 2],
  ['split', { effort: 'quick', splitDepth: 1 }, 2],
  ['halfway', QUICK_STEP, 4],
  ['penultimate', QUICK_STEP, 7],
  ['last', QUICK_STEP, 8],
])('the moment is "%s" for %j as tick %i of 8', (expected, step, doneCount) => {
  expect(getCheerMoment(step, { doneCount, stepCount: 8, plan: {} })).toBe(expected);
});

test('the last starter step is not cheered as the end of the list', () => {
  expect(getCheerMoment(QUICK_STEP, { doneCount: 3, stepCount: 3, plan: null })).toBe('general');
});

test('no line repeats in a session of up to 26 ticks', () => {
  const momentsArbitrary = fc.array(fc.constantFrom(...Object.keys(CHEER_LINES)), {
    maxLength: 26,
    size: 'max',
  });
  fc.assert(
    fc.property(momentsArbitrary, fc.nat(), (moments, offset) => {
      const lines = [];
      for (const moment of moments) lines.push(selectCheerLine(moment, lines, offset));

      expect(new Set(lines).size).toBe(moments.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([2, 3, 4, 5, 6, 7, 8, 9, 10])('Tuft wears something new at level %i', (level) => {
  const accessory = ACCESSORIES.find((candidate) => candidate.level === level);

  expect(findWornAccessory(level, accessory.slot)).toBe(accessory);
  expect(findWornAccessory(level - 1, accessory.slot)).not.toBe(accessory);
});
