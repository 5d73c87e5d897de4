import { expect, expectAccessible, shown, test } from './support/fixtures';
import { press } from './support/forms';

test('acceptance 3: purchase unlocks Discover', async ({ market, openAs }) => {
  await (await market.seller()).publish();
  const member = await market.buyer({ plan: null });
  const page = await openAs(member);
  await press(page, 'Subscribe to Buyer Monthly');
  await press(page, 'Cancel');
  await press(page, 'Subscribe to Buyer Monthly');
  await press(page, 'Fail the payment');
  await expect(shown(page, 'The store could not complete that.')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Subscribe to Buyer Monthly');
  await press(page, 'Pay for a month');
  await expect(shown(page, '2.00 ct Sapphire')).toBeVisible();
  expect((await member.get('/me')).subscription).toMatchObject({ plan: 'buyer', active: true });
});

test('a purchase whose sync fails is retried without buying twice', async ({ market, openAs }) => {
  const page = await openAs(await market.buyer({ plan: null }));
  await page.route('**/subscription/sync', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await press(page, 'Subscribe to Buyer Monthly');
  await press(page, 'Pay for a month');
  await expect(shown(page, 'You won’t be charged again.')).toBeVisible();
  await press(page, 'Finish activating');
  await expect(page).toHaveURL('/discover');
  expect(await market.query('select plan from purchases')).toEqual([{ plan: 'buyer' }]);
});

test('acceptance 11: lapsed subscription pauses listings', async ({ market, openAs }) => {
  const seller = await market.seller();
  for (const carat of [1, 2, 3]) await seller.publish({ carat });
  market.clock.advance({ days: 20 });
  const discover = await openAs(await market.buyer());
  const sellerHome = await openAs(seller, '/seller');
  await expect(shown(discover, /ct Sapphire/)).toHaveCount(3);

  market.clock.advance({ days: 11 });
  await market.runJob('settle-lapses');
  expect(await market.query('select status from listings')).toEqual(
    Array(3).fill({ status: 'paused' }),
  );
  await discover.reload();
  await expect(shown(discover, 'No stones match')).toBeVisible();
  await sellerHome.goto('/');
  await expect(shown(sellerHome, /Your plan ended on/)).toBeVisible();
});

test('a buyer reports a listing, and a reviewer pauses it', async ({ market, openAs }) => {
  const listing = await (await market.seller()).publish();
  const detail = await openAs(await market.buyer(), `/stone/${listing.id}`);
  await press(detail, /^Report this/);
  await press(detail, 'Misdescribed stone');
  await expectAccessible(detail);
  await press(detail, 'Send report');
  await expect(shown(detail, 'Report sent.')).toBeVisible();

  const queue = await openAs(await market.reviewer(), '/review');
  await queue.getByRole('tab', { name: 'Reports' }).click();
  await expect(shown(queue, 'Misdescribed stone.')).toBeVisible();
  await expectAccessible(queue);
  await press(queue, 'Pause listing');
  await expect(shown(queue, 'No reports here')).toBeVisible();
  expect(await market.query('select paused_reason from listings')).toEqual([
    { paused_reason: 'moderation' },
  ]);
});
