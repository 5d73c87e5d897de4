import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE, type Tone } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Card, type CardProps } from './Card';
import { Icon, IconCircle, type IconName } from './Icon';
import { Text } from './Text';

interface RowCardProps extends Omit<CardProps, 'children'> {
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as a picture. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A settings row, an insight or a notice. It has a chevron when it leads somewhere. */
export function RowCard({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  style,
  ...card
}: RowCardProps) {
  const styles = useStyles();
  const destructive = tone === 'danger';
  return (
    <Card style={[styles.row, destructive && styles.destructive, style]} {...card}>
      {icon ? <IconCircle name={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text weight="semibold" colour={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" colour="secondary">
            {detail}
          </Text>
        )}
      </View>
      {!!trailing && <View>{trailing}</View>}
      {card.onPress && <Icon name="chevron-forward" size={18} colour="secondary" />}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.between },
  destructive: { backgroundColor: colours.dangerTint },
  words: { flex: 1 },
}));
