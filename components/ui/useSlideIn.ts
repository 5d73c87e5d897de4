import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, type ViewStyle } from 'react-native';

const DISTANCE = 48;
const DURATION_MS = 160;

// React Native's types lack these, since only a browser has them.
const byCss = {
  animationKeyframes: [
    { from: { transform: `translateY(${DISTANCE}px)` }, to: { transform: 'translateY(0)' } },
  ],
  animationDuration: `${DURATION_MS}ms`,
} as ViewStyle;
const styles = StyleSheet.create({ byCss });

/**
 * The style of an `Animated.View` that rises into place. Script never moves it: it would stand
 * still while its content is drawn, and then jump from under a finger.
 */
export function useSlideIn() {
  const [translateY] = useState(() => new Animated.Value(DISTANCE));
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [translateY]);
  return Platform.OS === 'web' ? styles.byCss : { transform: [{ translateY }] };
}
