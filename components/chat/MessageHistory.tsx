import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useMessagesQuery, useOlderMessagesMutation } from '@/api/endpoints/messages';
import { asFailure } from '@/api/failure';
import { Banner, Button, Chip, Column, EmptyState, Row } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { lastBeforeGap, type Thread } from '@/domain/chat';
import { useOnline } from '@/hooks/useOnline';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { draftChanged } from '@/store/chat/drafts';

import { BubblesSkeleton } from './BubblesSkeleton';
import { MessageList } from './MessageList';
import { useReadReceipt } from './useReadReceipt';
import { useTimeline } from './useTimeline';

const OPENERS = ['available', 'price', 'daylight', 'memo'] as const;

/** Loads a thread's messages, and the older ones as the member scrolls back. */
export function MessageHistory({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const latest = useMessagesQuery(thread.id);
  const [loadOlder, older] = useOlderMessagesMutation();
  const loaded = latest.currentData;
  const rows = useTimeline(thread, loaded);
  useReadReceipt(thread, lastBeforeGap(loaded ?? [])?.seq);

  if (rows.length === 0) return <Opening thread={thread} />;
  if (!loaded && !latest.error && isOnline && !rows[0]?.unsent) return <BubblesSkeleton />;

  const firstSeq = rows.at(-1)?.message?.seq ?? 1;
  const isLoading = loaded ? older.isLoading : latest.isFetching;
  const error = loaded ? older.error : latest.error;
  const loadMore = () =>
    loaded ? loadOlder({ threadId: thread.id, before: firstSeq }) : latest.refetch();

  return (
    <MessageList
      thread={thread}
      rows={rows}
      onReachTop={firstSeq > 1 && isOnline && !isLoading && !error ? loadMore : undefined}
      top={
        firstSeq > 1 ? (
          <Column gap={SPACE.tight}>
            {!!error && isOnline && <Banner tone="danger" message={asFailure(error).message} />}
            <Button
              label={t('chat.thread.older')}
              variant="plain"
              compact
              needsConnection
              busy={isLoading}
              onPress={loadMore}
            />
          </Column>
        ) : null
      }
    />
  );
}

/** An empty thread. A buyer is offered the questions with which the trade usually begins. */
function Opening({
  thread: { id: threadId, other, side, listing, closedReason },
}: {
  thread: Thread;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.messageDrafts.byThread[threadId] ?? '');
  const questions =
    side === 'buyer' && listing ? OPENERS.map((key) => t(`chat.thread.openers.${key}`)) : [];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.opening}>
      {!closedReason && (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat.thread.start.title')}
          help={t('chat.thread.start.help', { name: other?.companyName })}
        >
          <Row wrap style={styles.questions}>
            {questions.map((question) => (
              <Chip
                key={question}
                label={question}
                look="tinted"
                onPress={() =>
                  dispatch(draftChanged({ threadId, text: `${draft} ${question}`.trim() }))
                }
              />
            ))}
          </Row>
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  opening: { flexGrow: 1 },
  questions: { maxWidth: '100%', justifyContent: 'center', marginTop: SPACE.small },
});
