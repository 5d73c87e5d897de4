import { expect, test } from 'vitest';

import { utcDate, want } from '@/test/support/activity';
import { freshMarketplace } from '@/test/support/freshMarketplace';

const market = freshMarketplace();

const idsOf = ({ items }) => items.map(({ id }) => id);

test('a requirement counts in each shape it names and each band it overlaps', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  await Promise.all([seller.publish(), seller.publish({ status: 'draft' })]);
  const wide = await want(market, buyer, { caratMin: 1.99, caratMax: 3, shapes: ['oval', 'pear'] });
  await want(market, buyer, { caratMin: 2, caratMax: 2.99, shapes: ['oval'] });
  await want(market, buyer, { species: 'ruby' });

  expect(await seller.get('/analytics/demand')).toMatchObject({
    open: 3,
    species: [
      { key: 'sapphire', requirements: 2, stock: 1 },
      { key: 'ruby', requirements: 1, stock: 0 },
    ],
    shapes: [
      { key: 'oval', requirements: 2, stock: 1 },
      { key: 'pear', requirements: 1, stock: 0 },
    ],
    bands: [
      { key: 'from_2', requirements: 3, stock: 1 },
      { key: 'from_1', requirements: 1, stock: 0 },
      { key: 'from_3', requirements: 1, stock: 0 },
    ],
  });
  for (const figure of ['shape=pear', 'band=from_1', 'band=from_3'])
    expect(idsOf(await seller.get(`/analytics/requirements?${figure}`))).toEqual([wide.id]);
});

test('demand is other members’ open requirements in the chosen market', async () => {
  const seller = await market.seller({ markets: ['FR', 'LK'] });
  const [french, swiss] = [await market.buyer(), await market.buyer({ country: 'CH' })];
  market.clock.set('2026-05-01T12:00:00Z');
  await want(market, french, { deadline: '2026-05-01' });
  market.clock.set('2026-05-02T12:00:00Z');
  await Promise.all([french, swiss, swiss, seller].map((member) => want(market, member)));

  const demandIn = (choice) => seller.get(`/analytics/demand?days=7&market=${choice}`);
  const [own, world, one] = await Promise.all(['mine', 'world', 'CH'].map(demandIn));
  expect([own.open, world.open, one.open]).toEqual([1, 3, 2]);
  expect(world.posted.series.map(({ count }) => count)).toEqual([0, 0, 0, 0, 0, 1, 3]);
  expect(world.posted.previous.at(-1)).toEqual({ date: '2026-04-25', count: 0 });
  expect((await (await market.seller()).get('/analytics/demand')).open).toBe(4);
  expect((await seller.send('GET', '/analytics/demand?market=constructor')).status).toBe(400);
});

test('a gap is a wanted kind of stone that the seller has none of', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  await seller.publish();
  await seller.publish({ species: 'ruby', colour: 'red', labGrown: true });
  await want(market, buyer, { caratMax: 20 });
  await want(market, buyer, { shapes: ['heart'] });
  const ruby = await want(market, buyer, { species: 'ruby' });
  await want(market, buyer, { species: 'spinel' });
  await want(market, buyer, { species: 'spinel' });

  expect((await seller.get('/analytics/demand')).gaps).toEqual([
    { species: 'spinel', band: 'from_2', labGrown: false, requirements: 2 },
    { species: 'ruby', band: 'from_2', labGrown: false, requirements: 1 },
  ]);
  const behindGap = 'species=ruby&band=from_2&labGrown=false&only=unmatched';
  expect(idsOf(await seller.get(`/analytics/requirements?${behindGap}`))).toEqual([ruby.id]);
});

test('a matching requirement awaits an offer until the seller responds', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  expect(await seller.get('/analytics/awaiting')).toEqual({ count: 0, firstDeadline: null });
  const [stone] = await Promise.all([seller.publish(), seller.publish()]);
  const urgent = await want(market, buyer, { deadline: utcDate(Date.now(), 2) });
  const later = await want(market, buyer);
  await want(market, buyer, { species: 'ruby' });
  expect(await seller.get('/analytics/awaiting')).toEqual({
    count: 2,
    firstDeadline: urgent.deadline,
  });

  const offer = { listingId: stone.id, currency: 'USD', note: '' };
  await seller.post(`/requirements/${urgent.id}/responses`, offer);
  expect(await seller.get('/analytics/awaiting')).toEqual({
    count: 1,
    firstDeadline: later.deadline,
  });
  expect(idsOf(await seller.get('/analytics/requirements?only=awaiting'))).toEqual([later.id]);
  expect(await seller.get(`/analytics/requirements?listingId=${stone.id}&limit=1`)).toMatchObject({
    items: [{ id: later.id }],
    total: 2,
  });
});
