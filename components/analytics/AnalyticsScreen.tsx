import { useTranslation } from 'react-i18next';

import { Screen, UnderlineTabs } from '@/components/ui';

import { DemandTab } from './DemandTab';
import { ExportButton } from './ExportButton';
import { ListingsTab } from './ListingsTab';
import { OverviewTab } from './OverviewTab';
import { RefreshingPage } from './RefreshingPage';
import { TABS, useAnalyticsParams } from './useAnalyticsParams';

export function AnalyticsScreen() {
  const { t } = useTranslation();
  const { tab, days, change } = useAnalyticsParams();
  const title = t('analytics.title');
  return (
    <Screen
      title={title}
      back="/seller"
      width="wide"
      scroll={false}
      actions={<ExportButton days={days} />}
      subheader={
        <UnderlineTabs
          label={title}
          options={TABS.map((value) => ({ value, label: t(`analytics.tabs.${value}`) }))}
          value={tab}
          onChange={(chosen) => change({ tab: chosen, insight: undefined })}
        />
      }
    >
      {tab === 'listings' ? (
        <ListingsTab />
      ) : (
        <RefreshingPage key={tab}>
          {tab === 'overview' ? <OverviewTab /> : <DemandTab />}
        </RefreshingPage>
      )}
    </Screen>
  );
}
