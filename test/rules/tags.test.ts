import fc from 'fast-check';

import { isSameTag, normalizeTags } from '@/rules/tags';
import { PROPERTY_OPTIONS } from '@/test/support/randomEdits';
import { syncRecordSchema } from '@/types/records';

test('tags are trimmed, and blank ones dropped', () => {
  expect(normalizeTags(['  Living \n room ', ' '])).toEqual(['Living room']);
});

test('tags match without regard to letter case or Unicode composition', () => {
  expect(isSameTag('CAFÉ', 'cafe\u0301')).toBe(true);
});

test('a repeated tag keeps its first spelling', () => {
  expect(normalizeTags(['Desk', 'desk ', 'DESK'])).toEqual(['Desk']);
});

test('a long tag is not cut inside a surrogate pair', () => {
  expect(normalizeTags([`${'a'.repeat(23)}🧹`])).toEqual(['a'.repeat(23)]);
});

test('any input becomes tags that the schema accepts', () => {
  const textArbitrary = fc.string({ unit: 'binary', maxLength: 40, size: 'max' });
  const property = fc.property(fc.array(textArbitrary, { maxLength: 12 }), (input) => {
    const record = { type: 'tags', tags: normalizeTags(input), stamp: { time: 0, deviceId: 'a' } };

    expect(syncRecordSchema.parse(record)).toEqual(record);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
