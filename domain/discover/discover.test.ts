import { describe, expect, test } from 'vitest';

import { offeredValues, shortList, toggleOption } from './choices';
import { refineSearch } from './refining';
import { positionOf, stonesInBand, stopsOf } from './stops';
import { CARAT_STOPS } from '../search/filters';
import { CARAT_BANDS } from '../vocabulary';

describe('options', () => {
  test('follow the species, and keep what is already chosen', () => {
    expect(offeredValues('variety', { species: ['ruby'] }, { star: 3 })).toEqual([
      'star',
      'pigeon_blood',
    ]);
    expect(offeredValues('colour', { species: ['diamond'] })[0]).toBe('d');
    expect(offeredValues('clarity', { species: ['ruby'] })).not.toContain('vs1');
    expect(offeredValues('clarity', { species: ['ruby'], clarity: ['vs1'] })).toContain('vs1');
  });

  test('that a species cannot have go with the species that could', () => {
    const filters = {
      species: ['ruby', 'diamond'],
      variety: ['star'],
      colour: ['d', 'red'],
      clarity: ['vs1'],
    };
    expect(toggleOption(filters, 'species', 'diamond')).toEqual({
      species: ['ruby'],
      variety: ['star'],
      colour: ['red'],
    });
  });

  test('are shortened to those with stones, and never hide a chosen one', () => {
    const options = [0, 4, 0, 9, 0].map((count, place) => ({
      place,
      count,
      selected: place === 4,
    }));
    const places = (length) => shortList(options, length).map(({ place }) => place);
    expect(places(2)).toEqual([1, 3, 4]);
    expect(places(3)).toEqual([0, 1, 3, 4]);
  });
});

test('typed words narrow a search, and another species starts a new one', () => {
  const applied = { species: ['sapphire'], origin: ['LK'] };
  expect(refineSearch(applied, { shape: ['oval'] })).toEqual({ ...applied, shape: ['oval'] });
  expect(refineSearch(applied, { species: ['sapphire'], variety: ['teal'] })).toEqual({
    ...applied,
    variety: ['teal'],
  });
  expect(refineSearch({ text: 'A-1' }, { text: 'A-2' })).toEqual({ text: 'A-2' });
  expect(refineSearch(applied, { species: ['ruby'] })).toEqual({ species: ['ruby'] });
  expect(refineSearch({ origin: ['MZ'] }, { species: ['ruby'] })).toEqual({
    species: ['ruby'],
    origin: ['MZ'],
  });
});

describe('slider stops', () => {
  test('place a typed value between them, and any larger one short of the end', () => {
    expect([0, 1, 1.5, 4, 900].map((value) => positionOf(value, [0, 1, 2, 4]))).toEqual([
      0, 1, 1.5, 3, 3.5,
    ]);
  });

  test('grow with the currency', () => {
    expect(['USD', 'THB', 'JPY'].map((currency) => stopsOf('price', currency)[1])).toEqual([
      100, 1000, 10_000,
    ]);
  });

  test('start every carat band, so that the histogram counts the bands exactly', () => {
    expect(CARAT_STOPS).toEqual(expect.arrayContaining(CARAT_BANDS.slice(1).map(({ min }) => min)));
    const oneEach = CARAT_STOPS.map(() => 1);
    expect(CARAT_BANDS.map((band) => stonesInBand(oneEach, band))).toEqual([2, 2, 2, 2, 2, 2, 3]);
  });
});
