import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui';
import { MIN_PASSWORD_LENGTH } from '@/domain/credentials';

type Props = Omit<TextFieldProps, 'label'> & { label?: string };

export function EmailField(field: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      large
      hideLabel
      label={t('auth.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}

export function PasswordField({ isNew, ...field }: Props & { isNew?: boolean }) {
  const { t } = useTranslation();
  return (
    <TextField
      large
      hideLabel
      secureTextEntry
      label={t('auth.password')}
      icon="lock-closed-outline"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew ? t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH }) : null}
      {...field}
    />
  );
}
