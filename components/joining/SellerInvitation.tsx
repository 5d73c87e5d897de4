import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, Column, Icon, Points, Text } from '@/components/ui';
import { GRADIENTS, RADIUS, SPACE } from '@/constants/theme';
import type { SellerStatus } from '@/domain/member';
import type { Submission } from '@/domain/verification';
import { useFormat } from '@/hooks/useFormat';
import { useAccount, useProfile } from '@/hooks/useMe';

import { LatestSubmission } from './LatestSubmission';
import { ReviewStep } from './ReviewStep';
import { Step } from './Step';

const BENEFITS = ['reach', 'requirements', 'analytics'] as const;

function ApplyStep({ status, latest }: { status: SellerStatus; latest?: Submission }) {
  const { t } = useTranslation();
  const format = useFormat();
  const icon = 'document-text-outline';
  const detail = t('joining.seller.applyHelp');

  if (status === 'pending' || status === 'approved') {
    const sentOn = latest ? format.date(latest.submittedAt) : detail;
    return <Step state="done" icon={icon} title={t('joining.seller.applied')} detail={sentOn} />;
  }
  const isRetry = status === 'rejected';
  return (
    <Step
      state={isRetry ? 'failed' : 'current'}
      icon={icon}
      title={t(isRetry ? 'joining.seller.rejected' : 'joining.seller.applyTitle')}
      detail={detail}
    >
      <Banner tone="danger" title={t('joining.reviewerSaid')} message={latest?.reason} />
      <Button
        label={t(isRetry ? 'joining.seller.applyAgain' : 'joining.seller.apply')}
        onPress={() => router.push('/seller/apply')}
      />
    </Step>
  );
}

function ProStep({ approved }: { approved: boolean }) {
  const { t } = useTranslation();
  const beforePaying = approved ? 'current' : 'ahead';
  const state = useAccount().subscription?.plan === 'pro' ? 'done' : beforePaying;
  return (
    <Step
      state={state}
      icon="ribbon-outline"
      title={t('joining.seller.pro.title')}
      detail={t(`joining.seller.pro.${state}`)}
    >
      {state === 'current' && (
        <Button
          tone="orange"
          label={t('joining.seller.pro.action')}
          onPress={() => router.navigate('/paywall')}
        />
      )}
    </Step>
  );
}

/** What the Seller tab shows until a member is approved and on Pro. */
export function SellerInvitation() {
  const { t } = useTranslation();
  const { sellerStatus } = useProfile();
  const approved = sellerStatus === 'approved';
  return (
    <>
      <Card style={styles.card}>
        <LinearGradient colors={GRADIENTS.hero} start={[0, 0]} end={[1, 1]} style={styles.hero}>
          <Icon name="storefront-outline" size={36} colour="onFill" />
          <Text variant="figure" role="heading" aria-level={2} colour="onFill">
            {t('joining.seller.title')}
          </Text>
          <Text variant="small" weight="medium" colour="onFill">
            {t('joining.seller.pitch')}
          </Text>
        </LinearGradient>
        {sellerStatus === 'none' && (
          <Column style={styles.benefits}>
            <Points points={BENEFITS.map((benefit) => t(`joining.seller.benefits.${benefit}`))} />
          </Column>
        )}
      </Card>
      <LatestSubmission kind="seller">
        {(latest) => (
          <>
            <ApplyStep status={sellerStatus} latest={latest} />
            <ReviewStep approved={approved} latest={latest} />
            <ProStep approved={approved} />
          </>
        )}
      </LatestSubmission>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: RADIUS.feature, overflow: 'hidden' },
  hero: { gap: SPACE.tight, padding: 20 },
  benefits: { padding: SPACE.gutter },
});
