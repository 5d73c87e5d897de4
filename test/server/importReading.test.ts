import { randomBytes } from 'node:crypto';

import { zipSync } from 'fflate';
import { beforeEach, describe, expect, test } from 'vitest';

import { workbookOf } from '@/dev/workbook';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import { importingSeller, stockForm } from '@/test/support/stockFiles';

const market = freshMarketplace();
let seller;
beforeEach(async () => void (seller = await importingSeller(market)));

const RUBIES = { defaults: { species: 'ruby', currency: 'USD' } };
const rowsOf = async (file, settings = RUBIES) => (await seller.preview(file, settings)).rows;
const firstRow = async (file, settings = RUBIES) => (await rowsOf(file, settings))[0];
const stonesOf = async (file) =>
  (await rowsOf(file, {})).map(({ listing, errors }) => ({ ...listing, errors }));

const TABLE = [
  [
    'Lot',
    'Gem',
    'Shape',
    'Cts',
    'Color',
    'Clarity',
    'Treatment',
    'Origin',
    'Size',
    'Lab',
    'Report #',
    '$/ct',
  ],
  [
    '0071',
    'Ruby',
    'OV',
    2.15,
    'Pigeon Blood',
    'EC',
    'NH',
    'Burma',
    '8.2x6.4x4.1',
    'SSEF',
    '0099120',
    14000,
  ],
  ['0072', 'Emerald', 'OCT', 3.409, 'Green', 'SI', 'cedar oil', 'Columbia', '10x8', '', '', 950.5],
  ['0073', 'Rhodolite', 'Pear', 6, 'Purple', 'LC', '', 'Africa', '', 'none', '', 'POR'],
];
const linesOf = (separator, cell = String) => TABLE.map((row) => row.map(cell).join(separator));

test('a dealer’s list is read through the trade’s words', async () => {
  const { rows, counts } = await seller.preview(linesOf(','));
  expect(counts).toEqual({ new: 3, changed: 0, unchanged: 0, faulty: 0 });
  expect(rows.map(({ line }) => line)).toEqual([2, 3, 4]);
  // prettier-ignore
  expect(rows.map(({ listing }) => listing)).toMatchObject([
    { stockNumber: '0071', species: 'ruby', variety: 'pigeon_blood', colour: 'red', shape: 'oval',
      treatment: 'none', treatmentNote: 'NH', origin: 'MM', depthMm: 4.1, certLab: 'ssef',
      certNumber: '0099120', price: 30100, currency: 'USD', market: 'LK', status: 'draft' },
    { shape: 'emerald', carat: 3.4, treatment: 'oil', origin: 'CO', widthMm: 8, price: 3231.7 },
    { species: 'garnet', variety: 'rhodolite', treatment: 'unknown', origin: null,
      locality: 'Africa', certLab: null, price: null, priceOnRequest: true },
  ]);
  expect(rows[1].notices).toEqual(['3.409 ct is cut to 3.40 ct. Weights are never rounded up.']);
  expect(await seller.stones()).toEqual([]);
});

test('a file as people save it reads as the clean one does', async () => {
  const [header, ...body] = linesOf(',');
  const decimalCommas = (cell) => String(cell).replaceAll('.', ',');
  const ways = {
    semicolons: ['Stock, May;;', '', ...linesOf(';', decimalCommas)],
    tabs: linesOf('\t').join('\r'),
    windows: `\uFEFFsep=,\r\n${linesOf(',').join('\r\n')}\r\n,,,\r\n`,
    quoted: linesOf(',', (cell) => `" ${decimalCommas(cell)} "`),
    ragged: [
      header.toUpperCase(),
      `${body[0]},,,`,
      '',
      header.toUpperCase(),
      ...body.slice(1),
      'Total,,,11.56',
    ],
    keptAsText: [
      header,
      ...body.map((line) => line.replace(/^\d+/, '="$&"').replace('0099', "'0099")),
    ],
    units: [
      header,
      body[0].replace('14000', '"$14,000 per ct"').replace('2.15', '2.15 cts'),
      ...body.slice(1),
    ],
    twoLineHeaders: [header.replace('$/ct', 'Price'), ',,,,,,,,mm,,,$ per ct', ...body],
    headingsAndSums: [header, '=====', 'RUBIES', body[0], 'OTHERS', ...body.slice(1), ',,,11.559'],
    longHeaders: [
      header.replace('Cts', 'Total Carat Weight (ct)').replace('Size', 'Dimensions LxWxD'),
      ...body,
    ],
    exponents: [header, body[0].replace('14000', '1.40E+04'), ...body.slice(1)],
    workbook: workbookOf({ Notes: [['Call Ravi']], Stock: [['Spring list'], [], ...TABLE] }),
  };
  const clean = await stonesOf(linesOf(','));
  for (const [way, file] of Object.entries(ways)) expect(await stonesOf(file), way).toEqual(clean);
});

test('RapNet’s layout is known, and its list price, depth and links are not read', async () => {
  const { rows, columns } = await seller.preview(
    [
      'VendorStockNumber,Shape,Weight,Color,Clarity,Cut,Depth,Measurements,Lab,Certificate #,Rap Price,RapNet Price,Image',
      'A7,RBC,1.01,G,VS1,EX,61.5,6.40-6.45x3.95,GIA,2141438171,8200,5400,https://photos.invalid/a7.jpg',
    ],
    { defaults: { species: 'diamond', currency: 'USD' } },
  );
  expect(rows[0].listing).toMatchObject({
    stockNumber: 'A7',
    shape: 'round',
    colour: 'g',
    widthMm: 6.45,
    depthMm: 3.95,
    price: 5454,
    photos: [],
  });
  expect(columns.filter(({ field }) => !field).map(({ header }) => header)).toEqual([
    'Cut',
    'Depth',
    'Rap Price',
    'Image',
  ]);
});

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

test('a workbook’s numbers are exact, and what Excel has changed is named', async () => {
  const file = workbookOf({
    Sapphires: [
      ['SKU', 'Weight'],
      ['S-1', 1],
    ],
    Rubies: [
      ['SKU', 'Weight', 'Total'],
      [4001, 1.1 + 0.1 * 7 - 0.65, 1.255],
      [{ value: 45717, format: 'date' }, 1, 900],
      [{ value: 12, format: 'padded' }, 1, 900],
      ['R-4', 1, '#N/A'],
    ],
  });
  const { sheets, rows } = await seller.preview(file, { ...RUBIES, choices: { sheet: 'Rubies' } });
  expect(sheets).toEqual(['Sapphires', 'Rubies']);
  expect(rows[0].listing).toMatchObject({ stockNumber: '4001', carat: 1.15, price: 1.26 });
  expect(rows[1].errors.stockNumber).toContain('into a date');
  expect(rows[2].errors.stockNumber).toContain('leading zeros');
  expect(rows[3].errors).toEqual({ price: 'The spreadsheet shows the error #N/A here.' });
});

test('headers in unknown words can be given their fields', async () => {
  const file = ['Nummer;Gewicht', 'K1;1,52', 'K2;2,08'];
  const { columns } = await seller.preview(file, RUBIES);
  const choices = { columns: [{ key: columns[1].key, field: 'carat' }] };
  expect((await firstRow(file, { ...RUBIES, choices })).listing.carat).toBe(1.52);
});

test('a file that cannot be read, or is past a limit, is refused with the cause', async () => {
  const oversized = Buffer.from(zipSync({ 'xl/sharedStrings.xml': randomBytes(200_000) }));
  oversized.writeUInt32LE(101 * 1024 * 1024, oversized.indexOf('PK\x01\x02') + 24);
  const refused = [
    ['no_rows', ''],
    ['no_rows', 'SKU,Weight\n'],
    ['no_headers', 'A,1.5\nB,2.5'],
    ['not_utf8', Buffer.from('SKU,Weight,Lab\nA,1,Gübelin', 'latin1')],
    ['unclosed_quote', 'SKU,Weight\n"A,1\nB,2'],
    ['unreadable_workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['unreadable_workbook', workbookOf({ Stock: TABLE }).slice(0, 300)],
    ['too_large_unpacked', oversized],
    ['too_many_rows', `SKU,Weight\n${'A,1\n'.repeat(20_001)}`],
    ['too_many_columns', `SKU,Weight${',x'.repeat(300)}\nA,1`],
    ['too_many_columns', workbookOf({ Stock: [...TABLE, Object.assign([], { 16_000: 'stray' })] })],
    ['file_too_large', Buffer.alloc(21 * 1024 * 1024, 'a')],
  ];
  for (const [code, file] of refused)
    expect((await seller.send('POST', '/imports/preview', stockForm(file))).body.code).toBe(code);
  const form = stockForm('SKU,Weight\nA,1', { defaults: { species: 'kryptonite' } });
  const { body } = await seller.send('POST', '/imports/preview', form);
  expect(Object.keys(body.fields)).toEqual(['defaults.species']);
});
