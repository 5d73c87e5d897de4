import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useThreadsInfiniteQuery } from '@/api/endpoints/threads';
import { centred, EmptyState, PagedList, TextField, UnderlineTabs } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { THREAD_VIEWS, type ThreadView } from '@/domain/chat';
import { LIMITS } from '@/domain/limits';
import { useDebounced } from '@/hooks/useDebounced';
import { useProfile } from '@/hooks/useMe';
import { themedStyles } from '@/hooks/useTheme';
import { useUnreadMessages } from '@/hooks/useUnreadMessages';

import { ThreadCard } from './ThreadCard';

const BUYERS_VIEWS = ['all', 'unread'] as const;

export function ThreadList({ chosenId, onOpen }: { chosenId?: string; onOpen(id: string): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const views: readonly ThreadView[] =
    useProfile().sellerStatus === 'approved' ? THREAD_VIEWS : BUYERS_VIEWS;
  const unread = useUnreadMessages();
  const [view, setView] = useState<ThreadView>('all');
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const query = useThreadsInfiniteQuery({ view, q });

  function showAll() {
    setView('all');
    setTyped('');
  }

  return (
    <View style={styles.page}>
      <View style={styles.controls}>
        <View style={centred('form')}>
          <TextField
            label={t('chat.list.search')}
            hideLabel
            icon="search"
            value={typed}
            onChange={setTyped}
            maxLength={LIMITS.searchLength}
            autoCorrect={false}
            enterKeyHint="search"
            style={styles.search}
          />
          <UnderlineTabs
            label={t('chat.list.show')}
            options={views.map((value) => ({
              value,
              label: t(`chat.list.views.${value}`),
              count: value === 'unread' && unread > 0 ? unread : undefined,
            }))}
            value={view}
            onChange={setView}
          />
        </View>
      </View>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ThreadCard thread={item} chosen={item.id === chosenId} onPress={() => onOpen(item.id)} />
        )}
        empty={<NoThreads view={q ? null : view} onShowAll={showAll} />}
      />
    </View>
  );
}

/** `view` is null during a search. */
function NoThreads({ view, onShowAll }: { view: ThreadView | null; onShowAll(): void }) {
  const { t } = useTranslation();
  if (view === 'all') {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t('chat.list.empty.title')}
        help={t('chat.list.empty.help')}
        action={{ label: t('chat.list.empty.action'), onPress: () => router.navigate('/discover') }}
      />
    );
  }
  const cause = view === 'unread' ? 'allRead' : 'noMatch';
  return (
    <EmptyState
      icon={view === 'unread' ? 'checkmark-done-outline' : 'search-outline'}
      title={t(`chat.list.${cause}.title`)}
      help={t(`chat.list.${cause}.help`)}
      action={{ label: t('chat.list.showAll'), variant: 'outlined', onPress: onShowAll }}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  controls: {
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
    backgroundColor: colours.plain,
  },
  search: { marginHorizontal: SPACE.gutter, marginTop: SPACE.small, marginBottom: SPACE.tight },
}));
