import { describe, expect, test } from 'vitest';

import { freshMarketplace } from '@/test/support/freshMarketplace';

const market = freshMarketplace();

describe('similar stones', () => {
  test('share species, colour and growth, and come most alike first', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const stone = await seller.publish();
    for (const [stockNumber, differences] of Object.entries({
      'heated pear': { shape: 'pear', treatment: 'heat' },
      twin: {},
      heavier: { carat: 2.8 },
      'a little lighter': { carat: 1.9 },
      'far heavier': { carat: 4.01 },
      yellow: { colour: 'yellow' },
      spinel: { species: 'spinel' },
      synthetic: { labGrown: true },
      unpublished: { status: 'draft' },
    }))
      await seller.publish({ stockNumber, ...differences });
    const { items } = await buyer.get(`/listings/${stone.id}/similar`);
    const names = items.map(({ stockNumber }) => stockNumber);
    expect(names).toEqual(['twin', 'a little lighter', 'heavier', 'heated pear']);
  });

  test('are offered for a sold stone, but tell nothing of a draft', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const [sold, other] = [await seller.publish(), await seller.publish()];
    await seller.patch(`/listings/${sold.id}`, { status: 'sold' });
    expect((await buyer.get(`/listings/${sold.id}/similar`)).items).toMatchObject([
      { id: other.id },
    ]);
    const draft = await seller.publish({ status: 'draft' });
    expect((await buyer.send('GET', `/listings/${draft.id}/similar`)).status).toBe(404);
  });
});
