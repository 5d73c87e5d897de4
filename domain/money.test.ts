import { expect, test } from 'vitest';

import { pricePerCarat, totalPrice } from './money';

test('totals have no float drift', () => {
  expect(totalPrice(6000, 3.04, 'USD')).toBe(18240);
  expect(totalPrice(100.5, 0.01, 'USD')).toBe(1.01);
});

test('prices are rounded to the decimals of their currency', () => {
  expect(['JPY', 'USD', 'KWD'].map((currency) => pricePerCarat(2000, 3, currency))).toEqual([
    667, 666.67, 666.667,
  ]);
});
