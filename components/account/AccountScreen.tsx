import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ReviewQueueRow } from '@/components/review/ReviewQueueRow';
import { QueryView, RowCard, Screen, Section, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';

import { IdentityCard } from './IdentityCard';
import { BusinessRows, MembershipRows } from './MembershipRows';
import { PreferenceRows, SecurityRows } from './SettingsRows';
import { useSignOut } from './useSignOut';

/** It has no gate, so that signing out works even when the account cannot be loaded. */
export function AccountScreen() {
  const { t } = useTranslation();
  const { signOut, signOutSheet } = useSignOut();
  return (
    <Screen title={t('common.tabs.account')}>
      <QueryView query={useMe()}>
        {(me) => (
          <>
            <IdentityCard me={me} />
            {me.profile?.isReviewer && <ReviewQueueRow />}
            {me.profile && <MembershipRows profile={me.profile} subscription={me.subscription} />}
            {me.profile && <BusinessRows profile={me.profile} />}
            <PreferenceRows me={me} />
            <SecurityRows me={me} />
          </>
        )}
      </QueryView>
      <Section title={t('account.sections.leaving')}>
        <RowCard
          icon="log-out-outline"
          tone="neutral"
          title={t('auth.signOut')}
          onPress={signOut}
        />
        <RowCard
          icon="trash-outline"
          tone="danger"
          title={t('account.delete.title')}
          onPress={() => router.push('/account/delete')}
        />
      </Section>
      <Text variant="caption" colour="secondary" align="center">
        {t('common.brand')} {Constants.expoConfig?.version}
      </Text>
      {signOutSheet}
    </Screen>
  );
}
