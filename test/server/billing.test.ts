import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';
import { expect, test } from 'vitest';

import { writeSandboxReceipt } from '@/dev/sandboxReceipt';
import { readCommand } from '@/server/adminCommands';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import { PASSWORD } from '@/test/support/members';

const market = freshMarketplace();

const receipt = (plan, days, purchaseId = randomUUID()) => ({
  receipt: writeSandboxReceipt({
    purchaseId,
    plan,
    expiresAt: addDays(market.clock.now(), days).getTime(),
  }),
});
const admin = async (...words) => readCommand(words)(market.ctx);
const stockOf = async ({ id }) =>
  (
    await market.query(
      'select status, paused_reason from listings where seller_id = $1 order by carat',
      [id],
    )
  ).map((row) => row.paused_reason ?? row.status);

test('a verified receipt opens the market, and the client’s own word does not', async () => {
  const member = await market.buyer({ plan: null });
  const forged = await member.send('POST', '/subscription/sync', {
    receipt: 'paid',
    plan: 'pro',
    active: true,
  });
  expect(forged.body.code).toBe('bad_receipt');
  expect((await member.send('GET', '/listings')).body.code).toBe('subscription_required');

  await member.post('/subscription/sync', { ...receipt('buyer', 30), plan: 'pro' });
  expect((await member.get('/me')).subscription).toMatchObject({ plan: 'buyer', active: true });
  expect((await member.send('GET', '/listings')).status).toBe(200);
});

test('a purchase belongs to one account, even when two present it at once', async () => {
  const members = [await market.buyer({ plan: null }), await market.buyer({ plan: null })];
  const shared = receipt('pro', 30);
  const replies = await Promise.all(
    members.map((member) => member.send('POST', '/subscription/sync', shared)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('an older receipt never shortens access', async () => {
  const member = await market.buyer({ plan: null });
  const purchaseId = randomUUID();
  const renewed = await member.post('/subscription/sync', receipt('pro', 60, purchaseId));
  expect(await member.post('/subscription/sync', receipt('buyer', 30, purchaseId))).toEqual(
    renewed,
  );
  expect(await member.post('/subscription/sync', receipt('pro', -1))).toEqual(renewed);
});

test('a lapse hides stock at once, and renewal restores only what the lapse paused', async () => {
  const seller = await market.seller();
  const [onSale, withdrawn] = [
    await seller.publish({ carat: 1 }),
    await seller.publish({ carat: 2 }),
  ];
  await seller.patch(`/listings/${withdrawn.id}`, { status: 'paused' });
  market.clock.advance({ days: 31 });

  const buyer = await market.buyer();
  expect((await buyer.get('/listings')).items).toEqual([]);
  expect((await buyer.send('GET', `/listings/${onSale.id}`)).status).toBe(404);

  await Promise.all([market.runJob('settle-lapses'), market.runJob('settle-lapses')]);
  expect(await stockOf(seller)).toEqual(['lapse', 'seller']);
  expect((await seller.get('/notifications')).items).toMatchObject([
    { kind: 'lapse', pausedListings: 1 },
  ]);

  await seller.post('/subscription/sync', receipt('pro', 30));
  expect(await stockOf(seller)).toEqual(['active', 'seller']);
});

test('going from Pro to Buyer is a lapse', async () => {
  const seller = await market.seller({ plan: null });
  await seller.post('/subscription/sync', receipt('pro', 10));
  await seller.publish();
  expect(await seller.post('/subscription/sync', receipt('buyer', 40))).toMatchObject({
    plan: 'pro',
  });

  market.clock.advance({ days: 11 });
  await market.runJob('settle-lapses');
  expect((await seller.get('/me')).subscription).toMatchObject({ plan: 'buyer', active: true });
  expect(await stockOf(seller)).toEqual(['lapse']);
});

test('an operator records an invoiced plan, and ends it with a past date', async () => {
  const seller = await market.seller({ plan: null });
  await admin('plan', seller.email.toUpperCase(), 'pro', '2099-12-31');
  expect((await seller.get('/me')).subscription).toEqual({
    plan: 'pro',
    active: true,
    expiresAt: '2099-12-31T23:59:59.999Z',
  });
  await seller.publish();

  expect(await admin('plan', seller.email, 'pro', '2020-01-01T09:00:00+07:00')).toContain(
    'no active plan',
  );
  expect(await stockOf(seller)).toEqual(['lapse']);
  await expect(admin('plan', seller.email, 'pro', '2099-02-30')).rejects.toThrow('not an ISO date');
  await expect(admin('plan', seller.email, 'gold', '2099-01-01')).rejects.toThrow('Usage');
  await expect(admin('plan', 'nobody@member.example', 'pro', '2099-01-01')).rejects.toThrow(
    'No member',
  );
});

test('an operator makes and unmakes a reviewer, but never of an unconfirmed address', async () => {
  const member = await market.buyer({ plan: null, verificationStatus: 'pending' });
  await admin('reviewer', member.email);
  expect((await member.send('GET', '/reports')).status).toBe(200);
  await admin('reviewer', member.email, '--revoke');
  expect((await member.send('GET', '/reports')).status).toBe(403);

  await market.query('update users set email_confirmed_at = null');
  await expect(admin('reviewer', member.email)).rejects.toThrow('must first confirm');
});

test('an operator moves an account to a new address, and the old one’s code is void', async () => {
  const [member, other] = [await market.buyer(), await market.buyer()];
  await market.guest.post('/auth/reset/request', { email: member.email });
  await market.settle();
  await expect(admin('email', member.email, other.email)).rejects.toThrow('already has an account');
  await expect(admin('email', member.email, 'ada@')).rejects.toThrow('not an email address');

  await admin('email', member.email, ' Ada@Loupe.example');
  expect(await member.get('/me')).toMatchObject({ email: 'ada@loupe.example' });
  expect(await market.query('select from one_time_codes')).toEqual([]);
  const signIn = (email) => market.guest.send('POST', '/auth/login', { email, password: PASSWORD });
  expect((await signIn('ada@loupe.example')).status).toBe(200);
  expect((await signIn(member.email)).status).toBe(401);
});
