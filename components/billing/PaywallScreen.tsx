import { Redirect, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JoiningProgress } from '@/components/joining/JoiningProgress';
import { Banner, HeroScreen } from '@/components/ui';
import type { Me } from '@/domain/member';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';

import { PlanChooser } from './PlanChooser';

export function PaywallScreen() {
  const { data: me } = useMe();
  // Tabs stay mounted, and each visit must start from the plan that the member then has.
  return useIsFocused() && me && <Paywall me={me} />;
}

function Paywall({ me }: { me: Me }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { profile, subscription } = me;
  const plan = subscription?.active ? subscription.plan : null;
  const [planOnArrival] = useState(plan);

  if (profile?.verificationStatus !== 'approved' || plan === 'pro' || (plan && !planOnArrival)) {
    return <Redirect href={planOnArrival ? '/seller' : '/'} />;
  }
  return (
    <HeroScreen
      compact
      heroContent={!subscription && <JoiningProgress step="plan" />}
      icon="ribbon-outline"
      title={t('billing.title')}
      subtitle={t(plan ? 'billing.upgradeSubtitle' : 'billing.subtitle')}
      back={plan ? '/seller' : undefined}
    >
      {subscription && !plan && (
        <Banner
          tone="warning"
          message={t('billing.status.endedOn', { date: format.date(subscription.expiresAt) })}
        />
      )}
      <PlanChooser me={me} />
    </HeroScreen>
  );
}
