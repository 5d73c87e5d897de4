import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useRequestResetMutation, useResetPasswordMutation } from '@/api/endpoints/auth';
import { Button } from '@/components/ui';
import { resetSchema } from '@/domain/credentials';
import { useForm } from '@/hooks/useForm';

import { CodeField } from './CodeField';
import { CodeJourney } from './CodeJourney';
import { PasswordField } from './CredentialFields';
import { FormFailure } from './FormFailure';
import { useGuestSession } from './useGuestSession';

function NewPasswordForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const { enter } = useGuestSession();
  const [resetPassword] = useResetPasswordMutation();
  const password = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email, code: '', password: '' },
    schema: resetSchema,
    onSubmit: (reset) => enter(resetPassword(reset)),
  });
  return (
    <>
      <CodeField autoFocus onComplete={() => password.current?.focus()} {...form.field('code')} />
      <PasswordField
        isNew
        ref={password}
        label={t('auth.newPassword')}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <FormFailure form={form} />
      <Button label={t('auth.reset.submit')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

export function ResetScreen() {
  const { t } = useTranslation();
  const [requestReset] = useRequestResetMutation();
  return (
    <CodeJourney
      icon="lock-open-outline"
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      requestCode={({ email }) => requestReset({ email }).unwrap()}
      describeSent={({ email }) => t('auth.reset.sent', { email })}
    >
      {(email) => <NewPasswordForm email={email} />}
    </CodeJourney>
  );
}
