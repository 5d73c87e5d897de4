import { readdirSync } from 'node:fs';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { fileForm } from '@/dev/apiClient';
import { freshMarketplace } from '@/test/support/freshMarketplace';

const market = freshMarketplace();

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });
const metadataAt = async (fileUrl) =>
  sharp(await (await fetch(market.url + fileUrl)).arrayBuffer()).metadata();

test('a photo is turned upright, made sRGB, stripped of its location, and given a card copy', async () => {
  const fromCamera = await blank(1200, 600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '6/1 41/1 0/1' } })
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  const fileUrl = await (await market.seller()).upload('listing', fromCamera);
  const stored = await metadataAt(fileUrl);
  expect(stored).toMatchObject({
    format: 'jpeg',
    space: 'srgb',
    width: 600,
    height: 1200,
    hasProfile: false,
  });
  expect(stored.exif).toBeUndefined();
  expect(await metadataAt(`${fileUrl}?size=card`)).toMatchObject({ width: 280, height: 560 });
});

test.each([
  ['text', () => 'not a picture', 'unreadable_image'],
  ['an empty file', () => '', 'unreadable_image'],
  [
    'SVG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'unreadable_image',
  ],
  [
    'a cut-off JPEG',
    async () => (await blank(900, 900).jpeg().toBuffer()).subarray(0, 900),
    'unreadable_image',
  ],
  ['21 MB', () => Buffer.alloc(21 * 1024 * 1024), 'file_too_large'],
  [
    '64 megapixels',
    () => blank(8000, 8000).jpeg({ quality: 1, optimiseCoding: false }).toBuffer(),
    'too_many_pixels',
  ],
])('%s is refused', async (_name, bytes, code) => {
  const seller = await market.seller();
  const { body } = await seller.send(
    'POST',
    '/uploads',
    fileForm({ purpose: 'listing' }, await bytes(), 'stone.jpg'),
  );
  expect(body.code).toBe(code);
});

test('each purpose has its own readers', async () => {
  const owner = await market.seller();
  const readers = [
    market.guest,
    await market.buyer({ plan: null }),
    await market.buyer(),
    await market.reviewer(),
    owner,
  ];
  const statusesFor = (fileUrl) =>
    Promise.all(readers.map(async (reader) => (await reader.send('GET', fileUrl)).status));
  const document = await owner.upload('verification');

  expect(await statusesFor(await owner.upload('listing'))).toEqual([200, 200, 200, 200, 200]);
  expect(await statusesFor(await owner.upload('certificate'))).toEqual([401, 404, 200, 200, 200]);
  expect(await statusesFor(await owner.upload('message'))).toEqual([401, 404, 404, 404, 200]);
  expect(await statusesFor(document)).toEqual([401, 404, 404, 200, 200]);
  expect(await statusesFor(document.replace('/files/', '/photos/'))).toEqual([
    404, 404, 404, 404, 404,
  ]);
});

test('the sweep removes what no record shows, and nothing else', async () => {
  const seller = await market.seller();
  const [shared, dropped, neverUsed, kept] = await Promise.all(
    [1, 2, 3, 4].map(() => seller.upload('listing')),
  );
  await seller.publish({ photos: [shared] });
  const { id } = await seller.publish({ photos: [shared, dropped] });
  await seller.patch(`/listings/${id}`, { photos: [kept] });

  market.clock.advance({ days: 15 });
  await market.runJob('sweep-uploads');
  const onDisk = readdirSync(market.filesFolder, { recursive: true }).join();
  expect(
    [shared, dropped, neverUsed, kept].map((url) => onDisk.includes(url.split('/').at(-1))),
  ).toEqual([true, false, false, true]);
});
