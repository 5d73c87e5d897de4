import { PHOTO_PATH } from '@/test/support/members';
import { openConversation, openSocket } from '@/test/support/socketClient';

import { cuttableLine } from './support/cuttableLine';
import { expect, expectAccessible, shown, test } from './support/fixtures';

const NOT_SENT = 'Not sent — tap to retry';

const button = (page, name) => page.getByRole('button', { name });
const marks = (page, name) => page.getByRole('img', { name, exact: true });

async function write(page, text) {
  await page.getByRole('textbox', { name: 'Write a message' }).fill(text);
  await button(page, /^Send$/).click();
}

/** Signs a member in by way of a line that the test can cut, as airplane mode would. */
async function openOverLine(openAs, market, member, screen) {
  const line = await cuttableLine(market.url);
  const page = await openAs(member, '/health');
  const session = await page.evaluate(() => localStorage['brifka.session']);
  await page.goto(`${line.url}/health`);
  await page.evaluate((value) => (localStorage['brifka.session'] = value), session);
  await page.goto(line.url + screen);
  async function setAirplaneMode(isOn) {
    (isOn ? line.cut : line.mend)();
    await page.context().setOffline(isOn);
  }
  return { page, setAirplaneMode };
}

test('acceptance 12: offline message retry', async ({ market, openAs }) => {
  const { buyer, seller, threadId } = await openConversation(market, { carat: 3.04 });
  const sellerSocket = await openSocket(market.url, seller);
  const stored = async () => (await seller.get(`/threads/${threadId}/messages`)).items;
  const { page, setAirplaneMode } = await openOverLine(openAs, market, buyer, '/messages');
  await button(page, /Facet House/).click();
  await write(page, 'Is it available?');
  await expect(marks(page, 'Sent')).toHaveCount(1);

  await setAirplaneMode(true);
  await write(page, 'We will take it.');
  await expect(marks(page, 'Sending')).toBeVisible();
  await expect(shown(page, NOT_SENT)).toBeVisible({ timeout: 20_000 });
  await expect(shown(page, 'Offline', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await sellerSocket.say(threadId, 'It is.');
  expect(await stored()).toHaveLength(2);

  await setAirplaneMode(false);
  await expect(marks(page, 'Sent')).toHaveCount(2, { timeout: 20_000 });
  await expect(shown(page, 'It is.')).toBeVisible();
  await expect(shown(page, NOT_SENT)).toBeHidden();

  await test.step('a photo written offline outlasts closing the app', async () => {
    const address = page.url();
    await setAirplaneMode(true);
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add photos').click();
    await (await chooser).setFiles(PHOTO_PATH);
    await expect(button(page, 'Remove photo 1')).toBeVisible();
    await write(page, 'To match this one.');
    await expect(page.getByRole('group', { name: 'You' })).toHaveCount(3);
    await page.goto('about:blank');
    await setAirplaneMode(false);
    await page.goto(address);
    await expect(button(page, 'View photo')).toBeVisible();
  });
  expect((await stored()).map(({ text, photoUrl }) => [text, !!photoUrl])).toEqual([
    ['Is it available?', false],
    ['It is.', false],
    ['We will take it.', false],
    ['To match this one.', true],
  ]);
});

test('a buyer and a seller talk live, until one blocks the other', async ({ market, openAs }) => {
  const [buyer, seller] = [await market.buyer(), await market.seller()];
  const { id } = await seller.publish({ carat: 3.04 });
  const [atBuyer, atSeller] = await Promise.all([
    openAs(buyer, `/stone/${id}`),
    openAs(seller, '/messages'),
  ]);
  await expect(shown(atSeller, 'No conversations yet')).toBeVisible();
  await button(atBuyer, 'Message seller').click();
  await button(atBuyer, 'What is your best price?').click();
  await expectAccessible(atBuyer);
  await button(atBuyer, /^Send$/).click();

  await expect(atSeller.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  const card = button(atSeller, /Loupe & Tongs.*3\.04 ct Sapphire.*best price/);
  await expect(card).toBeVisible();
  await expectAccessible(atSeller);
  await expect(marks(atBuyer, 'Sent')).toBeVisible();
  await card.click();
  await expect(marks(atBuyer, 'Read')).toBeVisible();
  await write(atSeller, '<b>4,800</b> net');
  await expect(shown(atBuyer, '<b>4,800</b> net')).toBeVisible();

  await button(atSeller, 'Conversation options').click();
  await expectAccessible(atSeller);
  await button(atSeller, /Block this member/).click();
  await button(atSeller, /^Block$/).click();
  await expect(shown(atSeller, 'You have blocked this member.')).toBeVisible();
  await write(atBuyer, 'Done.');
  await expect(shown(atBuyer, /Not sent\. Messages between you/)).toBeVisible();
  await expect(shown(atBuyer, 'This member isn’t taking your messages.')).toBeVisible();

  await atSeller.goto('/account/blocked');
  await expect(shown(atSeller, 'Loupe & Tongs')).toBeVisible();
  await expectAccessible(atSeller);
  await button(atSeller, 'Unblock').click();
  await expect(shown(atSeller, 'Nobody is blocked')).toBeVisible();
  await button(atBuyer, 'Message options').click();
  await button(atBuyer, 'Send again').click();
  await expect(marks(atBuyer, 'Sent')).toBeVisible();
  await expect(atBuyer.getByRole('textbox', { name: 'Write a message' })).toBeVisible();
});

test('a long thread loads older pages on scroll, and stays readable after a deletion', async ({
  market,
  openAs,
}) => {
  const { buyer, seller, threadId } = await openConversation(market);
  const sellerSocket = await openSocket(market.url, seller);
  for (let lot = 1; lot <= 90; lot++) await sellerSocket.say(threadId, `Lot ${lot}.`);
  await market.query('delete from users where id = $1', [seller.id]);

  const page = await openAs(buyer, `/chat/${threadId}`);
  await expect(page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(shown(page, 'Lot 90.')).toBeInViewport();
  await expect(page.getByRole('textbox')).toBeHidden();
  await shown(page, 'Lot 90.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(shown(page, 'Lot 1.')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100] });
  await button(page, 'Go to the latest message').click();
  await expect(shown(page, 'Lot 90.')).toBeInViewport();
});
