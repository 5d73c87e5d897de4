import { expect, test } from 'vitest';

import { LANGUAGES } from '../language';
import { meansLabGrown, meansOnRequest, readCell, readPriceCell } from './cells';
import { termName } from './lexicon';
import { CHOICES } from '../search/filters';

const each = (list) => list.split('; ');

test.each([
  ['none', 'ruby', 'N; none; Untreated; no enhancement; NH; NTE; No Heat; non chauffé; 无烧'],
  ['none', 'emerald', 'no oil; None; NH, no oil'],
  ['heat', 'ruby', 'H; heated; TE; H(a); H (b); TE1; TE2; natural, heated; heat only'],
  ['oil', 'emerald', 'oil; cedar oil; Minor Oil; NH, minor oil; F1 (oil); oil (moderate)'],
  ['other', 'ruby', 'H(c); H(d); H(Be); TE3; TE5; glass filled; heated + diffusion; U; F; D; R'],
  ['other', 'emerald', 'O; F1; F2; F3; minor; resin; Opticon; coloured oil; oil and resin; E; CE'],
  ['unknown', 'emerald', 'unheated; NH; Natural; unknown'],
  ['unknown', 'ruby', 'no oil; natural'],
])('treatment %s on %s: %s', (treatment, species, cells) => {
  for (const cell of each(cells))
    expect(readCell('treatment', cell, species), cell).toEqual({ treatment });
});

test.each([
  ['species', 'Tsavorite', null, { species: 'garnet', variety: 'tsavorite' }],
  ['species', 'Tsavorite', 'ruby', { species: 'garnet', variety: 'tsavorite' }],
  ['species', 'BLUE SAPPHIRES', null, { species: 'sapphire', colour: 'blue' }],
  ['species', 'Black Opal', null, { species: 'opal', variety: 'black' }],
  ['species', 'Black Diamond', null, { species: 'diamond', colour: 'black' }],
  ['species', 'Syn. Ruby', null, { species: 'ruby', labGrown: true }],
  ['colour', 'Royal Blue', 'sapphire', { colour: 'blue', variety: 'royal_blue' }],
  ['colour', 'Royal Blue', 'tanzanite', { colour: 'blue' }],
  ['colour', 'Vivid bluish green', 'emerald', { colour: 'green' }],
  ['colour', 'E', 'diamond', { colour: 'e' }],
  ['shape', 'Emerald', 'emerald', { shape: 'emerald' }],
  ['shape', 'EC', null, { shape: 'emerald' }],
  ['shape', 'Pear shape', null, { shape: 'pear' }],
  ['clarity', 'EC', null, { clarity: 'eye_clean' }],
  ['clarity', 'VS 2', null, { clarity: 'vs2' }],
  ['origin', 'Ceylon (Sri Lanka)', null, { origin: 'LK' }],
  ['origin', 'mogok, Burma', null, { origin: 'MM', locality: 'Mogok' }],
  ['origin', 'Kashmir', null, { origin: 'IN', locality: 'Kashmir' }],
  ['origin', 'Africa', null, { locality: 'Africa' }],
  ['origin', 'N/A', null, {}],
  ['market', 'Bangkok, Thailand', null, { market: 'TH' }],
  ['certLab', 'Gübelin report', null, { certLab: 'gubelin' }],
  ['certLab', 'NONE', null, { certLab: null }],
])('%s "%s" (%s)', (column, cell, species, stated) => {
  expect(readCell(column, cell, species)).toEqual(stated);
});

test.each([
  ['origin', 'SL; NA; Burma / Thailand; Paraíba'],
  ['colour', 'G-H; blue green; vivid'],
  ['treatment', 'no resin; not diffused; yes'],
  ['species', 'Star; Oval; Saphhire'],
])('%s is never guessed from: %s', (column, cells) => {
  for (const cell of each(cells)) expect(readCell(column, cell), cell).toBeNull();
});

test.each(each('species; variety; shape; colour; clarity; treatment; origin; certLab; market'))(
  'every name of a %s reads back as itself, in every language',
  (column) => {
    const misread = CHOICES[column].flatMap((key) =>
      LANGUAGES.map((language) => termName(column, key, language)).filter(
        (name) => readCell(column, name)?.[column] !== key,
      ),
    );
    expect(misread).toEqual([]);
  },
);

test('lab-grown and on request are recognised in any cell', () => {
  expect(each('CVD type IIa; Lab-Created; LG; hydrothermal').every(meansLabGrown)).toBe(true);
  expect(each('Natural, not synthetic; Belgium; GIA lab').some(meansLabGrown)).toBe(false);
  expect(each('POA; p.o.r.; On request').every(meansOnRequest)).toBe(true);
});

test('a price cell is taken apart, and refused when its signs disagree', () => {
  expect(readPriceCell('$1,400 per ct')).toMatchObject({ amount: '1,400', perCarat: true });
  expect(readPriceCell('1 250,50 €')).toEqual({
    amount: '1 250,50',
    currencies: ['EUR'],
    perCarat: false,
  });
  expect(readPriceCell('$900 HKD').currencies).toEqual(['HKD']);
  expect(readPriceCell('€900 USD')).toBeNull();
});
