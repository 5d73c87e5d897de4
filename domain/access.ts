import type { Me } from './member';

/** What a route or a screen asks of a signed-in caller. */
export type Gate = 'account' | 'profile' | 'member' | 'seller' | 'reviewer';

export type Obstacle =
  | 'profile_required'
  | 'verification_required'
  | 'subscription_required'
  | 'seller_approval_required'
  | 'pro_required'
  | 'reviewer_required';

/** The first thing that keeps this member out, or null. The server and the screens share it. */
export function obstacleTo(
  gate: Gate,
  { profile, subscription }: Pick<Me, 'profile' | 'subscription'>,
): Obstacle | null {
  if (gate === 'account') return null;
  if (gate === 'reviewer') return profile?.isReviewer ? null : 'reviewer_required';
  if (!profile) return 'profile_required';
  if (gate === 'profile') return null;
  if (profile.verificationStatus !== 'approved') return 'verification_required';
  if (!subscription?.active) return 'subscription_required';
  if (gate === 'member') return null;
  if (profile.sellerStatus !== 'approved') return 'seller_approval_required';
  return subscription.plan === 'pro' ? null : 'pro_required';
}
