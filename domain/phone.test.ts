import { expect, test } from 'vitest';

import { formatPhone, readPhone } from './phone';

test.each([
  ['077 123 4567', 'LK', '+94771234567'],
  ['+94 (0)77-123-4567', 'FR', '+94771234567'],
  ['0094 77 123 4567', 'US', '+94771234567'],
  ['0066 81 234 5678', 'TH', '+66812345678'],
  ['011 94 77 123 4567', 'US', '+94771234567'],
  ['(212) 555-0142', 'US', '+12125550142'],
  ['06.12.34.56.78', 'FR', '+33612345678'],
  ['＋８６ １３１ ２３４５ ６７８９', 'CN', '+8613123456789'],
  ['Tel: +852 2345 6789', null, '+85223456789'],
  ['+44 20 7946 0000', 'AQ', '+442079460000'],
  ['077 123 4567', null, null],
  ['12345', 'FR', null],
  ['ask the office', 'GB', null],
])('%s in %s reads as %s', (typed, country, number) => {
  expect(readPhone(typed, country)).toBe(number);
});

test('a number as it is shown reads back the same in any country', () => {
  expect(formatPhone('+94771234567')).toBe('+94 77 123 4567');
  expect(readPhone(formatPhone('+94771234567'), 'BR')).toBe('+94771234567');
});
