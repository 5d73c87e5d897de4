import { expect, test } from 'vitest';

import { landingOf } from './landingOf';

const PAID = { plan: 'buyer', active: true };
const verified = (more = {}) => ({ verificationStatus: 'approved', activeRole: 'buyer', ...more });

test.each([
  ['a newcomer', null, null, '/onboarding'],
  ['an applicant', { verificationStatus: 'pending' }, null, '/verification'],
  ['a revoked member', { verificationStatus: 'rejected' }, PAID, '/verification'],
  ['an unpaid member', verified(), null, '/paywall'],
  ['a lapsed member', verified(), { ...PAID, active: false }, '/paywall'],
  ['a buyer', verified(), PAID, '/discover'],
  ['a seller', verified({ activeRole: 'seller' }), PAID, '/seller'],
  ['staff', { verificationStatus: 'pending', isReviewer: true }, null, '/account'],
])('%s lands on the right screen', (_who, profile, subscription, screen) => {
  expect(landingOf({ profile, subscription }, null)).toBe(screen);
});

test('a link is followed only by someone who may trade', () => {
  expect(landingOf({ profile: verified(), subscription: PAID }, '/stone/1')).toBe('/stone/1');
  expect(landingOf({ profile: verified(), subscription: null }, '/stone/1')).toBe('/paywall');
});
