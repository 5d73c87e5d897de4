import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSellerCompanyQuery } from '@/api/endpoints/listings';
import { useSearchCountsQuery, useStonesInfiniteQuery } from '@/api/endpoints/search';
import { CompanyName } from '@/components/access/CompanyName';
import { CompareLink } from '@/components/compare/CompareLink';
import { StoneGrid } from '@/components/stone/StoneGrid';
import {
  Avatar,
  Card,
  centred,
  Chip,
  Column,
  EmptyState,
  Icon,
  QueryView,
  Row,
  RowsSkeleton,
  Screen,
  Text,
  type IconName,
} from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { SellerCompany } from '@/domain/listing';
import type { Filters } from '@/domain/search/filters';
import type { Species } from '@/domain/vocabulary';
import { useBackToDiscover } from '@/hooks/useBackToDiscover';
import { useCompanyLine } from '@/hooks/useCompanyLine';
import { useFormat } from '@/hooks/useFormat';
import { useVocabulary } from '@/hooks/useVocabulary';

export function CompanyScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSellerCompanyQuery(id);
  return (
    <Screen
      back="/discover"
      scroll={false}
      width="wide"
      title={t('stone.fields.seller')}
      actions={<CompareLink />}
    >
      <View style={styles.page}>
        <QueryView
          query={query}
          skeleton={
            <View style={styles.skeleton}>
              <RowsSkeleton />
            </View>
          }
        >
          {(company) => <CompanyStones company={company} />}
        </QueryView>
      </View>
    </Screen>
  );
}

function CompanyCard({ company }: { company: SellerCompany }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { term } = useVocabulary();
  const companyLine = useCompanyLine();
  const list = format.list(company.specialties.map((species) => term('species', species)));
  const fact = (icon: IconName, words: string) => (
    <Row align="flex-start">
      <Icon name={icon} size={18} colour="brand" />
      <Text variant="small" colour="secondary" style={styles.fill}>
        {words}
      </Text>
    </Row>
  );
  return (
    <Card style={styles.card}>
      <Row gap={SPACE.between}>
        <Avatar name={company.companyName} size={60} />
        <View style={styles.fill}>
          <CompanyName company={company} variant="section" weight="bold" numberOfLines={4} />
          <Text variant="small" colour="secondary">
            {companyLine(company)}
          </Text>
        </View>
      </Row>
      <Column gap={6}>
        {fact('shield-checkmark-outline', t('stone.company.vouch'))}
        {!!list && fact('diamond-outline', t('stone.company.specialties', { list }))}
        {fact(
          'calendar-outline',
          t('stone.company.since', { date: format.date(company.memberSince) }),
        )}
      </Column>
    </Card>
  );
}

type Shelf = Pick<Filters, 'species' | 'labGrown'>;

function CompanyStones({ company }: { company: SellerCompany }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { term } = useVocabulary();
  const browse = useBackToDiscover();
  const { currentData: counts } = useSearchCountsQuery({ sellerId: company.id });
  const { natural = 0, labGrown = 0 } = counts ?? {};
  const [chosen, choose] = useState<Shelf>();
  const shown = chosen ?? (labGrown > 0 && natural === 0 ? { labGrown: true } : {});
  const stones = useStonesInfiniteQuery({ sellerId: company.id, ...shown });
  const bySpecies = Object.entries(counts?.facets.species ?? {}) as [Species, number][];

  const chip = (label: string, count: number, shelf: Shelf) =>
    count > 0 && (
      <Chip
        key={label}
        role="radio"
        look="outlined"
        label={label}
        note={format.number(count)}
        selected={shelf.species?.[0] === shown.species?.[0] && shelf.labGrown === shown.labGrown}
        onPress={() => choose(shelf)}
      />
    );

  return (
    <StoneGrid
      query={stones}
      ListHeaderComponent={
        <Column>
          <CompanyCard company={company} />
          <Row wrap role="radiogroup" aria-label={t('stone.fields.species')}>
            {chip(t(labGrown > 0 ? 'stone.natural' : 'stone.company.all'), natural, {})}
            {bySpecies
              .sort(([, a], [, b]) => b - a)
              .map(([species, count]) =>
                chip(term('species', species), count, { species: [species] }),
              )}
            {chip(t('common.labGrown'), labGrown, { labGrown: true })}
          </Row>
        </Column>
      }
      empty={
        <EmptyState
          icon="diamond-outline"
          title={t('stone.company.emptyTitle')}
          help={t('stone.company.emptyHelp')}
          action={{ label: t('stone.detail.browse'), onPress: browse }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, ...centred('wide') },
  skeleton: { padding: SPACE.gutter },
  card: { borderRadius: RADIUS.feature },
  fill: { flex: 1 },
});
