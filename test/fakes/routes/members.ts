import { randomUUID } from 'node:crypto';

import { Refusal } from '@/server/platform/refusal';

import { byId, now, page } from './records';

export const FAKE_PASSWORD = 'a folded parcel paper';

export function newMember({ plan = 'buyer', ...profile }) {
  const id = randomUUID();
  return {
    ...{ id, email: `${id.slice(0, 8)}@member.example`, emailConfirmed: true, hasPassword: true },
    subscription: plan && { plan, active: true, expiresAt: '2100-01-01T00:00:00.000Z' },
    profile: {
      ...{ id, displayName: 'Ada Stone', phone: '+442079460000', phoneConfirmed: false },
      ...{ companyName: 'Loupe & Tongs', companyType: 'jewelry_house', country: 'FR' },
      ...{ verificationStatus: 'approved', rejectionReason: null, sellerStatus: 'none' },
      ...{ isReviewer: false, activeRole: 'buyer', specialties: [], markets: [], createdAt: now() },
      ...profile,
    },
  };
}

export const memberRoutes = {
  'GET /health': () => ({ status: 'ok' }),
  'POST /auth/login'({ data, body, signIn }) {
    const member = data.members.find(({ email }) => email === body.email);
    if (!member || body.password !== FAKE_PASSWORD)
      throw new Refusal(401, 'auth.refusals.wrong_credentials');
    return { token: signIn(member) };
  },
  'GET /me account': ({ me }) => me,
  'GET /notifications profile': () => page([]),
  'GET /notifications/unread profile': () => ({ count: 0 }),
  'POST /verifications profile'({ data, me, body: { kind, fileUrl, reference = null } }) {
    const { companyName, country } = me.profile;
    const id = randomUUID();
    data.submissions.push({ id, kind, member: me });
    return {
      ...{ id, kind, fileUrl, reference, companyName, country },
      ...{ status: 'pending', reason: null, submittedAt: now(), decidedAt: null },
    };
  },
  'POST /reviews/:id/decision reviewer'({ data, id, body }) {
    const { kind, member } = byId(data.submissions, id);
    member.profile[kind === 'seller' ? 'sellerStatus' : 'verificationStatus'] = body.decision;
  },
};
