import { isValidCode, isValidEmail, normalizeCode, normalizeEmail } from '@/rules/signIn';

test('an email address loses its case, outer spaces and invisible characters', () => {
  expect(normalizeEmail(' \u200bUser@Example.COM\n')).toBe('user@example.com');
});

test.each(['user+tag@mail.example.com', "o'user@example.com", 'üser@bücher.example'])(
  '%j is a valid email address',
  (email) => {
    expect(isValidEmail(email)).toBe(true);
  },
);

test.each([
  '',
  'user',
  'user@example',
  'a b@example.com',
  'a@example.com,b@example.com',
  'a@example.com\nBcc: b@example.com',
])('%j is not a valid email address', (email) => {
  expect(isValidEmail(email)).toBe(false);
});

test('an email address of more than 254 characters is invalid', () => {
  expect(isValidEmail(`${'a'.repeat(243)}@example.com`)).toBe(false);
});

test.each(['012 345', '012-345', ' 012345\n', '０１２３４５', '\u202a012345\u202c'])(
  'the pasted code %j is 012345',
  (code) => {
    expect(normalizeCode(code)).toBe('012345');
  },
);

test.each([
  ['012 345', true],
  ['12345', false],
  ['1234567', false],
  ['12345a', false],
])('the validity of the code %j is %s', (code, isValid) => {
  expect(isValidCode(code)).toBe(isValid);
});
