import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { Column, RowCard, Sheet, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useOutbox } from '@/hooks/useOutbox';
import { dotted } from '@/hooks/useStoneText';
import { toast } from '@/utils/toast';

import { isStuck } from './ProgressMark';
import type { Bubble } from './timeline';

export function MessageOptions({ bubble, onClose }: { bubble: Bubble; onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const outbox = useOutbox();
  const [isReporting, setReporting] = useState(false);
  const { text, at, progress, message, unsent } = bubble;

  const closingAfter = (act: () => unknown) => () => {
    act();
    onClose();
  };
  const copy = () => setStringAsync(text).then(() => toast(t('chat.message.copied')));

  if (isReporting && message)
    return <ReportSheet target={{ type: 'message', id: message.id }} onClose={onClose} />;
  return (
    <Sheet visible title={dotted(format.date(at), format.date(at, 'time'))} onClose={onClose}>
      {!!text && (
        <Text colour="secondary" numberOfLines={6} selectable>
          {text}
        </Text>
      )}
      <Column>
        {!!text && (
          <RowCard
            icon="copy-outline"
            title={t('chat.message.copy')}
            onPress={closingAfter(copy)}
          />
        )}
        {unsent && isStuck(progress) && (
          <>
            <RowCard
              icon="refresh"
              title={t('chat.message.resend')}
              onPress={closingAfter(() => outbox.retry(unsent))}
            />
            <RowCard
              icon="trash-outline"
              tone="danger"
              title={t('chat.message.discard')}
              onPress={closingAfter(() => outbox.remove(unsent.clientId))}
            />
          </>
        )}
        {!progress && !!message?.senderId && (
          <RowCard
            icon="flag-outline"
            tone="orange"
            title={t('chat.message.report')}
            onPress={() => setReporting(true)}
          />
        )}
      </Column>
    </Sheet>
  );
}
