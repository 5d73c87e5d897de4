import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Screen } from '@/components/ui';
import { themedStyles, useIsWide } from '@/hooks/useTheme';

import { AboveKeyboard } from './AboveKeyboard';
import { Conversation } from './Conversation';
import { ThreadHeader } from './ThreadHeader';
import { ThreadList } from './ThreadList';
import { useThread } from './useThread';

/** The threads. In a wide window the chosen one opens beside them. */
export function MessagesScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { thread: chosenId } = useLocalSearchParams<{ thread?: string }>();
  const open = (id: string) =>
    isWide ? router.setParams({ thread: id }) : router.push(`/chat/${id}`);

  return (
    <AboveKeyboard>
      <Screen
        title={t('common.tabs.messages')}
        scroll={false}
        width={isWide ? 'full' : 'form'}
        plain
      >
        <View style={[styles.panes, isWide && styles.ruled]}>
          <View style={isWide ? styles.side : styles.main}>
            <ThreadList chosenId={isWide ? chosenId : undefined} onOpen={open} />
          </View>
          {isWide && (
            <View style={styles.main}>
              {chosenId ? (
                <ThreadPane key={chosenId} threadId={chosenId} />
              ) : (
                <EmptyState
                  icon="chatbubbles-outline"
                  title={t('chat.list.choose.title')}
                  help={t('chat.list.choose.help')}
                />
              )}
            </View>
          )}
        </View>
      </Screen>
    </AboveKeyboard>
  );
}

function ThreadPane({ threadId }: { threadId: string }) {
  const query = useThread(threadId);
  return (
    <>
      <ThreadHeader thread={query.currentData} />
      <Conversation query={query} />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  panes: { flex: 1, flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderTopColor: colours.border },
  side: {
    width: '38%',
    minWidth: 320,
    maxWidth: 420,
    borderRightWidth: 1,
    borderRightColor: colours.border,
  },
  main: { flex: 1 },
}));
