import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { ShapeIcon } from '@/components/stone/ShapeIcon';
import { HUE_SWATCHES } from '@/constants/swatches';
import { RADIUS } from '@/constants/theme';
import { usualHue, type Looks } from '@/domain/finder/usualHue';
import type { Hue } from '@/domain/vocabulary';

const PALE: Hue[] = ['white', 'colourless', 'yellow'];

/** A wanted stone has no photograph, so it is drawn: its first shape, in its colour. */
export function WantedGem({ wanted, size = 48 }: { wanted: Looks; size?: number }) {
  const hue = usualHue(wanted);
  return (
    <LinearGradient
      aria-hidden
      colors={HUE_SWATCHES[hue]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.tile, { width: size, height: size }]}
    >
      <ShapeIcon
        shape={wanted.shapes[0] ?? 'other'}
        size={size * 0.68}
        colour={PALE.includes(hue) ? 'neutralFill' : 'onFill'}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
});
