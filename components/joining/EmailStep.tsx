import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmEmailMutation, useRequestConfirmationMutation } from '@/api/endpoints/auth';
import { CodeForm } from '@/components/auth/CodeForm';
import { EmailField } from '@/components/auth/CredentialFields';
import { FormFailure } from '@/components/auth/FormFailure';
import { ResendButton } from '@/components/auth/ResendButton';
import { Button, Row, Sheet, Text } from '@/components/ui';
import { addressSchema } from '@/domain/credentials';
import { useForm } from '@/hooks/useForm';
import { useAccount } from '@/hooks/useMe';
import { toast } from '@/utils/toast';

import { Step } from './Step';

function AddressCorrection({ email, onClose }: { email: string; onClose(): void }) {
  const { t } = useTranslation();
  const [requestConfirmation] = useRequestConfirmationMutation();
  const form = useForm({
    initialValues: { email },
    schema: addressSchema,
    async onSubmit(address) {
      await requestConfirmation(address).unwrap();
      onClose();
      toast(t('auth.code.resent'));
    },
  });
  return (
    <Sheet
      visible
      title={t('joining.email.correct')}
      onClose={onClose}
      footer={
        <Button label={t('auth.code.resend')} busy={form.isSubmitting} onPress={form.submit} />
      }
    >
      <Text colour="secondary">{t('joining.email.correctHelp')}</Text>
      <EmailField autoFocus onSubmitEditing={form.submit} {...form.field('email')} />
      <FormFailure form={form} />
    </Sheet>
  );
}

export function EmailStep() {
  const { t } = useTranslation();
  const { email, emailConfirmed } = useAccount();
  const [confirmEmail] = useConfirmEmailMutation();
  const [requestConfirmation] = useRequestConfirmationMutation();
  const [correcting, setCorrecting] = useState(false);

  if (emailConfirmed)
    return <Step state="done" icon="mail-outline" title={t('joining.email.done')} detail={email} />;
  return (
    <Step
      state="current"
      icon="mail-outline"
      title={t('joining.email.title')}
      detail={t('auth.code.sent.email', { email })}
    >
      <CodeForm
        key={email}
        submitLabel={t('joining.email.submit')}
        onSubmit={(code) => confirmEmail({ code }).unwrap()}
      />
      <Row spread wrap>
        <Button
          compact
          variant="plain"
          label={t('auth.code.otherAddress')}
          onPress={() => setCorrecting(true)}
        />
        <ResendButton onResend={() => requestConfirmation({ email }).unwrap()} />
      </Row>
      {correcting && <AddressCorrection email={email} onClose={() => setCorrecting(false)} />}
    </Step>
  );
}
