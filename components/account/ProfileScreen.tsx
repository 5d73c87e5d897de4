import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSupportQuery } from '@/api/endpoints/subscription';
import { DisplayNameField, PhoneField } from '@/components/joining/ProfileFields';
import { Banner, Card, RowCard } from '@/components/ui';
import { readPhone } from '@/domain/phone';
import { useAccount, useProfile } from '@/hooks/useMe';

import { ProfileEditor } from './ProfileEditor';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { email, emailConfirmed } = useAccount();
  const support = useSupportQuery().data?.email;
  const { phone, phoneConfirmed, country } = useProfile();
  return (
    <ProfileEditor title={t('account.profile.title')}>
      {(form) => (
        <>
          <Card>
            <DisplayNameField {...form.field('displayName')} />
            <PhoneField country={country} {...form.field('phone')} />
            {phoneConfirmed && readPhone(form.values.phone, country) !== phone && (
              <Banner message={t('account.profile.confirmAgain')} />
            )}
          </Card>
          <RowCard
            icon="mail-outline"
            title={t(emailConfirmed ? 'auth.email' : 'joining.email.title')}
            detail={
              emailConfirmed && support
                ? `${email}\n${t('account.profile.changeEmail', { support })}`
                : email
            }
            onPress={emailConfirmed ? undefined : () => router.push('/verification')}
          />
        </>
      )}
    </ProfileEditor>
  );
}
