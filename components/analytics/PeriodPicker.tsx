import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Segmented } from '@/components/ui';
import { PERIODS } from '@/domain/analytics';
import { useIsWide } from '@/hooks/useTheme';

import { useAnalyticsParams } from './useAnalyticsParams';

export function PeriodPicker() {
  const { t } = useTranslation();
  const { days, change } = useAnalyticsParams();
  return (
    <View style={useIsWide() && styles.wide}>
      <Segmented
        label={t('analytics.period.label')}
        options={PERIODS.map((value) => ({
          value,
          label: t('analytics.period.days', { days: value }),
        }))}
        value={days}
        onChange={(chosen) => change({ days: chosen })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ wide: { width: 340 } });
