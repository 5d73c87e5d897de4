import { expect, test } from 'vitest';

import { criteriaOf, withoutCriterion } from './criteria';
import { filtersFromParams, filtersKey, filtersToParams } from './params';

const FILTERS = {
  ...{ species: ['ruby', 'spinel'], originNot: ['MM'], locality: ['africa'], caratMin: 0 },
  ...{ priceMax: 1200.5, currency: 'EUR', lengthMm: 8, certified: false, text: 'Pike & Co, 7' },
};

test('filters come back whole from an address', () => {
  expect(filtersFromParams(filtersToParams(FILTERS))).toEqual(FILTERS);
});

test('a damaged address keeps what can be read', () => {
  const damaged = { species: 'ruby', shape: 'blob', caratMin: '3', caratMax: '2', priceMax: '900' };
  expect(filtersFromParams(damaged)).toEqual({
    species: ['ruby'],
    caratMin: 3,
    priceMax: 900,
    currency: 'USD',
  });
});

test('every filter has a chip that removes it', () => {
  const criteria = criteriaOf(FILTERS);
  expect(criteria).toHaveLength(9);
  expect(filtersKey(criteria.reduce(withoutCriterion, FILTERS))).toBe(filtersKey({}));
});
