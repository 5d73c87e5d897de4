import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStockCountsQuery, useStockInfiniteQuery } from '@/api/endpoints/listings';
import { Gated } from '@/components/access/Gated';
import { ExportStockButton } from '@/components/imports/ExportStockButton';
import {
  Banner,
  Button,
  IconButton,
  PagedList,
  Row,
  Screen,
  TextField,
  UnderlineTabs,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { obstacleTo } from '@/domain/access';
import { LIMITS } from '@/domain/limits';
import { LISTING_STATUSES } from '@/domain/listing';
import { isOneOf } from '@/domain/text';
import { useDebounced } from '@/hooks/useDebounced';
import { useAccount } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useVocabulary } from '@/hooks/useVocabulary';

import { AddStones } from './AddStones';
import { EmptyStock } from './EmptyStock';
import { SelectionBar } from './SelectionBar';
import { StockRow } from './StockRow';
import { useSelection } from './useSelection';
import { useStockMove } from './useStockMove';

/** A seller who has left the Pro plan may still look, and see why their stones are paused. */
export function StockScreen() {
  const { t } = useTranslation();
  const lapsed = obstacleTo('seller', useAccount()) === 'pro_required';
  return (
    <Gated gate={lapsed ? 'member' : 'seller'} title={t('stock.title')}>
      <Stock lapsed={lapsed} />
    </Gated>
  );
}

function Stock({ lapsed }: { lapsed: boolean }) {
  const { t } = useTranslation();
  const { options } = useVocabulary();
  const params = useLocalSearchParams();
  const usualStatus = lapsed ? 'paused' : 'active';
  const status = isOneOf(LISTING_STATUSES, params.status) ? params.status : usualStatus;
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const stock = useStockInfiniteQuery({ status, q });
  const counts = useStockCountsQuery({ q });
  const selection = useSelection(status);
  const { move, moving, moveSheets } = useStockMove();
  const readOnly = !useOnline() || lapsed;
  const total = counts.currentData?.[status] ?? 0;
  const clearSearch = () => setTyped('');

  return (
    <Screen
      title={t('stock.title')}
      back="/seller"
      scroll={false}
      width="wide"
      actions={
        !lapsed && (
          <>
            <ExportStockButton />
            <AddStones />
          </>
        )
      }
      subheader={
        <>
          <Row gap={SPACE.tight} style={styles.tools}>
            <TextField
              hideLabel
              label={t('stock.search')}
              placeholder={t('stock.searchHint')}
              icon="search"
              enterKeyHint="search"
              autoCapitalize="none"
              autoCorrect={false}
              value={typed}
              onChange={setTyped}
              error={
                typed.trim().length > LIMITS.searchLength
                  ? t('problems.tooLong', { max: LIMITS.searchLength })
                  : undefined
              }
              style={styles.search}
            />
            {!!typed && (
              <IconButton
                icon="close-circle"
                size={20}
                colour="secondary"
                label={t('stock.clearSearch')}
                onPress={clearSearch}
              />
            )}
            {!lapsed && (
              <Button
                compact
                variant="plain"
                label={t(selection.ids ? 'common.done' : 'stock.select.start')}
                disabled={!selection.ids && (readOnly || total === 0)}
                onPress={selection.ids ? selection.stop : selection.restart}
              />
            )}
          </Row>
          <UnderlineTabs
            label={t('stock.title')}
            options={options('listingStatus', LISTING_STATUSES).map((option) => ({
              ...option,
              count: counts.data?.[option.value],
            }))}
            value={status}
            onChange={(chosen) => router.setParams({ status: chosen })}
          />
        </>
      }
      footer={
        selection.ids && (
          <SelectionBar shown={{ status, q }} {...{ selection, total, move, moving }} />
        )
      }
    >
      <PagedList
        key={`${status} ${q}`}
        query={{ ...stock, refetch: () => Promise.all([stock.refetch(), counts.refetch()]) }}
        width="wide"
        windowSize={7}
        ListHeaderComponent={
          lapsed ? (
            <Banner tone="warning" message={t('stock.lapsed.message')}>
              <Button
                compact
                tone="orange"
                label={t('stock.lapsed.action')}
                onPress={() => router.push('/paywall?plan=pro')}
                style={styles.renew}
              />
            </Banner>
          ) : null
        }
        renderItem={({ item }) => (
          <StockRow
            listing={item}
            selected={selection.ids?.has(item.id)}
            readOnly={readOnly}
            busy={moving?.ids[0] === item.id ? moving.to : undefined}
            onToggle={selection.toggle}
            onMove={move}
          />
        )}
        empty={
          <EmptyStock counts={counts.currentData} onClearSearch={clearSearch} {...{ status, q }} />
        }
      />
      {moveSheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { paddingLeft: SPACE.gutter, paddingRight: SPACE.between },
  search: { flex: 1, marginRight: SPACE.tight },
  renew: { alignSelf: 'flex-start', marginTop: SPACE.small },
});
