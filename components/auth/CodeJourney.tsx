import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, HeroScreen, Row, Text, type IconName } from '@/components/ui';
import { CODE, codeRequestSchema, type CodeChannel, type CodeRequest } from '@/domain/credentials';
import { useForm } from '@/hooks/useForm';

import { EmailField } from './CredentialFields';
import { FormFailure } from './FormFailure';
import { ResendButton } from './ResendButton';
import { useGuestSession } from './useGuestSession';

interface CodeJourneyProps {
  icon: IconName;
  title: string;
  subtitle: string;
  offersSms?: boolean;
  requestCode(request: CodeRequest): Promise<unknown>;
  /** Says where the code went. */
  describeSent(request: CodeRequest): string;
  /** The form that takes the code. */
  children(email: string): ReactNode;
}

/** Asks for an address, has a code sent, and then shows the form that takes it. */
export function CodeJourney({
  subtitle,
  offersSms,
  requestCode,
  describeSent,
  children,
  ...hero
}: CodeJourneyProps) {
  const { t } = useTranslation();
  const { typedEmail } = useGuestSession();
  const [sent, setSent] = useState<CodeRequest | null>(null);
  const form = useForm({
    initialValues: { email: typedEmail, channel: 'email' },
    schema: codeRequestSchema,
    onSubmit: (request) => requestCode(request).then(() => setSent(request)),
  });

  const sendBy = (channel: CodeChannel) => ({
    busy: form.isSubmitting && form.values.channel === channel,
    onPress: () => void form.setFieldValue('channel', channel).then(form.submit),
  });

  if (sent) {
    return (
      <HeroScreen compact {...hero} subtitle={describeSent(sent)} back="/welcome">
        {children(sent.email)}
        <Row wrap style={styles.links}>
          <Button
            compact
            variant="plain"
            label={t('auth.code.otherAddress')}
            onPress={() => setSent(null)}
          />
          <ResendButton justSent onResend={() => requestCode(sent)} />
        </Row>
        <Text variant="caption" colour="secondary" align="center">
          {t('auth.code.help', { minutes: CODE.minutes })}
        </Text>
      </HeroScreen>
    );
  }

  return (
    <HeroScreen {...hero} subtitle={subtitle} back="/welcome">
      <EmailField onSubmitEditing={sendBy('email').onPress} {...form.field('email')} />
      <FormFailure form={form} />
      <Button label={t('auth.code.byEmail')} {...sendBy('email')} />
      {offersSms && (
        <Button
          variant="outlined"
          icon="phone-portrait-outline"
          label={t('auth.code.bySms')}
          {...sendBy('sms')}
        />
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'space-around' } });
