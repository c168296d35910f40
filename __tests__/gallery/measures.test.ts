import fc from 'fast-check';
import { fitted, offsetAbout, swipeDirection } from '../../src/features/gallery/geometry';
import { bytesText } from '../../src/features/gallery/wording';

const length = fc.integer({ min: 1, max: 20_000 });
const size = fc.record({ width: length, height: length });
const point = fc.integer({ min: -2000, max: 2000 });
const scale = fc.double({ min: 1, max: 20, noNaN: true });

test('a fitted picture keeps its shape and just fits the frame', () => {
  fc.assert(
    fc.property(size, size, (picture, frame) => {
      const { width, height } = fitted(picture, frame);
      expect(width / height).toBeCloseTo(picture.width / picture.height);
      expect(Math.max(width / frame.width, height / frame.height)).toBeCloseTo(1);
    }),
  );
});

test('what is under the fingers stays there through a zoom', () => {
  fc.assert(
    fc.property(point, point, scale, scale, (focus, offset, before, after) => {
      const spot = (focus - offset) / before;
      expect(spot * after + offsetAbout(focus, offset, after / before)).toBeCloseTo(focus);
    }),
  );
});

test.each([
  ['a long slow drag', -150, 0, -1],
  ['a short flick', 30, 900, 1],
  ['a short slow drag', 60, 50, 0],
  ['a drag that is flicked back', -150, 2000, 0],
])('%s of %d points at %d a second has the direction %d', (_, distance, velocity, direction) => {
  expect(swipeDirection(distance, velocity, 390)).toBe(direction);
});

test.each([
  [999, '999 B'],
  [13_787, '14 kB'],
  [999_600, '1.0 MB'],
  [50e6, '50.0 MB'],
])('%d bytes read as %s', (bytes, text) => {
  expect(bytesText(bytes)).toBe(text);
});
