import { readdir } from 'node:fs/promises';

import { addDays } from 'date-fns';
import { describe, expect, test } from 'vitest';

import { postMessage } from '@/server/features/chat/posting';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import { applicant, COMPANY, decide, signUp } from '@/test/support/joining';

const market = freshMarketplace();

describe('a profile', () => {
  test('starts pending, whatever the client claims', async () => {
    const member = await market.newcomer();
    const claims = {
      id: crypto.randomUUID(),
      isReviewer: true,
      phoneConfirmed: true,
      verificationStatus: 'approved',
      sellerStatus: 'approved',
      activeRole: 'seller',
    };
    const expected = {
      id: member.id,
      isReviewer: false,
      phoneConfirmed: false,
      verificationStatus: 'pending',
      sellerStatus: 'none',
      activeRole: 'buyer',
    };
    const save = () => member.put('/profile', { ...COMPANY, ...claims });
    expect(await Promise.all([save(), save()])).toMatchObject([expected, expected]);
    expect(await member.patch('/profile', claims)).toMatchObject(expected);
  });

  test('is read as people type it, and every fault is named', async () => {
    const member = await market.newcomer();
    const faulty = { displayName: ' ', companyType: 'miner', country: 'XX', phone: '12' };
    const { body } = await member.send('PUT', '/profile', faulty);
    expect(Object.keys(body.fields).sort()).toEqual(Object.keys(COMPANY).sort());
    expect(
      await member.put('/profile', { ...COMPANY, companyName: ' Kalu\n Valley\u202e  Gems ' }),
    ).toMatchObject({ companyName: 'Kalu Valley Gems', phone: '+94771234567' });
  });

  test('keeps the specialties and markets that a save leaves out', async () => {
    const seller = await market.seller({ specialties: ['ruby'], markets: ['HK'] });
    const saved = await seller.put('/profile', { ...COMPANY, markets: [] });
    expect(saved).toMatchObject({ specialties: ['ruby'], markets: [] });
  });

  test('takes the seller role only once approved, and the role grants nothing', async () => {
    const [waiting, seller] = [
      await market.buyer({ sellerStatus: 'pending' }),
      await market.seller(),
    ];
    const sell = (member) => member.send('PUT', '/profile/role', { activeRole: 'seller' });
    expect((await sell(waiting)).status).toBe(403);
    expect((await seller.publish()).status).toBe('active');
    expect((await sell(seller)).body.activeRole).toBe('seller');
  });
});

describe('deleting an account', () => {
  const storedFiles = async () =>
    (await readdir(market.filesFolder, { recursive: true })).join('\n');
  const idOf = (fileUrl) => fileUrl.split('/').at(-1);

  async function tablesHolding(text) {
    const tables = await market.query(
      `select tablename from pg_tables where schemaname = 'public'`,
    );
    const holding = [];
    for (const { tablename } of tables) {
      const query = `select from ${tablename} as stored where strpos(stored::text, $1) > 0`;
      if ((await market.query(query, [text])).length > 0) holding.push(tablename);
    }
    return holding;
  }

  /** One member views, saves, asks about and accepts an offer of the other's stone. */
  async function deal(buyer, seller) {
    const listing = await seller.publish();
    const listingId = listing.id;
    await buyer.post('/events', { type: 'view', listingId });
    await buyer.put(`/saved/${listingId}`);
    const thread = await buyer.post('/threads', { listingId });
    for (const { id } of [buyer, seller])
      await postMessage(market.ctx, id, { threadId: thread.id, clientId: 'first', text: 'Hello' });
    const deadline = addDays(market.clock.now(), 9).toISOString().slice(0, 10);
    const wanted = { species: 'sapphire', caratMin: 1, caratMax: 3, currency: 'USD', deadline };
    const requirement = await buyer.post('/requirements', wanted);
    const offer = { listingId, currency: 'USD', note: 'In Colombo' };
    const { id, version } = await seller.post(`/requirements/${requirement.id}/responses`, offer);
    await buyer.post(`/responses/${id}/decision`, { decision: 'accepted', version });
    await market.settle();
    return { listing, thread };
  }

  test('removes all that is theirs, and leaves others their threads and figures', async () => {
    const leaver = await market.seller({ companyName: 'Leaving & Co', phone: '+94771234567' });
    const [stayer, reviewer] = [await market.seller(), await market.reviewer()];
    const [bought, sold] = [await deal(leaver, stayer), await deal(stayer, leaver)];
    const document = await leaver.upload('verification');
    await leaver.patch('/profile', { country: 'TH', fileUrl: document });
    await market.guest.post('/auth/otp/request', { email: leaver.email });
    const figures = async () => (await stayer.get('/analytics?days=7')).totals;
    const before = await figures();
    expect(before).toMatchObject({ views: 1, saves: 1, matches: 1 });

    await leaver.delete('/account');
    expect((await leaver.send('GET', '/me')).status).toBe(401);
    const theirFiles = [document, ...sold.listing.photos];
    for (const fileUrl of theirFiles)
      expect((await reviewer.send('GET', fileUrl)).status).toBe(404);
    await market.settle();
    for (const fileUrl of theirFiles) expect(await storedFiles()).not.toContain(idOf(fileUrl));
    expect(await storedFiles()).toContain(idOf(bought.listing.photos[0]));

    for (const trace of [leaver.email, 'Leaving & Co', '+94771234567', sold.listing.id])
      expect(await tablesHolding(trace), trace).toEqual([]);
    expect(await tablesHolding(leaver.id)).toEqual(['events']);
    expect(await market.query('select from responses')).toEqual([]);
    expect(await figures()).toEqual(before);
    for (const { thread } of [bought, sold]) {
      const { items } = await stayer.get(`/threads/${thread.id}/messages`);
      expect(new Set(items.map(({ senderId }) => senderId))).toEqual(new Set([null, stayer.id]));
    }
    expect((await (await signUp(market, leaver.email)).get('/me')).profile).toBeNull();
  });

  test('along with the other side’s, even at once, leaves no conversation behind', async () => {
    const [one, other] = [await market.seller(), await market.seller()];
    await Promise.all([deal(one, other), deal(other, one)]);
    await Promise.all([one.delete('/account'), other.delete('/account')]);
    expect(await market.query('select from threads union all select from messages')).toEqual([]);
  });

  test('of a reviewer leaves their decisions standing', async () => {
    const [member, reviewer] = [await applicant(market), await market.reviewer()];
    await decide(reviewer, member.submission, 'approved');
    await reviewer.delete('/account');
    const { items } = await (await market.reviewer()).get('/reviews?list=decided');
    expect(items).toMatchObject([{ status: 'approved', decidedByName: null }]);
  });
});
