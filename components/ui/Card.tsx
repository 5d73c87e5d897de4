import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

export interface CardProps {
  children: ReactNode;
  onPress?(): void;
  /** Tinted, with a purple left edge. */
  unread?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, unread, style }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, unread && styles.unread, style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

const EDGE = 4;

const useStyles = themedStyles((colours) => ({
  card: {
    gap: SPACE.between,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
    boxShadow: SHADOWS.card,
  },
  unread: {
    paddingLeft: SPACE.gutter - EDGE,
    borderLeftWidth: EDGE,
    borderLeftColor: colours.brand,
    backgroundColor: colours.brandTint,
  },
}));
