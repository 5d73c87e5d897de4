import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { MAX_SAVED_STONES } from '@/domain/saved';
import { copyListing } from '@/test/support/copies';
import { freshMarketplace } from '@/test/support/freshMarketplace';

const market = freshMarketplace();

const idsOf = ({ items }) => items.map(({ id }) => id);

test('saved stones are listed last saved first, for their saver alone', async () => {
  const [seller, buyer, other] = [
    await market.seller(),
    await market.buyer(),
    await market.buyer(),
  ];
  const [a, b, c] = [await seller.publish(), await seller.publish(), await seller.publish()];
  for (const { id } of [b, a, c, b]) {
    await buyer.put(`/saved/${id}`);
    market.clock.advance({ minutes: 1 });
  }

  const first = await buyer.get('/saved?limit=2');
  expect(idsOf(first)).toEqual([c.id, a.id]);
  expect(idsOf(await buyer.get(`/saved?cursor=${first.nextCursor}`))).toEqual([b.id]);
  expect(await other.get('/saved/ids')).toEqual({ listingIds: [] });

  await other.delete(`/saved/${a.id}`);
  await buyer.delete(`/saved/${c.id}`);
  await buyer.delete(`/saved/${c.id}`);
  expect((await buyer.get('/saved/ids')).listingIds.sort()).toEqual([a.id, b.id].sort());
});

test('a save counts once for each buyer, and never for the seller', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const path = `/saved/${(await seller.publish()).id}`;
  await Promise.all([buyer.put(path), buyer.put(path), seller.put(path)]);
  await buyer.delete(path);
  await buyer.put(path);
  expect(await market.query(`select actor_id from events where type = 'save'`)).toEqual([
    { actor_id: buyer.id },
  ]);
});

test('only a stone on sale can be saved', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const draft = await seller.publish({ status: 'draft' });
  for (const id of [draft.id, randomUUID(), 'ids'])
    expect((await buyer.send('PUT', `/saved/${id}`)).status).toBe(404);
});

test('a stone that has gone stays in the list without its terms', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const { id } = await seller.publish({ certLab: 'grs', certNumber: '0123', stockNumber: 'A-1' });
  await buyer.put(`/saved/${id}`);
  await seller.patch(`/listings/${id}`, { status: 'paused', price: 4200 });
  expect((await buyer.get('/saved')).items).toMatchObject([
    {
      id,
      status: 'paused',
      carat: 2,
      price: null,
      pricePerCarat: null,
      certNumber: null,
      stockNumber: null,
    },
  ]);

  await seller.patch(`/listings/${id}`, { status: 'active' });
  expect((await buyer.get('/saved')).items).toMatchObject([{ status: 'active', price: 4200 }]);
});

test('one stone past the limit is refused, and the refusal names the limit', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const { id } = await seller.publish();
  const [copy] = await copyListing(market, id, MAX_SAVED_STONES);
  await market.query(
    `insert into saved_listings (profile_id, listing_id, saved_at) select $1, id, now() from listings where id <> $2`,
    [buyer.id, id],
  );
  expect(await buyer.send('PUT', `/saved/${id}`)).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('2,000') },
  });
  expect((await buyer.send('PUT', `/saved/${copy.id}`)).status).toBe(204);
});
