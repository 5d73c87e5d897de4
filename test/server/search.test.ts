import { expect, test } from 'vitest';

import { CHOICES } from '@/domain/search/filters';
import { TRAITS_VERSION } from '@/server/features/listings/traits';
import { freshMarketplace } from '@/test/support/freshMarketplace';

const market = freshMarketplace();

/** Publishes stones under their names as stock numbers, and finds those names again. */
async function showcase(stones, company = {}) {
  const [seller, buyer] = [await market.seller(company), await market.buyer()];
  for (const [stockNumber, stone] of Object.entries(stones))
    await seller.publish({ stockNumber, ...stone });
  const get = (path, params) => buyer.get(`${path}?${new URLSearchParams(params)}`);
  const find = async (q, params = {}) =>
    (await get('/listings', { q, sort: 'oldest', ...params })).items.map((one) => one.stockNumber);
  return { seller, buyer, get, find };
}

test('q is read as trade shorthand, added to the other filters and echoed', async () => {
  const { get, find } = await showcase({
    right: { carat: 2.5, price: 10_000 },
    dear: { carat: 2.5, price: 10_001 },
    heated: { carat: 2.5, treatment: 'heat' },
    grown: { carat: 2.5, labGrown: true },
  });
  const q = 'unheated Ceylon sapphire, 2 to 3 carats, under $4,000 a carat';
  expect(await find(q)).toEqual(['right']);
  expect(await find('synthetic sapphires')).toEqual(['grown']);
  expect((await get('/listings', { q, shape: 'oval,pear' })).filters).toEqual({
    ...{ species: ['sapphire'], shape: ['oval', 'pear'], treatment: ['none'], origin: ['LK'] },
    ...{ caratMin: 2, caratMax: 3, pricePerCaratMax: 4000, currency: 'USD' },
  });
});

test('a typed variety narrows only its own species', async () => {
  const ruby = { species: 'ruby', colour: 'red' };
  const { get, find } = await showcase({
    ruby,
    pigeon: { ...ruby, variety: 'pigeon_blood' },
    tsavorite: { species: 'garnet', colour: 'green', variety: 'tsavorite' },
    garnet: { species: 'garnet', colour: 'green' },
    sapphire: {},
  });
  const q = 'ruby or tsavorite';
  expect(await find(q)).toEqual(['ruby', 'pigeon', 'tsavorite']);
  expect(await find('pigeon blood ruby, sapphire')).toEqual(['pigeon', 'sapphire']);
  expect((await get('/listings/facets', { q })).facets.species).toEqual({ ruby: 2, garnet: 1 });

  const { filters } = await get('/listings', { q });
  expect(await find('', filters)).toEqual(['ruby', 'pigeon', 'tsavorite']);
  expect(await find('pigeon blood', filters)).toEqual(['pigeon', 'tsavorite']);
  expect(await find('', { species: 'ruby,garnet', variety: 'tsavorite' })).toEqual(['tsavorite']);
});

test('origins can be excluded, and Kashmir is not all of India', async () => {
  const { find } = await showcase({
    a: { origin: 'MM' },
    b: { origin: null },
    c: { origin: 'IN', locality: 'Padar, Kashmir' },
    d: { origin: 'IN' },
    e: { origin: 'MG' },
    f: { origin: null, locality: 'East Africa' },
  });
  expect(await find('not burma')).toEqual(['b', 'c', 'd', 'e', 'f']);
  expect(await find('kashmir')).toEqual(['c']);
  expect(await find('kashmir or burma')).toEqual(['a', 'c']);
  expect(await find('indian, not kashmir')).toEqual(['d']);
  expect(await find('african')).toEqual(['e', 'f']);
});

test('other words find the seller, the locality and either number, however they are written', async () => {
  const { find } = await showcase(
    {
      'KV-0012': { certLab: 'grs', certNumber: 'GRS2023-051234' },
      'b/7': { certLab: 'gia', certNumber: '0045 871', locality: 'São José' },
    },
    { companyName: 'Gemmes du Léman' },
  );
  for (const q of ['GRS2023-051234', 'grs 2023-051234', '051234', 'kv0012', 'KV-00', '0012'])
    expect(await find(q), q).toEqual(['KV-0012']);
  for (const q of ['0045871', 'GIA0045871', 'report no. 0045871', 'sao jose', 'B/7', 'leman josé'])
    expect(await find(q), q).toEqual(['b/7']);
  expect(await find('gemmes du leman')).toHaveLength(2);
  for (const q of ['%', '_', "'", '\\', 'leman elsewhere', "x':* | 'k"])
    expect(await find(q), q).toEqual([]);
});

test('a seller’s name is not read as trade words or corrected into them', async () => {
  await showcase({ a: {} }, { companyName: 'Rubin & Sons' });
  await market.buyer({ companyName: 'Rubin Buying Office' });
  const { find, get } = await showcase({ b: {} }, { companyName: 'Tapi Star Diamonds' });
  expect(await find('rubin')).toEqual(['a']);
  expect(await find('Rubin and Sons 2ct')).toEqual(['a']);
  expect(await find('tapi star diamonds')).toEqual(['b']);
  expect(await find('star diamonds')).toEqual([]);
  const { items } = await get('/listings/sellers', { q: 'oval rubi' });
  expect(items.map(({ companyName }) => companyName)).toEqual(['Rubin & Sons']);
});

test('nothing that a buyer can ask for changes with a price on request', async () => {
  const { seller, get } = await showcase({ low: { price: 10 }, high: { price: 90_000 } });
  await seller.publish({ price: 4000, priceOnRequest: true });
  const { id } = await seller.publish({ price: 50, priceOnRequest: true });

  async function everythingSeen() {
    const sorts = ['price_asc', 'price_desc', 'price_per_carat_asc', 'price_per_carat_desc'];
    const ranges = [{}, { priceMax: 100 }, { pricePerCaratMin: 20, pricePerCaratMax: 30 }];
    const seen = [];
    for (const params of ranges.map((range) => ({ ...range, currency: 'USD', limit: 3 }))) {
      for (const sort of sorts) seen.push(await get('/listings', { ...params, sort }));
      seen.push(await get('/listings/facets', params), await get('/listings/relaxations', params));
    }
    return JSON.stringify(seen, (key, value) => (key === 'updatedAt' ? undefined : value));
  }
  const before = await everythingSeen();
  await seller.patch(`/listings/${id}`, { price: 500_000 });
  expect(before).toContain(id);
  expect(await everythingSeen()).toBe(before);
});

test('a seller’s stones go the moment the plan runs out, before any job has run', async () => {
  const { seller, get, find } = await showcase({ a: {} });
  await market.query('update subscriptions set expires_at = $1 where profile_id = $2', [
    market.clock.now(),
    seller.id,
  ]);
  expect(await find('')).toEqual([]);
  const { total, facets } = await get('/listings/facets', { species: 'ruby' });
  expect([total, facets.species]).toEqual([0, {}]);
  expect((await get('/listings/relaxations', { species: 'ruby' })).items).toEqual([]);
});

test('an empty search is told the least that it must give up', async () => {
  const { get } = await showcase({
    a: { origin: 'MG' },
    b: { origin: 'MG' },
    c: { shape: 'pear' },
    d: { species: 'ruby' },
    e: { species: 'diamond', labGrown: true },
  });
  const relax = async (q) => (await get('/listings/relaxations', { q })).items;
  expect(await relax('oval ceylon sapphire')).toEqual([
    { without: ['origin'], total: 2, filters: { species: ['sapphire'], shape: ['oval'] } },
    { without: ['shape'], total: 1, filters: { species: ['sapphire'], origin: ['LK'] } },
  ]);
  expect(await relax('heart ruby 9ct')).toEqual([
    { without: ['shape', 'carat'], total: 1, filters: { species: ['ruby'] } },
  ]);
  expect((await relax('diamond'))[1].filters).toEqual({ species: ['diamond'], labGrown: true });
});

test('a malformed filter or cursor gets a 400 that names it', async () => {
  const { buyer, get } = await showcase({ a: {}, b: {} });
  const { nextCursor } = await get('/listings', { limit: 1 });
  const position = JSON.parse(Buffer.from(nextCursor, 'base64url').toString());
  const forged = (changes) =>
    `cursor=${Buffer.from(JSON.stringify({ ...position, ...changes })).toString('base64url')}`;
  const faults = [
    ['species', 'species=ruby,rubby'],
    ['originNot', 'originNot=Burma'],
    ['caratMin', 'caratMin=big'],
    ['caratMin', 'caratMin=1&caratMin=2'],
    ['caratMin', 'caratMin=1.205'],
    ['caratMax', 'caratMin=3&caratMax=2'],
    ['priceMax', 'priceMax=Infinity&currency=USD'],
    ['currency', 'priceMax=100'],
    ['labGrown', 'labGrown=maybe'],
    ['sellerId', 'sellerId=7'],
    ['sort', 'sort=cheapest'],
    ['limit', 'limit=101'],
    ['q', `q=${'a'.repeat(201)}`],
    ['cursor', 'cursor=nonsense'],
    ['cursor', `cursor=${nextCursor}&sort=carat_asc`],
    ['cursor', forged({ stretch: 1 })],
    ['cursor', forged({ values: undefined })],
    ['cursor', forged({ values: ['2026-02-31T00:00:00.000Z', position.values[1]] })],
  ];
  for (const [field, query] of faults) {
    const { status, body } = await buyer.send('GET', `/listings?${query}`);
    expect([status, Object.keys(body.fields ?? {})], query).toEqual([400, [field]]);
  }
  expect((await buyer.get('/listings?species=&caratMin=&sort=&q=')).items).toHaveLength(2);
});

test('the stored traits follow today’s vocabulary (if not, run npm run db:generate)', async () => {
  const indexes = await market.query('select from pg_indexes where indexname = $1', [
    `listings_traits_${TRAITS_VERSION}`,
  ]);
  expect(indexes).toHaveLength(1);
  for (const values of Object.values(CHOICES)) expect(values.length).toBeLessThan(256);
});
