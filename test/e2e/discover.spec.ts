import { copyListing } from '@/test/support/copies';

import { expect, expectAccessible, shown, test } from './support/fixtures';
import { button } from './support/forms';

const TITLE = /^[\d.]+ ct [A-Z]\w+$/;
const titles = (page) => shown(page, TITLE);
const option = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
const queryOf = (page) => Object.fromEntries(new URL(page.url()).searchParams);

async function stock(market, stones) {
  const seller = await market.seller();
  const listings = [];
  for (const stone of stones) listings.push(await seller.publish(stone));
  return { seller, listings };
}

async function dragByFinger(page, slider, fraction) {
  const { x, y, width, height } = await slider.boundingBox();
  const device = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    device.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (along) => [{ x: x + width * along, y: y + height / 2 }];
  await touch('touchStart', at(0.03));
  for (const step of [0.25, 0.5, 0.75, 1]) await touch('touchMove', at(fraction * step));
  await touch('touchEnd', []);
}

test('acceptance 5: filters narrow results', async ({ market, openAs }) => {
  await stock(market, [{ carat: 1.2 }, { carat: 3 }, { species: 'ruby', carat: 1.5 }]);
  const page = await openAs(await market.buyer(), '/discover', { hasTouch: true, isMobile: true });
  const sheet = page.getByRole('dialog', { name: 'Filters' });

  await button(page, 'Filters').click();
  await option(sheet, 'Ruby, 1').click();
  await expect(button(sheet, 'Show 1 stone')).toBeVisible();
  const minimum = sheet.getByRole('textbox', { name: 'Carat, minimum', exact: true });
  await dragByFinger(page, sheet.getByRole('slider', { name: 'Carat, minimum', exact: true }), 0.6);
  await expect(minimum).toHaveValue('4');
  await button(sheet, 'Close').click();
  await expect(titles(page), 'a closed sheet applies nothing').toHaveCount(3);

  await button(page, 'Filters').click();
  await option(sheet, 'Sapphire, 2').click();
  await expect(option(sheet, 'Ruby, 1')).not.toBeChecked();
  await minimum.fill('1');
  const maximum = sheet.getByRole('textbox', { name: 'Carat, maximum', exact: true });
  await maximum.fill('0,5');
  await expect(sheet.getByText('The maximum can’t be below the minimum.')).toBeVisible();
  await expect(button(sheet, 'Correct the marked field')).toBeDisabled();
  await maximum.fill('2');
  await expectAccessible(page);
  await button(sheet, 'Show 1 stone').click();

  await expect(titles(page)).toHaveText(['1.20 ct Sapphire']);
  expect(queryOf(page)).toEqual({ species: 'sapphire', caratMin: '1', caratMax: '2' });
  await button(page, 'Remove 1–2 ct').click();
  await expect(titles(page)).toHaveText(['3.00 ct Sapphire', '1.20 ct Sapphire']);
  expect(queryOf(page)).toEqual({ species: 'sapphire' });
});

test('a typed search is widened, saved, and later shows what is new', async ({
  market,
  openAs,
}) => {
  const { seller, listings } = await stock(market, [
    { carat: 2.4, origin: 'MG' },
    { carat: 2.6, origin: 'MG', shape: 'cushion' },
    { species: 'ruby', carat: 1, treatment: 'heat' },
  ]);
  const page = await openAs(await market.buyer(), '/discover');
  const box = page.getByRole('textbox', { name: 'Search stones' });

  await box.fill('cushi');
  await page.getByRole('button', { name: 'Cushion, Shape' }).click();
  await expect(button(page, 'Remove Cushion')).toBeVisible();
  await box.fill('unheated Ceylon sapphire, 2 to 3 carats, under $4,000 a carat');
  for (const chip of ['Sapphire', 'Untreated', 'Sri Lanka', '2–3 ct', 'Up to $4,000/ct'])
    await expect(button(page, `Remove ${chip}`)).toBeVisible();
  await box.press('Enter');
  await expect(shown(page, 'No stones match; save as a Gem Finder requirement?')).toBeVisible();
  await button(page, 'Any origin: 2 stones').click();
  await expect(titles(page)).toHaveText(['2.60 ct Sapphire', '2.40 ct Sapphire']);

  await button(page, 'Save this stone').first().click();
  await expect(button(page, 'Remove from saved')).toHaveCount(1);
  await button(page, 'Save this stone').click();
  await button(page, 'Shape').click();
  await option(page, 'Cushion, 1').click();
  await expect(titles(page)).toHaveText(['2.60 ct Sapphire']);
  await expectAccessible(page);
  await button(page, 'Save search').click();
  await expect(button(page, 'Search saved')).toBeVisible();

  await seller.patch(`/listings/${listings[0].id}`, { status: 'sold' });
  await seller.publish({ carat: 2.9, shape: 'cushion' });
  await button(page, 'Clear all').click();
  await shown(page, 'will be counted under Saved').click();
  await page.getByRole('tab', { name: 'Stones' }).click();
  await expect(titles(page)).toHaveText(['2.40 ct Sapphire', '2.60 ct Sapphire']);
  await expect(shown(page, 'No longer available')).toHaveCount(1);
  await expectAccessible(page);
  await button(page, 'Remove from saved').first().click();
  await expect(titles(page)).toHaveText(['2.60 ct Sapphire']);

  await page.getByRole('tab', { name: 'Searches' }).click();
  await page.getByRole('button', { name: 'Rename or delete' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ring for Mme Roux');
  await button(page, 'Save').click();
  await page.getByRole('link', { name: /Ring for Mme Roux.*1 new/i }).click();
  await expect(titles(page)).toHaveText(['2.90 ct Sapphire', '2.60 ct Sapphire']);
  await button(page, 'Search saved').click();
  await expect(shown(page, 'Nothing new')).toBeVisible();
});

test('in a wide window a damaged link opens, and slow replies hold nothing up', async ({
  market,
  openAs,
}) => {
  await stock(market, [
    { carat: 1, price: 900, currency: 'EUR' },
    { carat: 2, priceOnRequest: true },
    { carat: 3, price: 7000 },
    { carat: 4, price: 4000, shape: 'pear' },
    { species: 'ruby' },
  ]);
  const link = '/discover?species=sapphire&caratMin=heavy&sort=price_asc';
  const page = await openAs(await market.buyer(), link, { viewport: { width: 1280, height: 900 } });
  await expect(shown(page, 'Part of this link couldn’t be read')).toBeVisible();
  await expect(titles(page)).toHaveText([4, 3, 1, 2].map((carat) => `${carat}.00 ct Sapphire`));
  await expect(page.getByRole('heading', { name: /^Priced in|on request$/i })).toHaveText([
    'Priced in USD',
    'Priced in EUR',
    'Price on request',
  ]);
  await expectAccessible(page);

  const held = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const isSlow = ({ pathname, searchParams }) =>
    pathname === '/listings/facets' || searchParams.get('shape') === 'pear';
  await page.route(isSlow, (route) => {
    held.push(route.request());
    return released.then(() => route.continue());
  });
  await option(page, 'Pear, 1').click();
  await expect.poll(() => held.length).toBe(2);
  await option(page, 'Oval, 3').click();
  await page.getByRole('textbox', { name: 'Total price, minimum' }).fill('5,000');
  await expect(titles(page), 'cards come before their counts').toHaveText(['3.00 ct Sapphire']);

  release();
  await Promise.all(held.map((request) => request.response()));
  await expect(shown(page, '1 stone not priced in USD · 1 stone priced on request')).toBeVisible();
  await expect(titles(page), 'a late reply replaces nothing').toHaveText(['3.00 ct Sapphire']);

  await page.getByRole('group', { name: 'Carat', exact: true }).scrollIntoViewIfNeeded();
  const track = await page
    .getByRole('slider', { name: 'Carat, minimum', exact: true })
    .boundingBox();
  await page.mouse.move(track.x + 12, track.y + track.height / 2);
  await page.mouse.down();
  await page.mouse.move(track.x + track.width * 0.6, track.y, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => queryOf(page).caratMin).toBe('4');
});

test('a long list of options scrolls, also when a list’s header opens it', async ({
  market,
  openAs,
}) => {
  await stock(market, [{ currency: 'ZAR' }]);
  const page = await openAs(await market.buyer(), '/discover?sort=price_asc');
  await button(page, 'Currency: USD').click();
  await page.getByRole('radio', { name: 'EUR' }).hover();
  const last = page.getByRole('radio', { name: 'ZAR' });
  await last.waitFor();
  await page.mouse.wheel(0, 20_000);
  await expect(last).toBeInViewport();
  await last.click();
  await expect(page).toHaveURL(/currency=ZAR/);
});

test('1,000 cards scroll by with few mounted, and the place is kept on return', async ({
  market,
  openAs,
}) => {
  test.slow();
  const { listings } = await stock(market, [{ carat: 0.01 }]);
  await copyListing(market, listings[0].id, 999);
  const page = await openAs(await market.buyer(), '/discover');
  await expect(shown(page, '1,000 stones')).toBeVisible();

  const mostMounted = await page.getByTestId('results').evaluate(async (list) => {
    let most = 0;
    while (!list.textContent.includes('10.00 ct Sapphire')) {
      list.scrollTop += list.clientHeight * 3;
      await new Promise((resolve) => setTimeout(resolve, 30));
      most = Math.max(most, list.querySelectorAll('[role=link]').length);
    }
    return most;
  });
  expect(mostMounted).toBeLessThan(80);

  const card = shown(page, '9.91 ct Sapphire');
  await card.scrollIntoViewIfNeeded();
  await card.hover();
  const before = await card.boundingBox();
  await card.click();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/discover');
  // The list can come to rest a fraction of a pixel away.
  await expect.poll(async () => Math.abs((await card.boundingBox()).y - before.y)).toBeLessThan(1);
  expect(await card.boundingBox()).toEqual({ ...before, y: expect.any(Number) });
});
