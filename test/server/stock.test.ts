import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { pauseStock } from '@/server/features/listings/wholeStock';
import { freshMarketplace } from '@/test/support/freshMarketplace';

const market = freshMarketplace();

const idsOf = (stones) => stones.map(({ id }) => id);
const move = (seller, to, stones) => seller.post('/listings/moves', { to, ids: idsOf(stones) });
const publishMany = (seller, length, stone = {}) =>
  Promise.all(Array.from({ length }, () => seller.publish(stone)));

describe('a seller’s own listings', () => {
  test('are counted by status, last changed first, without anyone else’s', async () => {
    const seller = await market.seller();
    await (await market.seller()).publish();
    const [first, second, sold] = await publishMany(seller, 3);
    await seller.publish({ status: 'draft' });
    await move(seller, 'sold', [sold]);
    market.clock.advance({ minutes: 1 });
    await seller.patch(`/listings/${first.id}`, { price: 4000 });
    const counts = await seller.get('/listings/mine/counts');
    expect(counts).toEqual({ draft: 1, active: 2, paused: 0, sold: 1 });
    const { items } = await seller.get('/listings/mine?status=active');
    expect(idsOf(items)).toEqual([first.id, second.id]);
  });

  test('page without gaps or repeats when all changed at one instant', async () => {
    const seller = await market.seller();
    const stones = await publishMany(seller, 7);
    await move(seller, 'paused', stones);
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await seller.get(`/listings/mine?status=paused&limit=3&cursor=${cursor}`);
      seen.push(...idsOf(page.items));
      cursor = page.nextCursor;
    }
    expect(seen.sort()).toEqual(idsOf(stones).sort());
  });

  test('stay readable, but cannot be moved, on the Buyer plan', async () => {
    const seller = await market.seller();
    const { id } = await seller.publish();
    await market.query(`update subscriptions set plan = 'buyer'`);
    await pauseStock(market.ctx, seller.id, 'lapse');
    expect((await seller.get('/listings/mine')).items).toMatchObject([{ pausedReason: 'lapse' }]);
    const { body } = await seller.send('POST', '/listings/moves', { to: 'active', ids: [id] });
    expect(body.code).toBe('pro_required');
  });

  test('are found by number or in trade words, alike in list, counts and ids', async () => {
    const seller = await market.seller();
    const ruby = { species: 'ruby', colour: 'red', origin: 'MM', locality: 'Mogok' };
    for (const stone of [
      { stockNumber: 'KV-101', certLab: 'gia', certNumber: '0045871' },
      { stockNumber: 'KV-1010', carat: 3.5, status: 'draft' },
      { stockNumber: 'R-7', ...ruby, carat: 2.4 },
      { stockNumber: 'LG 9', ...ruby, carat: 1.1, labGrown: true, origin: null, locality: null },
      { stockNumber: '2', species: 'spinel', carat: 5 },
      { stockNumber: '50%_off', species: 'spinel', carat: 6 },
    ])
      await seller.publish(stone);

    for (const [q, expected] of Object.entries({
      'kv-10': ['KV-101', 'KV-1010'],
      'lg 9': ['LG 9'],
      'KV-101, r-7': ['KV-101', 'R-7'],
      'KV-101 R-7 ZZ-404': ['KV-101', 'R-7'],
      '0045871': ['KV-101'],
      '%_': ['50%_off'],
      rubies: ['LG 9', 'R-7'],
      '2 ct ruby': ['R-7'],
      'sapphire 3ct+': ['KV-1010'],
      'lab grown': ['LG 9'],
      mogok: ['R-7'],
      'ruby xyzzy': [],
      '???': [],
    })) {
      const search = `?q=${encodeURIComponent(q)}`;
      const { items } = await seller.get(`/listings/mine${search}`);
      expect(items.map(({ stockNumber }) => stockNumber).sort(), q).toEqual(expected);
      const { draft, active } = await seller.get(`/listings/mine/counts${search}`);
      expect(draft + active).toBe(expected.length);
      const { ids } = await seller.get(`/listings/mine/ids${search}`);
      expect(ids.sort()).toEqual(idsOf(items).sort());
    }
  });

  test('refuse an unknown status and an overlong search, by name', async () => {
    const seller = await market.seller();
    const { body } = await seller.send('GET', `/listings/mine?status=lost&q=${'a'.repeat(201)}`);
    expect(Object.keys(body.fields).sort()).toEqual(['q', 'status']);
  });
});

describe('moving many at once', () => {
  test('publishes the ready drafts, and says what each other one lacks', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const ready = await seller.publish({ status: 'draft' });
    const bare = await seller.publish({ status: 'draft', stockNumber: 'B', photos: [], price: 0 });
    const outcome = await move(seller, 'active', [ready, bare, ready]);
    const alone = await seller.send('PATCH', `/listings/${bare.id}`, { status: 'active' });
    expect(Object.keys(alone.body.fields).sort()).toEqual(['photos', 'price']);
    expect(outcome).toEqual({
      movedIds: [ready.id],
      unmoved: [{ id: bare.id, stockNumber: 'B', species: 'sapphire', carat: 2, ...alone.body }],
    });
    expect(idsOf((await buyer.get('/listings')).items)).toEqual([ready.id]);
  });

  test('keeps to the lifecycle, and tells nothing of another seller’s stone', async () => {
    const [seller, other] = [await market.seller(), await market.seller()];
    const moderated = await seller.publish();
    await pauseStock(market.ctx, seller.id, 'moderation');
    const [draft, active] = [await seller.publish({ status: 'draft' }), await seller.publish()];
    const foreign = await other.publish({ stockNumber: 'THEIRS' });
    expect(await move(seller, 'sold', [moderated, draft, active, foreign])).toMatchObject({
      movedIds: [active.id],
      unmoved: [
        { id: moderated.id, code: 'under_moderation' },
        { id: draft.id, code: 'move_not_allowed' },
        { id: foreign.id, code: 'not_found', stockNumber: null, species: null },
      ],
    });
    expect((await other.get(`/listings/${foreign.id}`)).status).toBe('active');
  });

  test('changes nothing that is already there, a reviewer’s pause included', async () => {
    const seller = await market.seller();
    const stone = await seller.publish();
    await pauseStock(market.ctx, seller.id, 'moderation');
    const before = await seller.get(`/listings/${stone.id}`);
    expect(await move(seller, 'paused', [stone])).toEqual({ movedIds: [stone.id], unmoved: [] });
    expect(await seller.get(`/listings/${stone.id}`)).toEqual(before);
  });

  test('offers what it publishes to open requirements', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const deadline = new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10);
    const wanted = { species: 'sapphire', caratMin: 1, caratMax: 3, quantity: 1, currency: 'USD' };
    await buyer.post('/requirements', { ...wanted, deadline });
    const drafts = await publishMany(seller, 2, { status: 'draft' });
    await market.settle();
    await move(seller, 'active', drafts);
    await market.settle();
    expect(await market.query(`select from events where type = 'match'`)).toHaveLength(2);
  });

  test('overlapping moves in opposite orders both finish', async () => {
    const seller = await market.seller();
    const stones = await publishMany(seller, 6);
    await Promise.all([move(seller, 'paused', stones), move(seller, 'sold', stones.toReversed())]);
    expect(await seller.get('/listings/mine/counts')).toMatchObject({ sold: 6 });
  });

  test('refuses a call past its limit, naming it', async () => {
    const ids = Array.from({ length: 1001 }, () => randomUUID());
    const seller = await market.seller();
    const { body } = await seller.send('POST', '/listings/moves', { to: 'draft', ids });
    expect(body.fields).toEqual({
      to: '“draft” is not one of the choices.',
      ids: 'At most 1,000 are allowed.',
    });
  });
});

test('deleting many takes only the seller’s own drafts', async () => {
  const [seller, other] = [await market.seller(), await market.seller()];
  const drafts = await publishMany(seller, 2, { status: 'draft' });
  const spared = [await seller.publish(), await other.publish({ status: 'draft' })];
  const ids = idsOf([...drafts, ...spared]);
  const { deletedIds } = await seller.post('/listings/deletions', { ids });
  expect(deletedIds).toEqual(idsOf(drafts).sort());
  expect(idsOf(await market.query('select id from listings order by id'))).toEqual(
    idsOf(spared).sort(),
  );
  expect(await seller.post('/listings/deletions', { ids })).toEqual({ deletedIds: [] });
});
