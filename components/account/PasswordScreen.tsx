import { useTranslation } from 'react-i18next';

import { useChangePasswordMutation } from '@/api/endpoints/auth';
import { PasswordField } from '@/components/auth/CredentialFields';
import { FormFailure } from '@/components/auth/FormFailure';
import { Banner, Button, Card, goBack, Screen } from '@/components/ui';
import { passwordChangeSchema } from '@/domain/credentials';
import { useForm } from '@/hooks/useForm';
import { useAccount } from '@/hooks/useMe';
import { toast } from '@/utils/toast';

const LABELLED = { large: false, hideLabel: false };

export function PasswordScreen() {
  const { t } = useTranslation();
  const { hasPassword } = useAccount();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    initialValues: { currentPassword: '', password: '' },
    schema: passwordChangeSchema(hasPassword),
    async onSubmit(change) {
      await changePassword(change).unwrap();
      toast(t('account.password.saved'));
      goBack('/account');
    },
  });

  return (
    <Screen
      title={t('account.password.title')}
      back="/account"
      footer={
        <Button
          needsConnection
          label={t('account.password.submit')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Card>
        {hasPassword && (
          <PasswordField
            label={t('account.password.current')}
            hint={t('account.password.forgotten')}
            {...LABELLED}
            {...form.field('currentPassword')}
          />
        )}
        <PasswordField
          isNew
          label={t('auth.newPassword')}
          onSubmitEditing={form.submit}
          {...LABELLED}
          {...form.field('password')}
        />
      </Card>
      <FormFailure form={form} />
      <Banner message={t('account.password.effect')} />
    </Screen>
  );
}
