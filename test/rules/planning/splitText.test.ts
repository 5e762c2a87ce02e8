import fc from 'fast-check';

import { splitText } from '@/rules/planning/splitText';
import { MAX_SPLIT_DEPTH } from '@/rules/visibleSteps';
import { MAX_STEP_TEXT_LENGTH } from '@/types/limits';

fc.configureGlobal({ seed: 1, numRuns: 200 });

/** Every split below `text`, down to the maximum depth. */
function listSplits(text, ancestorSteps = []) {
  if (ancestorSteps.length === MAX_SPLIT_DEPTH) return [];
  const children = splitText(text, ancestorSteps);
  const pathTexts = [...ancestorSteps, text];
  return [{ pathTexts, children }, ...children.flatMap((child) => listSplits(child, pathTexts))];
}

function listDescendants(text) {
  return listSplits(text).flatMap(({ children }) => children);
}

test.each([
  ['Wash five plates', 'Wash two plates', 'Wash three more plates'],
  ['Rinse 2 wine glasses', 'Rinse one wine glass', 'Rinse a second wine glass'],
  ['Fold the shirts', 'Fold two shirts', 'Fold the rest of the shirts'],
  ['Dry the mug and put it away', 'Dry the mug', 'Put the mug away'],
  ['Wash and dry the pot', 'Wash the pot', 'Dry the pot'],
  ['Wipe the desk', 'Wipe the left half of the desk', 'Wipe the right half of the desk'],
  ['do the dishes.', 'Wash two dishes', 'Wash the rest of the dishes'],
  [
    'Carry the mug from the desk to the sink',
    'Pick up the mug from the desk',
    'Walk to the sink with the mug, then leave it there',
  ],
  ['Ring the bank', 'Make a tiny start on “Ring the bank”', 'Do what’s left of “Ring the bank”'],
])('"%s" becomes "%s" and "%s"', (text, ...children) => {
  expect(splitText(text, [])).toEqual(children);
});

test.each([
  ['Drop the banana peel in the bin', 'banana peel'],
  ['Put three books on a shelf', 'book'],
  ['clean bathroom', 'bathroom'],
  ['Ring the landlord', 'Ring the landlord'],
  ['洗濯物をたたむ', '洗濯物をたたむ'],
])('every descendant of "%s" names "%s"', (text, subject) => {
  expect(listDescendants(text).filter((child) => !child.includes(subject))).toEqual([]);
});

test('every descendant keeps a heat warning', () => {
  const descendants = listDescendants('Carry the pan to the sink, once cool');
  expect(descendants.filter((child) => !child.endsWith('once cool'))).toEqual([]);
});

test('a pet is not treated as an object to pick up', () => {
  expect(splitText('Take the dog to the vet', [])[0]).toBe(
    'Make a tiny start on “Take the dog to the vet”',
  );
});

test('a repeated verb does not give two equal children', () => {
  expect(new Set(splitText('Rinse and rinse the cloth', [])).size).toBe(2);
});

test('the user’s own words are not filtered', () => {
  expect(splitText('Wipe the filthy desk', [])[0]).toBe('Wipe the left half of the filthy desk');
});

describe('for any text', () => {
  const words = 'put wipe fold the two more mugs desk and then it away to of half rest “ $1'.split(
    ' ',
  );
  const textArbitrary = fc
    .oneof(
      fc.string({ minLength: 1, maxLength: MAX_STEP_TEXT_LENGTH, size: 'max', unit: 'grapheme' }),
      fc.array(fc.constantFrom(...words), { minLength: 1 }).map((parts) => parts.join(' ')),
      fc.lorem({ maxCount: 30 }).map((noun) => `Wipe the ${noun}`),
    )
    .filter((text) => text.length <= MAX_STEP_TEXT_LENGTH);

  test('every descendant fits the length limit', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const lengths = listDescendants(text).map((child) => child.length);
        expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_STEP_TEXT_LENGTH);
      }),
    );
  });

  test('no child repeats its sibling or an ancestor', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        for (const { pathTexts, children } of listSplits(text)) {
          expect([...new Set([...pathTexts, ...children])]).toEqual([...pathTexts, ...children]);
        }
      }),
    );
  });
});
