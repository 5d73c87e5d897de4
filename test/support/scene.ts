import { randomUUID } from 'node:crypto';

import { applicant } from './joining';
import { STONE } from './members';

export const WANTED = {
  species: 'sapphire',
  caratMin: 1,
  caratMax: 3,
  quantity: 1,
  currency: 'USD',
};
export const inTenDays = () => new Date(Date.now() + 10 * 86_400_000).toISOString().slice(0, 10);

/** One caller of every kind, and one record of every kind for them to ask about. */
export async function setScene(market) {
  const [pending, rejected, unpaid, lapsed, buyer, seller, otherSeller, reviewer, newcomer] =
    await Promise.all([
      applicant(market),
      market.buyer({ verificationStatus: 'rejected' }),
      market.buyer({ plan: null }),
      market.seller(),
      market.buyer(),
      market.seller(),
      market.seller(),
      market.reviewer(),
      market.newcomer(),
    ]);
  await market.query(
    `update subscriptions set expires_at = now() - interval '1 day' where profile_id = $1`,
    [lapsed.id],
  );
  await market.query('delete from purchases where profile_id = $1', [lapsed.id]);

  const [listing, draft, requirement, search, report] = await Promise.all([
    seller.publish({ stockNumber: 'A-1' }),
    seller.post(`/listings/${randomUUID()}`, STONE),
    buyer.post('/requirements', { ...WANTED, deadline: inTenDays() }),
    buyer.post('/searches', { name: 'Rubies', filters: { species: ['ruby'] } }),
    buyer.post('/reports', { targetType: 'user', targetId: seller.id, reason: 'Rude' }),
    buyer.patch('/profile', { companyName: 'Loupe & Tongs Ltd' }),
  ]);
  const [response, thread, pause, changes] = await Promise.all([
    seller.post(`/requirements/${requirement.id}/responses`, {
      listingId: listing.id,
      currency: 'USD',
      note: '',
    }),
    buyer.post('/threads', { listingId: listing.id }),
    seller
      .publish()
      .then(({ id }) =>
        buyer.post('/reports', { targetType: 'listing', targetId: id, reason: 'Glass' }),
      ),
    buyer.get('/verifications'),
  ]);
  await reviewer.post(`/reports/${pause.id}/decision`, { action: 'pause_listing' });

  return {
    callers: {
      guest: market.guest,
      newcomer,
      pending,
      rejected,
      unpaid,
      lapsed,
      buyer,
      seller,
      otherSeller,
      reviewer,
    },
    records: {
      ...{ listing, draft, requirement, search, report, pause, response, thread, seller, pending },
      unused: { id: randomUUID() },
      change: changes.items[0],
      submission: pending.submission,
      photo: { id: listing.photos[0].split('/').at(-1) },
      document: { id: pending.submission.fileUrl.split('/').at(-1) },
    },
  };
}
