import { codeSentTo } from '@/test/support/joining';
import { PASSWORD } from '@/test/support/members';

import { expect, expectAccessible, shown, test } from './support/fixtures';
import { press, typeIn } from './support/forms';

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

test('a fault that shows on leaving a field does not cost the click', async ({ openAs }) => {
  const page = await openAs(null, '/', { viewport: { width: 320, height: 800 } });
  await typeIn(page, 'Work email', 'ada@');
  await page.getByRole('button', { name: 'Create an account' }).click({ delay: 50 });
  await expect(page).toHaveURL(/sign-up/);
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

test('a member signs in by code, and later resets their password', async ({ market, openAs }) => {
  const { email } = await market.buyer();
  const page = await openAs(null);
  const sentCode = async () => {
    await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeFocused();
    return codeSentTo(market, email);
  };

  await typeIn(page, 'Work email', email);
  await press(page, 'Email me a code');
  await expect(page).toHaveURL('/code');
  await press(page, 'Email me a code');
  const code = await sentCode();
  await page.keyboard.type(code === '000000' ? '000001' : '000000');
  await expect(shown(page, 'That code is wrong')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.type(code);
  await expect(page).toHaveURL('/discover');

  await page.getByRole('tab', { name: 'Account' }).click();
  await press(page, 'Sign out');
  await press(page.getByRole('dialog'), 'Sign out');
  await press(page, 'Forgot password?');
  await typeIn(page, 'Work email', email);
  await page.keyboard.press('Enter');
  await page.keyboard.type(await sentCode());
  await typeIn(page, 'New password', 'pigeon blood, no heat');
  await press(page, 'Save and sign in');
  await expect(page).toHaveURL('/discover');
  await market.guest.post('/auth/login', { email, password: 'pigeon blood, no heat' });
});
