import { readFile } from 'node:fs/promises';

import { askAbout, view, want } from '@/test/support/activity';

import { expect, expectAccessible, shown, test } from './support/fixtures';

const figure = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name}`) });

test('acceptance 10: view counting', async ({ market, openAs }) => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const { id } = await seller.publish();
  async function openStone(page) {
    const recorded = page.waitForResponse('**/events');
    await page.goto(`/stone/${id}`);
    await recorded;
  }
  const buyerPage = await openAs(buyer, 'about:blank');
  await openStone(buyerPage);
  await openStone(buyerPage);
  const page = await openAs(seller, `/stone/${id}`);
  await expect(shown(page, '2.00 ct Sapphire').first()).toBeVisible();

  await page.goto('/seller');
  await expect(shown(page, 'No stone needs attention')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Analytics' }).click();
  await expect(figure(page, 'Views')).toHaveAccessibleName('Views 1 from 0');
});

test('the graph reads any day at 320 wide, in any time zone', async ({ market, openAs }) => {
  const [seller, ...buyers] = await Promise.all([market.seller(), market.buyer(), market.buyer()]);
  market.clock.set('2026-01-01T12:00:00Z');
  const stone = await seller.publish();
  const visits = { '2026-03-17': 1, '2026-03-18': 2, '2026-06-15': 1 };
  for (const [day, viewers] of Object.entries(visits)) {
    market.clock.set(`${day}T12:00:00Z`);
    for (const buyer of buyers.slice(0, viewers)) await view(buyer, stone);
  }
  const page = await openAs(seller, '/seller/analytics?days=90', {
    viewport: { width: 320, height: 720 },
    timezoneId: 'Pacific/Pago_Pago',
    locale: 'en-US',
    hasTouch: true,
  });
  const graph = page.getByRole('slider');
  const expectReading = (text) => expect(graph).toHaveAttribute('aria-valuetext', text);
  const [FIRST, LAST] = [
    '2 views on Wed, Mar 18, 0 on Thu, Dec 18',
    '1 view on Mon, Jun 15, 1 on Tue, Mar 17',
  ];
  await expect(figure(page, 'Views')).toHaveAccessibleName('Views 3 +200%');
  await expectReading(LAST);
  await expectAccessible(page);

  const box = await graph.boundingBox();
  const measureLine = () =>
    page.locator('path[stroke="#6A0DAD" i]').evaluate((path) => {
      const { left, right, top } = path.getBoundingClientRect();
      return { left, right, top, points: path.getAttribute('d').match(/[ML]/g).length };
    });
  const line = await measureLine();
  expect(line.points).toBe(90);
  expect([line.left > box.x, line.right < box.x + box.width]).toEqual([true, true]);

  const y = box.y + box.height / 2;
  await page.touchscreen.tap(line.left, y);
  await expectReading(FIRST);
  const dot = await page.getByTestId('chosen-day').boundingBox();
  const offLine = Math.hypot(dot.x + dot.width / 2 - line.left, dot.y + dot.height / 2 - line.top);
  expect(offLine).toBeLessThan(2);
  await page.mouse.move(line.right, y);
  await expectReading(LAST);
  await graph.press('ArrowLeft');
  await expectReading(/^0 views on Sun, Jun 14/);

  // The period changes under a drag that rests on a day which the new period lacks.
  await page.mouse.down();
  await page.mouse.move(line.left, y, { steps: 4 });
  await expectReading(FIRST);
  await page.getByRole('radio', { name: '7 days' }).press('Space');
  await expectReading(/^1 view on Mon, Jun 15, 0 on Mon, Jun 8/);
  await page.mouse.move(line.left + 2, y);
  await expectReading(/^0 views on Tue, Jun 9/);
  await page.mouse.up();
  expect(await measureLine()).toMatchObject({ points: 7, right: expect.closeTo(line.right, -1) });

  await figure(page, 'Saves').click();
  await expectReading(/^0 saves on Tue, Jun 9/);
  await page.getByRole('button', { name: 'Show as a table' }).click();
  await expect(page.getByRole('row', { name: 'Mon, Jun 15 1 0 0 0' })).toBeVisible();
  await expect(page.getByRole('row')).toHaveCount(9);
  await expectAccessible(page);
});

test('insights and demand lead to the stones and requirements concerned', async ({
  market,
  openAs,
}) => {
  const [seller, rival, buyer] = await Promise.all([
    market.seller(),
    market.seller(),
    market.buyer(),
  ]);
  const page = await openAs(seller, '/seller/analytics');
  await expect(shown(page, 'Your figures start with your first stone')).toBeVisible();

  const [dear] = await Promise.all([seller.publish({ price: 7500 }), seller.publish({ carat: 5 })]);
  await Promise.all([4000, 4500, 5000, 5500, 6000].map((price) => rival.publish({ price })));
  await askAbout(market, buyer, dear);
  await want(market, buyer);
  await want(market, buyer, { species: 'spinel' });
  await market.settle();
  await page.reload();

  await page.getByRole('button', { name: /1 stone is priced well above like stones/ }).click();
  await expect(shown(page, '1 stone', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /2\.00 ct Sapphire.*Threads: 1 Matches: 1/ }).click();
  await expect(shown(page, '50% above the median')).toBeVisible();
  await expect(shown(page, 'Matches 1 open requirement')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Export as CSV' }).click();
  const saving = page.waitForEvent('download');
  await page.getByRole('button', { name: /Stone by stone/ }).click();
  expect(await readFile(await (await saving).path(), 'utf8')).toContain('7500,USD,Active,0,0,1,1');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('tab', { name: 'Demand' }).click();
  await expect(page.getByRole('button', { name: 'Sapphire you list 2 1' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Spinel 2–2.99 ct 1 requirement' }).click();
  await page.getByRole('button', { name: /Spinel.*Loupe & Tongs/ }).click();
  await expect(page).toHaveURL(/\/seller\/incoming\//);
});
