import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CountBadge, RowCard } from '@/components/ui';

import { useWaitingCounts } from './useWaitingCounts';

export function ReviewQueueRow() {
  const { t } = useTranslation();
  const { business = 0, seller = 0, reports = 0 } = useWaitingCounts();
  return (
    <RowCard
      icon="file-tray-full-outline"
      tone="orange"
      title={t('review.title')}
      detail={t('review.summary')}
      trailing={<CountBadge count={business + seller + reports} />}
      onPress={() => router.push('/review')}
    />
  );
}
