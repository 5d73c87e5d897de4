import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StatusRow } from '@/components/joining/StatusRow';
import { IconCircle, RowCard, Section } from '@/components/ui';
import type { Profile, Subscription } from '@/domain/member';
import { formatPhone } from '@/domain/phone';
import { useCompanyLine } from '@/hooks/useCompanyLine';
import { useFormat } from '@/hooks/useFormat';
import { dotted, unbroken } from '@/hooks/useStoneText';
import { useVocabulary } from '@/hooks/useVocabulary';

const openSeller = () => router.navigate('/seller');

export function BusinessRows({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { term } = useVocabulary();
  const companyLine = useCompanyLine();
  const specialties = format.list(profile.specialties.map((species) => term('species', species)));
  return (
    <Section title={t('account.sections.business')}>
      <RowCard
        icon="person-outline"
        title={t('account.profile.title')}
        detail={dotted(profile.displayName, unbroken(formatPhone(profile.phone)))}
        onPress={() => router.push('/account/profile')}
      />
      <RowCard
        icon="business-outline"
        title={t('account.company.title')}
        detail={companyLine(profile)}
        onPress={() => router.push('/account/company')}
      />
      {profile.sellerStatus !== 'none' && (
        <RowCard
          icon="earth-outline"
          title={t('account.trade.title')}
          detail={specialties || t('account.trade.none')}
          onPress={() => router.push('/account/trade')}
        />
      )}
    </Section>
  );
}

export function MembershipRows({
  profile: { verificationStatus, sellerStatus },
  subscription,
}: {
  profile: Profile;
  subscription: Subscription | null;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const planLine =
    subscription &&
    t(`account.subscription.${subscription.active ? subscription.plan : 'ended'}`, {
      date: format.date(subscription.expiresAt),
    });
  return (
    <Section title={t('account.sections.membership')}>
      <StatusRow
        leading={<IconCircle name="shield-checkmark-outline" tone="green" />}
        title={t('joining.verification.title')}
        status={verificationStatus}
        onPress={() => router.push('/verification')}
      />
      {sellerStatus === 'none' ? (
        <RowCard icon="storefront-outline" title={t('joining.seller.title')} onPress={openSeller} />
      ) : (
        <StatusRow
          leading={<IconCircle name="storefront-outline" />}
          title={t('account.sellerProfile')}
          status={sellerStatus}
          onPress={openSeller}
        />
      )}
      <RowCard
        icon="card-outline"
        tone="orange"
        title={t('account.subscription.title')}
        detail={planLine ?? t('account.subscription.none')}
        onPress={() => router.push('/account/subscription')}
      />
    </Section>
  );
}
