import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useNoticesInfiniteQuery,
  useReadNoticesMutation,
  useUnreadNoticesQuery,
} from '@/api/endpoints/notices';
import { asFailure } from '@/api/failure';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  PagedList,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Notice } from '@/domain/notice';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import { toast } from '@/utils/toast';

import { NoticePicture } from './NoticePicture';
import { useNoticeFace } from './useNoticeFace';

function NoticeCard({ notice, onRead }: { notice: Notice; onRead(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { icon, tone, title, detail, href } = useNoticeFace()(notice);

  function open() {
    if (!notice.read) onRead();
    router.push(href);
  }

  return (
    <Card unread={!notice.read} onPress={open} style={styles.card}>
      <NoticePicture notice={notice} icon={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="label" weight={notice.read ? 'semibold' : 'bold'}>
          {title}
        </Text>
        <Text variant="caption" colour="secondary">
          {detail}
        </Text>
      </View>
      <View style={styles.when}>
        <Text variant="caption" colour={notice.read ? 'secondary' : 'brand'} align="right">
          {format.moment(notice.createdAt)}
        </Text>
        {!notice.read && <View role="img" aria-label={t('notices.unread')} style={styles.dot} />}
      </View>
    </Card>
  );
}

export function NoticesScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useNoticesInfiniteQuery();
  const unread = useUnreadNoticesQuery().data?.count ?? 0;
  const [markRead] = useReadNoticesMutation();
  const choices = {
    label: t('notices.choices.title'),
    onPress: () => router.push('/account/notifications'),
  };

  async function markAllRead() {
    const { error } = await markRead({});
    if (error) toast(asFailure(error).message, 'error');
  }

  return (
    <Screen
      title={t('notices.title')}
      back="/"
      scroll={false}
      actions={<IconButton icon="options-outline" colour="brand" {...choices} />}
    >
      <PagedList
        query={query}
        ListHeaderComponent={
          unread > 0 ? (
            <Row spread wrap style={styles.summary}>
              <Text variant="label">{t('notices.unreadCount', { count: unread })}</Text>
              <Button
                compact
                variant="plain"
                icon="checkmark-done"
                label={t('notices.markAllRead')}
                onPress={markAllRead}
              />
            </Row>
          ) : null
        }
        renderItem={({ item }) => (
          <NoticeCard notice={item} onRead={() => markRead({ id: item.id })} />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notices.emptyTitle')}
            help={t('notices.emptyHelp')}
            action={{ ...choices, variant: 'outlined' }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  summary: { marginVertical: -SPACE.small },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.between },
  when: { maxWidth: 56, alignItems: 'flex-end', gap: SPACE.small },
  words: { flex: 1, gap: 2 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: colours.brand },
}));
