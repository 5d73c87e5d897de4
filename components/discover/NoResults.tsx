import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRelaxationsQuery } from '@/api/endpoints/search';
import { SaveSearchButton } from '@/components/saved/SaveSearchButton';
import { Column, EmptyState, Row, RowCard, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Group } from '@/domain/search/criteria';
import { filtersToParams } from '@/domain/search/params';

import { ClearAllButton } from './filters/ClearAllButton';
import type { ResultsProps } from './ResultsHeader';

/** Never a dead end: post the search as a requirement, or drop the filter that empties it. */
export function NoResults({
  filters,
  sort,
  onChange,
}: Pick<ResultsProps, 'filters' | 'sort' | 'onChange'>) {
  const { t } = useTranslation();
  const { currentData: relaxations = [] } = useRelaxationsQuery(filters);

  const widened = (group: Group) =>
    group === 'labGrown'
      ? t(`discover.chips.labGrown.${filters.labGrown ? 'no' : 'yes'}`)
      : t(`discover.none.any.${group}`, { text: filters.text });

  return (
    <View>
      <EmptyState
        icon="telescope-outline"
        title={t('discover.none.title')}
        help={t('discover.none.help')}
        action={{
          label: t('discover.none.action'),
          icon: 'locate',
          onPress: () => router.push({ pathname: '/finder/new', params: filtersToParams(filters) }),
        }}
      >
        {relaxations.length > 0 && (
          <Column gap={SPACE.small} style={styles.relaxations}>
            <Text variant="badge" colour="secondary" align="center">
              {t('discover.none.widen')}
            </Text>
            {relaxations.map(({ without, total, filters: wider }) => (
              <RowCard
                key={without.join()}
                icon="expand-outline"
                title={t('common.labelled', {
                  label: without.map(widened).join(' + '),
                  value: t('common.stones', { count: total }),
                })}
                onPress={() => onChange(wider)}
              />
            ))}
          </Column>
        )}
        <Row wrap gap={SPACE.gutter} style={styles.others}>
          <SaveSearchButton filters={filters} sort={sort} />
          <ClearAllButton filters={filters} onChange={onChange} />
        </Row>
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  relaxations: { alignSelf: 'stretch', marginTop: SPACE.section },
  others: { justifyContent: 'center' },
});
