import { containsBlockedWord } from '@/rules/wording';

test.each([
  'Clear the disgusting counter',
  'This FILTHY sink needs a rinse',
  'What a pigsty!',
  'Stop being lazy: fold one shirt',
  'Sort the hoarded papers',
  'Wipe the gross-looking hob',
])('blocks the judgement in "%s"', (text) => {
  expect(containsBlockedWord(text)).toBe(true);
});

test.each(['You should wash up daily', 'This should’ve been done', 'It should\n have gone out'])(
  'blocks the lecture in %j',
  (text) => {
    expect(containsBlockedWord(text)).toBe(true);
  },
);

test.each(['Shelve the engrossing book', 'Dust the Ming dynasty vase', 'Hang up the blazer'])(
  'ignores a blocked term inside a longer word in "%s"',
  (text) => {
    expect(containsBlockedWord(text)).toBe(false);
  },
);

test('allows neutral descriptions of a mess', () => {
  expect(containsBlockedWord('Carry two dirty plates from the messy desk')).toBe(false);
});
