import { Image } from 'expo-image';
import { router, type Href } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { useSignInMutation } from '@/api/endpoints/auth';
import { Button, HeroScreen, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { signInSchema } from '@/domain/credentials';
import { useForm } from '@/hooks/useForm';
import { themedStyles } from '@/hooks/useTheme';

import { EmailField, PasswordField } from './CredentialFields';
import { FormFailure } from './FormFailure';
import { OtherWayIn } from './OtherWayIn';
import { useGuestSession } from './useGuestSession';

const STONES = [
  require('@/assets/welcome/ruby.webp'),
  require('@/assets/welcome/sapphire.webp'),
  require('@/assets/welcome/emerald.webp'),
  require('@/assets/welcome/paraiba.webp'),
];

export function WelcomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { keepEmail, enter } = useGuestSession();
  const [signIn] = useSignInMutation();
  const password = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    onSubmit: (credentials) => enter(signIn(credentials)),
  });

  function open(screen: Href) {
    keepEmail(form.values.email);
    router.navigate(screen);
  }

  const stones = (
    <Row gap={10} style={styles.stones}>
      {STONES.map((source, index) => (
        <Image key={index} source={source} accessibilityLabel="" style={styles.stone} />
      ))}
    </Row>
  );

  return (
    <HeroScreen
      icon="diamond-outline"
      title={t('common.brand')}
      subtitle={t('auth.tagline')}
      heroContent={stones}
    >
      <EmailField
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
        {...form.field('email')}
      />
      <PasswordField ref={password} onSubmitEditing={form.submit} {...form.field('password')} />
      <Button
        compact
        variant="plain"
        label={t('auth.forgot')}
        onPress={() => open('/reset')}
        style={styles.forgot}
      />
      <FormFailure form={form} />
      <Button label={t('auth.signIn')} busy={form.isSubmitting} onPress={form.submit} />
      <Row gap={SPACE.between}>
        <View style={styles.rule} />
        <Text variant="small" colour="secondary">
          {t('auth.or')}
        </Text>
        <View style={styles.rule} />
      </Row>
      <Button
        variant="outlined"
        icon="key-outline"
        label={t('auth.code.byEmail')}
        onPress={() => open('/code')}
      />
      <OtherWayIn
        question={t('auth.newHere')}
        label={t('auth.signUp.link')}
        onPress={() => open('/sign-up')}
      />
    </HeroScreen>
  );
}

const useStyles = themedStyles((colours) => ({
  stones: { marginTop: SPACE.section, marginBottom: SPACE.small },
  stone: { width: 60, height: 60, borderRadius: RADIUS.feature },
  forgot: { alignSelf: 'flex-end', marginVertical: -SPACE.between },
  rule: { flex: 1, height: 1, backgroundColor: colours.border },
}));
