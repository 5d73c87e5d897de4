import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, centred, Column, QueryView, type Query } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Thread } from '@/domain/chat';
import { themedStyles } from '@/hooks/useTheme';

import { BubblesSkeleton } from './BubblesSkeleton';
import { Composer } from './Composer';
import { MessageHistory } from './MessageHistory';
import { PinnedSubject } from './PinnedSubject';
import { UnblockButton } from './UnblockButton';

/** A thread's subject, its messages, and the composer or the reason that there is none. */
export function Conversation({ query }: { query: Query<Thread> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <QueryView query={query} skeleton={<BubblesSkeleton />}>
        {(thread) => (
          <>
            <PinnedSubject thread={thread} />
            <MessageHistory thread={thread} />
            <View style={styles.foot}>
              {thread.closedReason ? (
                <Column gap={SPACE.small} style={[styles.closed, centred('form')]}>
                  <Banner
                    tone="neutral"
                    icon="lock-closed-outline"
                    message={t(`chat.thread.closed.${thread.closedReason}`)}
                  />
                  {thread.closedReason === 'you_blocked' && thread.other && (
                    <UnblockButton company={thread.other} />
                  )}
                </Column>
              ) : (
                <Composer threadId={thread.id} />
              )}
            </View>
          </>
        )}
      </QueryView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  foot: { borderTopWidth: 1, borderTopColor: colours.border, backgroundColor: colours.plain },
  closed: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.between },
}));
