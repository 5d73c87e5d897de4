import { expect, test } from 'vitest';

import { freshMarketplace } from '@/test/support/freshMarketplace';
import { openSocket } from '@/test/support/socketClient';

const market = freshMarketplace();

const cast = () => Promise.all([market.seller(), market.buyer(), market.reviewer()]);
const report = (member, targetType, targetId, reason = 'Misdescribed') =>
  member.post('/reports', { targetType, targetId, reason });
const caratsOnSale = async (buyer) =>
  (await buyer.get('/listings')).items.map(({ carat }) => carat).sort();

test('only a reviewer lifts a reviewer’s pause', async () => {
  const [seller, buyer, reviewer] = await cast();
  const listing = await seller.publish();
  await report(buyer, 'listing', listing.id);
  const { id } = await report(buyer, 'listing', listing.id, 'It is heated');
  expect(await reviewer.get('/reports')).toMatchObject({
    openCount: 1,
    items: [{ id, reason: 'It is heated', listing: { id: listing.id } }],
  });

  await reviewer.post(`/reports/${id}/decision`, { action: 'pause_listing' });
  expect(await caratsOnSale(buyer)).toEqual([]);
  expect(
    (await seller.send('PATCH', `/listings/${listing.id}`, { status: 'active' })).body.code,
  ).toBe('under_moderation');
  expect(
    (await reviewer.send('POST', `/reports/${id}/decision`, { action: 'dismiss' })).status,
  ).toBe(409);

  await reviewer.post(`/reports/${id}/lift`);
  expect(await caratsOnSale(buyer)).toEqual([2]);
});

test('revoking locks a member out and pauses their stock, until a new application is approved', async () => {
  const [seller, buyer, reviewer] = await cast();
  const [, disputed] = [await seller.publish({ carat: 1 }), await seller.publish({ carat: 2 })];
  await reviewer.post(`/reports/${(await report(buyer, 'listing', disputed.id)).id}/decision`, {
    action: 'pause_listing',
  });

  const decision = `/reports/${(await report(buyer, 'user', seller.id)).id}/decision`;
  expect((await reviewer.send('POST', decision, { action: 'revoke' })).body.fields).toHaveProperty(
    'reason',
  );
  await reviewer.post(decision, { action: 'revoke', reason: 'Registration has expired' });
  expect((await seller.get('/me')).profile).toMatchObject({
    verificationStatus: 'rejected',
    rejectionReason: 'Registration has expired',
  });
  expect((await seller.send('GET', '/listings')).status).toBe(403);
  expect(await caratsOnSale(buyer)).toEqual([]);

  const application = await seller.post('/verifications', {
    kind: 'business',
    fileUrl: await seller.upload('verification'),
  });
  await reviewer.post(`/reviews/${application.id}/decision`, { decision: 'approved' });
  await market.runJob('release-reapproved');
  expect(await caratsOnSale(buyer)).toEqual([1]);
});

test('only the other participant reports a message, which opens its photo to reviewers', async () => {
  const [seller, buyer, reviewer] = await cast();
  const thread = await buyer.post('/threads', { listingId: (await seller.publish()).id });
  const photoUrl = await buyer.upload('message');
  const message = await (await openSocket(market.url, buyer)).say(thread.id, 'Look', { photoUrl });
  expect((await reviewer.send('GET', photoUrl)).status).toBe(404);
  for (const member of [buyer, await market.buyer()])
    await expect(report(member, 'message', message.id)).rejects.toThrow('404');

  await report(seller, 'message', message.id);
  expect((await reviewer.get('/reports')).items).toMatchObject([
    { accused: { id: buyer.id }, message: { text: 'Look', photoUrl } },
  ]);
  expect((await reviewer.send('GET', photoUrl)).status).toBe(200);
});

test('a reviewer neither sees nor decides a report about themselves', async () => {
  const [, buyer, reviewer] = await cast();
  const { id } = await report(buyer, 'user', reviewer.id);
  expect((await reviewer.get('/reports')).items).toEqual([]);
  expect(
    (await reviewer.send('POST', `/reports/${id}/decision`, { action: 'dismiss' })).status,
  ).toBe(403);
});
