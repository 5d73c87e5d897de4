import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRequirementsInfiniteQuery } from '@/api/endpoints/finder';
import { NoticeBell } from '@/components/notices/NoticeBell';
import {
  Badge,
  Button,
  Card,
  Divider,
  EmptyState,
  Icon,
  PagedList,
  Row,
  Screen,
  Text,
  UnderlineTabs,
} from '@/components/ui';
import { OWN_VIEWS, type OwnRequirement, type OwnView } from '@/domain/finder/types';
import { useIsWide } from '@/hooks/useTheme';

import { RequirementBrief } from './RequirementCard';

function OwnRequirementCard({ requirement }: { requirement: OwnRequirement }) {
  const { t } = useTranslation();
  const { id, responseCount: count, undecidedCount } = requirement;
  return (
    <Card onPress={() => router.push(`/finder/${id}`)}>
      <RequirementBrief requirement={requirement} />
      <Divider />
      <Row>
        <Icon
          name={count ? 'pricetags' : 'pricetags-outline'}
          size={17}
          colour={count ? 'brand' : 'secondary'}
        />
        <Text
          variant={count ? 'label' : 'small'}
          colour={count ? 'text' : 'secondary'}
          style={styles.fill}
        >
          {count ? t('finder.responses', { count }) : t('finder.noResponses')}
        </Text>
        {undecidedCount > 0 && (
          <View>
            <Badge tone="orange" label={t('finder.list.toDecide', { number: undecidedCount })} />
          </View>
        )}
        <Icon name="chevron-forward" size={18} colour="secondary" />
      </Row>
    </Card>
  );
}

export function FinderScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState<OwnView>('open');
  const open = useRequirementsInfiniteQuery('open');
  const ended = useRequirementsInfiniteQuery('ended', { skip: view !== 'ended' });
  // The most that may be open fit on one page.
  const openCount = open.data?.pages[0]?.items.length;
  const isWide = useIsWide();
  const newRequirement = (
    <Button
      compact={isWide}
      label={t('finder.form.title')}
      icon="add"
      onPress={() => router.push('/finder/new')}
    />
  );

  return (
    <Screen
      title={t('common.tabs.finder')}
      scroll={false}
      actions={
        <Row>
          {isWide && newRequirement}
          <NoticeBell />
        </Row>
      }
      subheader={
        <UnderlineTabs
          label={t('finder.list.mine')}
          value={view}
          onChange={setView}
          options={OWN_VIEWS.map((value) => ({
            value,
            label: t(`finder.list.${value}.tab`),
            count: value === 'open' ? openCount : undefined,
          }))}
        />
      }
      footer={!isWide && newRequirement}
    >
      <PagedList
        key={view}
        query={view === 'open' ? open : ended}
        renderItem={({ item }) => <OwnRequirementCard requirement={item} />}
        empty={
          <EmptyState
            icon={view === 'open' ? 'locate-outline' : 'archive-outline'}
            title={t(`finder.list.${view}.emptyTitle`)}
            help={t(`finder.list.${view}.emptyHelp`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
