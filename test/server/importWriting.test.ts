import { randomUUID } from 'node:crypto';

import Papa from 'papaparse';
import { beforeEach, expect, test } from 'vitest';

import { BLANK_LISTING } from '@/domain/listing';
import { CURRENCIES, currencyDecimals } from '@/domain/money';
import {
  CLARITIES,
  COLOURS,
  COUNTRIES,
  LABS,
  SHAPES,
  SPECIES,
  TREATMENTS,
  varietiesOf,
} from '@/domain/vocabulary';
import { listings } from '@/server/features/listings/tables';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import { openSocket } from '@/test/support/socketClient';
import { importingSeller, stockForm } from '@/test/support/stockFiles';

const market = freshMarketplace();
let seller;
beforeEach(async () => void (seller = await importingSeller(market)));

const counts = (some) => ({ new: 0, changed: 0, unchanged: 0, faulty: 0, ...some });
const stone = ({ id }) => seller.get(`/listings/${id}`);

const LIST = [
  'Stock #,Species,Shape,Weight,Clarity,Total USD',
  'R-1,Ruby,Oval,1.10,EC,900',
  ',Spinel,Round,0.50,,100',
  ',Spinel,Round,0.50,,100',
  'R-2,Ruby,Oval,,EC,900',
];

// One more than is written at a time.
const LONG_LIST = ['SKU,Species,Weight', ...Array.from({ length: 501 }, (_, n) => `N${n},Ruby,1`)];

test('good rows become drafts, and importing again adds nothing', async () => {
  expect(await seller.importFile(LIST)).toEqual(counts({ new: 3, faulty: 1 }));
  expect(await seller.importFile(LIST)).toEqual(counts({ unchanged: 3, faulty: 1 }));
  expect((await seller.stones()).map(({ status }) => status)).toEqual(['draft', 'draft', 'draft']);
  const other = await importingSeller(market);
  expect(await other.importFile(await seller.get('/listings/export'))).toEqual(counts({ new: 3 }));
});

test('imports sent together make no duplicates', async () => {
  const replies = await Promise.all(
    [1, 2, 3].map(() => seller.send('POST', '/imports', stockForm(LIST))),
  );
  expect(replies.filter(({ status }) => status !== 200 && status !== 409)).toEqual([]);
  expect(await seller.stones()).toHaveLength(3);
});

test('long work tells the seller how far it is', async () => {
  const { next, socket } = await openSocket(market.url, seller);
  await seller.preview(LONG_LIST);
  expect(await next('import:progress')).toMatchObject({ done: expect.any(Number), total: 501 });
  socket.close();
});

test('an import that fails part way saves nothing, and can be repeated', async () => {
  await market.query(`alter table listings add constraint breaks check (stock_number <> 'N500')`);
  const { status } = await seller.send('POST', '/imports', stockForm(LONG_LIST));
  await market.query('alter table listings drop constraint breaks');
  expect([status, await seller.stones()]).toEqual([500, []]);
  expect(await seller.importFile(LONG_LIST)).toEqual(counts({ new: 501 }));
});

test('a row with no stock number is known by its contents', async () => {
  await seller.importFile(LIST);
  const spinel = (await seller.stones()).find(({ species }) => species === 'spinel');
  await seller.patch(`/listings/${spinel.id}`, { colour: 'red' });
  expect(await seller.importFile(LIST.with(2, ',Spinel,Round,0.50,,120'))).toMatchObject({
    new: 0,
    changed: 1,
  });
  expect(await seller.importFile(LIST.with(2, 'S-9,Spinel,Round,0.50,,120'))).toMatchObject({
    new: 0,
    changed: 1,
  });
  expect(await seller.stones()).toContainEqual(
    expect.objectContaining({ stockNumber: 'S-9', price: 120 }),
  );
  expect(await seller.importFile([LIST[0], ',Spinel,Oval,0.50,,100'])).toEqual(counts({ new: 1 }));
});

test('a missing column leaves stored values, and the preview shows what a blank clears', async () => {
  const onSale = await seller.publish({ stockNumber: 'S-1', currency: 'EUR', certLab: 'grs' });
  const file = ['Stock #,Price per carat,Origin', 's-1,3000,'];
  const [row] = (await seller.preview(file, { defaults: { species: 'ruby' } })).rows;
  expect([row.outcome, row.before]).toEqual(['changed', { origin: 'LK', price: 5000 }]);
  await seller.importFile(file, { defaults: { species: 'ruby' } });
  expect(await stone(onSale)).toEqual({
    ...onSale,
    origin: null,
    price: 6000,
    pricePerCarat: 3000,
    updatedAt: expect.any(String),
  });
  const [blanked] = (await seller.preview(['Stock #,Colour', 'S-1,'])).rows;
  expect(blanked.errors).toEqual({
    colour: 'This stone has been published, so this can’t be blank.',
  });
});

test('an import neither revives a sold stone nor shows a hidden price', async () => {
  const sold = await seller.publish({ stockNumber: 'S-1' });
  await seller.patch(`/listings/${sold.id}`, { status: 'sold' });
  const hidden = await seller.publish({ stockNumber: 'S-2', priceOnRequest: true });
  const file = [
    'SKU,Total USD,Status,Gem,Cts',
    'S-1,7000,Available,Sapphire,2',
    'S-2,7000,,Sapphire,2',
    'S-3,7000,SOLD,Sapphire,2',
  ];
  expect(await seller.importFile(file)).toEqual(counts({ changed: 2, faulty: 1 }));
  expect(await stone(sold)).toMatchObject({ status: 'sold', price: 7000 });
  expect(await stone(hidden)).toMatchObject({ priceOnRequest: true, price: 7000 });
});

test('zeros that a spreadsheet dropped make no second stone', async () => {
  await seller.publish({ stockNumber: '0012', certLab: 'grs', certNumber: '0045' });
  expect(await seller.importFile(['SKU,Gem,Cts,Cert #', '12,Sapphire,2,45'])).toEqual(
    counts({ unchanged: 1 }),
  );
  expect(await seller.importFile(['SKU,Gem,Cts', '12,Sapphire,2', '0012,Sapphire,2'])).toEqual(
    counts({ new: 1, unchanged: 1 }),
  );
});

test('a changed stone on sale is matched with requirements again', async () => {
  await seller.publish({ stockNumber: 'S-1' });
  const deadline = new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10);
  const wanted = {
    species: 'sapphire',
    caratMin: 3,
    caratMax: 4,
    quantity: 1,
    currency: 'USD',
    deadline,
  };
  await (await market.buyer()).post('/requirements', wanted);
  await market.settle();
  await seller.importFile(['SKU,Weight', 'S-1,3.20']);
  await market.settle();
  expect((await seller.get('/notifications')).items).toHaveLength(1);
});

test('choices are remembered: words for every file, the rest for the same layout', async () => {
  const words = [{ field: 'origin', word: 'SL', meaning: 'LK' }];
  await seller.importFile(['SKU,Cts,Origin,Price', 'A,2,SL,100'], {
    defaults: { species: 'spinel', currency: 'CHF' },
    choices: { priceBasis: 'perCarat', words },
  });
  const [same] = (await seller.preview(['sku,price,origin,cts', 'B,100,SL,3'])).rows;
  expect(same.listing).toMatchObject({
    species: 'spinel',
    origin: 'LK',
    price: 300,
    currency: 'CHF',
  });
  const [other] = (await seller.preview(['Lot,Cts,Origin,Price', 'C,3,SL,100'])).rows;
  expect(Object.keys(other.errors).sort()).toEqual(['currency', 'price', 'species']);
});

test('the faulty rows download with their causes, and import once mended', async () => {
  const file = ['SKU;Cts;Price;Note', 'A;1,50;100;', 'B;;200,50;=1+1'];
  await seller.importFile(file, {
    defaults: { species: 'ruby', currency: 'EUR' },
    choices: { priceBasis: 'total' },
  });
  const csv = await seller.faultyRows(file);
  expect(Papa.parse(csv).data).toEqual([
    ['Brifka line', 'Brifka fault', 'SKU', 'Cts', 'Price', 'Note'],
    ['3', 'Cts: No weight is given.', 'B', '', '200,50', "'=1+1"],
  ]);
  expect(await seller.importFile(csv.replace('B,', 'B,2'))).toEqual(counts({ new: 1 }));
});

test('an export of every term and of awkward text imports back unchanged, with no formula', async () => {
  // prettier-ignore
  const texts = [
    null, '=SUM(A1)', "'=1", '+1', '-2', '@x', '0012', "'007", '="5"', 'a,"b";c', 'two\nlines', 'two\r\nlines', 'N/A',
    '-', '1E+5', 'Total', 'LG', 'not synthetic', 'ทับทิม', "'quoted",
  ];
  const kinds = SPECIES.flatMap((species) =>
    [null, ...varietiesOf([species])].map((variety) => ({ species, variety })),
  );
  const stones = COUNTRIES.map((country, n) => {
    const cycling = (values) => values[n % values.length];
    const currency = cycling(CURRENCIES);
    return {
      ...BLANK_LISTING,
      ...cycling([...kinds, {}]),
      ...{ id: randomUUID(), sellerId: seller.id, createdAt: new Date(), updatedAt: new Date() },
      stockNumber: texts[n] ?? null,
      shape: cycling([...SHAPES, null]),
      carat: cycling([null, 0, 1.25, 1250]),
      pieces: cycling([1, 0, 1250]),
      widthMm: cycling([null, 6.25]),
      colour: cycling([...COLOURS, null, null, null]),
      clarity: cycling([...CLARITIES, null]),
      treatment: cycling(TREATMENTS),
      treatmentNote: cycling([...texts, null]),
      origin: country,
      locality: cycling(texts),
      labGrown: n % 7 === 0,
      certLab: cycling([...LABS, null]),
      certNumber: cycling(texts),
      price: cycling(
        [null, 0, Number((1.255).toFixed(currencyDecimals(currency))), 1250, 0.5].map((price) =>
          currencyDecimals(currency) || !price ? price : Math.ceil(price),
        ),
      ),
      currency,
      priceOnRequest: n % 3 === 0,
      market: cycling([country, null]),
    };
  });
  await market.ctx.db.insert(listings).values(stones);
  const csv = await seller.get('/listings/export');
  expect(
    Papa.parse(csv)
      .data.flat()
      .filter((cell) => /^\s*[=+\-@]/.test(cell)),
  ).toEqual([]);
  const { rows } = await seller.preview(csv);
  expect(
    rows
      .filter(({ outcome }) => outcome !== 'unchanged')
      .map(({ errors, before }) => ({ errors, before })),
  ).toEqual([]);
  expect(rows).toHaveLength(stones.length);

  // With a header changed, every row is read in full. The awkward stock numbers come last.
  const edited = (await seller.preview(csv.replace('Weight', 'Cts'))).rows.slice(0, -texts.length);
  const differing = edited.flatMap(({ before, errors }) =>
    Object.keys(before.price === 0 ? {} : { ...before, ...errors }),
  );
  expect(differing.filter((field) => !/Number|Note|locality/.test(field))).toEqual([]);
});

test('photos find their stones by the stock number in their names', async () => {
  const numbers = ['0012', 'D-1', 'D-1-2', 'D-10', 'S/104', 'A-7', 'A7', '3'];
  await seller.importFile(['SKU,Gem,Cts', ...numbers.map((number) => `${number},Ruby,1`)]);
  await (await market.seller()).publish({ stockNumber: 'X-9' });
  // prettier-ignore
  const fileNames = [
    '0012_10.jpg', '0012 (2).JPG', '0012.jpg', 'd-1 top.png', 'D-1-2.jpg', 'D10.jpeg',
    'ruby S_104 side.webp', 'A7.jpg', 'A_7 side.jpg', 'IMG_0012.jpg', '00123.jpg', '3.04ct.jpg', 'X-9.jpg',
  ];
  const { matches } = await seller.post('/imports/photos', { fileNames });
  expect(
    Object.fromEntries(
      matches.map(({ listing, files }) => [listing.stockNumber, files.map((n) => fileNames[n])]),
    ),
  ).toEqual({
    '0012': ['0012.jpg', '0012 (2).JPG', '0012_10.jpg'],
    'D-1': ['d-1 top.png'],
    'D-1-2': ['D-1-2.jpg'],
    'D-10': ['D10.jpeg'],
    'S/104': ['ruby S_104 side.webp'],
    A7: ['A7.jpg'],
  });
});
