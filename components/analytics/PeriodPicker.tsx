import { useTranslation } from 'react-i18next';

import { Segmented } from '@/components/ui';
import { PERIODS } from '@/domain/analytics';

import { useAnalyticsParams } from './useAnalyticsParams';

export function PeriodPicker() {
  const { t } = useTranslation();
  const { days, change } = useAnalyticsParams();
  return (
    <Segmented
      label={t('analytics.period.label')}
      options={PERIODS.map((value) => ({
        value,
        label: t('analytics.period.days', { days: value }),
      }))}
      value={days}
      onChange={(chosen) => change({ days: chosen })}
    />
  );
}
