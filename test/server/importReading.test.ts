import { randomBytes } from 'node:crypto';

import { zipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';

import { workbookOf } from '@/dev/workbook';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import { importingSeller, RUBIES, stockForm } from '@/test/support/stockFiles';

const market = freshMarketplace();
let seller;
beforeEach(async () => void (seller = await importingSeller(market)));

const stonesOf = async (file) =>
  (await seller.preview(file)).rows.map(({ listing, errors }) => ({ ...listing, errors }));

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
  expect((await seller.preview(file, { ...RUBIES, choices })).rows[0].listing.carat).toBe(1.52);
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
    ['line_too_long', `SKU,Weight\nA,${'1.'.repeat(30_000)}`],
    ['file_too_large', Buffer.alloc(21 * 1024 * 1024, 'a')],
  ];
  for (const [code, file] of refused)
    expect((await seller.send('POST', '/imports/preview', stockForm(file))).body.code).toBe(code);
  const form = stockForm('SKU,Weight\nA,1', { defaults: { species: 'kryptonite' } });
  const { body } = await seller.send('POST', '/imports/preview', form);
  expect(Object.keys(body.fields)).toEqual(['defaults.species']);
});
