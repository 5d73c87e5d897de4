import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { freshMarketplace } from '@/test/support/freshMarketplace';
import {
  itemsOf,
  outcomeOf,
  postRequirement,
  requirementBody,
  utcDayIn,
} from '@/test/support/requirements';

const market = freshMarketplace();

const tryPost = (buyer, fields = {}) =>
  buyer.send('POST', '/requirements', requirementBody(market, fields));
const tryEnd = async (member, { id }, status) =>
  outcomeOf(await member.send('PATCH', `/requirements/${id}`, { status }));

describe('posting', () => {
  test('needs only a species and a deadline', async () => {
    const buyer = await market.buyer();
    const posted = await buyer.post('/requirements', {
      species: 'ruby',
      deadline: utcDayIn(market, 3),
      shapes: null,
    });
    expect(posted).toMatchObject({
      status: 'open',
      caratMin: 0.01,
      caratMax: 9999.99,
      shapes: [],
      labGrown: false,
      quantity: 1,
      budgetMax: null,
    });
    expect(await buyer.get(`/requirements/${posted.id}`)).toEqual({
      ...posted,
      responseCount: 0,
      undecidedCount: 0,
    });
  });

  test('reports every fault on its own field', async () => {
    const { status, body } = await tryPost(await market.buyer(), {
      caratMin: 3,
      budgetMin: 900,
      budgetMax: 800,
      quantity: 0,
      varieties: ['tsavorite'],
      colours: ['d'],
      origins: ['Ceylon'],
      deadline: '2099-02-30',
    });
    expect(status).toBe(400);
    expect(body.fields).toEqual({
      caratMax: 'The maximum can’t be below the minimum.',
      budgetMax: 'The maximum can’t be below the minimum.',
      quantity: 'Enter 1 or more.',
      varieties: 'This doesn’t go with the chosen species.',
      colours: 'This doesn’t go with the chosen species.',
      origins: '“Ceylon” is not one of the choices.',
      deadline: 'Choose a day from today to 180 days ahead.',
    });
  });

  test('counts the deadline window from the buyer’s own today', async () => {
    market.clock.set('2031-03-10T20:00:00Z');
    const buyer = await market.buyer();
    const faultOf = async (timeZone, deadline) =>
      Object.keys((await tryPost(buyer, { timeZone, deadline })).body.fields ?? {}).join();
    expect(await faultOf('America/New_York', '2031-03-10')).toBe('');
    expect(await faultOf('Asia/Bangkok', '2031-03-10')).toBe('deadline');
    expect(await faultOf('Asia/Bangkok', '2031-09-07')).toBe('');
    expect(await faultOf('America/New_York', '2031-09-07')).toBe('deadline');
    expect(await faultOf('UTC', '2031-04-31')).toBe('deadline');
    expect(await faultOf('UTC', undefined)).toBe('deadline');
    expect(await faultOf('Ceylon/Ratnapura', '2031-04-01')).toBe('timeZone');
  });

  test('racing posts stop at 20 open, and ending one makes room', async () => {
    const buyer = await market.buyer();
    const replies = await Promise.all(Array.from({ length: 24 }, () => tryPost(buyer)));
    expect(replies.map(outcomeOf).sort()).toEqual([
      ...Array(20).fill('200'),
      ...Array(4).fill('409 too_many_open'),
    ]);

    const [newest] = await itemsOf(buyer, '/requirements?view=open');
    expect(outcomeOf(await tryPost(buyer, { id: newest.id }))).toBe('200');
    await tryEnd(buyer, newest, 'closed');
    expect(outcomeOf(await tryPost(buyer))).toBe('200');
  });

  test('a retry posts nothing more, and a changed one is not passed off as posted', async () => {
    const [buyer, other] = [await market.buyer(), await market.buyer()];
    const post = { id: randomUUID(), budgetMax: 1250.5, shapes: ['oval', 'pear'] };
    const replies = await Promise.all([1, 2, 3].map(() => tryPost(buyer, post)));
    expect(replies.map(({ body }) => body.id)).toEqual([post.id, post.id, post.id]);

    expect(outcomeOf(await tryPost(buyer, { ...post, notes: 'Changed' }))).toBe(
      '409 already_posted',
    );
    expect(outcomeOf(await tryPost(other, post))).toBe('409 already_posted');
    expect(await itemsOf(buyer, '/requirements')).toMatchObject([{ ...post, notes: '' }]);
  });
});

describe('ending', () => {
  test('is for the buyer alone, and is final', async () => {
    const [buyer, other] = [await market.buyer(), await market.seller()];
    const requirement = await postRequirement(market, buyer);
    expect(await tryEnd(other, requirement, 'closed')).toBe('404 not_found');
    expect((await other.send('GET', `/requirements/${requirement.id}`)).status).toBe(404);

    expect(await tryEnd(buyer, requirement, 'fulfilled')).toBe('200');
    expect(await tryEnd(buyer, requirement, 'fulfilled')).toBe('200');
    expect(await tryEnd(buyer, requirement, 'closed')).toBe('409 requirement_ended');
    expect(await tryEnd(buyer, requirement, 'open')).toBe('400 invalid');
    expect(await itemsOf(buyer, '/requirements?view=open')).toEqual([]);
    expect(await itemsOf(buyer, '/requirements?view=ended')).toMatchObject([
      { status: 'fulfilled' },
    ]);
  });

  test('a deadline takes effect at the buyer’s midnight, and the job then records it', async () => {
    market.clock.set('2031-03-01T12:00:00Z');
    const [buyer, seller] = [
      await market.buyer(),
      await market.seller({ specialties: ['sapphire'] }),
    ];
    // New York's clocks go forward on this day.
    const due = await postRequirement(market, buyer, {
      deadline: '2031-03-09',
      timeZone: 'America/New_York',
    });
    await postRequirement(market, buyer, { deadline: '2031-03-02' });
    await postRequirement(market, buyer, { deadline: '2031-03-10', species: 'ruby' });
    expect(due.closesAt).toBe('2031-03-10T04:00:00.000Z');

    market.clock.set('2031-03-10T03:59:00Z');
    expect(await itemsOf(seller, '/requirements/incoming')).toMatchObject([{ id: due.id }]);
    market.clock.set('2031-03-10T04:00:00Z');
    expect(await itemsOf(seller, '/requirements/incoming')).toEqual([]);
    expect((await buyer.get(`/requirements/${due.id}`)).status).toBe('expired');

    await Promise.all([1, 2].map(() => market.runJob('expire-requirements')));
    const stored = await market.query('select status from requirements order by deadline');
    expect(stored.map(({ status }) => status)).toEqual(['expired', 'expired', 'open']);
  });
});
