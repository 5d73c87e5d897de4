import { PASSWORD } from '@/test/support/members';

import { expect, expectAccessible, shown, test } from './support/fixtures';

test('a member signs in with a password and lands on Discover', async ({ market, openAs }) => {
  await (await market.seller()).publish({ carat: 3.04 });
  const buyer = await market.buyer();
  const page = await openAs(null);
  await page.getByLabel('Work email').fill(buyer.email);
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(shown(page, 'That email and password don’t match.')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(shown(page, '3.04 ct Sapphire')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(shown(page, '3.04 ct Sapphire')).toBeHidden();
  await expectAccessible(page);
});

test('a link opened while signed out is shown after sign-in', async ({ market, openAs }) => {
  const buyer = await market.buyer();
  const page = await openAs(null, '/discover?species=ruby');
  await page.getByLabel('Work email').fill(buyer.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/discover?species=ruby');
});

test('a refused token returns the member to Welcome', async ({ openAs }) => {
  const page = await openAs({ token: 'expired' }, '/discover');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('brifka.session')))
    .not.toContain('expired');
});
