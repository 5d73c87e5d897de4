import fc from 'fast-check';
import { expect, test } from 'vitest';

import { datedPoints, pointAt, valueAxis } from './axes';

test.each([
  [0, 2, 2],
  [1, 2, 2],
  [3, 3, 3],
  [5, 6, 3],
  [61, 80, 4],
  [1279, 1500, 3],
])('a peak of %i gets an axis up to %i in %i steps', (peak, top, sections) => {
  expect(valueAxis(peak)).toEqual({ top, sections });
});

test('every axis holds its peak in a few whole steps', () => {
  fc.assert(
    fc.property(fc.nat(5_000_000), (peak) => {
      const { top, sections } = valueAxis(peak);
      expect(top).toBeGreaterThanOrEqual(Math.max(peak, 1));
      expect(top % sections).toBe(0);
      expect(sections).toBeLessThanOrEqual(4);
    }),
    { seed: 4 },
  );
});

test('dates thin out with the width, and always mark both ends', () => {
  expect(datedPoints(90, 215)).toEqual([0, 30, 59, 89]);
  expect(datedPoints(7, 215)).toEqual([0, 2, 4, 6]);
  expect(datedPoints(7, 900)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  expect(datedPoints(30, 100)).toEqual([0, 29]);
});

test('a touch past either end reads that end', () => {
  expect([-20, 0, 100, 200, 230].map((x) => pointAt(x, 200, 7))).toEqual([0, 0, 3, 6, 6]);
});
