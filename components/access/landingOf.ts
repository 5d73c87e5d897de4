import { obstacleTo, type Obstacle } from '@/domain/access';
import type { Me } from '@/domain/member';

export const WAY_PAST: Record<Obstacle, string> = {
  profile_required: '/onboarding',
  verification_required: '/verification',
  subscription_required: '/paywall',
  seller_approval_required: '/seller',
  pro_required: '/seller',
  reviewer_required: '/account',
};

/** Onboarding, Verification, the Paywall or Home; or `returnTo`, once nothing stands in the way. */
export function landingOf(me: Me, returnTo: string | null): string {
  const obstacle = obstacleTo('member', me);
  if (!obstacle) return returnTo ?? (me.profile?.activeRole === 'seller' ? '/seller' : '/discover');
  // Staff need neither approval nor a plan, and their queue opens from Account.
  return me.profile?.isReviewer ? (returnTo ?? '/account') : WAY_PAST[obstacle];
}
