import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { api } from '@/api/client';
import { ReportQueue } from '@/components/moderation/ReportQueue';
import { IconButton, Screen, UnderlineTabs } from '@/components/ui';
import { isOneOf } from '@/domain/text';
import { useAppDispatch } from '@/hooks/useStore';

import { SubmissionQueue } from './SubmissionQueue';
import { useWaitingCounts } from './useWaitingCounts';

const TABS = ['business', 'seller', 'reports', 'decided'] as const;

export function ReviewScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const params = useLocalSearchParams();
  const tab = isOneOf(TABS, params.tab) ? params.tab : 'business';
  const counts = { ...useWaitingCounts(), decided: undefined };

  return (
    <Screen
      title={t('review.title')}
      back="/account"
      scroll={false}
      actions={
        <IconButton
          icon="refresh"
          colour="brand"
          label={t('review.refresh')}
          onPress={() => dispatch(api.util.invalidateTags(['Reviews', 'Reports']))}
        />
      }
      subheader={
        <UnderlineTabs
          label={t('review.title')}
          options={TABS.map((value) => ({
            value,
            label: t(`review.tabs.${value}`),
            count: counts[value],
          }))}
          value={tab}
          onChange={(chosen) => router.setParams({ tab: chosen })}
        />
      }
    >
      {tab === 'reports' ? <ReportQueue /> : <SubmissionQueue key={tab} list={tab} />}
    </Screen>
  );
}
