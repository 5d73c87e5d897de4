import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { Button, Column, Sheet, Text } from '@/components/ui';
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
          <Button
            variant="tinted"
            icon="copy-outline"
            label={t('chat.message.copy')}
            onPress={closingAfter(copy)}
          />
        )}
        {unsent && isStuck(progress) && (
          <>
            <Button
              variant="tinted"
              icon="refresh"
              label={t('chat.message.resend')}
              onPress={closingAfter(() => outbox.retry(unsent))}
            />
            <Button
              variant="tinted"
              icon="trash-outline"
              tone="danger"
              label={t('chat.message.discard')}
              onPress={closingAfter(() => outbox.remove(unsent.clientId))}
            />
          </>
        )}
        {!progress && !!message?.senderId && (
          <Button
            variant="tinted"
            icon="flag-outline"
            tone="orange"
            label={t('chat.message.report')}
            onPress={() => setReporting(true)}
          />
        )}
      </Column>
    </Sheet>
  );
}
