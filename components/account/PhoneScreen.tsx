import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmPhoneMutation, useRequestPhoneCodeMutation } from '@/api/endpoints/auth';
import { asFailure } from '@/api/failure';
import { CodeForm } from '@/components/auth/CodeForm';
import { ResendButton } from '@/components/auth/ResendButton';
import { Step } from '@/components/joining/Step';
import { Banner, Button, Screen, Text } from '@/components/ui';
import { formatPhone } from '@/domain/phone';
import { useProfile } from '@/hooks/useMe';

function PhoneConfirmation() {
  const { t } = useTranslation();
  const [requestCode, { isLoading, error }] = useRequestPhoneCodeMutation();
  const [confirmPhone] = useConfirmPhoneMutation();
  const [isSent, setSent] = useState(false);

  if (!isSent) {
    return (
      <>
        <Banner tone="danger" message={error && asFailure(error).message} />
        <Button
          needsConnection
          label={t('auth.code.bySms')}
          busy={isLoading}
          onPress={async () => setSent(!(await requestCode({})).error)}
        />
      </>
    );
  }
  return (
    <>
      <CodeForm
        autoFocus
        submitLabel={t('account.phone.submit')}
        onSubmit={(code) => confirmPhone({ code }).unwrap()}
      />
      <ResendButton justSent onResend={() => requestCode({}).unwrap()} />
    </>
  );
}

export function PhoneScreen() {
  const { t } = useTranslation();
  const { phone, phoneConfirmed } = useProfile();
  return (
    <Screen title={t('account.phone.title')} back="/account">
      <Text colour="secondary">{t('account.phone.intro')}</Text>
      <Step
        state={phoneConfirmed ? 'done' : 'current'}
        icon="phone-portrait-outline"
        title={formatPhone(phone)}
        detail={t(phoneConfirmed ? 'account.phone.confirmed' : 'account.phone.unconfirmed')}
      >
        {!phoneConfirmed && <PhoneConfirmation key={phone} />}
      </Step>
      <Button
        variant="plain"
        compact
        label={t('account.phone.change')}
        onPress={() => router.push('/account/profile')}
      />
    </Screen>
  );
}
