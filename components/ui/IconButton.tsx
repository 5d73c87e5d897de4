import type { StyleProp, ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, TOUCH_TARGET, type ColourName } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  colour?: ColourName;
  size?: number;
  count?: number;
  /** On a disc, to stand over a photograph. */
  raised?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  colour,
  size = 24,
  count = 0,
  raised,
  style,
  ...press
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count > 0 ? `${label} (${count})` : label}
      style={[styles.button, raised && styles.raised, style]}
      {...press}
    >
      <Icon name={icon} size={size} colour={colour} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  raised: { backgroundColor: colours.card, boxShadow: SHADOWS.card },
  count: { position: 'absolute', top: 2, right: 0 },
}));
