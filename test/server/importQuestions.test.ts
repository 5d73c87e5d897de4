import { beforeEach, describe, expect, test } from 'vitest';

import { freshMarketplace } from '@/test/support/freshMarketplace';
import { importingSeller, RUBIES } from '@/test/support/stockFiles';

const market = freshMarketplace();
let seller;
beforeEach(async () => void (seller = await importingSeller(market)));

const rowsOf = async (file, settings = RUBIES) => (await seller.preview(file, settings)).rows;
const firstRow = async (file, settings = RUBIES) => (await rowsOf(file, settings))[0];

describe('nothing that would misprice a stone is guessed', () => {
  test('a lone Price is asked about', async () => {
    const file = ['Weight,Price', '2.00,900', '2.00,900/ct'];
    const { rows, questions } = await seller.preview(file, RUBIES);
    expect(rows.map(({ listing }) => listing.price)).toEqual([null, 1800]);
    expect(rows[0].errors).toEqual({
      price: expect.stringContaining('total or the price per carat'),
    });
    expect(questions).toContainEqual({
      kind: 'priceBasis',
      field: 'price',
      example: '900',
      rows: 1,
      isNeeded: true,
    });
    const answered = await firstRow(file, { ...RUBIES, choices: { priceBasis: 'total' } });
    expect(answered.listing.price).toBe(900);
  });

  test('“1,250” is asked about unless the file settles it', async () => {
    const priceBeside = async (weight, choices = {}) => {
      const row = await firstRow(['Weight\tTotal', `${weight}\t1,250`], { ...RUBIES, choices });
      return row.errors.price ?? row.listing.price;
    };
    expect(await priceBeside('2.10')).toBe(1250);
    expect(await priceBeside('2')).toContain('decimals or for thousands');
    expect(await priceBeside('2,10')).toContain('decimals or for thousands');
    expect(await priceBeside('2', { decimalMarks: { totalPrice: ',' } })).toBe(1.25);
    expect((await firstRow(['Weight;Total', '1,250;900'])).errors).toHaveProperty('carat');
    expect((await firstRow(['Weight,Total', '1.999,900'])).listing.carat).toBe(1.99);
  });

  test('of two prices the total stands, unless they differ by more than 1%', async () => {
    const rows = await rowsOf(['Weight,PPC,Price', '2,1010,2000', '2,1011,2000', '0.309,1000,309']);
    expect(rows.map(({ listing }) => listing.price)).toEqual([2000, 2000, 309]);
    expect(rows.map(({ outcome }) => outcome)).toEqual(['new', 'faulty', 'new']);
    expect(rows[1].errorColumns).toEqual({ price: 'Price' });
  });

  test('a cost is never a price, even by choice, and is not sent back', async () => {
    const choices = { columns: [{ key: 'costprice:1', field: 'totalPrice' }] };
    const preview = await seller.preview(['SKU,Weight,Cost Price', 'A,2,77123'], {
      ...RUBIES,
      choices,
    });
    expect(preview.columns[2]).toMatchObject({ key: 'costprice:1', field: null, isCost: true });
    expect(JSON.stringify(preview)).not.toContain('77123');
  });

  test('the currency is the one that the row allows', async () => {
    const file = [
      'Weight,Total,Currency',
      '1,€900,',
      '1,$900,',
      '1,$900,sgd.',
      '1,€900,USD',
      '1,¥900,',
      '1,900.6,JPY',
    ];
    const rows = await rowsOf(file, { defaults: { species: 'ruby', currency: 'HKD' } });
    expect(
      rows.map(({ listing, errors }) => (errors.currency ? 'asked' : listing.currency)),
    ).toEqual(['EUR', 'HKD', 'SGD', 'asked', 'asked', 'JPY']);
    expect(rows[5].listing.price).toBe(901);
    const pesos = await firstRow(['Weight,$/ct', '1,900'], {
      defaults: { species: 'emerald', currency: 'COP' },
    });
    expect(pesos.listing.currency).toBe('COP');
    const unsaid = await firstRow(['Weight,Total', '1,900'], { defaults: { species: 'ruby' } });
    expect(Object.keys(unsaid.errors)).toEqual(['currency']);
  });
});

describe('nothing that would misdescribe a stone is guessed', () => {
  test('an unknown word is asked about once for all its rows', async () => {
    const file = ['Weight,Origin', '1,SL', '2,sl'];
    const { questions, counts } = await seller.preview(file, RUBIES);
    expect(counts.faulty).toBe(2);
    expect(questions).toContainEqual({
      kind: 'word',
      field: 'origin',
      word: 'SL',
      rows: 2,
      isNeeded: true,
    });
    const choices = { words: [{ field: 'origin', word: 'SL', meaning: 'LK' }] };
    const rows = await rowsOf(file, { ...RUBIES, choices });
    expect(rows.map(({ listing }) => listing.origin)).toEqual(['LK', 'LK']);
  });

  test('a blank treatment is unknown, whatever is supplied', async () => {
    const defaults = { species: 'emerald', treatment: 'none' };
    const rows = await rowsOf(['Weight,Treatment', '1,', '1,Natural', '1,Unheated', '1,U'], {
      defaults,
    });
    expect(rows.map(({ listing }) => listing.treatment)).toEqual([
      'unknown',
      'unknown',
      'unknown',
      'other',
    ]);
  });

  test('lab-grown counts in any cell, and is asked about in a stock number or a title', async () => {
    const rows = await rowsOf(['SKU,Weight,Remarks', 'A,1,hydrothermal', 'B,1,fine', 'LG-3,1,']);
    expect(rows.map(({ listing }) => listing.labGrown)).toEqual([true, false, false]);
    expect(rows[2].errors).toEqual({ labGrown: 'Say whether “LG” means lab-grown.' });
    expect((await firstRow(['CVD list', 'SKU,Weight', 'A,1'])).errors).toHaveProperty('labGrown');
  });

  test('a lab-grown heading covers the rows under it, also among downloaded faults', async () => {
    const file = ['SKU,Weight,Shape,Colour', 'A,1', 'LAB GROWN', 'B,1', 'NATURAL', 'C,,Oval'];
    const asked = async (lines) => (await rowsOf(lines)).map(({ errors }) => 'labGrown' in errors);
    expect(await asked(file)).toEqual([false, true, false]);
    expect(await asked(await seller.faultyRows(file, RUBIES))).toEqual([true, false]);
  });

  test('columns that speak of the same thing are weighed together', async () => {
    const rows = await rowsOf([
      'Species,Variety,Weight,Colour,Treatment,Enhancement',
      'Beryl,Emerald,1,Green,No heat,',
      'Glass filled ruby,,1,Red,Heated,',
      'Natural ruby,,1,Red,None,Minor oil',
      'Natural sapphire,,1,Kashmir blue,NH,',
      'Tourmaline,,1,Emerald green,,',
    ]);
    expect(
      rows.map(({ listing, errors }) => [
        listing.species,
        listing.treatment,
        listing.origin,
        errors,
      ]),
    ).toEqual([
      ['emerald', 'unknown', null, {}],
      ['ruby', 'other', null, {}],
      ['ruby', 'oil', null, {}],
      ['sapphire', 'none', null, {}],
      ['tourmaline', 'unknown', null, {}],
    ]);
  });

  test('a fancy colour’s code is no grade, and “none” is no report number', async () => {
    const file = ['Weight,Color,Fancy Color,Report #', '1,,Y,NONE', '1,Y,,LG5521'];
    const rows = await rowsOf(file, { defaults: { species: 'diamond' } });
    expect(rows.map(({ errors }) => Object.keys(errors))).toEqual([['colour'], ['labGrown']]);
    expect(rows[0].listing.certNumber).toBeNull();
  });

  test('each fault names its field and its cause', async () => {
    const rows = await rowsOf([
      'SKU,Weight,Total,Lab,Cert #',
      ...[
        'A,,900',
        'B,heavy,900',
        'C,0,900',
        'D,1,-5',
        'E,1,900,GIA,2.14144E+09',
        'A,1,900',
        'F,1,1,400,GIA,77',
      ],
    ]);
    expect(rows.map(({ errors }) => errors)).toMatchObject([
      { carat: 'No weight is given.' },
      { carat: '“heavy” is not a number.' },
      { carat: 'Enter a weight from 0.01 to 9,999.99 ct.' },
      { price: expect.stringContaining('not a price') },
      { certNumber: expect.stringContaining('shortened this number') },
      { stockNumber: 'Line 2 has the same stock number.' },
      { row: expect.stringContaining('more cells than there are headers') },
    ]);
  });
});
