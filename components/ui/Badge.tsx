import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, TONES, type Tone } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  solid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', solid, style }: BadgeProps) {
  const { fill, tint, text } = TONES[tone];
  const backgroundColor = useColours()[solid ? fill : tint];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      <Text variant="badge" colour={solid ? 'onFill' : text} numberOfLines={2}>
        {label}
      </Text>
    </View>
  );
}

/** Draws nothing for zero. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const { orange } = useColours();
  if (count <= 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: orange }, style]}>
      <Text variant="badge" colour="onBrand" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  count: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADIUS.round,
  },
});
