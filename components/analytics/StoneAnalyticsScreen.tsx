import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePerformanceQuery, useStoneReportQuery } from '@/api/endpoints/analytics';
import { StatusBadge } from '@/components/stock/ListingStatus';
import { StoneRow } from '@/components/stone/StoneRow';
import { Card, Divider, Icon, IconButton, QueryView, Row, Screen, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { StoneReport } from '@/domain/analytics';
import { useFormat } from '@/hooks/useFormat';

import { ExportButton } from './ExportButton';
import { MatchingRequirements } from './MatchingRequirements';
import { SideBySide } from './Panel';
import { PerformancePanel, PerformanceSkeleton } from './PerformancePanel';
import { PeriodPicker } from './PeriodPicker';
import { PriceStandingPanel } from './PriceStandingPanel';
import { RefreshingPage } from './RefreshingPage';
import { SteadyView } from './SteadyView';
import { useAnalyticsParams } from './useAnalyticsParams';

export function StoneAnalyticsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const scope = { days: useAnalyticsParams().days, listingId: id };
  const reportQuery = useStoneReportQuery(id);
  const performanceQuery = usePerformanceQuery(scope);

  const actions = reportQuery.currentData && (
    <>
      <IconButton
        icon="create-outline"
        colour="brand"
        label={t('analytics.stone.edit')}
        onPress={() => router.push(`/seller/edit/${id}`)}
      />
      <ExportButton {...scope} />
    </>
  );

  return (
    <Screen
      title={t('analytics.stone.title')}
      back="/seller/analytics?tab=listings"
      width="wide"
      scroll={false}
      actions={actions}
    >
      <RefreshingPage>
        <QueryView query={reportQuery} skeleton={<PerformanceSkeleton />}>
          {(report) => (
            <>
              <StoneSummary {...report} />
              <PeriodPicker />
              <SteadyView query={performanceQuery} skeleton={<PerformanceSkeleton />}>
                {(performance) => <PerformancePanel performance={performance} />}
              </SteadyView>
              {report.listing.status !== 'draft' && (
                <SideBySide>
                  <PriceStandingPanel {...report} />
                  <MatchingRequirements listing={report.listing} />
                </SideBySide>
              )}
            </>
          )}
        </QueryView>
      </RefreshingPage>
    </Screen>
  );
}

function StoneSummary({ listing, daysListed }: StoneReport) {
  const { t } = useTranslation();
  const format = useFormat();

  function age(): string {
    if (daysListed !== null) return t('analytics.stone.listed', { count: daysListed });
    if (!listing.publishedAt) return t('analytics.stone.unpublished');
    return t('analytics.stone.firstPublished', { date: format.date(listing.publishedAt) });
  }

  return (
    <Card onPress={() => router.push(`/stone/${listing.id}`)} style={styles.summary}>
      <StoneRow
        stone={listing}
        trailing={<Icon name="chevron-forward" size={18} colour="secondary" />}
      />
      <Divider />
      <Row>
        <StatusBadge status={listing.status} />
        <Text variant="caption" colour="secondary" style={styles.age}>
          {age()}
        </Text>
        <Text variant="caption" colour="secondary" numberOfLines={1} style={styles.stockNumber}>
          {listing.stockNumber}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, padding: SPACE.between },
  age: { flex: 1 },
  stockNumber: { maxWidth: '35%' },
});
