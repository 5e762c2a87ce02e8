import { redactError } from '@/services/phone/redactError';

const HERMES_FRAMES = [
  '    at saveStep (address at index.android.bundle:1:48213)',
  '    at forEach (native)',
].join('\n');

function createHermesError(message, properties = {}) {
  const stack = `TypeError: ${message}\n${HERMES_FRAMES}`;
  return Object.assign(new TypeError(message), { stack }, properties);
}

test('replaces the message with the name', () => {
  expect(redactError(createHermesError('Fold the towel')).message).toBe('TypeError');
});

test.each([
  ['a one-line message', 'Fold the towel'],
  ['an empty message', ''],
  ['a message line that looks like a frame', 'Take the pills\n    at 10:30:00'],
])('keeps only the frames of a stack with %s', (_description, message) => {
  expect(redactError(createHermesError(message)).stack).toBe(`TypeError\n${HERMES_FRAMES}`);
});

test('removes the original message from the stack after message is reassigned', () => {
  const error = createHermesError('Invalid step:\nFold the towel', { message: 'Save failed' });

  expect(redactError(error).stack).toBe(`TypeError\n${HERMES_FRAMES}`);
});

test.each(['cause', 'config', 'componentStack'])('drops the %s property', (property) => {
  const error = createHermesError('Save failed', { [property]: 'Fold the towel' });

  expect(redactError(error)).not.toHaveProperty(property);
});

test('replaces a name that is not an identifier', () => {
  const error = createHermesError('Save failed', { name: 'user@example.com' });

  expect(redactError(error).name).toBe('Error');
});

test.each(['Fold the towel', { tag: 'bedroom' }, null])('discards the non-Error %p', (value) => {
  expect(redactError(value)).toMatchObject({ message: 'NonErrorValue', stack: 'NonErrorValue' });
});
