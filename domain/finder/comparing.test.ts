import { expect, test } from 'vitest';

import { isWithinBudget, lowestPerCarat, sortOffers } from './comparing';

const offer = (price, currency = 'USD', status = 'sent') => ({
  price,
  pricePerCarat: price,
  currency,
  status,
});

test('prices are ordered within each currency, with offers that fell away last', () => {
  const ordered = [
    offer(9000, 'USD', 'accepted'),
    offer(900),
    offer(4000),
    offer(700, 'CHF'),
    offer(100, 'EUR'),
    offer(null),
    offer(1, 'USD', 'withdrawn'),
  ];
  expect(sortOffers([...ordered].reverse(), 'price', 'USD')).toEqual(ordered);
});

test('an offer is called lowest only when that is known', () => {
  expect(lowestPerCarat([offer(900), offer(800), offer(1, 'USD', 'declined')])).toEqual(offer(800));
  for (const rival of [offer(800), offer(900, 'THB'), offer(null), offer(900, 'USD', 'withdrawn')])
    expect(lowestPerCarat([offer(800), rival])).toBeUndefined();
});

test('a budget judges only prices in its own currency', () => {
  const budget = { budgetMax: 5000, currency: 'USD' };
  const verdicts = [offer(5000), offer(5000.01), offer(1, 'EUR'), offer(null)].map((one) =>
    isWithinBudget(one, budget),
  );
  expect(verdicts).toEqual([true, false, null, null]);
});
