import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { freshMarketplace } from '@/test/support/freshMarketplace';
import { STONE } from '@/test/support/members';

const market = freshMarketplace();

test('publishing reports every fault together and leaves the draft', async () => {
  const seller = await market.seller();
  const path = `/listings/${randomUUID()}`;
  await seller.post(path, { ...STONE, carat: 0, price: null, certNumber: '0045871' });
  const { status, body } = await seller.send('PATCH', path, { status: 'active' });
  expect(status).toBe(400);
  expect(Object.keys(body.fields).sort()).toEqual(['carat', 'certLab', 'photos', 'price']);
  expect(body.fields.carat).toBe('Enter a weight from 0.01 to 9,999.99 ct.');
  expect(await seller.get(path)).toMatchObject({ status: 'draft', certNumber: '0045871' });
});

test('a price on request reaches only its seller', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const { id } = await seller.publish({ price: 7777, priceOnRequest: true });
  expect(await seller.get(`/listings/${id}`)).toMatchObject({ price: 7777, pricePerCarat: 3888.5 });
  expect(await buyer.get(`/listings/${id}`)).toMatchObject({ price: null, pricePerCarat: null });
});
