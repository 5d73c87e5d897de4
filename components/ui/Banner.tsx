import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TONES, type Tone } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  green: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  /** With no message, nothing is drawn. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

export function Banner({ message, title, tone = 'brand', icon, children }: BannerProps) {
  const { text, tint } = TONES[tone];
  const backgroundColor = useColours()[tint];
  if (!message) return null;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} colour={text} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="label" colour={text}>
            {title}
          </Text>
        )}
        <Text variant="small" colour={text}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACE.small,
    padding: SPACE.between,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1, gap: 2 },
});
