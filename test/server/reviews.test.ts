import { describe, expect, test } from 'vitest';

import { freshMarketplace } from '@/test/support/freshMarketplace';
import {
  applicant,
  COMPANY,
  decide,
  sendDocument,
  signUp,
  statusesAtOnce,
} from '@/test/support/joining';

const market = freshMarketplace();

const profileOf = async (member) => (await member.get('/me')).profile;
const queueOf = async (reviewer, list = 'business') =>
  (await reviewer.get(`/reviews?list=${list}`)).items;

describe('a submission', () => {
  test('needs a confirmed address and the member’s own document', async () => {
    const { fileUrl } = (await applicant(market)).submission;
    const unconfirmed = await signUp(market, 'nimal@kalu.example');
    await unconfirmed.put('/profile', COMPANY);
    const other = await market.buyer({ verificationStatus: 'rejected' });
    const submit = (member) => member.send('POST', '/verifications', { kind: 'business', fileUrl });
    expect((await submit(unconfirmed)).body.code).toBe('email_unconfirmed');
    expect((await submit(other)).body.fields).toHaveProperty('fileUrl');
    expect((await profileOf(other)).verificationStatus).toBe('rejected');
    expect((await other.send('GET', fileUrl)).status).toBe(404);
    expect((await other.get('/verifications')).items).toEqual([]);
  });

  test('sent several times at once is queued once', async () => {
    const member = await market.buyer({ verificationStatus: 'pending' });
    const application = { kind: 'business', fileUrl: await member.upload('verification') };
    const sent = await Promise.all([1, 2, 3].map(() => member.post('/verifications', application)));
    const queue = await queueOf(await market.reviewer());
    expect([...new Set(sent.map(({ id }) => id))]).toEqual(queue.map(({ id }) => id));
  });

  test('waits its turn, oldest first', async () => {
    for (const companyName of ['First', 'Second', 'Third'])
      await applicant(market, { companyName });
    await sendDocument(await market.buyer(), { kind: 'seller' });
    const reviewer = await market.reviewer({ verificationStatus: 'pending' });
    const page = await reviewer.get('/reviews?list=business&limit=2');
    const rest = await reviewer.get(`/reviews?list=business&cursor=${page.nextCursor}`);
    const names = [...page.items, ...rest.items].map(({ companyName }) => companyName);
    expect(names).toEqual(['First', 'Second', 'Third']);
    expect(await reviewer.get('/reviews/counts')).toEqual({ business: 3, seller: 1 });
  });
});

describe('a decision', () => {
  test('is recorded with who and when, and told by notice and by mail', async () => {
    const member = await applicant(market);
    const reviewer = await market.reviewer({ displayName: 'Sam Whitlock' });
    market.clock.advance({ days: 2 });
    await decide(reviewer, member.submission, 'approved');
    await market.settle();

    expect((await profileOf(member)).verificationStatus).toBe('approved');
    expect(await queueOf(reviewer)).toEqual([]);
    const [decided] = await queueOf(reviewer, 'decided');
    expect(decided).toMatchObject({ decidedBy: reviewer.id, decidedByName: 'Sam Whitlock' });
    expect(market.clock.now() - new Date(decided.decidedAt)).toBeLessThan(60_000);
    expect((await member.get('/verifications')).items[0]).not.toHaveProperty('decidedBy');
    expect((await member.get('/notifications')).items).toMatchObject([{ decision: 'approved' }]);
    expect(market.mail).toMatchObject([
      { to: member.email, subject: 'Your company is verified on Brifka' },
    ]);
    await expect(sendDocument(member)).rejects.toThrow('already_approved');
  });

  test('to reject needs a reason, which stays with that try when the member resubmits', async () => {
    const [member, reviewer] = [await applicant(market), await market.reviewer()];
    expect((await decide(reviewer, member.submission, 'rejected', ' ')).status).toBe(400);
    const reason = 'Blurred <b>{{url}}</b> $t(common.brand) $&';
    await decide(reviewer, member.submission, 'rejected', reason);
    const rejected = { verificationStatus: 'rejected', rejectionReason: reason };
    expect(await profileOf(member)).toMatchObject(rejected);
    await market.settle();
    expect(market.mail[0].text).toContain(`Reason: ${reason}\n`);

    await sendDocument(member, { reference: 'ICA 4471' });
    const pending = { verificationStatus: 'pending', rejectionReason: null };
    expect(await profileOf(member)).toMatchObject(pending);
    expect(await queueOf(reviewer)).toMatchObject([
      { reference: 'ICA 4471', earlierReason: reason },
    ]);
    expect((await member.get('/verifications')).items).toMatchObject([
      { status: 'pending', reason: null },
      { status: 'rejected', reason },
    ]);
  });

  test('is made once, even by two reviewers at the same moment', async () => {
    const member = await applicant(market);
    const reviewers = [await market.reviewer(), await market.reviewer()];
    const statuses = await statusesAtOnce(4, (turn) =>
      decide(reviewers[turn % 2], member.submission, turn % 2 ? 'approved' : 'rejected', 'Expired'),
    );
    expect(statuses).toEqual([204, 409, 409, 409]);
    const [{ status }] = (await member.get('/verifications')).items;
    expect((await profileOf(member)).verificationStatus).toBe(status);
    expect((await member.get('/notifications')).items).toHaveLength(1);
  });

  test('is never the applicant’s own', async () => {
    const reviewer = await applicant(market, { isReviewer: true });
    const { status, body } = await decide(reviewer, reviewer.submission, 'approved');
    expect([status, body.code]).toEqual([403, 'own_submission']);
  });
});

test('only a verified member applies to sell, and a rejection leaves them verified', async () => {
  const [member, reviewer] = [await market.buyer({ plan: 'pro' }), await market.reviewer()];
  const application = { kind: 'seller', specialties: ['ruby'], markets: ['HK'] };
  const early = sendDocument(await applicant(market), application);
  await expect(early).rejects.toThrow('verification_required');

  await decide(reviewer, await sendDocument(member, application), 'rejected', 'Expired');
  expect(await profileOf(member)).toMatchObject({
    verificationStatus: 'approved',
    rejectionReason: null,
    sellerStatus: 'rejected',
  });

  const secondTry = await sendDocument(member, { kind: 'seller' });
  expect(await queueOf(reviewer, 'seller')).toMatchObject([
    { earlierReason: 'Expired', applicant: { sellerStatus: 'pending', specialties: ['ruby'] } },
  ]);
  await expect(member.upload('listing')).rejects.toThrow('seller_approval_required');
  await decide(reviewer, secondTry, 'approved');
  expect((await member.publish()).status).toBe('active');
});

describe('a new company name or country', () => {
  const NEW = { companyName: 'Facet & Sons', country: 'TH' };

  test('shows beside the badge only once it is approved', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const reviewer = await market.reviewer();
    const { id } = await seller.publish();
    const seen = async () => (await buyer.get(`/listings/${id}`)).seller;
    const before = await seen();

    await seller.put('/profile', { ...COMPANY, ...NEW });
    await decide(reviewer, (await queueOf(reviewer))[0], 'rejected', 'No such company');
    const fileUrl = await seller.upload('verification');
    await seller.patch('/profile', { ...NEW, fileUrl });
    await seller.patch('/profile', { displayName: 'Ada' });
    expect(await seen()).toEqual(before);

    const [change] = await queueOf(reviewer);
    expect(change).toMatchObject({ ...NEW, kind: 'change', fileUrl, nameInUse: false });
    await decide(reviewer, change, 'approved');
    expect(await seen()).toMatchObject({ ...NEW, verified: true });
  });

  test('is flagged when it is another member’s, and can be withdrawn', async () => {
    const [member, namesake] = [await market.buyer(), await market.seller()];
    const reviewer = await market.reviewer();
    await member.patch('/profile', { companyName: 'FACET \u200b house' });
    const [{ id, nameInUse }] = await queueOf(reviewer);
    expect(nameInUse).toBe(true);
    expect((await namesake.send('DELETE', `/verifications/${id}`)).status).toBe(404);
    await member.delete(`/verifications/${id}`);
    expect(await queueOf(reviewer)).toEqual([]);
  });

  test('cannot be slipped under an approval of the old one', async () => {
    const [member, reviewer] = [await applicant(market), await market.reviewer()];
    await member.patch('/profile', NEW);
    expect((await decide(reviewer, member.submission, 'approved')).status).toBe(404);
    const { fileUrl, submittedAt } = member.submission;
    expect(await queueOf(reviewer)).toMatchObject([{ ...NEW, fileUrl, submittedAt }]);

    market.clock.advance({ days: 20 });
    await market.runJob('sweep-uploads');
    expect((await reviewer.send('GET', fileUrl)).status, 'the document is kept').toBe(200);
  });

  test('nor by sending it at the moment of approval', async () => {
    const reviewer = await market.reviewer();
    for (const member of await Promise.all([1, 2, 3].map(() => applicant(market)))) {
      await Promise.all([
        decide(reviewer, member.submission, 'approved'),
        member.patch('/profile', NEW),
      ]);
      const { verificationStatus, companyName } = await profileOf(member);
      expect(['approved Loupe & Tongs', 'pending Facet & Sons']).toContain(
        `${verificationStatus} ${companyName}`,
      );
    }
  });

  test('nor while approval is revoked, though the member may resubmit', async () => {
    const [member, reviewer] = [
      await applicant(market, { plan: 'buyer' }),
      await market.reviewer(),
    ];
    await decide(reviewer, member.submission, 'approved');
    const report = { targetType: 'user', targetId: member.id, reason: 'Not who they say' };
    const { id } = await (await market.buyer()).post('/reports', report);
    await reviewer.post(`/reports/${id}/decision`, { action: 'revoke', reason: 'Licence lapsed' });

    expect((await member.patch('/profile', NEW)).companyName).toBe('Loupe & Tongs');
    await sendDocument(member);
    expect(await queueOf(reviewer)).toMatchObject([
      { kind: 'change', fileUrl: member.submission.fileUrl },
      { kind: 'business', earlierReason: 'Licence lapsed' },
    ]);
  });
});
