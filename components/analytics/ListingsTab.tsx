import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRankedStonesInfiniteQuery } from '@/api/endpoints/analytics';
import {
  Banner,
  Button,
  Chip,
  Column,
  EmptyState,
  OptionSheet,
  PagedList,
  Row,
  Text,
  TextField,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { INSIGHT_RULES, RANKINGS, type Ranking } from '@/domain/analytics';
import { LIMITS } from '@/domain/limits';
import { useDebounced } from '@/hooks/useDebounced';

import { INSIGHT_ICONS } from './Insights';
import { NoStonesYet } from './NoStonesYet';
import { SideBySide } from './Panel';
import { PeriodPicker } from './PeriodPicker';
import { RankedStoneCard } from './RankedStoneCard';
import { useAnalyticsParams } from './useAnalyticsParams';

export function ListingsTab() {
  const { t } = useTranslation();
  const { days, insight, change } = useAnalyticsParams();
  const [typed, setTyped] = useState('');
  const [sort, setSort] = useState<Ranking>('views');
  const [isSorting, setIsSorting] = useState(false);
  const q = useDebounced(typed.trim());
  const query = useRankedStonesInfiniteQuery({ days, sort, q, insight });
  const firstPage = query.currentData?.pages[0];
  const isNarrowed = !!(q || insight);

  function showEveryStone() {
    setTyped('');
    change({ insight: undefined });
  }

  const header = (
    <Column>
      <SideBySide>
        <PeriodPicker />
        <TextField
          hideLabel
          label={t('analytics.listings.search')}
          icon="search"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={LIMITS.searchLength}
          value={typed}
          onChange={setTyped}
        />
      </SideBySide>
      {insight && (
        <Banner
          icon={INSIGHT_ICONS[insight]}
          title={t(`analytics.insights.${insight}.rule`, INSIGHT_RULES)}
          message={t(`analytics.insights.${insight}.advice`)}
        />
      )}
      <Row spread wrap style={styles.tools}>
        <Row>
          <Text variant="label">{firstPage && t('common.stones', { count: firstPage.total })}</Text>
          {isNarrowed && (
            <Chip
              look="tinted"
              label={t('common.clear')}
              trailingIcon="close"
              onPress={showEveryStone}
            />
          )}
        </Row>
        <Button
          compact
          variant="plain"
          icon="swap-vertical"
          label={t(`analytics.listings.sorts.${sort}`)}
          onPress={() => setIsSorting(true)}
        />
      </Row>
      {!isNarrowed && !!firstPage?.threadsWithoutStone && (
        <Text variant="caption" colour="secondary">
          {t('analytics.listings.withoutStone', { count: firstPage.threadsWithoutStone })}
        </Text>
      )}
    </Column>
  );

  const noneFound = (
    <EmptyState
      icon="search-outline"
      title={t('analytics.listings.none.title')}
      help={t('analytics.listings.none.help')}
      action={{
        label: t('analytics.listings.none.action'),
        variant: 'outlined',
        onPress: showEveryStone,
      }}
    />
  );

  return (
    <>
      <PagedList
        query={query}
        width="wide"
        ListHeaderComponent={isNarrowed || firstPage?.total !== 0 ? header : null}
        empty={isNarrowed ? noneFound : <NoStonesYet />}
        renderItem={({ item }) => <RankedStoneCard stone={item} />}
      />
      <OptionSheet
        visible={isSorting}
        title={t('analytics.listings.sort')}
        options={RANKINGS.map((value) => ({
          value,
          label: t(`analytics.listings.sorts.${value}`),
        }))}
        selected={[sort]}
        onChange={([chosen = sort]) => setSort(chosen)}
        onClose={() => setIsSorting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ tools: { marginVertical: -SPACE.small } });
