import { itemsOf, postRequirement, sendOffer } from '@/test/support/requirements';

import { expect, expectAccessible, shown, test } from './support/fixtures';
import { button } from './support/forms';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('acceptance 6: an empty result pre-fills a requirement', async ({ market, openAs }) => {
  await (await market.seller()).publish({ carat: 3.4 });
  const buyer = await market.buyer();
  const search = 'species=sapphire&shape=oval&origin=LK&caratMin=2&caratMax=3';
  const prices = 'priceMax=9000&pricePerCaratMax=4000&currency=EUR';
  // Fourteen hours ahead of UTC, where a calendar that mixed the two would be a day out.
  const page = await openAs(buyer, `/discover?${search}&${prices}`, {
    timezoneId: 'Pacific/Kiritimati',
  });
  await button(page, 'Save as requirement').click();

  await expect(page.getByRole('combobox', { name: 'Species' })).toHaveValue('sapphire');
  await expect(page.getByRole('checkbox', { name: 'Oval' })).toBeChecked();
  await expect(field(page, 'Weight from')).toHaveValue('2');
  await expect(field(page, 'Weight to')).toHaveValue('3');
  await expect(button(page, 'Origin: Sri Lanka')).toBeVisible();
  await expect(field(page, 'Budget to')).toHaveValue('9000');
  await expect(field(page, 'Notes')).toHaveValue('Up to €4,000/ct');
  await expect(shown(page, 'No listed stone matches yet')).toBeVisible();

  await button(page, /^Deadline/).click();
  await button(page, 'Next month').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /\b15\b/ }).click();

  await field(page, 'Weight to').fill('1');
  await field(page, 'Notes').click();
  await button(page, 'Post requirement').click();
  await expect(shown(page, 'The maximum can’t be below the minimum.')).toBeInViewport();
  await field(page, 'Weight to').fill('3,5');
  await expect(shown(page, '1 listed stone already matches')).toBeVisible();
  await expectAccessible(page);

  const loseReply = (route) => route.fetch().then(() => route.fulfill({ status: 504 }));
  await page.route('**/requirements', loseReply, { times: 1 });
  await button(page, 'Post requirement').click();
  await expect(page.getByRole('alert')).toContainText('Try again');
  await button(page, 'Post requirement').click();

  await button(page, 'See 1 matching stone').click();
  await expect(shown(page, '3.40 ct Sapphire')).toBeVisible();
  expect(await itemsOf(buyer, '/requirements')).toMatchObject([
    {
      shapes: ['oval'],
      origins: ['LK'],
      caratMax: 3.5,
      budgetMax: 9000,
      currency: 'EUR',
      deadline: expect.stringMatching(/-15$/),
      timeZone: 'Pacific/Kiritimati',
    },
  ]);
});

test('acceptance 7, 8 and 9: a requirement reaches a seller and ends in a conversation', async ({
  market,
  openAs,
}) => {
  const [buyer, seller] = [await market.buyer(), await market.seller()];
  await seller.publish({ species: 'ruby', colour: 'red', shape: 'oval', carat: 2, price: 8000 });
  const [buying, selling] = [
    await openAs(buyer, '/finder'),
    await openAs(seller, '/seller/incoming'),
  ];
  await expect(shown(selling, 'Nothing to answer')).toBeVisible();

  await test.step('acceptance 7: matching sellers are notified', async () => {
    await button(buying, 'New requirement').click();
    await button(buying, 'Ruby').click();
    await field(buying, 'Weight from').fill('1.5');
    await field(buying, 'Weight to').fill('2.5');
    await buying.getByRole('checkbox', { name: 'Oval' }).click();
    await button(buying, 'Post requirement').click();

    await expect(button(selling, /^Wanted: Ruby/)).toContainText('1.5–2.5 ct · Matches your stock');
    await expect(button(selling, /1 of your stones matches/)).toContainText(
      /Loupe & Tongs.*France.*New/,
    );
    await expectAccessible(selling);
    await button(selling, 'Notifications (1)').click();
    await expect(shown(selling, '1 unread')).toBeVisible();
    await expectAccessible(selling);
    await button(selling, /Wanted: Ruby.*Unread/).click();
  });

  await test.step('acceptance 8: one response per seller', async () => {
    await button(selling, /2.00 ct Ruby.*Offer/).click();
    await expect(field(selling, 'Total price')).toHaveValue('8000');
    await field(selling, 'Note to the buyer').fill('Vivid in daylight.');
    await expectAccessible(selling);
    await button(selling, 'Send response').click();
    await expect(shown(buying, 'Vivid in daylight.')).toBeVisible();

    await expect(button(selling, 'Edit response')).toBeVisible();
    await expectAccessible(selling);
    await button(selling, /2.00 ct Ruby.*Offer/).click();
    await expect(field(selling, 'Note to the buyer')).toHaveValue('Vivid in daylight.');
    await field(selling, 'Total price').fill('7,500');
    await button(selling, 'Update response').click();
    await expect(shown(buying, 'Total · $3,750/ct · listed at $8,000')).toBeVisible();
    expect(await market.query('select version from responses')).toEqual([{ version: 2 }]);
  });

  await test.step('acceptance 9: accepting opens a thread', async () => {
    await expectAccessible(buying);
    await button(buying, 'Accept').click();
    await button(buying, 'Accept and open conversation').click();
    await expect(buying).toHaveURL(/\/chat\//);
    const [[thread], [requirement]] = [
      await itemsOf(buyer, '/threads'),
      await itemsOf(buyer, '/requirements'),
    ];
    expect(buying.url()).toContain(thread.id);
    expect(thread.requirementId).toBe(requirement.id);
    expect(await itemsOf(buyer, `/requirements/${requirement.id}/responses`)).toMatchObject([
      { status: 'accepted' },
    ]);

    await expect(shown(selling, 'Accepted', { exact: true })).toBeVisible();
    await button(selling, 'Open conversation').click();
    await selling.getByRole('textbox').fill('It ships tomorrow.');
    await button(selling, 'Send').click();
    await expect(shown(buying, 'It ships tomorrow.')).toBeVisible();
  });
});

test('a buyer compares offers, is kept from a changed one, and ends the requirement', async ({
  market,
  openAs,
}) => {
  const [buyer, cheap, large] = [
    await market.buyer(),
    await market.seller({ companyName: 'Cheap & Co' }),
    await market.seller({ companyName: 'Large & Co' }),
  ];
  const requirement = await postRequirement(market, buyer, { notes: 'For a ring.' });
  await sendOffer(cheap, requirement, { offeredPrice: 3000, carat: 1.5 });
  await sendOffer(large, requirement, { offeredPrice: 4000, carat: 2.5 });
  const page = await openAs(buyer, '/finder');
  await expect(button(page, 'Notifications (2)')).toBeVisible();
  await expectAccessible(page);
  await button(page, /2 responses/).click();

  await page.getByRole('radio', { name: 'Price' }).click();
  await expect(shown(page, /& Co$/)).toHaveText(['Cheap & Co', 'Large & Co']);
  await page.getByRole('radio', { name: 'Per carat' }).click();
  await expect(shown(page, /& Co$/)).toHaveText(['Large & Co', 'Cheap & Co']);

  await button(page, 'Accept').first().click();
  await sendOffer(large, requirement, { offeredPrice: 6000, carat: 2.5 });
  await expect(shown(page, /6,000/)).toBeVisible();
  await button(page, 'Accept and open conversation').click();
  await expect(shown(page, 'The seller has changed this response.')).toBeVisible();
  await button(page, 'Decline').last().click();
  await button(page, 'Decline offer').click();
  await expect(shown(page, 'Declined', { exact: true })).toBeVisible();

  await button(page, 'Mark fulfilled').click();
  await button(page.getByRole('dialog'), 'Mark fulfilled').click();
  await expect(button(page, 'Accept')).toBeHidden();
  await button(page, 'Post again').click();
  await expect(field(page, 'Notes')).toHaveValue('For a ring.');
  await button(page, 'Post requirement').click();
  await expect(shown(page, 'Waiting for responses')).toBeVisible();
  expect(await itemsOf(buyer, '/requirements')).toMatchObject([
    { status: 'open' },
    { status: 'fulfilled' },
  ]);
  expect(await buyer.get('/notifications/unread')).toEqual({ count: 0 });
});

test('Respond starts from the one stone that matches', async ({ market, openAs }) => {
  const seller = await market.seller();
  await seller.publish();
  const { id } = await postRequirement(market, await market.buyer());
  const page = await openAs(seller, `/seller/incoming/${id}`);
  await expect(button(page, /2.00 ct Sapphire.*Offer/)).toBeVisible();
  await button(page, 'Respond').click();
  await expect(field(page, 'Total price')).toHaveValue('5000');
});

test('a specialist chooses quiet notices, offers an unlisted stone and withdraws it', async ({
  market,
  openAs,
}) => {
  const [buyer, seller] = [
    await market.buyer(),
    await market.seller({ specialties: ['sapphire'] }),
  ];
  const page = await openAs(seller, '/notices');
  await expect(shown(page, 'Nothing new')).toBeVisible();
  await button(page, 'Notification settings').first().click();
  await page.getByRole('switch', { name: 'Your specialties' }).click();
  await page.getByRole('switch', { name: 'Pop-ups' }).click();
  await expect
    .poll(() => seller.get('/notifications/choices'))
    .toMatchObject({ specialties: true, popUps: false });
  await expectAccessible(page);
  await button(page, 'Back').click();

  await postRequirement(market, buyer, { budgetMax: 4000 });
  await expect(shown(page, '1 unread')).toBeVisible();
  expect(await shown(page, 'Wanted: Sapphire').count()).toBe(1);
  await button(page, /Wanted: Sapphire/).click();

  await button(page, 'Respond').click();
  await button(page, 'Send response').click();
  await expect(shown(page, 'Enter a price, or offer one of your listed stones.')).toBeInViewport();
  await field(page, 'Total price').fill('4200');
  await field(page, 'Total weight').fill('2.1');
  await expect(shown(page, /2,000\/ct/)).toBeVisible();
  await expect(shown(page, 'Over budget')).toBeVisible();
  await button(page, 'Send response').click();

  await button(page, 'Withdraw response').click();
  await button(page.getByRole('dialog'), 'Withdraw response').click();
  await expect(button(page, 'Respond again')).toBeVisible();
});
