import { expect, test } from 'vitest';

import { MAX_SAVED_SEARCHES } from '@/domain/search/savedSearch';
import { freshMarketplace } from '@/test/support/freshMarketplace';

const market = freshMarketplace();
const RUBIES = { name: 'Rubies', filters: { species: ['ruby', 'spinel'], caratMin: 1.5 } };

test('a saved search counts the stones first published since it was last opened', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const newCount = async () => (await buyer.get('/searches')).items[0].newCount;
  const old = await seller.publish({ species: 'ruby' });
  const saved = await buyer.post('/searches', RUBIES);
  expect(saved).toMatchObject({ ...RUBIES, sort: 'newest', newCount: 0 });

  market.clock.advance({ hours: 1 });
  await seller.publish({ species: 'ruby' });
  await seller.publish({ species: 'ruby', carat: 1 });
  await seller.patch(`/listings/${old.id}`, { status: 'paused' });
  await seller.patch(`/listings/${old.id}`, { status: 'active' });
  expect(await newCount()).toBe(1);

  await buyer.patch(`/searches/${saved.id}`, { name: 'Reds' });
  expect(await newCount()).toBe(1);
  await buyer.post(`/searches/${saved.id}/opened`);
  expect(await newCount()).toBe(0);
});

test('the same filters are saved once, and only their owner can touch them', async () => {
  const [buyer, other] = [await market.buyer(), await market.buyer()];
  const again = { ...RUBIES, filters: { caratMin: '1.50', species: 'spinel,ruby' } };
  const [{ id }] = await Promise.all([RUBIES, again].map((one) => buyer.post('/searches', one)));

  expect((await other.send('PATCH', `/searches/${id}`, { name: 'Mine' })).status).toBe(404);
  await other.delete(`/searches/${id}`);
  expect((await other.get('/searches')).items).toEqual([]);
  expect((await buyer.get('/searches')).items).toMatchObject([{ id, name: 'Rubies' }]);
  await buyer.delete(`/searches/${id}`);
  expect((await buyer.get('/searches')).items).toEqual([]);
});

test('a faulty search, or one too many, is refused with the cause', async () => {
  const buyer = await market.buyer();
  const save = (filters) => buyer.send('POST', '/searches', { name: 'Search', filters });
  expect((await save({ shape: ['blob'] })).body.fields).toHaveProperty('shape');
  expect((await save('ruby')).body.fields).toHaveProperty('filters');

  for (let caratMin = 1; caratMin <= MAX_SAVED_SEARCHES; caratMin++) await save({ caratMin });
  expect(await save({})).toMatchObject({ status: 409, body: { code: 'too_many_searches' } });
});
