import { useTranslation } from 'react-i18next';

import { Badge, Banner, QueryView, RowCard, Screen, Section } from '@/components/ui';
import type { Subscription } from '@/domain/member';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';

import { PlanChooser } from './PlanChooser';

function Standing({ subscription }: { subscription: Subscription | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!subscription)
    return <RowCard icon="ribbon-outline" tone="neutral" title={t('billing.status.none')} />;
  const { plan, active, expiresAt } = subscription;
  return (
    <RowCard
      icon="ribbon"
      title={t(`billing.plans.${plan}`)}
      detail={t(active ? 'billing.status.until' : 'billing.status.endedOn', {
        date: format.date(expiresAt),
      })}
      trailing={
        <Badge
          tone={active ? 'green' : 'warning'}
          label={t(active ? 'billing.status.active' : 'billing.status.ended')}
        />
      }
    />
  );
}

export function SubscriptionScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('billing.subscription')} back="/account">
      <QueryView query={useMe()}>
        {(me) => (
          <>
            <Standing subscription={me.subscription} />
            {me.profile?.sellerStatus === 'approved' && (
              <Banner message={t('billing.status.lapseHelp')} />
            )}
            <Section title={t('billing.plansLabel')}>
              <PlanChooser me={me} />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
