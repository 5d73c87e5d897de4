import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSubmissionsQuery } from '@/api/endpoints/verifications';
import { EmptyState } from '@/components/ui';
import type { Obstacle } from '@/domain/access';
import { useAccount } from '@/hooks/useMe';

import { WAY_PAST } from './landingOf';

type Lock = Exclude<Obstacle, 'seller_approval_required' | 'pro_required'>;

function useReason(obstacle: Lock) {
  const { profile, subscription } = useAccount();
  const { data } = useSubmissionsQuery(undefined, { skip: obstacle !== 'verification_required' });
  if (obstacle === 'profile_required') return 'noProfile';
  if (obstacle === 'reviewer_required') return 'notReviewer';
  if (obstacle === 'subscription_required') return subscription ? 'lapsed' : 'unpaid';
  if (profile?.verificationStatus === 'rejected') return 'rejected';
  const isWaiting = data?.items.some((one) => one.kind === 'business' && one.status === 'pending');
  return isWaiting ? 'inReview' : 'unverified';
}

/** Says why a screen is shut, and leads to what opens it. */
export function Locked({ obstacle, name }: { obstacle: Lock; name: string }) {
  const { t } = useTranslation();
  const reason = useReason(obstacle);
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('auth.locked.title', { name })}
      help={t(`auth.locked.${reason}.help`)}
      action={{
        label: t(`auth.locked.${reason}.action`),
        onPress: () => router.navigate(WAY_PAST[obstacle]),
      }}
    />
  );
}
