import { LinearGradient } from 'expo-linear-gradient';

import { HUE_SWATCHES } from '@/constants/swatches';
import { RADIUS } from '@/constants/theme';
import { isOneOf } from '@/domain/text';
import { HUES, type Colour } from '@/domain/vocabulary';
import { themedStyles } from '@/hooks/useTheme';

/** A dot of a hue. A diamond's letter grade has none. */
export function ColourSwatch({ colour, size = 14 }: { colour: Colour; size?: number }) {
  const styles = useStyles();
  if (!isOneOf(HUES, colour)) return null;
  return (
    <LinearGradient
      aria-hidden
      colors={HUE_SWATCHES[colour]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.dot, { width: size, height: size }]}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  dot: { borderRadius: RADIUS.round, boxShadow: `0 0 0 1px ${colours.border}` },
}));
