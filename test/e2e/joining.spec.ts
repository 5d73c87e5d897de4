import { applicant, codeSentTo, decide } from '@/test/support/joining';
import { PASSWORD, PHOTO_PATH } from '@/test/support/members';

import { expect, expectAccessible, shown, test } from './support/fixtures';
import { chooseFiles, press, typeIn } from './support/forms';

const status = (page, name) => shown(page, name, { exact: true });

test('acceptance 1: new account starts empty', async ({ market, openAs }) => {
  const page = await openAs(null, '/', { permissions: ['camera'] });
  await typeIn(page, 'Work email', 'nimal@kalu.exampel');
  await press(page, 'Create an account');
  await typeIn(page, 'Password', PASSWORD);
  await expectAccessible(page);
  await press(page, 'Create account');

  await typeIn(page, 'Your name', 'Nimal Perera');
  await typeIn(page, 'Company name', 'Kalu Valley Gems');
  await press(page, 'Continue');
  await expect(shown(page, 'This is required.')).toHaveCount(3);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Dealer' }).click();
  await press(page, 'Country');
  await typeIn(page, 'Search', 'lanka');
  await page.getByRole('radio', { name: 'Sri Lanka' }).click();
  await typeIn(page, 'Phone', '077-1234567');
  await expect(shown(page, 'Will be saved as +94 77 123 4567')).toBeVisible();
  await press(page, 'Continue');
  await expect(page).toHaveURL('/verification');
  await expect(status(page, 'Pending')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Account');
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(shown(page, 'Discover is locked')).toBeVisible();

  await press(page, 'Verify your company');
  await press(page, 'Wrong address?');
  await typeIn(page, 'Work email', 'nimal@kalu.example');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'we sent to nimal@kalu.example')).toBeVisible();
  await typeIn(page, '6-digit code', await codeSentTo(market, 'nimal@kalu.example'));
  await press(page, 'Camera');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await press(page, 'Take photo');
  await expect(shown(page, 'Ready to send')).toBeVisible();
  await press(page, 'Send for review');
  await expect(status(page, 'With a reviewer')).toBeVisible();
});

test('acceptance 2: approval leads to the Paywall', async ({ market, openAs }) => {
  const page = await openAs(await applicant(market));
  const queue = await openAs(await market.reviewer());
  await press(queue, 'Review queue');
  await press(queue, 'Document of Loupe & Tongs');
  await press(queue, 'Zoom in');
  await press(queue, 'Close');
  await expectAccessible(queue);
  await press(queue, 'Reject');
  await press(queue, 'Send rejection');
  await expect(shown(queue, 'Say why')).toBeVisible();
  await queue.getByRole('checkbox', { name: 'Expired' }).click();
  await expectAccessible(queue);
  await press(queue, 'Send rejection');
  await expect(shown(queue, 'No companies waiting')).toBeVisible();

  await expect(shown(page, 'The document has expired.').first()).toBeVisible();
  const [gallery] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Camera')]);
  await expect(shown(page, 'can’t use a camera')).toBeVisible();
  await expectAccessible(page);
  await page.route('**/uploads', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await gallery.setFiles(PHOTO_PATH);
  await press(page, 'Try again');
  await expect(shown(page, 'Ready to send')).toBeVisible();
  await press(page, 'Send for review');
  await expect(status(page, 'Pending')).toBeVisible();

  await press(queue, 'Refresh');
  await expect(shown(queue, 'Rejected before')).toBeVisible();
  await press(queue, 'Approve');
  await press(queue, 'Confirm approval');
  await queue.getByRole('tab', { name: 'Decided' }).click();
  await expect(shown(queue, 'Decided by Ada Stone')).toHaveCount(2);

  await press(page, 'Choose your plan');
  await expect(page).toHaveURL('/paywall');
  await page.goto('/');
  await expect(page).toHaveURL('/paywall');
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByRole('button', { name: 'Verification' })).toContainText('Approved');
});

test('a member applies to sell, is approved, and takes Pro', async ({ market, openAs }) => {
  const member = await market.buyer();
  const page = await openAs(member, '/account');
  await page.getByRole('radio', { name: 'Selling' }).click();
  await expect(page.getByRole('heading', { name: 'Become a seller' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Apply to sell');
  await press(page, 'Add species');
  await page.getByRole('checkbox', { name: 'Ruby' }).click();
  await press(page, 'Done');
  await chooseFiles(page, 'Gallery');
  await expect(shown(page, 'Ready to send')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Send for review');
  await expect(status(page, 'With a reviewer')).toBeVisible();

  const [application] = (await member.get('/verifications')).items;
  await decide(await market.reviewer(), application, 'approved');
  await press(page, 'Upgrade to Pro');
  await press(page, /to Pro Monthly/);
  await press(page, 'Pay for a month');
  await expect(page).toHaveURL('/seller');
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('radio', { name: 'Selling' }).click();
  await expect
    .poll(async () => (await member.get('/me')).profile)
    .toMatchObject({ activeRole: 'seller', specialties: ['ruby'] });
});
