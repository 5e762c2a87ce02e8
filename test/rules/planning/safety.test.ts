import { isSafeStep } from '@/rules/planning/safety';

test.each([
  'Move the cat off the keyboard',
  'Put the sleeping dog in its basket',
  'Pick up the baby',
  'Fold the blanket and lift the puppy down',
])('handling a person or pet is unsafe: %s', (text) => {
  expect(isSafeStep(text)).toBe(false);
});

test.each([
  'Mix vinegar and toilet cleaner in the bucket',
  'Spray bleach on the tiles',
  'Add ammonia to the water',
])('combining cleaners is unsafe: %s', (text) => {
  expect(isSafeStep(text)).toBe(false);
});

test.each([
  'Throw away the old pills',
  'Drop the medicine bottle in the bin',
  'Recycle the papers on the desk',
  'Shred five letters',
])('discarding medicine or documents is unsafe: %s', (text) => {
  expect(isSafeStep(text)).toBe(false);
});

test('cleaning a hob that may be hot is unsafe', () => {
  expect(isSafeStep('Wipe the hob with a damp cloth')).toBe(false);
});

test.each([
  'Put the dog toy in the basket',
  'Rinse the cat’s bowl',
  'Coil the cable next to the cat',
  'Put the stuffed animal on the shelf',
  'Put the bleach in the cupboard',
  'Put the pills in the medicine cabinet',
  'Stack the papers in one pile',
  'Drop the paper towel in the bin',
  'Wipe the hob once it is cool',
])('a harmless step with similar words is safe: %s', (text) => {
  expect(isSafeStep(text)).toBe(true);
});
