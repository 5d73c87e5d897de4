import { View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value, Extra = unknown> {
  /** Names the group for screen readers. */
  label: string;
  options: ({ value: Value; label: string } & Extra)[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

/** Equal-width choices on one track. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, checked && styles.checked]}>
              <Text variant="label" align="center" colour={checked ? 'onBrand' : 'secondary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: colours.inset },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: SPACE.tight, borderRadius: RADIUS.card },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.input,
  },
  checked: { backgroundColor: colours.brand },
}));
