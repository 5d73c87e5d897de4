import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CARAT_STOPS, FACETS, SORTS } from '@/domain/search/filters';
import { listings } from '@/server/features/listings/tables';
import { freshMarketplace } from '@/test/support/freshMarketplace';

const market = freshMarketplace();
const SEED = 20_270_107;

// Few values, so that ties and exact bounds come up all the time.
const VALUES = {
  species: ['ruby', 'sapphire'],
  variety: ['star', 'teal', null],
  shape: ['oval', 'round', 'pear'],
  colour: ['red', 'blue'],
  clarity: ['eye_clean', 'included'],
  treatment: ['none', 'heat', 'unknown'],
  origin: ['LK', 'MM', 'IN', null],
  certLab: ['gia', 'grs', null],
  market: ['TH', 'HK'],
  lot: ['single', 'pair', 'parcel'],
};
const CARATS = [0.99, 1, 1.19, 1.2, 1.21, 2, 25];
const PRICES = [100, 120, 1200, 1200.5];
const CURRENCIES = ['USD', 'EUR', 'CHF'];
const oneOf = (values) => fc.constantFrom(...values);

const anyStone = (sellerIds) =>
  fc.record({
    ...Object.fromEntries(FACETS.map((facet) => [facet, oneOf(VALUES[facet])])),
    id: fc.noBias(fc.uuid()),
    sellerId: oneOf(sellerIds),
    status: oneOf(['active', 'active', 'active', 'active', 'sold', 'draft']),
    carat: oneOf(CARATS),
    price: oneOf(PRICES),
    currency: oneOf(CURRENCIES),
    priceOnRequest: oneOf([false, false, false, true]),
    labGrown: oneOf([false, false, false, true]),
    lengthMm: oneOf([8, 8.25, 8.26, 6, null]),
    widthMm: oneOf([6, 5.75, 8]),
    locality: oneOf(['Kashmir', 'Mogok', null]),
    publishedAt: oneOf([0, 1, 1000].map((ms) => new Date(Date.UTC(2026, 0) + ms))),
  });

const sometimes = (arbitrary) =>
  fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant({}), weight: 6 });
const range = (name, values) =>
  fc
    .record({ [`${name}Min`]: oneOf(values), [`${name}Max`]: oneOf(values) }, { requiredKeys: [] })
    .filter((bounds) => !(bounds[`${name}Min`] > bounds[`${name}Max`]));
const list = (facet) =>
  fc
    .tuple(oneOf([facet, facet, `${facet}Not`]), fc.subarray(VALUES[facet].filter(Boolean)))
    .map(([key, values]) => (values.length > 0 ? { [key]: values } : {}));

const anyFilters = fc
  .tuple(
    fc.record({ currency: oneOf(CURRENCIES) }),
    ...[
      ...FACETS.map(list),
      range('carat', CARATS),
      range('price', PRICES),
      range('pricePerCarat', [100, 600, 1000]),
      fc.constant({ lengthMm: 8, widthMm: 6 }),
      fc.constant({ labGrown: true }),
      fc.record({ certified: fc.boolean(), priceOnRequest: fc.boolean() }, { requiredKeys: [] }),
      oneOf([{ locality: ['kashmir'] }, { localityNot: ['kashmir'] }, { text: 'mogok' }]),
    ].map(sometimes),
  )
  .map((parts) => Object.assign({}, ...parts));

const perCarat = ({ price, carat }) => Math.round((price * 100) / carat) / 100;
const between = (value, min = -Infinity, max = Infinity) => value >= min && value <= max;

function matches(stone, filters, ignored = []) {
  const isKashmir = stone.locality === 'Kashmir';
  const inList = (facet) => {
    const { locality, localityNot } = facet === 'origin' ? filters : {};
    const wanted = filters[facet]?.includes(stone[facet]) || (locality && isKashmir);
    const unwanted = filters[`${facet}Not`]?.includes(stone[facet]) || (localityNot && isKashmir);
    return (wanted || !(filters[facet] || locality)) && !unwanted;
  };
  const priced = (value, min, max) =>
    (min ?? max) === undefined ||
    (!stone.priceOnRequest && stone.currency === filters.currency && between(value, min, max));
  const [short, long] = [stone.lengthMm, stone.widthMm].sort((a, b) => a - b);
  const passes = {
    ...Object.fromEntries(FACETS.map((facet) => [facet, inList(facet)])),
    status: stone.status === 'active',
    carat: between(stone.carat, filters.caratMin, filters.caratMax),
    price:
      priced(stone.price, filters.priceMin, filters.priceMax) &&
      priced(perCarat(stone), filters.pricePerCaratMin, filters.pricePerCaratMax),
    size: !filters.lengthMm || (between(long, 7.75, 8.25) && between(short, 5.75, 6.25)),
    labGrown: stone.labGrown === Boolean(filters.labGrown),
    certified: filters.certified !== !stone.certLab,
    priceOnRequest: filters.priceOnRequest !== !stone.priceOnRequest,
    text: !filters.text || stone.locality === 'Mogok',
  };
  return Object.entries(passes).every(([name, passed]) => passed || ignored.includes(name));
}

function inOrder(stones, sort, currency) {
  function placeOf(stone) {
    const way = sort === 'newest' || sort.endsWith('desc') ? -1 : 1;
    if (sort.startsWith('carat')) return { group: 0, way, keys: [stone.carat] };
    if (!sort.startsWith('price')) return { group: 0, way, keys: [+stone.publishedAt] };
    if (stone.priceOnRequest) return { group: 2, way: -1, keys: [+stone.publishedAt] };
    const price = sort.includes('per_carat') ? perCarat(stone) : stone.price;
    return { group: stone.currency === currency ? 0 : 1, way, keys: [stone.currency, price] };
  }
  return stones.toSorted((one, other) => {
    const [a, b] = [placeOf(one), placeOf(other)];
    const pairs = [...a.keys.map((key, index) => [key, b.keys[index]]), [one.id, other.id]];
    const [first, second] = pairs.find(([x, y]) => x !== y);
    return a.group - b.group || (first < second ? -a.way : a.way);
  });
}

function countsOf(stock, filters) {
  const ignoring = (...names) => stock.filter((stone) => matches(stone, filters, names));
  const facetCounts = (facet) =>
    VALUES[facet]
      .map((value) => [value, ignoring(facet).filter((stone) => stone[facet] === value).length])
      .filter(([value, count]) => value && count);
  const anyWeight = ignoring('carat');
  const hidden = ignoring('price').filter((stone) => !matches(stone, filters));
  return {
    total: ignoring().length,
    facets: Object.fromEntries(FACETS.map((one) => [one, Object.fromEntries(facetCounts(one))])),
    caratHistogram: CARAT_STOPS.map(
      (stop, index) =>
        anyWeight.filter(({ carat }) => carat >= stop && !(carat >= CARAT_STOPS[index + 1])).length,
    ),
    natural: ignoring('labGrown').filter((stone) => !stone.labGrown).length,
    labGrown: ignoring('labGrown').filter((stone) => stone.labGrown).length,
    hiddenByPrice: {
      onRequest: hidden.filter((stone) => stone.priceOnRequest).length,
      otherCurrency: hidden.filter(
        (one) => !one.priceOnRequest && one.currency !== filters.currency,
      ).length,
    },
  };
}

test('pages and counts agree with a plain predicate, for any filters and sort', async () => {
  const [buyer, ...sellers] = [await market.buyer(), await market.seller(), await market.seller()];
  const stock = fc.sample(anyStone(sellers.map(({ id }) => id)), { seed: SEED, numRuns: 160 });
  const [createdAt, pieces] = [new Date(), { single: 1, pair: 2, parcel: 40 }];
  await market.ctx.db.insert(listings).values(
    stock.map((stone) => ({
      ...{ ...stone, pieces: pieces[stone.lot], photos: ['/photo'] },
      ...{ createdAt, updatedAt: createdAt },
    })),
  );

  let pagesTurned = 0;
  const agrees = async (filters, sort, limit) => {
    const query = new URLSearchParams(filters);
    const ids = [];
    for (let cursor = ''; cursor !== null; pagesTurned += cursor ? 1 : 0) {
      const page = await buyer.get(
        `/listings?${query}&sort=${sort}&limit=${limit}&cursor=${cursor}`,
      );
      expect(page.filters).toEqual(filters);
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    const expected = stock.filter((stone) => matches(stone, filters));
    expect(ids).toEqual(inOrder(expected, sort, filters.currency).map(({ id }) => id));
    expect(await buyer.get(`/listings/facets?${query}`)).toEqual(countsOf(stock, filters));
    if (ids.length > 0) return;
    const { items: ways } = await buyer.get(`/listings/relaxations?${query}`);
    expect(ways).not.toEqual([]);
    for (const way of ways)
      expect(stock.filter((stone) => matches(stone, way.filters))).toHaveLength(way.total);
  };
  await fc.assert(fc.asyncProperty(anyFilters, oneOf(SORTS), oneOf([10, 40]), agrees), {
    seed: SEED,
    numRuns: 70,
    examples: [
      [{ currency: 'USD', caratMin: 1.2, caratMax: 1.2 }, 'carat_asc', 1],
      ...SORTS.map((sort) => [{ currency: 'EUR' }, sort, 17]),
    ],
  });
  expect(pagesTurned).toBeGreaterThan(50);
});
