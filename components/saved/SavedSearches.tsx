import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { api } from '@/api/client';
import { useMarkSearchOpenedMutation } from '@/api/endpoints/search';
import { addressParams } from '@/components/discover/useSearchAddress';
import { WantedGem } from '@/components/finder/WantedGem';
import {
  Badge,
  Card,
  centred,
  Column,
  EmptyState,
  IconButton,
  QueryView,
  Row,
  Text,
  Touchable,
  type Query,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { SavedSearch } from '@/domain/search/types';
import { useBackToDiscover } from '@/hooks/useBackToDiscover';
import { useFilterLabels } from '@/hooks/useFilterLabels';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch } from '@/hooks/useStore';

import { EditSearchSheet } from './EditSearchSheet';

function SavedSearchCard({ search, onEdit }: { search: SavedSearch; onEdit(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [markOpened] = useMarkSearchOpenedMutation();
  const { id, name, filters, sort, newCount, openedAt } = search;
  const { species, variety = [], colour = [], shape = [] } = filters;
  const summary = useFilterLabels().summary(filters);

  function open() {
    void markOpened(id);
    // Discover may be showing this very search already, from before the new stones came.
    if (newCount > 0) dispatch(api.util.invalidateTags(['Search']));
    router.dismissTo({ pathname: '/discover', params: addressParams(filters, sort) });
  }

  return (
    <Card unread={newCount > 0} style={styles.card}>
      <Touchable role="link" onPress={open} style={styles.link}>
        <WantedGem
          wanted={{
            species: species?.[0] ?? 'other',
            varieties: variety,
            colours: colour,
            shapes: shape,
          }}
        />
        <Column gap={SPACE.tight} style={styles.words}>
          <Text weight="semibold">{name}</Text>
          {summary !== name && (
            <Text variant="caption" colour="secondary">
              {summary}
            </Text>
          )}
          <Row wrap>
            {newCount > 0 ? (
              <Badge solid tone="orange" label={t('discover.searches.new', { total: newCount })} />
            ) : (
              <Badge label={t('discover.searches.nothingNew')} />
            )}
            <Text variant="caption" colour="secondary">
              {t('discover.searches.since', { when: format.moment(openedAt) })}
            </Text>
          </Row>
        </Column>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        size={20}
        colour="secondary"
        label={t('discover.searches.edit', { name })}
        onPress={onEdit}
      />
    </Card>
  );
}

export function SavedSearches({ query }: { query: Query<SavedSearch[]> }) {
  const backToDiscover = useBackToDiscover();
  const { t } = useTranslation();
  const [edited, setEdited] = useState<SavedSearch>();
  return (
    <Column style={[styles.list, centred('form')]}>
      <QueryView query={query}>
        {(searches) =>
          searches.length > 0 ? (
            searches.map((search) => (
              <SavedSearchCard key={search.id} search={search} onEdit={() => setEdited(search)} />
            ))
          ) : (
            <EmptyState
              icon="bookmark-outline"
              title={t('discover.shortlist.noSearches')}
              help={t('discover.shortlist.noSearchesHelp')}
              action={{
                label: t('discover.shortlist.browse'),
                onPress: backToDiscover,
              }}
            />
          )
        }
      </QueryView>
      {edited && <EditSearchSheet search={edited} onClose={() => setEdited(undefined)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: SPACE.tight },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.between },
  words: { flex: 1 },
});
