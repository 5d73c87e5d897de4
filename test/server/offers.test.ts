import { describe, expect, test } from 'vitest';

import { freshMarketplace } from '@/test/support/freshMarketplace';
import { itemsOf, OFFER, outcomeOf, postRequirement, sendOffer } from '@/test/support/requirements';

const market = freshMarketplace();

async function openExchange() {
  const [buyer, seller] = [
    await market.seller({ companyName: 'Loupe & Tongs' }),
    await market.seller(),
  ];
  const requirement = await postRequirement(market, buyer);
  const path = `/requirements/${requirement.id}`;
  const tryOffer = (member, fields = {}) =>
    member.send('POST', `${path}/responses`, { ...OFFER, ...fields });
  return { buyer, seller, requirement, path, tryOffer };
}

const tryDecide = (member, { id, version }, decision) =>
  member.send('POST', `/responses/${id}/decision`, { decision, version });
const tryWithdraw = (member, { id }) => member.send('POST', `/responses/${id}/withdrawal`);

describe('responding', () => {
  test('racing responses make one, and only a change raises its version', async () => {
    const { buyer, seller, requirement, path } = await openExchange();
    const sent = await Promise.all([1, 2, 3, 4, 5].map(() => sendOffer(seller, requirement)));
    expect(new Set(sent.map(({ id, version }) => `${id} ${version}`))).toEqual(
      new Set([`${sent[0].id} 1`]),
    );

    await sendOffer(seller, requirement, { offeredPrice: 4000, carat: 3 });
    expect(await itemsOf(buyer, `${path}/responses`)).toMatchObject([
      { id: sent[0].id, version: 2, price: 4000, pricePerCarat: 1333.33, status: 'sent' },
    ]);
    expect(await buyer.get(path)).toMatchObject({ responseCount: 1, undecidedCount: 1 });
    expect(await itemsOf(buyer, '/notifications')).toMatchObject([
      { kind: 'response', revised: true },
    ]);
  });

  test('needs a price or the seller’s own active stone, and someone else’s requirement', async () => {
    const { buyer, seller, tryOffer } = await openExchange();
    const [paused, foreign] = [await seller.publish(), await buyer.publish()];
    await seller.patch(`/listings/${paused.id}`, { status: 'paused' });
    const faultOf = async (fields) =>
      Object.keys((await tryOffer(seller, fields)).body.fields).join();
    expect(await faultOf({ offeredPrice: null })).toBe('offeredPrice');
    expect(await faultOf({ offeredPrice: 0 })).toBe('offeredPrice');
    expect(await faultOf({ offeredPrice: 10.5, currency: 'JPY' })).toBe('offeredPrice');
    expect(await faultOf({ listingId: paused.id })).toBe('listingId');
    expect(await faultOf({ listingId: foreign.id })).toBe('listingId');
    expect(outcomeOf(await tryOffer(buyer))).toBe('403 own_requirement');
  });

  test('an offered stone keeps the price that it had, and one on request stays secret', async () => {
    const { buyer, seller, requirement, path } = await openExchange();
    const stone = await seller.publish({ price: 5000, currency: 'EUR' });
    await sendOffer(seller, requirement, { listingId: stone.id, offeredPrice: null });
    await seller.patch(`/listings/${stone.id}`, { price: 9000, carat: 2.5 });
    expect(await itemsOf(buyer, `${path}/responses`)).toMatchObject([
      { offeredPrice: null, price: 5000, pricePerCarat: 2000, currency: 'EUR' },
    ]);

    await seller.patch(`/listings/${stone.id}`, { priceOnRequest: true });
    await sendOffer(seller, requirement, { listingId: stone.id, offeredPrice: null });
    const secret = { price: null, pricePerCarat: null };
    expect(await itemsOf(buyer, `${path}/responses`)).toMatchObject([
      { ...secret, listing: secret },
    ]);
  });

  test('sellers can neither see nor touch each other’s responses', async () => {
    const { buyer, seller, requirement, path } = await openExchange();
    const rival = await market.seller();
    const offer = await sendOffer(seller, requirement);
    expect(await itemsOf(rival, `${path}/responses`)).toEqual([]);
    expect(await rival.get(`/requirements/incoming/${requirement.id}`)).toMatchObject({
      response: null,
    });
    const replies = await Promise.all([
      tryDecide(rival, offer, 'declined'),
      tryDecide(seller, offer, 'accepted'),
      tryWithdraw(rival, offer),
      tryWithdraw(buyer, offer),
      rival.send('POST', `/responses/${offer.id}/thread`),
    ]);
    expect(replies.map(outcomeOf)).toEqual(Array(5).fill('404 not_found'));
  });

  test('a withdrawn response may be sent again, and a declined one is final', async () => {
    const { buyer, seller, requirement, path, tryOffer } = await openExchange();
    const offer = await sendOffer(seller, requirement);
    await tryWithdraw(seller, offer);
    expect(outcomeOf(await tryDecide(buyer, offer, 'accepted'))).toBe('409 response_withdrawn');
    expect(await buyer.get(path)).toMatchObject({ responseCount: 0 });

    const again = await sendOffer(seller, requirement);
    expect(again).toMatchObject({ id: offer.id, status: 'sent', version: 2 });
    expect((await tryDecide(buyer, again, 'declined')).body).toMatchObject({
      status: 'declined',
      threadId: null,
    });
    expect(outcomeOf(await tryOffer(seller))).toBe('409 response_decided');
    expect(outcomeOf(await tryWithdraw(seller, offer))).toBe('409 response_decided');
  });

  test('a block stops and hides responses until it is undone', async () => {
    const { buyer, seller, requirement, path, tryOffer } = await openExchange();
    const offer = await sendOffer(seller, requirement);
    await buyer.put(`/blocks/${seller.id}`);
    expect(outcomeOf(await tryOffer(seller, { offeredPrice: 1 }))).toBe('403 member_unavailable');
    expect(outcomeOf(await tryDecide(buyer, offer, 'accepted'))).toBe('403 member_unavailable');
    expect(await itemsOf(buyer, `${path}/responses`)).toEqual([]);
    expect(await buyer.get(path)).toMatchObject({ responseCount: 0 });
    expect(await buyer.get('/notifications/unread')).toEqual({ count: 0 });

    await buyer.delete(`/blocks/${seller.id}`);
    expect(outcomeOf(await tryDecide(buyer, offer, 'accepted'))).toBe('200');
  });
});

describe('deciding', () => {
  test('accepting reuses the thread, counts it once and tells the seller', async () => {
    const { buyer, seller, requirement } = await openExchange();
    const stone = await seller.publish({ carat: 9 });
    const offer = await sendOffer(seller, requirement, { listingId: stone.id });
    const { threadId } = await buyer.post(`/responses/${offer.id}/thread`);

    for (const { body } of await Promise.all([1, 2].map(() => tryDecide(buyer, offer, 'accepted'))))
      expect(body).toMatchObject({ status: 'accepted', threadId });
    expect(await itemsOf(seller, '/threads')).toMatchObject([
      { id: threadId, requirementId: requirement.id },
    ]);
    expect(await market.query('select type, listing_id from events')).toEqual([
      { type: 'message', listing_id: stone.id },
    ]);
    expect(await itemsOf(seller, '/notifications')).toMatchObject([
      { kind: 'accepted', sender: { companyName: 'Loupe & Tongs' } },
    ]);
  });

  test('an offer that changed, or whose stone has sold, is not accepted', async () => {
    const { buyer, seller, requirement } = await openExchange();
    const stone = await seller.publish();
    const seen = await sendOffer(seller, requirement);
    const changed = await sendOffer(seller, requirement, { listingId: stone.id });
    expect(outcomeOf(await tryDecide(buyer, seen, 'accepted'))).toBe('409 response_changed');
    await seller.patch(`/listings/${stone.id}`, { status: 'sold' });
    expect(outcomeOf(await tryDecide(buyer, changed, 'accepted'))).toBe('409 stone_unavailable');
    expect(await market.query('select from threads')).toEqual([]);
  });

  test('an offer is not accepted once its stone is described otherwise', async () => {
    const { buyer, seller, requirement, path } = await openExchange();
    const stone = await seller.publish();
    const seen = await sendOffer(seller, requirement, { listingId: stone.id });
    const current = async () => (await itemsOf(buyer, `${path}/responses`))[0];
    await seller.patch(`/listings/${stone.id}`, { price: 9000, stockNumber: 'A-1' });
    expect((await current()).version).toBe(seen.version);

    await seller.patch(`/listings/${stone.id}`, { treatment: 'heat' });
    expect(outcomeOf(await tryDecide(buyer, seen, 'accepted'))).toBe('409 response_changed');
    expect((await tryDecide(buyer, await current(), 'accepted')).body.status).toBe('accepted');
  });

  test('of an accept and a rival move that race, exactly one succeeds', async () => {
    for (const move of ['raise', 'withdraw', 'decline']) {
      const { buyer, seller, requirement, path, tryOffer } = await openExchange();
      const offer = await sendOffer(seller, requirement);
      const rivalMoves = {
        raise: () => tryOffer(seller, { offeredPrice: 9000 }),
        withdraw: () => tryWithdraw(seller, offer),
        decline: () => tryDecide(buyer, offer, 'declined'),
      };
      const [accept, rival] = await Promise.all([
        tryDecide(buyer, offer, 'accepted'),
        rivalMoves[move](),
      ]);
      expect([accept.status, rival.status].sort(), move).toEqual([200, 409]);
      const [{ status, price }] = await itemsOf(buyer, `${path}/responses`);
      expect(status === 'accepted' && price === OFFER.offeredPrice).toBe(accept.status === 200);
    }
  });

  test('the deadline stops sellers but not the buyer’s choice, and fulfilling stops both', async () => {
    const { buyer, seller, requirement, path, tryOffer } = await openExchange();
    const [chosen, other] = [
      await sendOffer(seller, requirement),
      await sendOffer(await market.seller(), requirement),
    ];
    market.clock.advance({ days: 16 });
    expect(outcomeOf(await tryOffer(seller, { offeredPrice: 1 }))).toBe('409 requirement_ended');
    expect(outcomeOf(await tryDecide(buyer, chosen, 'accepted'))).toBe('200');

    await buyer.patch(path, { status: 'fulfilled' });
    expect(outcomeOf(await tryDecide(buyer, other, 'accepted'))).toBe('409 requirement_ended');
    expect(await buyer.get(path)).toMatchObject({ responseCount: 2, undecidedCount: 0 });
  });
});
