import { expect, test } from 'vitest';

import { requirementFromSearch } from './fromSearch';

test('every filter that a requirement has carries over, and nothing is left', () => {
  const { fields, leftOver } = requirementFromSearch({
    species: ['sapphire'],
    variety: ['teal'],
    shape: ['oval', 'pear'],
    colour: ['green'],
    clarity: ['eye_clean'],
    treatment: ['none'],
    origin: ['AU'],
    certLab: ['gia'],
    market: ['TH'],
    caratMin: 1.2,
    caratMax: 2,
    priceMin: 500,
    priceMax: 4000,
    currency: 'EUR',
    labGrown: true,
  });
  expect(fields).toEqual({
    species: 'sapphire',
    varieties: ['teal'],
    shapes: ['oval', 'pear'],
    colours: ['green'],
    clarities: ['eye_clean'],
    treatments: ['none'],
    origins: ['AU'],
    certLabs: ['gia'],
    markets: ['TH'],
    caratMin: 1.2,
    caratMax: 2,
    budgetMin: 500,
    budgetMax: 4000,
    currency: 'EUR',
    labGrown: true,
  });
  expect(leftOver).toEqual([]);
});

test('what has no field is left for the notes, and an exclusion never becomes a wish', () => {
  const { fields, leftOver } = requirementFromSearch({
    species: ['sapphire', 'ruby'],
    originNot: ['MM'],
    locality: ['kashmir'],
    lot: ['pair'],
    caratMin: 0,
    pricePerCaratMax: 4000,
    currency: 'USD',
    lengthMm: 8,
    widthMm: 6,
    certified: true,
    text: 'antique',
  });
  expect(fields).toMatchObject({
    species: undefined,
    origins: ['IN'],
    quantity: 2,
    caratMin: undefined,
    budgetMax: undefined,
  });
  expect(leftOver).toMatchObject([
    { value: 'MM', excluded: true },
    { value: 'kashmir' },
    { value: 'pair' },
    { range: 'pricePerCarat', max: 4000 },
    { kind: 'size' },
    { flag: 'certified' },
    { text: 'antique' },
  ]);
});
