import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListingQuery } from '@/api/endpoints/listings';
import { useIncomingInfiniteQuery } from '@/api/endpoints/offers';
import { OfferBadge } from '@/components/finder/OfferTerms';
import { RequirementCard } from '@/components/finder/RequirementCard';
import { NoticeBell } from '@/components/notices/NoticeBell';
import {
  Badge,
  Chip,
  EmptyState,
  PagedList,
  Row,
  Screen,
  Text,
  UnderlineTabs,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { INCOMING_VIEWS, type IncomingRequirement, type IncomingView } from '@/domain/finder/types';
import { useFormat } from '@/hooks/useFormat';
import { useStoneText } from '@/hooks/useStoneText';

import { Reason } from './Reason';

function IncomingCard({ requirement }: { requirement: IncomingRequirement }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { response, isNew } = requirement;
  return (
    <RequirementCard requirement={requirement} unread={isNew}>
      <Row spread>
        {response ? (
          <Text variant="label" style={styles.shrink}>
            {t('common.labelled', {
              label: t('finder.incoming.yourResponse'),
              value: response.price
                ? format.money(response.price, response.currency)
                : t('common.onRequest'),
            })}
          </Text>
        ) : (
          <Reason requirement={requirement} />
        )}
        <View>
          {response && <OfferBadge status={response.status} />}
          {isNew && <Badge solid tone="orange" label={t('finder.incoming.new')} />}
        </View>
      </Row>
    </RequirementCard>
  );
}

function OneStoneChip({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  const text = useStoneText();
  const { data: stone } = useListingQuery(listingId);
  const label = t('finder.incoming.forStone', {
    name: stone ? text.title(stone) : t('common.stones', { count: 1 }),
  });
  return (
    <Row>
      <Chip
        look="tinted"
        label={label}
        aria-label={t('common.remove', { name: label })}
        trailingIcon="close"
        onPress={() => router.setParams({ listingId: undefined })}
      />
    </Row>
  );
}

export function IncomingScreen() {
  const { t } = useTranslation();
  const { listingId } = useLocalSearchParams<{ listingId?: string }>();
  const [view, setView] = useState<IncomingView>('unanswered');
  const [inStock, setInStock] = useState(false);
  const query = useIncomingInfiniteQuery({ view, inStock, listingId });

  const reasonChips = view === 'unanswered' && (
    <Row wrap role="radiogroup" aria-label={t('finder.incoming.title')}>
      {[false, true].map((only) => (
        <Chip
          key={String(only)}
          role="radio"
          look="outlined"
          label={t(only ? 'finder.incoming.inStock' : 'finder.incoming.all')}
          selected={inStock === only}
          onPress={() => setInStock(only)}
        />
      ))}
    </Row>
  );

  return (
    <Screen
      title={t('finder.incoming.title')}
      back="/seller"
      scroll={false}
      actions={<NoticeBell />}
      subheader={
        <UnderlineTabs
          label={t('finder.incoming.title')}
          options={INCOMING_VIEWS.map((value) => ({
            value,
            label: t(`finder.incoming.${value}.tab`),
          }))}
          value={view}
          onChange={setView}
        />
      }
    >
      <PagedList
        key={view}
        query={query}
        ListHeaderComponent={
          listingId ? <OneStoneChip listingId={listingId} /> : reasonChips || null
        }
        ListHeaderComponentStyle={styles.chips}
        renderItem={({ item }) => <IncomingCard requirement={item} />}
        empty={
          <EmptyState
            icon={view === 'answered' ? 'pricetags-outline' : 'file-tray-outline'}
            title={t(`finder.incoming.${view}.emptyTitle`)}
            help={t(`finder.incoming.${view}.emptyHelp`)}
            action={{
              label: t(`finder.incoming.${view}.emptyAction`),
              onPress: () =>
                view === 'answered' ? setView('unanswered') : router.push('/seller/edit/new'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  chips: { marginVertical: -SPACE.tight },
});
