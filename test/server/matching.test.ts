import fc from 'fast-check';
import { expect, test } from 'vitest';

import { listingsOffered } from '@/server/features/listings/writing';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import {
  itemsOf,
  postRequirement,
  requirementBody,
  sendOffer,
  WANTED,
} from '@/test/support/requirements';

const market = freshMarketplace();

const loggedPairs = () =>
  market.query(`select listing_id, requirement_id from events where type = 'match'`);

test('a pair matches once and a seller hears once, whatever is edited, paused or added', async () => {
  const [buyer, seller] = [await market.buyer(), await market.seller()];
  const [stone] = [await seller.publish({ carat: 1.5 }), await seller.publish({ carat: 2.5 })];
  const tooLarge = await seller.publish({ carat: 2.51 });
  const requirement = await postRequirement(market, buyer, { budgetMax: 1, quantity: 40 });
  expect(await loggedPairs()).toHaveLength(2);

  for (const change of [{ price: 4000 }, { status: 'paused' }, { status: 'active' }])
    await seller.patch(`/listings/${stone.id}`, change);
  await seller.patch(`/listings/${tooLarge.id}`, { carat: 2.15 });
  await market.settle();
  expect(await loggedPairs()).toHaveLength(3);
  expect(await itemsOf(seller, '/notifications')).toMatchObject([
    { kind: 'match', requirementId: requirement.id },
  ]);
});

test('own, blocked, ended and lapsed never match', async () => {
  const [buyer, blocked, blocker, lapsed] = await Promise.all(
    [1, 2, 3, 4].map(() => market.seller()),
  );
  for (const member of [buyer, blocked, blocker, lapsed]) await member.publish();
  await buyer.put(`/blocks/${blocked.id}`);
  await blocker.put(`/blocks/${buyer.id}`);
  await market.query('update subscriptions set expires_at = $1 where profile_id = $2', [
    market.clock.now(),
    lapsed.id,
  ]);
  const closed = await postRequirement(market, buyer);
  for (const member of [buyer, blocked, blocker])
    expect(await itemsOf(member, '/requirements/incoming')).toEqual([]);
  expect(await buyer.post('/requirements/preview', WANTED)).toEqual({
    stones: 0,
    sellers: 0,
    photos: [],
  });

  await buyer.patch(`/requirements/${closed.id}`, { status: 'closed' });
  await postRequirement(market, buyer);
  market.clock.advance({ days: 16 });
  await (await market.seller()).publish();
  await market.settle();
  expect(await loggedPairs()).toEqual([]);
  expect(await market.query(`select from notices where kind = 'match'`)).toEqual([]);
});

test('a stock too large for one job is matched to its last stone', async () => {
  const [buyer, seller] = [await market.buyer(), await market.seller()];
  await postRequirement(market, buyer);
  const { id } = await seller.publish({ carat: 9 });
  await market.settle();
  await market.query('update listings set carat = 2');
  const others = Array.from({ length: 1100 }, () => crypto.randomUUID());
  await listingsOffered.add(market.ctx, { listingIds: [...others, id] });
  await market.settle();
  expect(await loggedPairs()).toMatchObject([{ listing_id: id }]);
});

test('Incoming says why each is there, and whether it is new or answered', async () => {
  const [buyer, seller, rival] = [
    await market.buyer(),
    await market.seller({ specialties: ['ruby'] }),
    await market.seller(),
  ];
  const stone = await seller.publish();
  await rival.publish();
  const forStock = await postRequirement(market, buyer);
  const forSpecialty = await postRequirement(market, buyer, { species: 'ruby' });
  const unrelated = await postRequirement(market, buyer, { species: 'spinel' });
  const incoming = (query = '') => itemsOf(seller, `/requirements/incoming?${query}`);

  expect(await incoming()).toMatchObject([
    { id: forSpecialty.id, matchCount: 0, isSpecialty: true, isNew: true, response: null },
    { id: forStock.id, matchCount: 1, matchPhotos: stone.photos, isSpecialty: false },
  ]);
  expect(JSON.stringify(await incoming())).not.toMatch(/member\.example|\+4420/);
  const { nextCursor } = await seller.get('/requirements/incoming?limit=1');
  for (const query of [`cursor=${nextCursor}`, `listingId=${stone.id}`, 'inStock=true'])
    expect(await incoming(query)).toMatchObject([{ id: forStock.id }]);
  expect(await seller.get(`/requirements/incoming/${unrelated.id}`)).toMatchObject({
    matchCount: 0,
  });
  expect(await seller.get(`/requirements/${forStock.id}/matches`)).toMatchObject({
    total: 1,
    items: [{ id: stone.id }],
  });
  expect(await buyer.post('/requirements/preview', WANTED)).toMatchObject({
    stones: 2,
    sellers: 2,
  });

  await seller.put(`/requirements/incoming/${forStock.id}/opened`);
  await sendOffer(seller, forSpecialty);
  expect(await incoming('view=unanswered')).toMatchObject([{ id: forStock.id, isNew: false }]);

  await seller.patch(`/listings/${stone.id}`, { status: 'sold' });
  await buyer.patch(`/requirements/${forSpecialty.id}`, { status: 'closed' });
  expect(await incoming()).toEqual([]);
  expect(await incoming('view=answered')).toMatchObject([
    { status: 'closed', response: { status: 'sent' } },
  ]);
  expect((await rival.send('GET', `/requirements/incoming/${forSpecialty.id}`)).status).toBe(404);
});

const LISTS = {
  varieties: ['variety', ['star', null]],
  shapes: ['shape', ['oval', 'pear']],
  colours: ['colour', ['blue', 'pink']],
  clarities: ['clarity', ['eye_clean', 'included']],
  treatments: ['treatment', ['none', 'heat', 'unknown']],
  origins: ['origin', ['LK', 'MM', null]],
  certLabs: ['certLab', ['grs', 'gia', null]],
  markets: ['market', ['LK', 'TH']],
};
const mostly = (usual, rare) => fc.oneof({ weight: 5, arbitrary: fc.constant(usual) }, rare);
const carat = fc.constantFrom(1.19, 1.2, 1.21);
const shared = {
  owner: fc.nat(2),
  species: mostly('sapphire', fc.constant('ruby')),
  labGrown: mostly(false, fc.constant(true)),
};
const anyStone = fc.record({
  ...shared,
  ...Object.fromEntries(
    Object.values(LISTS).map(([field, values]) => [field, fc.constantFrom(...values)]),
  ),
  carat,
});
const anyRequirement = fc.record({
  ...shared,
  ...Object.fromEntries(
    Object.entries(LISTS).map(([list, [, values]]) => [
      list,
      mostly([], fc.subarray(values.filter(Boolean), { minLength: 1 })),
    ]),
  ),
  caratMin: fc.constantFrom(1.19, 1.2),
  caratMax: fc.constantFrom(1.2, 1.21),
});

const matchesPlainly = (stone, wanted) =>
  stone.owner !== wanted.owner &&
  stone.species === wanted.species &&
  stone.labGrown === wanted.labGrown &&
  stone.carat >= wanted.caratMin &&
  stone.carat <= wanted.caratMax &&
  Object.entries(LISTS).every(
    ([list, [field]]) => wanted[list].length === 0 || wanted[list].includes(stone[field]),
  );

/** The matches that were logged and the notices that were sent, by position in the two lists. */
async function playOut(stones, wants, order) {
  await market.reset();
  const members = await Promise.all([0, 1, 2].map(() => market.seller()));
  const publish = () =>
    Promise.all(
      stones.map(({ owner, ...stone }, at) =>
        members[owner].publish({ ...stone, stockNumber: `${at}` }),
      ),
    );
  const post = () =>
    Promise.all(
      wants.map(({ owner, ...wanted }, at) =>
        members[owner].post(
          '/requirements',
          requirementBody(market, { ...wanted, notes: `${at}` }),
        ),
      ),
    );
  const steps = {
    stonesFirst: [publish, post],
    requirementsFirst: [post, publish],
    together: [() => Promise.all([publish(), post()])],
  };
  for (const step of steps[order]) await step().then(market.settle);

  const pairs = await market.query(
    `select stock_number, notes from events e join listings l on l.id = e.listing_id
     join requirements r on r.id = e.requirement_id`,
  );
  const told = await market.query(
    'select profile_id, notes from notices n join requirements r on r.id = n.requirement_id',
  );
  return {
    pairs: pairs.map((row) => `${row.stock_number}:${row.notes}`).sort(),
    told: told
      .map((row) => `${members.findIndex(({ id }) => id === row.profile_id)}:${row.notes}`)
      .sort(),
  };
}

test('matching from either side, or both at once, gives the pairs of the plain rule', async () => {
  const several = (arbitrary, count) => fc.array(arbitrary, { minLength: count, maxLength: count });
  const property = fc.asyncProperty(
    several(anyStone, 16),
    several(anyRequirement, 16),
    async (stones, wants) => {
      const matches = stones.flatMap((stone, s) =>
        wants.flatMap((wanted, w) =>
          matchesPlainly(stone, wanted) ? [{ s, w, owner: stone.owner }] : [],
        ),
      );
      fc.pre(matches.length > 0);
      for (const order of ['stonesFirst', 'requirementsFirst', 'together']) {
        expect(await playOut(stones, wants, order), order).toEqual({
          pairs: matches.map(({ s, w }) => `${s}:${w}`).sort(),
          told: [...new Set(matches.map(({ owner, w }) => `${owner}:${w}`))].sort(),
        });
      }
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 3, unbiased: true, endOnFailure: true });
}, 60_000);
