import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMatchingStonesInfiniteQuery, useRequirementQuery } from '@/api/endpoints/finder';
import { useReadNoticesAbout } from '@/components/notices/useReadNoticesAbout';
import { StoneGrid } from '@/components/stone/StoneGrid';
import {
  centred,
  EmptyState,
  QueryView,
  Screen,
  showableData,
  UnderlineTabs,
} from '@/components/ui';
import { useIsWide } from '@/hooks/useTheme';

import { EndingButtons } from './EndingButtons';
import { ReceivedOffers } from './ReceivedOffers';

export function RequirementScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [tab, setTab] = useState<'responses' | 'stones'>('responses');
  const query = useRequirementQuery(id);
  const stones = useMatchingStonesInfiniteQuery(id);
  const width = useIsWide() ? 'wide' : 'form';
  useReadNoticesAbout(id);

  const loaded = showableData(query);
  const isOpen = loaded?.status === 'open';
  const stoneCount = stones.currentData?.pages[0]?.total;

  return (
    <Screen
      title={t('finder.requirement')}
      back="/finder"
      width={width}
      scroll={!loaded}
      subheader={
        isOpen && (
          <UnderlineTabs
            label={t('finder.requirement')}
            value={tab}
            onChange={setTab}
            options={[
              {
                value: 'responses',
                label: t('finder.detail.responses'),
                count: loaded.responseCount,
              },
              { value: 'stones', label: t('finder.detail.stones'), count: stoneCount },
            ]}
          />
        )
      }
      footer={loaded && <EndingButtons requirement={loaded} />}
    >
      <QueryView query={query}>
        {(requirement) =>
          isOpen && tab === 'stones' ? (
            <View style={[styles.grid, centred(width)]}>
              <StoneGrid
                query={stones}
                empty={
                  <EmptyState
                    icon="diamond-outline"
                    title={t('finder.form.noMatch')}
                    help={t('finder.detail.noStonesHelp')}
                  />
                }
              />
            </View>
          ) : (
            <ReceivedOffers
              requirement={requirement}
              stoneCount={stoneCount ?? 0}
              onSeeStones={() => setTab('stones')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1 } });
