import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, goBack, Screen, Text } from '@/components/ui';
import { useProfile } from '@/hooks/useMe';

import { ApplicationForm } from './ApplicationForm';
import { LatestSubmission } from './LatestSubmission';

export function SellerApplicationScreen() {
  const { t } = useTranslation();
  const { sellerStatus } = useProfile();
  const hasApplied = sellerStatus === 'pending' || sellerStatus === 'approved';

  useFocusEffect(
    useCallback(() => {
      if (hasApplied) goBack('/seller');
    }, [hasApplied]),
  );

  return (
    <Screen title={t('joining.seller.title')} back="/seller">
      <Text colour="secondary">{t('joining.seller.intro')}</Text>
      <LatestSubmission kind="seller">
        {(latest) =>
          !hasApplied && (
            <>
              <Banner tone="danger" title={t('joining.reviewerSaid')} message={latest?.reason} />
              <ApplicationForm kind="seller" earlier={latest} />
            </>
          )
        }
      </LatestSubmission>
    </Screen>
  );
}
