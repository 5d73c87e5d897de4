import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TONES, type ColourName, type Tone } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  colour = 'text',
}: {
  name: IconName;
  size?: number;
  colour?: ColourName;
}) {
  return <Ionicons name={name} size={size} color={useColours()[colour]} aria-hidden />;
}

export function IconCircle({
  name,
  tone = 'brand',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const backgroundColor = useColours()[TONES[tone].tint];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} colour={TONES[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
