import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Billing } from '@/api/billing';
import { useStorePlansQuery, useSupportQuery } from '@/api/endpoints/subscription';
import { Banner, Button, Column, QueryView, RowsSkeleton, Text } from '@/components/ui';
import { PLANS, type Me, type Plan } from '@/domain/member';
import { useServices } from '@/hooks/useServices';

import { PlanCard } from './PlanCard';
import { usePurchase } from './usePurchase';

function StoreCheckout({
  billing,
  plan,
  canBuy,
}: {
  billing: Billing;
  plan: Plan;
  canBuy: boolean;
}) {
  const { t } = useTranslation();
  const { busy, trouble, buy, restore, finishActivating } = usePurchase(billing);
  const main = finishActivating
    ? { label: t('billing.activate'), onPress: finishActivating }
    : {
        label: t('billing.subscribe', { plan: t(`billing.plans.${plan}`) }),
        onPress: () => buy(plan),
      };
  return (
    <>
      <Banner tone={finishActivating ? 'warning' : 'danger'} message={trouble} />
      {(canBuy || finishActivating) && (
        <Button needsConnection={!finishActivating} tone="orange" busy={busy} {...main} />
      )}
      <Text variant="caption" colour="secondary" align="center">
        {t('billing.renewal')}
      </Text>
      <Button
        compact
        variant="plain"
        label={t('billing.restore')}
        disabled={busy}
        onPress={restore}
      />
    </>
  );
}

function InvoiceRequest({ plan, account }: { plan: Plan; account: string }) {
  const { t } = useTranslation();
  const subject = encodeURIComponent(
    t('billing.invoice.subject', { plan: t(`billing.plans.${plan}`), account }),
  );
  return (
    <QueryView query={useSupportQuery()} skeleton={<RowsSkeleton rows={1} />}>
      {({ email }) => (
        <>
          <Banner
            icon="receipt-outline"
            title={t('billing.invoice.title')}
            message={t('billing.invoice.help', { email })}
          />
          <Button
            tone="orange"
            icon="mail-outline"
            label={t('billing.invoice.action')}
            onPress={() => openURL(`mailto:${email}?subject=${subject}`)}
          />
        </>
      )}
    </QueryView>
  );
}

/** The plans, and the way to pay for one: the store where there is one, and otherwise an invoice. */
export function PlanChooser({ me: { email, profile, subscription } }: { me: Me }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const current = subscription?.active ? subscription.plan : null;
  const isVerified = profile?.verificationStatus === 'approved';
  const [chosen, setChosen] = useState<Plan>(
    current || profile?.sellerStatus === 'approved' ? 'pro' : 'buyer',
  );
  return (
    <QueryView query={useStorePlansQuery()} skeleton={<RowsSkeleton rows={2} />}>
      {(offers) => (
        <Column>
          <Column role="radiogroup" aria-label={t('billing.plansLabel')}>
            {PLANS.map((plan) => (
              <PlanCard
                key={plan}
                plan={plan}
                offer={offers.find(({ id }) => id === plan)}
                isCurrent={plan === current}
                selected={plan === chosen}
                onPress={() => setChosen(plan)}
              />
            ))}
          </Column>
          {!isVerified && <Banner message={t('billing.status.noneHelp')} />}
          {billing ? (
            <StoreCheckout
              billing={billing}
              plan={chosen}
              canBuy={isVerified && chosen !== current}
            />
          ) : (
            isVerified && <InvoiceRequest plan={chosen} account={email} />
          )}
        </Column>
      )}
    </QueryView>
  );
}
