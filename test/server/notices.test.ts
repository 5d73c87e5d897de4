import { expect, test } from 'vitest';

import { announce } from '@/server/features/notifications/delivery';
import { notify } from '@/server/features/notifications/notify';
import { transaction } from '@/server/platform/database';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import { itemsOf, postRequirement, sendOffer, WANTED } from '@/test/support/requirements';
import { openSocket } from '@/test/support/socketClient';

const market = freshMarketplace();

const unreadOf = async (member) => (await member.get('/notifications/unread')).count;

test('a match reaches the seller’s socket, in one frame however many a stone brings', async () => {
  const [buyer, seller] = [await market.buyer(), await market.seller()];
  const socket = await openSocket(market.url, seller);
  for (const caratMax of [3, 4, 5]) await postRequirement(market, buyer, { caratMax });
  await seller.publish();
  expect(await socket.next('notice:new')).toMatchObject({ count: 3, notice: { kind: 'match' } });

  const { id } = await postRequirement(market, buyer);
  const { notice, count } = await socket.next('notice:new');
  expect(count).toBe(1);
  expect(notice).toMatchObject({
    requirementId: id,
    read: false,
    requirement: WANTED,
    sender: { id: buyer.id },
  });
  expect((await itemsOf(seller, '/notifications'))[0]).toEqual(notice);

  await buyer.patch(`/requirements/${id}`, { status: 'closed' });
  expect(await seller.get(`/requirements/incoming/${id}`)).toMatchObject({ status: 'closed' });
});

test('reading a notice is told to the member’s other devices', async () => {
  const member = await market.buyer();
  await notify(market.ctx, member.id, { kind: 'lapse', pausedListings: 1 });
  const phone = await openSocket(market.url, member);
  await member.post('/notifications/read', {});
  expect(await phone.next('notice:read')).toEqual({ type: 'notice:read' });
});

test('notices are kept for a year', async () => {
  const member = await market.buyer();
  for (const pausedListings of [1, 2]) {
    await notify(market.ctx, member.id, { kind: 'lapse', pausedListings });
    market.clock.advance({ days: 200 });
  }
  await market.runJob('forget-notices');
  expect(await market.query('select subject from notices')).toEqual([
    { subject: { kind: 'lapse', pausedListings: 2 } },
  ]);
});

test('only a committed notice is delivered, even to a member with no plan', async () => {
  const member = await market.buyer({ plan: null });
  const socket = await openSocket(market.url, member);
  const undone = transaction(market.ctx, async (tx) => {
    await notify(tx, member.id, { kind: 'lapse', pausedListings: 9 });
    throw new Error('undone');
  });
  await expect(undone).rejects.toThrow('undone');
  await transaction(market.ctx, (tx) =>
    notify(tx, member.id, { kind: 'lapse', pausedListings: 3 }),
  );

  const { notice } = await socket.next('notice:new');
  expect(notice).toMatchObject({ pausedListings: 3, sender: null, requirement: null });
  expect(await itemsOf(member, '/notifications')).toEqual([notice]);
});

test('the last of a thousand members hears too', async () => {
  const member = await market.buyer();
  await notify(market.ctx, member.id, { kind: 'lapse', pausedListings: 0 });
  const [notice] = await itemsOf(member, '/notifications');
  const socket = await openSocket(market.url, member);
  const others = Array.from({ length: 999 }, () => ({
    profileId: crypto.randomUUID(),
    noticeId: crypto.randomUUID(),
    count: 50_000,
  }));
  await announce(market.ctx, [...others, { profileId: member.id, noticeId: notice.id, count: 1 }]);
  expect(await socket.next('notice:new')).toMatchObject({ notice });
});

test('notices are read singly, by requirement or all at once, and only by their owner', async () => {
  const [buyer, seller] = [await market.buyer(), await market.seller()];
  await seller.publish();
  for (const caratMax of [3, 4, 5, 6]) await postRequirement(market, buyer, { caratMax });
  const [first, second] = await itemsOf(seller, '/notifications');
  const unreadAfter = (member, which) =>
    member.post('/notifications/read', which).then(() => unreadOf(seller));
  expect(await unreadAfter(buyer, { id: first.id })).toBe(4);
  expect(await unreadAfter(seller, { id: first.id })).toBe(3);
  expect(await unreadAfter(seller, { requirementId: second.requirementId })).toBe(2);
  expect(await unreadAfter(seller, {})).toBe(0);
});

test('a kind that is turned off makes no notice, and hides nothing else', async () => {
  const [buyer, seller] = [await market.buyer(), await market.seller()];
  await buyer.patch('/notifications/choices', { responses: false });
  await seller.patch('/notifications/choices', { matches: false });
  expect(await seller.patch('/notifications/choices', { outcomes: false })).toEqual({
    responses: true,
    matches: false,
    specialties: false,
    outcomes: false,
    popUps: true,
  });

  await seller.publish();
  const { id, version } = await sendOffer(seller, await postRequirement(market, buyer));
  await buyer.post(`/responses/${id}/decision`, { decision: 'accepted', version });
  await notify(market.ctx, seller.id, { kind: 'lapse', pausedListings: 1 });
  expect(await unreadOf(buyer)).toBe(0);
  expect(await itemsOf(seller, '/notifications')).toMatchObject([{ kind: 'lapse' }]);
  expect(await itemsOf(seller, '/requirements/incoming')).toMatchObject([{ matchCount: 1 }]);
});

test('specialists hear only if they ask to, and still once', async () => {
  const specialist = (profile = {}) => market.seller({ specialties: ['sapphire'], ...profile });
  const [quiet, eager, stocked, noLongerPro] = await Promise.all(
    [{}, {}, {}, { plan: 'buyer' }].map(specialist),
  );
  for (const seller of [eager, stocked, noLongerPro])
    await seller.patch('/notifications/choices', { specialties: true });
  await stocked.publish();
  await postRequirement(market, await market.buyer());

  const heard = async (seller) =>
    (await itemsOf(seller, '/notifications')).map(({ bySpecialty }) =>
      bySpecialty ? 'specialty' : 'stock',
    );
  expect(await Promise.all([quiet, eager, stocked, noLongerPro].map(heard))).toEqual([
    [],
    ['specialty'],
    ['stock'],
    [],
  ]);
});
