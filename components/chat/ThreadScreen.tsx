import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

import { AboveKeyboard } from './AboveKeyboard';
import { Conversation } from './Conversation';
import { ThreadHeader } from './ThreadHeader';
import { useThread } from './useThread';

export function ThreadScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useThread(id);
  const thread = query.currentData;
  return (
    <AboveKeyboard>
      <Screen
        title={thread?.other?.companyName ?? t('chat.thread.title')}
        header={<ThreadHeader thread={thread} back="/messages" />}
        scroll={false}
        plain
      >
        <Conversation key={id} query={query} />
      </Screen>
    </AboveKeyboard>
  );
}
