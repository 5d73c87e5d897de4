import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWantedInfiniteQuery } from '@/api/endpoints/analytics';
import { RequirementCard } from '@/components/finder/RequirementCard';
import { MissingScreen } from '@/components/shell/FallbackScreens';
import { EmptyState, goBack, PagedList, Screen, Text } from '@/components/ui';
import { wantedSchema, type WantedQuery } from '@/domain/analytics';
import { check } from '@/domain/validation';
import { dotted } from '@/hooks/useStoneText';

import { OpenCount } from './OpenCount';
import { useDemandText } from './useDemandText';

const DEMAND = '/seller/analytics?tab=demand';

/** The open requirements behind a figure of Demand, an insight, or one stone. */
export function WantedScreen() {
  const checked = check(wantedSchema, useLocalSearchParams());
  return checked.ok ? <WantedList wanted={checked.value} /> : <MissingScreen />;
}

function WantedList({ wanted }: { wanted: WantedQuery }) {
  const { t } = useTranslation();
  const text = useDemandText();
  const query = useWantedInfiniteQuery(wanted);
  const total = query.currentData?.pages[0]?.total;

  const header = !total ? null : (
    <View>
      <OpenCount count={total} />
      <Text variant="caption" colour="secondary">
        {dotted(
          wanted.market && text.market(wanted.market),
          wanted.only && t(`analytics.wanted.${wanted.only}`),
          wanted.listingId && t('analytics.wanted.ofStone'),
        )}
      </Text>
    </View>
  );

  return (
    <Screen title={text.kind(wanted) || t('analytics.wanted.title')} back={DEMAND} scroll={false}>
      <PagedList
        query={query}
        ListHeaderComponent={header}
        renderItem={({ item }) => <RequirementCard requirement={item} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('analytics.wanted.none.title')}
            help={t('analytics.wanted.none.help')}
            action={{ label: t('common.back'), variant: 'outlined', onPress: () => goBack(DEMAND) }}
          />
        }
      />
    </Screen>
  );
}
