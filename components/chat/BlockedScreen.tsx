import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBlocksInfiniteQuery } from '@/api/endpoints/blocks';
import { CompanyRow } from '@/components/finder/CompanyRow';
import { Card, EmptyState, PagedList, Screen } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { UnblockButton } from './UnblockButton';

export function BlockedScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen title={t('chat.block.title')} back="/account" scroll={false}>
      <PagedList
        query={useBlocksInfiniteQuery()}
        keyExtractor={({ company }) => company.id}
        renderItem={({ item: { company, createdAt } }) => (
          <Card>
            <CompanyRow
              company={company}
              when={t('chat.block.since', { date: format.date(createdAt) })}
            />
            <UnblockButton company={company} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('chat.block.empty.title')}
            help={t('chat.block.empty.help')}
            action={{
              label: t('chat.block.empty.action'),
              variant: 'outlined',
              onPress: () => router.navigate('/messages'),
            }}
          />
        }
      />
    </Screen>
  );
}
