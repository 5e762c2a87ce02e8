import { buildSplit } from '@/rules/planning/buildSplit';

const STEP = { text: 'Wash four plates', zone: 'Sink', effort: 'medium', minutes: 9 };
const OPTIONS = { step: STEP, ancestorSteps: ['Wash up after dinner'] };
const RULE_BASED_TEXTS = ['Wash two plates', 'Wash two more plates'];

function buildTexts(proposedTexts) {
  return buildSplit(proposedTexts, OPTIONS).map((child) => child.text);
}

test('children are quick, inherit the zone and share the minutes', () => {
  expect(buildSplit(['Fill the sink', 'Wash one plate'], OPTIONS)).toEqual([
    { text: 'Fill the sink', zone: 'Sink', effort: 'quick', minutes: 4 },
    { text: 'Wash one plate', zone: 'Sink', effort: 'quick', minutes: 4 },
  ]);
});

test('the children of a one-minute step take one minute', () => {
  const children = buildSplit([], { step: { ...STEP, minutes: 1 }, ancestorSteps: [] });
  expect(children.map((child) => child.minutes)).toEqual([1, 1]);
});

test('at most three proposed children are kept', () => {
  const texts = ['Fill the sink', 'Scrape a plate', 'Soak a plate', 'Rinse a plate'];
  expect(buildTexts(texts)).toEqual(texts.slice(0, 3));
});

test.each([
  ['repeats its sibling', 'rinse one plate.'],
  ['repeats the parent', 'Wash four plates'],
  ['repeats an ancestor', 'Wash up after dinner'],
  ['extends the parent', 'Wash four plates and a pan'],
  ['handles more objects', 'Wash six plates'],
  ['is unkind', 'Rinse one disgusting plate'],
  ['is unsafe', 'Soak one plate in bleach'],
])('the rule-based splitter takes over if one of two children %s', (_, text) => {
  expect(buildTexts(['Rinse one plate', text])).toEqual(RULE_BASED_TEXTS);
});

test('the rule-based splitter takes over if the children are about something else', () => {
  expect(buildTexts(['Open the window', 'Fold one towel'])).toEqual(RULE_BASED_TEXTS);
});
