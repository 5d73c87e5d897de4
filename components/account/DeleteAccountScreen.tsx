import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccount } from '@/api/endpoints/account';
import { asFailure } from '@/api/failure';
import { Banner, Button, Card, Points, Screen, Text, useConfirm } from '@/components/ui';
import { useAccount } from '@/hooks/useMe';
import { useAppDispatch } from '@/hooks/useStore';
import { signedOut } from '@/store/session';
import { toast } from '@/utils/toast';

const REMOVED = ['profile', 'stock', 'finder', 'saved'] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email, subscription } = useAccount();
  const { confirm, confirmSheet } = useConfirm();
  const [progress, setProgress] = useState<{ busy?: boolean; failure?: string }>({});

  async function remove() {
    const agreed = await confirm({
      title: t('account.delete.question'),
      message: t('account.delete.warning', { email }),
      confirmLabel: t('account.delete.confirm'),
      cancelLabel: t('account.delete.keep'),
      destructive: true,
    });
    if (!agreed) return;
    setProgress({ busy: true });
    try {
      await dispatch(deleteAccount());
      dispatch(signedOut());
      toast(t('account.delete.done'));
    } catch (error) {
      setProgress({ failure: asFailure(error).message });
    }
  }

  return (
    <Screen
      title={t('account.delete.title')}
      back="/account"
      footer={
        <>
          <Banner tone="danger" message={progress.failure} />
          <Button
            needsConnection
            tone="danger"
            icon="trash-outline"
            label={t('account.delete.submit')}
            busy={progress.busy}
            onPress={remove}
          />
        </>
      }
    >
      <Card>
        <Text variant="row" role="heading" aria-level={2}>
          {t('account.delete.removedTitle')}
        </Text>
        <Points
          icon="close-circle"
          colour="danger"
          points={REMOVED.map((part) => t(`account.delete.removed.${part}`))}
        />
      </Card>
      <Card>
        <Text variant="row" role="heading" aria-level={2}>
          {t('account.delete.keptTitle')}
        </Text>
        <Points icon="chatbubbles" colour="secondary" points={[t('account.delete.kept')]} />
      </Card>
      {subscription?.active && <Banner tone="warning" message={t('account.delete.plan')} />}
      {confirmSheet}
    </Screen>
  );
}
