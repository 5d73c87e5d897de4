import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { Button, Column, IconButton, RowCard, Sheet, Text } from '@/components/ui';
import type { Thread } from '@/domain/chat';
import type { Company } from '@/domain/member';
import { themedStyles } from '@/hooks/useTheme';

import { useBlocking } from './useBlocking';

export function ThreadOptions({ thread, other }: { thread: Thread; other: Company }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [sheet, setSheet] = useState<'options' | 'report' | 'block'>();
  const { setBlocked, isSaving } = useBlocking(other);
  const close = () => setSheet(undefined);

  function viewCompany() {
    close();
    router.push(`/company/${other.id}`);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('chat.thread.options')}
        size={20}
        onPress={() => setSheet('options')}
      />
      <Sheet visible={sheet === 'options'} title={other.companyName} onClose={close}>
        <Column>
          {thread.side === 'buyer' && (
            <RowCard
              style={styles.option}
              icon="diamond-outline"
              title={t('chat.thread.viewCompany')}
              onPress={viewCompany}
            />
          )}
          <RowCard
            style={styles.option}
            icon="flag-outline"
            tone="orange"
            title={t('chat.thread.report')}
            detail={t('chat.thread.reportHelp')}
            onPress={() => setSheet('report')}
          />
          {thread.closedReason !== 'you_blocked' && (
            <RowCard
              style={styles.option}
              icon="ban-outline"
              tone="danger"
              title={t('chat.block.action')}
              detail={t('chat.block.help')}
              onPress={() => setSheet('block')}
            />
          )}
        </Column>
      </Sheet>
      <Sheet
        visible={sheet === 'block'}
        title={t('chat.block.question', { name: other.companyName })}
        onClose={close}
      >
        <Text colour="secondary">{t('chat.block.consequence')}</Text>
        <Button
          label={t('chat.block.confirm')}
          tone="danger"
          needsConnection
          busy={isSaving}
          onPress={() => setBlocked(true).then(close)}
        />
        <Button label={t('common.cancel')} variant="tinted" onPress={close} />
      </Sheet>
      <ReportSheet
        target={sheet === 'report' ? { type: 'user', id: other.id } : null}
        onClose={close}
      />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  option: { boxShadow: `0 0 0 1px ${colours.border}` },
}));
