import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = { inset: 'text', outlined: 'text', tinted: 'brand', solid: 'onBrand' } as const;

export interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: keyof typeof INKS;
  /** Makes it a checkbox (or the given role), drawn solid while true. */
  selected?: boolean;
  /** Quieter text after the label, such as a count. */
  note?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

/** A pill 36 high inside a 44 target, so rows of them need no vertical gap. */
export function Chip({
  label,
  look = 'inset',
  selected,
  note,
  icon,
  leading,
  trailingIcon,
  style,
  ...press
}: ChipProps) {
  const styles = useStyles();
  const shown = selected ? 'solid' : look;
  const ink = INKS[shown];
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={note ? `${label}, ${note}` : label}
      style={[styles.target, style]}
      {...press}
    >
      <View style={[styles.pill, styles[shown]]}>
        {icon ? <Icon name={icon} size={16} colour={ink} /> : leading}
        <Text variant="small" weight="medium" colour={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {!!note && (
          <Text variant="caption" colour={ink === 'text' ? 'secondary' : ink}>
            {note}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={15} colour={ink} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  inset: { borderColor: colours.inset, backgroundColor: colours.inset },
  outlined: { borderColor: colours.border, backgroundColor: colours.card },
  tinted: { borderColor: colours.brand, backgroundColor: colours.brandTint },
  solid: { borderColor: colours.brand, backgroundColor: colours.brand },
}));
