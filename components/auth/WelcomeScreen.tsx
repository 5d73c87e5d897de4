import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSignInMutation } from '@/api/endpoints/auth';
import { Banner, Button, HeroScreen, Row, TextField } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { signInSchema } from '@/domain/credentials';
import { useForm } from '@/hooks/useForm';
import { useAppDispatch } from '@/hooks/useStore';
import { signedIn } from '@/store/session';

const STONES = [
  require('@/assets/welcome/ruby.webp'),
  require('@/assets/welcome/sapphire.webp'),
  require('@/assets/welcome/emerald.webp'),
  require('@/assets/welcome/paraiba.webp'),
];

export function WelcomeScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [signIn] = useSignInMutation();
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    onSubmit: async (credentials) => dispatch(signedIn(await signIn(credentials).unwrap())),
  });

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
      <TextField
        large
        hideLabel
        label={t('auth.email')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        {...form.field('email')}
      />
      <TextField
        large
        hideLabel
        secureTextEntry
        label={t('auth.password')}
        icon="lock-closed-outline"
        autoComplete="current-password"
        autoCapitalize="none"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Banner tone="danger" message={form.failure?.message} />
      <Button label={t('auth.signIn')} busy={form.isSubmitting} onPress={form.submit} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  stones: { marginTop: SPACE.section, marginBottom: SPACE.small },
  stone: { width: 60, height: 60, borderRadius: RADIUS.feature },
});
