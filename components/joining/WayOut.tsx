import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/components/account/useSignOut';
import { Button, Row } from '@/components/ui';

/** Keeps Account and signing out within reach of someone who has no tabs yet. */
export function WayOut() {
  const { t } = useTranslation();
  const { signOut, signOutSheet } = useSignOut();
  const look = { compact: true, variant: 'plain' } as const;
  return (
    <Row spread wrap>
      <Button
        icon="person-circle-outline"
        label={t('common.tabs.account')}
        onPress={() => router.dismissTo('/account')}
        {...look}
      />
      <Button icon="log-out-outline" label={t('auth.signOut')} onPress={signOut} {...look} />
      {signOutSheet}
    </Row>
  );
}
