import type { KeyboardEvent } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RADIUS, SPACE } from '@/constants/theme';

import { pointAt } from './axes';
import type { Plot } from './plot';

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

interface DayReaderProps {
  label: string;
  /** The chosen day's figures in words, for screen readers. */
  reading: string;
  plot: Plot;
  days: number;
  index: number;
  onChange(index: number): void;
}

/**
 * Lies over the graph and chooses a day by touch, drag, hover, keys or a screen reader's swipe.
 * gifted-charts' own pointer knows only touch and drag.
 */
export function DayReader({ label, reading, plot, days, index, onChange }: DayReaderProps) {
  const readAt = ({ x }: { x: number }) => onChange(pointAt(x - plot.left, plot.width, days));
  const step = (by: number) => onChange(Math.min(days - 1, Math.max(0, index + by)));

  // A drag that sets off upwards or downwards is left to scroll the page.
  const drag = Gesture.Pan().activeOffsetX([-4, 4]).failOffsetY([-12, 12]);
  const gestures = Gesture.Simultaneous(
    drag.runOnJS(true).onBegin(readAt).onUpdate(readAt),
    Gesture.Hover().runOnJS(true).onBegin(readAt).onUpdate(readAt),
  );

  function stepOnKey(event: KeyboardEvent) {
    const by = KEY_STEPS[event.key];
    if (by === undefined) return;
    event.preventDefault();
    step(by);
  }

  return (
    <GestureDetector gesture={gestures} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={days}
        aria-valuenow={index + 1}
        aria-valuetext={reading}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        {...(Platform.OS === 'web' && { onKeyDown: stepOnKey })}
        style={styles.surface}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // It reaches the card's edge, so that a thumb can land on the last day.
  surface: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: -SPACE.gutter,
    borderRadius: RADIUS.input,
  },
});
