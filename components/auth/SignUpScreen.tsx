import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { useSignUpMutation } from '@/api/endpoints/auth';
import { JoiningProgress } from '@/components/joining/JoiningProgress';
import { Button, Column, goBack, HeroScreen, Points } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { signUpSchema } from '@/domain/credentials';
import { useForm } from '@/hooks/useForm';

import { EmailField, PasswordField } from './CredentialFields';
import { FormFailure } from './FormFailure';
import { OtherWayIn } from './OtherWayIn';
import { useGuestSession } from './useGuestSession';

const PROMISES = ['verified', 'search', 'direct'] as const;

export function SignUpScreen() {
  const { t } = useTranslation();
  const { typedEmail, enter } = useGuestSession();
  const [signUp] = useSignUpMutation();
  const password = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email: typedEmail, password: '' },
    schema: signUpSchema,
    onSubmit: (credentials) => enter(signUp(credentials)),
  });

  return (
    <HeroScreen
      icon="diamond-outline"
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      back="/welcome"
      heroContent={<JoiningProgress step="account" />}
    >
      <EmailField
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
        {...form.field('email')}
      />
      <PasswordField
        isNew
        ref={password}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <FormFailure form={form} />
      <Button label={t('auth.signUp.submit')} busy={form.isSubmitting} onPress={form.submit} />
      <Column style={styles.promises}>
        <Points points={PROMISES.map((promise) => t(`auth.signUp.promises.${promise}`))} />
      </Column>
      <OtherWayIn
        question={t('auth.signUp.alreadyMember')}
        label={t('auth.signIn')}
        onPress={() => goBack('/welcome')}
      />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ promises: { marginTop: SPACE.small } });
