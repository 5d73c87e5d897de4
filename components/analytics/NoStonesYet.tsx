import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';

import { useAnalyticsParams } from './useAnalyticsParams';

export function NoStonesYet() {
  const { t } = useTranslation();
  const { change } = useAnalyticsParams();
  return (
    <EmptyState
      icon="analytics-outline"
      title={t('analytics.empty.title')}
      help={t('analytics.empty.help')}
      action={{
        label: t('analytics.home.tiles.add'),
        icon: 'add',
        onPress: () => router.push('/seller/edit/new'),
      }}
    >
      <Button
        compact
        variant="plain"
        label={t('analytics.empty.demand')}
        onPress={() => change({ tab: 'demand' })}
      />
    </EmptyState>
  );
}
