import fc from 'fast-check';

import { getAspectRatio, getCenterCrop, limitLongEdge } from '@/rules/geometry';
import { getShareFrames, getStickerFrame } from '@/rules/shareLayout';
import { PROPERTY_OPTIONS } from '@/test/support/randomEdits';

const LAYOUTS = ['sideBySide', 'stacked', 'story'];
const fractionArbitrary = fc.integer({ min: 1, max: 100 }).map((percent) => percent / 100);
const edgeArbitrary = fc.integer({ min: 1, max: 9000 });
const sizeArbitrary = fc.record({ width: edgeArbitrary, height: edgeArbitrary });
const optionsArbitrary = fc.record({
  layout: fc.constantFrom(...LAYOUTS),
  caption: fc.constantFrom('', 'Caption'),
  details: fc.constantFrom('', 'Details'),
});

function expectInside(inner, outer) {
  expect(Math.min(inner.x, inner.y)).toBeGreaterThanOrEqual(0);
  expect(inner.x + inner.width).toBeLessThanOrEqual(outer.width + 0.5);
  expect(inner.y + inner.height).toBeLessThanOrEqual(outer.height + 0.5);
}

test('both photos lie inside the image', () => {
  fc.assert(
    fc.property(sizeArbitrary, optionsArbitrary, (size, options) => {
      const { before, after, ...frames } = getShareFrames(getAspectRatio(size), options);

      expectInside(before, frames);
      expectInside(after, frames);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the two photos do not overlap', () => {
  fc.assert(
    fc.property(sizeArbitrary, optionsArbitrary, (size, options) => {
      const { before, after } = getShareFrames(getAspectRatio(size), options);

      expect(after.x > before.x + before.width || after.y > before.y + before.height).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a sticker covers the same part of its photo in every layout', () => {
  const stickerArbitrary = fc.record({
    x: fractionArbitrary,
    y: fractionArbitrary,
    size: fractionArbitrary,
  });
  fc.assert(
    fc.property(sizeArbitrary, stickerArbitrary, optionsArbitrary, (size, sticker, options) => {
      const [expected, ...others] = LAYOUTS.map((layout) => {
        const photo = getShareFrames(getAspectRatio(size), { ...options, layout }).after;
        const { x, y, width } = getStickerFrame(sticker, photo);
        return [(x - photo.x) / photo.width, (y - photo.y) / photo.height, width / photo.width];
      });

      for (const other of others)
        expect(other).toEqual(expected.map((value) => expect.closeTo(value, 6)));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a center crop stays inside the image', () => {
  fc.assert(
    fc.property(sizeArbitrary, sizeArbitrary, (size, shape) =>
      expectInside(getCenterCrop(size, getAspectRatio(shape)), size),
    ),
    PROPERTY_OPTIONS,
  );
});

test('the long edge is limited and never enlarged', () => {
  fc.assert(
    fc.property(sizeArbitrary, (size) => {
      const { width, height } = limitLongEdge(size, 1600);

      expect(Math.max(width, height)).toBe(Math.min(1600, Math.max(size.width, size.height)));
    }),
    PROPERTY_OPTIONS,
  );
});
