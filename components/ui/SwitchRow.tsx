import { View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  error?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, which makes a larger target than the track alone. */
export function SwitchRow({ label, hint, error, value, onChange, disabled }: SwitchRowProps) {
  const styles = useStyles();
  const note = error ?? hint;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {!!note && (
          <Text variant="caption" colour={error ? 'danger' : 'secondary'}>
            {note}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.between },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: colours.faint },
  on: { alignItems: 'flex-end', backgroundColor: colours.violet },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: colours.onFill },
}));
