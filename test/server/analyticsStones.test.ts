import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { askAbout, view } from '@/test/support/activity';
import { freshMarketplace } from '@/test/support/freshMarketplace';

const market = freshMarketplace();

const buyers = (count, profile = {}) =>
  Promise.all(Array.from({ length: count }, () => market.buyer(profile)));
const viewBy = (members, stone) => Promise.all(members.map((member) => view(member, stone)));
const stockNumbersOf = ({ items }) => items.map(({ listing }) => listing.stockNumber);

test('stones are sorted, searched and paged without gaps or repeats', async () => {
  const [seller, audience] = [await market.seller(), await buyers(2)];
  const stones = {};
  for (const stockNumber of ['A-1', 'A-2', 'A-3', 'B_4'])
    stones[stockNumber] = await seller.publish({ stockNumber });
  stones.ruby = await seller.publish({ stockNumber: 'R-5', species: 'ruby', colour: 'red' });
  await seller.publish({ stockNumber: 'A-6', status: 'draft' });
  await viewBy(audience, stones['A-2']);
  await view(audience[0], stones['A-1']);
  await audience[0].put(`/saved/${stones['A-3'].id}`);

  async function everyPage(query) {
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await seller.get(`/analytics/listings?limit=2&${query}&cursor=${cursor}`);
      seen.push(...stockNumbersOf(page));
      cursor = page.nextCursor;
    }
    return seen;
  }
  expect(await everyPage('sort=views')).toEqual(['A-2', 'A-1', 'R-5', 'B_4', 'A-3']);
  expect(await everyPage('sort=saves')).toEqual(['A-3', 'R-5', 'B_4', 'A-2', 'A-1']);
  expect(await everyPage('sort=fewest_views')).toEqual(['R-5', 'B_4', 'A-3', 'A-1', 'A-2']);
  expect(await everyPage('sort=oldest')).toEqual(['A-1', 'A-2', 'A-3', 'B_4', 'R-5']);
  expect(await everyPage('q=oval ruby')).toEqual(['R-5']);
  expect(await everyPage('q=a-3')).toEqual(['A-3']);
  expect(await everyPage('q=zzzz')).toEqual([]);
  expect((await seller.get('/analytics/listings?limit=1')).total).toBe(5);
});

test('a price is placed only among five or more like stones', async () => {
  const [seller, rival] = [await market.seller(), await market.seller()];
  const stone = await seller.publish({ price: 7000 });
  const standingOf = async ({ id }) => (await seller.get(`/analytics/listings/${id}`)).price;
  // prettier-ignore
  const unlike = [
    { species: 'spinel' }, { variety: 'royal_blue' }, { colour: 'pink' }, { treatment: 'heat' },
    { carat: 1.99 }, { carat: 3 }, { currency: 'EUR' }, { labGrown: true }, { pieces: 2 },
    { priceOnRequest: true }, { status: 'draft' },
  ];
  const like = [2000, 4000, 6000, 8000].map((price) => ({ price }));
  await Promise.all([seller.publish(), ...[...unlike, ...like].map(rival.publish)]);
  expect(await standingOf(stone)).toEqual({ likeStones: 4, spread: null, cheaper: null });

  await rival.publish({ carat: 2.99, price: 14_950, shape: 'pear' });
  expect(await standingOf(stone)).toEqual({
    likeStones: 5,
    spread: { lowest: 1000, lowerQuartile: 2000, median: 3000, upperQuartile: 4000, highest: 5000 },
    cheaper: 3,
  });
  const unpriced = await seller.publish({ price: null, priceOnRequest: true });
  expect(await standingOf(unpriced)).toMatchObject({ spread: { median: 3000 }, cheaper: null });
  expect(await standingOf(await seller.publish({ pieces: 2 }))).toBeNull();
});

test('days listed are the UTC days of a stone on sale, counting the first', async () => {
  const seller = await market.seller();
  market.clock.set('2026-05-01T23:50:00Z');
  const [stone, draft] = [await seller.publish(), await seller.publish({ status: 'draft' })];
  const daysOf = async ({ id }) => (await seller.get(`/analytics/listings/${id}`)).daysListed;
  expect([await daysOf(stone), await daysOf(draft)]).toEqual([1, null]);
  market.clock.set('2026-05-03T00:10:00Z');
  expect(await daysOf(stone)).toBe(3);
  await seller.patch(`/listings/${stone.id}`, { status: 'sold' });
  expect(await daysOf(stone)).toBeNull();
});

test('each insight counts, and leads to, the stones that meet its rule', async () => {
  const [seller, rival, audience] = [
    await market.seller(),
    await market.seller(),
    await buyers(10),
  ];
  const publish = (stockNumber, price = 2000) => seller.publish({ stockNumber, price });
  market.clock.set('2026-05-01T12:00:00Z');
  const [unseen, seenInTime, sold] = await Promise.all(
    ['unseen', 'seen', 'sold'].map((name) => publish(name)),
  );
  await view(audience[0], unseen);
  await seller.patch(`/listings/${sold.id}`, { status: 'sold' });
  market.clock.set('2026-05-02T12:00:00Z');
  await view(audience[0], seenInTime);
  await publish('too new to be unseen');

  const popular = [await publish('unasked'), await publish('asked'), await publish('19 views')];
  for (const stone of popular) await viewBy(audience, stone);
  market.clock.set('2026-05-31T12:00:00Z');
  for (const stone of popular) await viewBy(audience.slice(stone === popular[2] ? 1 : 0), stone);
  await askAbout(market, audience[0], popular[1]);

  await Promise.all([1900, 1950, 2000, 2100, 9000].map((price) => rival.publish({ price })));
  await publish('overpriced', 2402);
  await publish('dearer than most, but only by a fifth', 2400);

  expect(await seller.get('/analytics/insights')).toEqual({ unasked: 1, overpriced: 1, unseen: 1 });
  for (const insight of ['unasked', 'overpriced', 'unseen'])
    expect(stockNumbersOf(await seller.get(`/analytics/listings?insight=${insight}`))).toEqual([
      insight,
    ]);
});

test('viewers are counted once each, and small groups are merged', async () => {
  const seller = await market.seller();
  const stones = [await seller.publish(), await seller.publish()];
  const audience = [
    ...(await buyers(3, { country: 'FR', companyType: 'designer' })),
    ...(await buyers(2, { country: 'JP', companyType: 'designer' })),
    ...(await buyers(1, { country: 'US', companyType: 'trader' })),
  ];
  for (const stone of stones) await viewBy(audience, stone);
  expect(await seller.get('/analytics/audience')).toEqual({
    viewers: 6,
    countries: { named: [{ key: 'FR', viewers: 3 }], others: 3 },
    companyTypes: { named: [{ key: 'designer', viewers: 5 }], others: 1 },
  });

  // Were these four named too, the one viewer left over could only be a trader.
  for (const companyType of ['manufacturer', 'dealer', 'jewelry_house', 'buyer'])
    await viewBy(await buyers(3, { companyType }), stones[0]);
  const { companyTypes } = await seller.get('/analytics/audience');
  expect([companyTypes.named.length, companyTypes.others]).toEqual([4, 4]);
});

test('an export holds the period’s figures, and a stock number never becomes a formula', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  await view(buyer, await seller.publish({ stockNumber: '=SUM(1,"2")' }));
  const rowsOf = async (query) => Papa.parse(await seller.get(`/analytics/export?${query}`)).data;

  const byDay = await rowsOf('days=7');
  expect(byDay).toHaveLength(8);
  expect(byDay[0]).toEqual(['Day (UTC)', 'Views', 'Saves', 'Threads', 'Matches']);
  expect(byDay.at(-1).slice(1)).toEqual(['1', '0', '0', '0']);

  const [, stone] = await rowsOf('days=7&by=listing');
  expect(stone.join('|')).toBe(`'=SUM(1,"2")|Sapphire||Oval|2|5000|USD|Active|1|0|0|0`);
});
