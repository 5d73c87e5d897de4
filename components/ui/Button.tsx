import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { GRADIENTS, RADIUS, SHADOWS, SPACE, TONES, TOUCH_TARGET } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { useColours } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'outlined' | 'tinted' | 'plain';
  tone?: 'brand' | 'orange' | 'green' | 'danger';
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For a write: while offline it is disabled, and says why. */
  needsConnection?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'brand',
  icon,
  compact,
  busy,
  disabled,
  needsConnection,
  style,
}: ButtonProps) {
  const { t } = useTranslation();
  const colours = useColours();
  const cutOff = !useOnline() && needsConnection;
  const ink = variant === 'filled' ? 'onFill' : tone;
  const surface = {
    filled: { boxShadow: SHADOWS[tone], backgroundColor: colours[TONES[tone].fill] },
    outlined: { borderWidth: 2, borderColor: colours[tone], backgroundColor: colours.card },
    tinted: { backgroundColor: colours[TONES[tone].tint] },
    plain: { paddingHorizontal: SPACE.tight },
  }[variant];

  return (
    <View style={style}>
      <Touchable
        aria-label={label}
        aria-busy={busy}
        disabled={disabled || busy || cutOff}
        onPress={onPress}
        style={[styles.button, compact && styles.compact, surface]}
      >
        {variant === 'filled' && (
          <LinearGradient
            colors={GRADIENTS[tone]}
            start={[0, 0]}
            end={[1, 0]}
            style={styles.fill}
          />
        )}
        <View style={styles.content}>
          {busy ? (
            <ActivityIndicator color={colours[ink]} aria-hidden />
          ) : (
            icon && <Icon name={icon} colour={ink} size={compact ? 18 : 20} />
          )}
          <Text
            variant={compact ? 'label' : 'row'}
            weight={compact ? 'semibold' : 'bold'}
            colour={ink}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      </Touchable>
      {cutOff && (
        <Text variant="caption" colour="secondary" align="center" style={styles.reason}>
          {t('common.offline.needed')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.between,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: TOUCH_TARGET },
  fill: { position: 'absolute', inset: 0, borderRadius: RADIUS.card },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
  },
  label: { flexShrink: 1 },
  reason: { marginTop: SPACE.tight },
});
