import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { fieldsOf } from '@/domain/listing';
import { pauseStock, restoreStock } from '@/server/features/listings/wholeStock';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import { STONE } from '@/test/support/members';

const market = freshMarketplace();

const newPath = () => `/listings/${randomUUID()}`;
const pathOf = ({ id }) => `/listings/${id}`;
const faultsOf = ({ body }) => Object.keys(body.fields ?? {}).sort();

describe('two forms open on one listing', () => {
  async function openTwice() {
    const seller = await market.seller();
    const listing = await seller.publish();
    const basedOn = fieldsOf(listing);
    const save = (edit) => seller.send('POST', pathOf(listing), { ...basedOn, ...edit, basedOn });
    return { save, stored: () => seller.get(pathOf(listing)) };
  }

  test('keep each other’s changes, and a repeat changes nothing', async () => {
    const { save, stored } = await openTwice();
    await Promise.all([save({ price: 6000 }), save({ stockNumber: ' A-1 ' })]);
    expect((await save({ stockNumber: ' A-1 ' })).status).toBe(200);
    expect(await stored()).toMatchObject({ price: 6000, stockNumber: 'A-1' });
  });

  test('are asked before one replaces the other, and a price keeps its currency', async () => {
    const { save, stored } = await openTwice();
    await save({ price: 750_000, currency: 'JPY', shape: 'pear' });
    const refused = await save({ price: 5200, clarity: 'included' });
    expect(refused).toMatchObject({ status: 409, body: { code: 'changed_elsewhere' } });
    expect(faultsOf(refused)).toEqual(['price']);
    expect(await stored()).toMatchObject({ price: 750_000, clarity: 'eye_clean' });
    await save({ price: 5200, overrule: true });
    expect(await stored()).toMatchObject({ price: 5200, currency: 'USD', shape: 'pear' });
  });

  test('bring back whole a draft that one of them deleted', async () => {
    const seller = await market.seller();
    const draft = await seller.post(newPath(), STONE);
    await seller.delete(pathOf(draft));
    const basedOn = fieldsOf(draft);
    const again = await seller.post(pathOf(draft), { ...basedOn, carat: 3, basedOn });
    expect(again).toMatchObject({ ...STONE, carat: 3 });
  });
});

describe('drafts', () => {
  test('may be empty or incomplete, and claim no treatment', async () => {
    const seller = await market.seller();
    expect(await seller.post(newPath(), {})).toMatchObject({
      status: 'draft',
      treatment: 'unknown',
      labGrown: false,
      pieces: 1,
      publishedAt: null,
    });
    const unfinished = { carat: 0, pieces: 0, price: 0, certNumber: '007' };
    expect(await seller.post(newPath(), unfinished)).toMatchObject(unfinished);
  });

  test('hold nothing that would be stored as something else', async () => {
    const seller = await market.seller();
    for (const [field, stone] of [
      ['carat', { carat: 1.255 }],
      ['carat', { carat: 10_000 }],
      ['carat', { carat: -1 }],
      ['pieces', { pieces: 1.5 }],
      ['price', { price: 100.5, currency: 'JPY' }],
      ['price', { price: 1.001, currency: 'USD' }],
      ['species', { species: 'kryptonite' }],
      ['origin', { origin: 'Ceylon' }],
      ['currency', { currency: 'XXX' }],
    ]) {
      const path = newPath();
      expect(faultsOf(await seller.send('POST', path, stone))).toEqual([field]);
      expect((await seller.send('GET', path)).status).toBe(404);
    }
    expect((await seller.post(newPath(), { price: 1.001, currency: 'KWD' })).price).toBe(1.001);
  });

  test('sent several times at once make one listing', async () => {
    const seller = await market.seller();
    const path = newPath();
    await Promise.all([1, 2, 3].map(() => seller.post(path, { ...STONE, stockNumber: 'A-1' })));
    expect((await seller.get('/listings/mine')).items).toHaveLength(1);
  });

  test('alone can be deleted', async () => {
    const seller = await market.seller();
    const [draft, active] = [await seller.publish({ status: 'draft' }), await seller.publish()];
    await seller.delete(pathOf(draft));
    expect((await seller.send('GET', pathOf(draft))).status).toBe(404);
    expect((await seller.send('DELETE', pathOf(active))).body.code).toBe('not_a_draft');
  });
});

describe('publishing', () => {
  test('reports every fault together and leaves the draft', async () => {
    const seller = await market.seller();
    const path = newPath();
    await seller.post(path, { ...STONE, carat: 0, pieces: 0, price: 0, certNumber: '0045871' });
    const reply = await seller.send('PATCH', path, { status: 'active' });
    expect(reply.status).toBe(400);
    expect(faultsOf(reply)).toEqual(['carat', 'certLab', 'photos', 'pieces', 'price']);
    expect(reply.body.fields.carat).toBe('Enter a weight from 0.01 to 9,999.99 ct.');
    expect(await seller.get(path)).toMatchObject({ status: 'draft', certNumber: '0045871' });
  });

  test('takes the lightest and heaviest weights, and no price on request', async () => {
    const seller = await market.seller();
    for (const stone of [
      { carat: 0.01 },
      { carat: 9999.99 },
      { price: null, priceOnRequest: true },
    ])
      expect(await seller.publish(stone)).toMatchObject({ ...stone, status: 'active' });
  });

  test.each(['active', 'paused', 'sold'])('rules hold for each edit when %s', async (status) => {
    const seller = await market.seller();
    const path = pathOf(await seller.publish());
    const before = await seller.patch(path, { status });
    for (const [field, value] of [
      ['photos', []],
      ['carat', 0],
      ['price', null],
      ['variety', 'tsavorite'],
      ['colour', 'd'],
    ]) {
      const changes = { [field]: value, locality: 'Elahera' };
      expect(faultsOf(await seller.send('PATCH', path, changes))).toEqual([field]);
    }
    expect(await seller.get(path)).toEqual(before);
  });

  test('an edit changes only what it names, and none of the record’s own fields', async () => {
    const [seller, other] = [await market.seller(), await market.seller()];
    const before = await seller.publish();
    const forged = { sellerId: other.id, publishedAt: '2099-01-01T00:00:00Z', pricePerCarat: 1 };
    expect(await seller.patch(pathOf(before), { price: 1000, carat: 3, ...forged })).toEqual({
      ...before,
      ...{ price: 1000, carat: 3, pricePerCarat: 333.33, updatedAt: expect.any(String) },
    });
  });

  test('a stock number is one seller’s own, in any letter case', async () => {
    const [seller, other] = [await market.seller(), await market.seller()];
    await seller.publish({ stockNumber: 'kv-007' });
    const twin = { stockNumber: ' KV-007 ' };
    expect(faultsOf(await seller.send('POST', newPath(), twin))).toEqual(['stockNumber']);
    expect((await other.publish(twin)).stockNumber).toBe('KV-007');
    for (const stockNumber of ['', ' '])
      expect((await seller.publish({ stockNumber })).stockNumber).toBeNull();
  });
});

describe('the lifecycle', () => {
  test('allows these moves and no others', async () => {
    const seller = await market.seller();
    const statuses = ['draft', 'active', 'paused', 'sold'];
    const allowed = [];
    for (const from of statuses) {
      for (const to of statuses.filter((status) => status !== from)) {
        const path = pathOf(await seller.publish(from === 'draft' ? { status: from } : {}));
        await seller.patch(path, { status: from });
        const { status, body } = await seller.send('PATCH', path, { status: to });
        if (status === 200) allowed.push(`${from} to ${body.status}`);
        else expect([status, body.code]).toEqual([409, 'move_not_allowed']);
      }
    }
    // prettier-ignore
    expect(allowed).toEqual([
      'draft to active', 'active to paused', 'active to sold', 'paused to active', 'paused to sold',
      'sold to active',
    ]);
  });

  test('pausing and relisting keeps the first publication date', async () => {
    const seller = await market.seller();
    const stone = await seller.publish();
    market.clock.advance({ days: 3 });
    expect((await seller.patch(pathOf(stone), { status: 'paused' })).pausedReason).toBe('seller');
    expect(await seller.patch(pathOf(stone), { status: 'active' })).toMatchObject({
      pausedReason: null,
      publishedAt: stone.publishedAt,
    });
  });

  test('a seller may correct a moderated listing, but not move it', async () => {
    const seller = await market.seller();
    const path = pathOf(await seller.publish());
    await pauseStock(market.ctx, seller.id, 'moderation');
    for (const status of ['active', 'sold'])
      expect((await seller.send('PATCH', path, { status })).body.code).toBe('under_moderation');
    expect(
      await seller.patch(path, { treatment: 'heat', status: 'paused', pausedReason: 'seller' }),
    ).toMatchObject({ treatment: 'heat', pausedReason: 'moderation' });
  });

  test('restoring after a lapse leaves the seller’s own pause', async () => {
    const seller = await market.seller();
    const [lapsed, withdrawn] = [await seller.publish(), await seller.publish()];
    await seller.patch(pathOf(withdrawn), { status: 'paused' });
    expect(await pauseStock(market.ctx, seller.id, 'lapse')).toBe(1);
    await restoreStock(market.ctx, seller.id, 'lapse');
    expect((await seller.get(pathOf(lapsed))).status).toBe('active');
    expect((await seller.get(pathOf(withdrawn))).pausedReason).toBe('seller');
  });
});

describe('who sees what', () => {
  test('a buyer opens only what is on sale', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const path = pathOf(await seller.publish({ status: 'draft' }));
    const answers = [];
    for (const status of ['draft', 'active', 'paused', 'sold']) {
      await seller.patch(path, { status });
      answers.push((await buyer.send('GET', path)).status);
    }
    expect(answers).toEqual([404, 200, 404, 404]);
  });

  test('a stone goes the moment its seller’s plan ends, before any job runs', async () => {
    const stone = await (await market.seller()).publish();
    market.clock.advance({ days: 31 });
    expect((await (await market.buyer()).send('GET', pathOf(stone))).status).toBe(404);
  });

  test('a price on request reaches only its seller', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const path = pathOf(await seller.publish({ price: 7777, priceOnRequest: true }));
    const withheld = { price: null, pricePerCarat: null };
    expect(await seller.get(path)).toMatchObject({ price: 7777, pricePerCarat: 3888.5 });
    expect(await buyer.get(path)).toMatchObject(withheld);
    const { items } = await buyer.get(`${pathOf(await seller.publish())}/similar`);
    expect(items).toMatchObject([withheld]);
  });

  test('another seller can neither change, take over nor delete a listing', async () => {
    const [seller, other] = [await market.seller(), await market.seller()];
    const draft = await seller.publish({ status: 'draft' });
    for (const method of ['POST', 'PATCH', 'DELETE'])
      expect((await other.send(method, pathOf(draft), { price: 1 })).status).toBe(404);
    expect(await seller.get(pathOf(draft))).toEqual(draft);
  });

  test('only an approved seller has a page, which gives no way round the platform', async () => {
    const [seller, buyer] = [await market.seller({ specialties: ['ruby'] }), await market.buyer()];
    expect(await buyer.get(`/companies/${seller.id}`)).toEqual({
      ...{ id: seller.id, companyName: 'Facet House', companyType: 'dealer', country: 'LK' },
      ...{ verified: true, specialties: ['ruby'], memberSince: expect.any(String) },
    });
    const applicant = await market.seller({ sellerStatus: 'pending' });
    const revoked = await market.seller({ verificationStatus: 'rejected' });
    for (const { id } of [buyer, applicant, revoked])
      expect((await seller.send('GET', `/companies/${id}`)).status).toBe(404);
  });
});

describe('pictures', () => {
  test('keep their order, appear once each, and number at most ten', async () => {
    const seller = await market.seller();
    const photos = await Promise.all(Array.from({ length: 11 }, () => seller.upload('listing')));
    const ten = photos.slice(1).reverse();
    expect((await seller.publish({ photos: ten })).photos).toEqual(ten);
    expect((await seller.publish({ photos: [ten[0], ten[0]] })).photos).toEqual([ten[0]]);
    expect(faultsOf(await seller.send('POST', newPath(), { photos }))).toEqual(['photos']);
  });

  test('are the seller’s own uploads, made for that purpose', async () => {
    const [seller, other] = [await market.seller(), await market.seller()];
    const document = await seller.upload('verification');
    for (const photo of [await other.upload('listing'), document, 'https://gems.example/1.jpg'])
      expect(faultsOf(await seller.send('POST', newPath(), { photos: [photo] }))).toEqual([
        'photos',
      ]);
    const reply = await seller.send('POST', newPath(), { certImageUrl: document });
    expect(faultsOf(reply)).toEqual(['certImageUrl']);
  });

  test('are swept once no listing shows them, and not before', async () => {
    const seller = await market.seller();
    const [shared, dropped] = [await seller.upload('listing'), await seller.upload('listing')];
    await seller.publish({ photos: [shared] });
    await seller.delete(pathOf(await seller.post(newPath(), { photos: [shared, dropped] })));
    market.clock.advance({ days: 15 });
    await market.runJob('sweep-uploads');
    expect((await market.guest.send('GET', shared)).status).toBe(200);
    expect((await market.guest.send('GET', dropped)).status).toBe(404);
  });
});
