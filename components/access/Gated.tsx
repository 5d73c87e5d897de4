import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, Screen } from '@/components/ui';
import { obstacleTo, type Gate, type Obstacle } from '@/domain/access';
import { useMe } from '@/hooks/useMe';

export const WAY_PAST: Record<Obstacle, Href> = {
  profile_required: '/onboarding',
  verification_required: '/verification',
  subscription_required: '/paywall',
  seller_approval_required: '/seller',
  pro_required: '/paywall',
  reviewer_required: '/account',
};

/** Shows a screen to those whom the server would let in, and tells everyone else why not. */
export function Gated({
  gate,
  title,
  children,
}: {
  gate: Gate;
  title: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const me = useMe();
  const obstacle = me.data && obstacleTo(gate, me.data);
  if (obstacle === null) return children;
  return (
    <Screen title={title}>
      <QueryView query={me}>
        {() =>
          obstacle && (
            <EmptyState
              icon="lock-closed-outline"
              title={t('auth.locked.title', { name: title })}
              help={t(`refusals.${obstacle}`)}
              action={{
                label: t('auth.locked.action'),
                onPress: () => router.navigate(WAY_PAST[obstacle]),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
