import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
}

/** Anything that can be pressed. It is a button unless given another role. */
export function Touchable({ style, role = 'button', disabled, onPress, ...props }: TouchableProps) {
  // react-native-web answers the space bar on buttons only, and leaves Enter on a link to an <a>.
  function pressByKey(event: KeyboardEvent) {
    if (role === 'button' || disabled || event.key !== (role === 'link' ? 'Enter' : ' ')) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(Platform.OS === 'web' && { onKeyDown: pressByKey })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
