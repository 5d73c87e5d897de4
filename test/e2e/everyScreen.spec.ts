import { addressOf, SCREENS } from '@/dev/screens';
import { PASSWORD } from '@/test/support/members';
import { setScene } from '@/test/support/scene';

import { expect, expectAccessible, shown, test } from './support/fixtures';

const MARKUP = '<img src=x onerror="console.error(1)">';

// The journeys cover a phone's width in light and English.
test('every screen is accessible in a wide window, dark and in French', async ({
  market,
  openAs,
}) => {
  test.slow();
  const { callers, records } = await setScene(market);
  const options = { viewport: { width: 1280, height: 800 }, colorScheme: 'dark', locale: 'fr-FR' };
  for (const [kind, screens] of Object.entries(SCREENS)) {
    const page = await openAs(callers[kind], 'about:blank', options);
    for (const screen of screens) {
      await test.step(`${screen} as ${kind}`, async () => {
        await page.goto(addressOf(screen, records));
        await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
        await expect(page.getByRole('progressbar', { name: 'Chargement' })).toHaveCount(0);
        await expectAccessible(page);
      });
    }
    await page.close();
  }
});

test('in a wide window the tabs stay beside a screen, and guard its form', async ({
  market,
  openAs,
}) => {
  const seller = await market.seller();
  await seller.publish();
  const viewport = { width: 1280, height: 800 };
  const page = await openAs(seller, '/discover?species=sapphire', { viewport });
  const openTab = (name) => page.getByRole('tab', { name }).click();
  const openStone = () => page.getByRole('link', { name: '2.00 ct Sapphire' }).click();

  await openStone();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Stock number').fill('A-1');
  await openTab('Messages');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.setViewportSize({ width: 390, height: 800 });
  await expect(page.getByRole('tab', { name: 'Messages' })).toBeHidden();
  await expect(page.getByLabel('Stock number')).toHaveValue('A-1');

  await page.setViewportSize(viewport);
  await openTab('Messages');
  await page.getByRole('button', { name: 'Discard changes' }).click();
  await expect(page).toHaveURL('/messages');
  await openTab('Discover');
  await openStone();
  await openTab('Discover');
  await expect(page).toHaveURL(/\/discover\?.*species=sapphire/);
});

test('by keyboard alone, a buyer writes about a stone whose seller’s text is markup', async ({
  market,
  openAs,
}) => {
  const seller = await market.seller({ companyName: MARKUP });
  await seller.publish({ species: 'ruby', colour: 'red', treatmentNote: MARKUP });
  const buyer = await market.buyer();
  const page = await openAs(null);

  async function tabTo(control) {
    await control.waitFor();
    for (let presses = 0; presses < 60; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  }

  for (const [control, keys] of [
    [page.getByLabel('Work email'), buyer.email],
    [page.getByLabel('Password', { exact: true }), `${PASSWORD}\n`],
    [page.getByLabel('Search stones'), 'ruby\n'],
    [page.getByRole('link', { name: '2.00 ct Ruby' }), '\n'],
    [page.getByRole('button', { name: 'Message seller' }), '\n'],
    [page.getByRole('textbox', { name: 'Message' }), '<b>Best price?</b>\n'],
  ]) {
    await tabTo(control);
    await page.keyboard.type(keys);
  }
  await expect(shown(page, MARKUP).first()).toBeVisible();
  await expect(shown(page, '<b>Best price?</b>')).toBeVisible();
  await expect.poll(async () => (await seller.get('/threads/unread')).count).toBe(1);
});
