import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { asFailure } from '@/api/failure';
import { SPACE } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { centred } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  help: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, help, action, children }: EmptyStateProps) {
  return (
    <View style={[styles.frame, centred('narrow')]}>
      <Icon name={icon} size={64} colour="faint" />
      <Text variant="section" role="heading" aria-level={2} align="center">
        {title}
      </Text>
      <Text variant="small" colour="secondary" align="center">
        {help}
      </Text>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const { status, message } = asFailure(error);
  return (
    <EmptyState
      icon={status === null ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.failure.title')}
      help={message}
      action={{ label: t('common.retry'), variant: 'outlined', icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 40,
  },
  action: { minWidth: 220, maxWidth: '100%', marginTop: SPACE.between },
});
