import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readNumber } from './numbers';

test.each([
  ['1,25', 1.25],
  ['1.25', 1.25],
  ['12,500.00', 12500],
  ['12.500,00', 12500],
  ['12 500', 12500],
  ['12\u202f500,5', 12500.5],
  ['12’500.50', 12500.5],
  ['1,25,000', 125000],
  ['1.250.000', 1250000],
  ['0,500', 0.5],
  ['.5', 0.5],
  ['3.', 3],
  ['１２．５', 12.5],
  ['๑๒.๕', 12.5],
  ['1234,567', 1234.567],
])('%s reads as %d in every locale', (typed, value) => {
  expect([readNumber(typed, '.'), readNumber(typed, ',')]).toEqual([value, value]);
});

test('three digits after one mark follow the locale', () => {
  expect([readNumber('12,500', '.'), readNumber('12,500', ',')]).toEqual([12500, 12.5]);
  expect([readNumber('12.500', '.'), readNumber('12.500', ',')]).toEqual([12.5, 12500]);
});

test.each(['', '.', '-1', '1e5', '1,2,3', '1.2.3', '12 50', '1,23.4', 'two', '1_000'])(
  '"%s" is not guessed at',
  (typed) => {
    expect(readNumber(typed, '.')).toBeNull();
  },
);

test('whatever a locale writes reads back as the same number', () => {
  const locales = { 'en-US': '.', 'en-IN': '.', 'de-CH': '.', th: '.', 'de-DE': ',', fr: ',' };
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e11 }),
      fc.constantFrom(...Object.entries(locales)),
      (cents, [locale, mark]) => {
        expect(readNumber((cents / 100).toLocaleString(locale), mark)).toBe(cents / 100);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
