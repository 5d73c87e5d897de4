import { copyListing } from '@/test/support/copies';
import { PASSWORD, PHOTO_PATH } from '@/test/support/members';

import { expect, expectAccessible, shown, test } from './support/fixtures';
import { chooseFiles, pressExactly } from './support/forms';

const field = (page, name) => page.getByLabel(name, { exact: true });

const addPhoto = (page, box, file) =>
  chooseFiles(page, 'Gallery', file, page.getByRole('group', { name: box }));

const failOnce = (page, url) =>
  page.route(url, (call) => call.fulfill({ status: 503 }), { times: 1 });

test('acceptance 4: publish validation', async ({ market, openAs }) => {
  const seller = await market.seller();
  const page = await openAs(seller, '/seller/edit/new');
  await field(page, 'Carat').fill('0');
  await field(page, 'Depth').fill('deep');
  await field(page, 'Stock number').fill('007');
  await pressExactly(page, 'Publish');

  await expect(shown(page, 'Add at least one photo.')).toBeInViewport();
  await expect(shown(page, 'Enter a weight from 0.01 to 9,999.99 ct.')).toBeVisible();
  await expect(shown(page, 'Enter a number, such as 1.25.')).toBeVisible();
  await expect(shown(page, 'Draft', { exact: true })).toBeVisible();
  const { items } = await seller.get('/listings/mine');
  expect(items).toMatchObject([{ status: 'draft', carat: 0, stockNumber: '007', depthMm: null }]);
  await expect(page).toHaveURL(`/seller/edit/${items[0].id}`);
  await expectAccessible(page);

  await pressExactly(page, 'Back');
  await pressExactly(page, 'Keep editing');
  await field(page, 'Depth').fill('4,2');
  await pressExactly(page, 'Save draft');
  await expect(shown(page, /^To complete: .*Carat.*Photos/)).toBeVisible();
  expect((await seller.get('/listings/mine')).items).toMatchObject([{ depthMm: 4.2 }]);
});

test('a seller signs in, uploads a photo file and publishes, and a buyer filters to that stone and opens it', async ({
  market,
  openAs,
}) => {
  await (await market.seller()).publish();
  const seller = await market.seller();
  const page = await openAs(null, '/seller/stock');
  await page.getByLabel('Work email').fill(seller.email);
  await field(page, 'Password').fill(PASSWORD);
  await pressExactly(page, 'Sign in');
  await pressExactly(page, 'New listing');

  await failOnce(page, '**/uploads');
  await addPhoto(page, 'Add photos', PHOTO_PATH);
  for (const [name, label] of Object.entries({
    Species: 'Spinel',
    Shape: 'Oval',
    Colour: 'Blue',
    Clarity: 'Eye clean',
  }))
    await field(page, name).selectOption({ label });
  await field(page, 'Carat').fill('3,04');
  await pressExactly(page, 'Retry Photo 1');
  const preview = page.getByRole('region', { name: 'How buyers will see it' });
  const firstPhoto = new URL(await preview.locator('img').evaluate(({ src }) => src)).pathname;
  await addPhoto(page, 'Photos', PHOTO_PATH.replace('top', 'angle'));
  await pressExactly(page, 'Move Photo 2 earlier');
  await page.getByRole('group', { name: 'Add the certificate' }).drop({ files: PHOTO_PATH });
  await field(page, 'Price per carat').fill('6,000');
  await expect(field(page, 'Total price')).toHaveValue('18240');
  await expect(preview).toContainText(/3\.04 ct Spinel.*\$18,240\$6,000\/ct/);

  await failOnce(page, /\/listings\/[\da-f-]{36}$/);
  await pressExactly(page, 'Publish');
  await expect(shown(page, 'Something went wrong on our side.')).toBeVisible();
  await pressExactly(page, 'Publish');
  await expect(page.getByRole('tab', { name: 'Active 1', selected: true })).toBeVisible();
  expect((await seller.get('/listings/mine')).items).toMatchObject([
    { price: 18_240, photos: [expect.any(String), firstPhoto], certImageUrl: expect.any(String) },
  ]);

  const buying = await openAs(await market.buyer(), '/discover');
  await pressExactly(buying, 'Filters');
  await buying.getByRole('checkbox', { name: 'Spinel, 1' }).click();
  await pressExactly(buying, 'Show 1 stone');
  await buying.getByRole('link', { name: /3\.04 ct Spinel/ }).click();
  await expect(buying.getByRole('heading', { name: '3.04 ct Spinel' })).toBeVisible();
  await expect(shown(buying, 'total · $6,000 per carat')).toBeVisible();
  await pressExactly(buying, 'View the certificate');
  const certificate = buying.getByRole('dialog').locator('img');
  await expect.poll(() => certificate.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('an edit keeps what changed elsewhere, and asks before replacing it', async ({
  market,
  openAs,
}) => {
  const seller = await market.seller();
  const path = `/listings/${(await seller.publish({ currency: 'EUR' })).id}`;
  const page = await openAs(seller, path.replace('listings', 'seller/edit'));
  await field(page, 'Total price').fill('5200');
  await seller.patch(path, { price: 6000, shape: 'pear' });
  await pressExactly(page, 'Save changes');
  await expect(shown(page, 'This was changed elsewhere')).toBeInViewport();
  await pressExactly(page, 'Save changes');
  await expect(shown(page, 'Changes saved')).toBeVisible();
  expect(await seller.get(path)).toMatchObject({ price: 5200, shape: 'pear' });

  await page.goto(path.replace('listings', 'seller/edit'));
  await page.getByRole('switch', { name: 'Price on request' }).click();
  await seller.patch(path, { price: 7000 });
  await pressExactly(page, 'Save changes');
  await expect(shown(page, 'This was changed elsewhere')).toBeVisible();

  page.once('dialog', (leaving) => leaving.accept());
  await page.goto('/seller/edit/new');
  await expect(field(page, 'Currency: EUR')).toBeVisible();
});

test('a dealer moves more stones than one page or one call holds', async ({ market, openAs }) => {
  const seller = await market.seller();
  await copyListing(market, (await seller.publish({ status: 'draft' })).id, 1000);
  await seller.publish({ status: 'draft', species: 'ruby', stockNumber: 'R-1', price: null });
  await seller.publish({ species: 'ruby', carat: 5, stockNumber: 'R-2' });
  const page = await openAs(seller, '/seller/stock?status=draft');
  const sheet = page.getByRole('dialog');

  await pressExactly(page, 'Select');
  await pressExactly(page, 'Select all 1,002');
  await expect(shown(page, '1,002 selected')).toBeVisible();
  await pressExactly(page, 'Publish');
  await pressExactly(sheet, 'Publish');
  await expect(sheet).toContainText('1,001 stones published');
  await expect(sheet).toContainText('Enter a price, or choose price on request.');
  await expectAccessible(page);

  await sheet.getByRole('link', { name: /R-1/ }).click();
  await page.getByRole('switch', { name: 'Price on request' }).click();
  await field(page, 'Stock number').fill('r-2');
  await pressExactly(page, 'Publish');
  await expect(shown(page, 'Another of your stones has this stock number.')).toBeInViewport();
  await field(page, 'Stock number').fill('R-3');
  await pressExactly(page, 'Publish');

  await field(page, 'Search my listings').fill('rubies');
  await expect(page.getByRole('tab', { name: 'Active 2', selected: true })).toBeVisible();
  await expectAccessible(page);
  await pressExactly(page, 'Select');
  await page.getByRole('checkbox', { name: /R-3/ }).click();
  await pressExactly(page, 'Mark sold');
  await pressExactly(page, 'Pause');
  await pressExactly(page, 'Show 1 in Paused');
  await expect(page.getByRole('link', { name: /R-2.*Paused by you/ })).toBeVisible();
  const counts = await seller.get('/listings/mine/counts');
  expect(counts).toEqual({ draft: 0, active: 1001, paused: 1, sold: 1 });
});
