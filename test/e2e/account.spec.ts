import { codeSentTo } from '@/test/support/joining';
import { PASSWORD } from '@/test/support/members';

import { expect, expectAccessible, shown, test } from './support/fixtures';
import { press, typeIn } from './support/forms';

test('a member edits their account, and then deletes it', async ({ market, openAs }) => {
  const member = await market.buyer();
  const page = await openAs(member, '/account');
  await press(page, /^Profile/);
  await typeIn(page, 'Phone', '06 12 34 56 78');
  await press(page, /^Save$/);

  await press(page, 'Codes by text');
  await press(page, 'Text me a code');
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeFocused();
  await page.keyboard.type(await codeSentTo(market, '+33612345678'));
  await expect(shown(page, 'Your phone is confirmed')).toBeVisible();
  await press(page, 'Back');

  await press(page, /^Company/);
  await typeIn(page, 'Company name', 'Loupe & Daughters');
  await press(page, /^Save$/);
  await expect(shown(page, 'Loupe & Tongs')).toBeVisible();
  await press(page, /^Company/);
  await expect(shown(page, 'In review: Loupe & Daughters, France')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Withdraw the change');
  await expect(shown(page, 'In review')).toBeHidden();
  await page.goBack();

  await press(page, /^Password/);
  await typeIn(page, 'Current password', 'not the password');
  await typeIn(page, 'New password', 'pigeon blood, no heat');
  await press(page, 'Save password');
  await expect(shown(page, 'This isn’t your current password.')).toBeVisible();
  await typeIn(page, 'Current password', PASSWORD);
  await press(page, 'Save password');

  await press(page, 'Appearance');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await press(page, 'Language');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expectAccessible(page);

  await press(page, 'Supprimer le compte');
  await press(page, 'Supprimer mon compte');
  await expectAccessible(page);
  await press(page, 'Supprimer définitivement');
  await expect(page).toHaveURL('/welcome');
  expect(await market.query('select from users')).toEqual([]);
});

test('signing out warns of an unsent message, and ends the session', async ({ market, openAs }) => {
  const member = await market.buyer();
  const listing = await (await market.seller()).publish();
  const thread = await member.post('/threads', { listingId: listing.id });
  const page = await openAs(member, '/health');
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  await page.goto(`/chat/${thread.id}`);
  await typeIn(page, 'Write a message', 'Is it unheated?');
  await press(page, /^Send$/);
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Account' }).click();
  await press(page, 'Sign out');
  await expect(shown(page, '1 message has not been sent yet.')).toBeVisible();
  await press(page, 'Discard and sign out');
  await expect(page).toHaveURL('/welcome');
  await expect.poll(async () => (await member.send('GET', '/me')).status).toBe(401);
});
