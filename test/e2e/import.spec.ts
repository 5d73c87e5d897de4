import { readFile } from 'node:fs/promises';

import { PHOTO_PATH } from '@/test/support/members';

import { expect, expectAccessible, shown, test } from './support/fixtures';
import { chooseFiles, pressExactly } from './support/forms';

const MESSY_FILE = [
  '\uFEFFFacet House, autumn list;;',
  '',
  'LOT;Gem;Shape;Cts;Color;Clarity;Treatment;Origin;Cost;Price;Paper',
  '0031;sapp;CUSH;2,518;Royal Blue;EC;NH;SL;800;1.400;GRS',
  '',
  '0032;Ruby;OV;1,20;Red;VS;H;Moz;500;2.000;;;',
  '0033;Ruby;OV;;Red;VS;H;Moz;500;900',
  'S-9;Sapphire;Oval;2,00;Blue;Eye clean;Untreated;;900;3.000',
  'Total;;;5,718',
].join('\r\n');

async function pick(page, field, option) {
  await page.getByRole('button', { name: field }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill(option);
  await page.getByRole('radio', { name: option, exact: true }).click();
}

test('a messy file and its photos become stones in Discover', async ({ market, openAs }) => {
  const seller = await market.seller();
  await seller.publish({ stockNumber: 'S-9', currency: 'EUR' });
  const page = await openAs(seller, '/seller/import');
  const csv = (text) => ({ name: 'autumn.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

  await chooseFiles(page, 'Choose a file', csv('LOT;Cts\n"0031;2\n0032;1'));
  await expect(shown(page, 'A quotation mark on line 2 is never closed')).toBeVisible();
  await expectAccessible(page);

  await chooseFiles(page, 'Choose a file', csv(MESSY_FILE));
  await expect(shown(page, '3 questions are open.')).toBeVisible();
  await pressExactly(page, /9 of 11 columns are read/);
  await expect(shown(page, 'A cost is never read')).toBeVisible();
  await pick(page, 'Read “Paper” as', 'Certificate lab');
  await expectAccessible(page);
  await pressExactly(page, 'Done');
  await expect(shown(page, '10 of 11 columns are read')).toBeVisible();

  await page.getByRole('radio', { name: 'Per carat' }).click();
  await pick(page, 'Meaning of “SL”', 'Sri Lanka');
  await pick(page, 'Currency', 'EUR');
  await expectAccessible(page);
  await pressExactly(page, 'Review 4 rows');

  await expect(shown(page, 'Sri Lanka → Cleared')).toBeVisible();
  await expect(shown(page, '€5,000 → €6,000')).toBeVisible();
  await page.getByRole('tab', { name: '2 New' }).click();
  await expect(shown(page, '2.518 ct is cut to 2.51 ct.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: '1 Faulty' }).click();
  await expect(shown(page, 'Line 7 · 0033')).toBeVisible();
  await expect(shown(page, 'Cts: No weight is given.')).toBeVisible();
  const download = page.waitForEvent('download');
  await pressExactly(page, 'Download the faulty rows');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('0033,Ruby');

  await pressExactly(page, 'Import 3 stones');
  await expect(shown(page, '3 stones imported')).toBeVisible();
  await expectAccessible(page);
  await pressExactly(page, 'Add photos');

  const buffer = await readFile(PHOTO_PATH);
  const names = ['0031.webp', '0031_2.webp', '0032 top.webp', 'S-9.webp', 'IMG_0031.webp'];
  await chooseFiles(
    page,
    'Choose photos',
    names.map((name) => ({ name, mimeType: 'image/webp', buffer })),
  );
  await expect(shown(page, 'IMG_0031.webp')).toBeVisible();
  await expect(shown(page, '1 stone already has photos')).toBeVisible();
  await expectAccessible(page);

  await page.route('**/uploads', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await pressExactly(page, 'Attach 3 photos');
  await expect(shown(page, '1 stone didn’t get its photos.')).toBeVisible();
  await pressExactly(page, 'Try again');
  await pressExactly(page, 'Publish 2 stones');
  await expect(page).toHaveURL(/\/seller\/stock/);

  const { items } = await seller.get('/listings/mine');
  expect(
    Object.fromEntries(items.map((stone) => [stone.stockNumber, stone.photos.length])),
  ).toEqual({ '0031': 2, '0032': 1, 'S-9': 1 });
  const discover = await openAs(await market.buyer(), '/discover?origin=LK&certLab=grs');
  await expect(shown(discover, '2.51 ct Sapphire')).toBeVisible();
  await expect(shown(discover, '€3,514')).toBeVisible();
});
