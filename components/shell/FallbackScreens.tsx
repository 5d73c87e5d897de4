import { router, type ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';

export function MissingScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.brand')}>
      <EmptyState
        icon="compass-outline"
        title={t('common.missing.title')}
        help={t('common.missing.help')}
        action={{ label: t('common.missing.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.failure.crashTitle')}
      help={t('common.failure.unexpected')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
