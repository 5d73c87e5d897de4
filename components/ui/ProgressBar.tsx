import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

/** `label` is for screen readers. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const HEIGHT = 8;

const useStyles = themedStyles((colours) => ({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.round, backgroundColor: colours.inset },
  done: {
    minWidth: HEIGHT,
    height: HEIGHT,
    borderRadius: RADIUS.round,
    backgroundColor: colours.violet,
  },
}));
