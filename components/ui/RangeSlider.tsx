import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { RADIUS, SHADOWS, TOUCH_TARGET } from '@/constants/theme';
import { positionOf } from '@/domain/discover/stops';
import { themedStyles } from '@/hooks/useTheme';

const THUMB = 26;
const HISTOGRAM_HEIGHT = 52;

export interface Bounds {
  min?: number;
  max?: number;
}

interface RangeSliderProps extends Bounds {
  name: string;
  stops: number[];
  /** A count for each stop, drawn as bars that stand on the track. */
  histogram?: number[];
  onChange(bounds: Bounds): void;
}

/**
 * The library's slider has one thumb. Two of them lie unseen over one drawn track, each clipped
 * to its own side of the range's middle, so that a touch moves the nearer end.
 */
export function RangeSlider({ name, stops, histogram, min, max, onChange }: RangeSliderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const last = stops.length;
  const low = min ? positionOf(min, stops) : 0;
  const high = Math.max(low, max ? positionOf(max, stops) : last);
  const x = (position: number) => THUMB / 2 + ((width - THUMB) * position) / last;
  const middle = x((low + high) / 2);
  const tallest = Math.max(1, ...(histogram ?? []));

  const slider = (position: number, bound: number | undefined) => ({
    step: 1,
    minimumValue: 0,
    maximumValue: last,
    value: Math.round(position),
    tapToSeek: true,
    thumbTintColor: 'transparent',
    minimumTrackTintColor: 'transparent',
    maximumTrackTintColor: 'transparent',
    'aria-valuemin': 0,
    'aria-valuemax': last,
    'aria-valuenow': Math.round(position),
    'aria-valuetext': bound ? String(bound) : t('common.any'),
  });

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {histogram && (
        <View aria-hidden style={styles.histogram}>
          {histogram.map((count, bar) => (
            <View
              key={bar}
              style={[
                styles.bar,
                bar + 1 > low && bar < high && styles.barInRange,
                { height: count && Math.max(3, (HISTOGRAM_HEIGHT * count) / tallest) },
              ]}
            />
          ))}
        </View>
      )}
      <View style={styles.control}>
        <View style={styles.track} />
        {width > 0 && (
          <>
            <View style={[styles.chosen, { left: x(low), width: x(high) - x(low) }]} />
            <View style={[styles.side, { left: 0, width: middle }]}>
              <Slider
                {...slider(low, min)}
                aria-label={t('discover.filters.minOf', { name })}
                lowerLimit={-1}
                upperLimit={Math.ceil(high) - 1}
                onValueChange={(at) => onChange({ min: stops[Math.round(at)] || undefined, max })}
                style={[styles.slider, { left: 0, width }]}
              />
            </View>
            <View style={[styles.side, { right: 0, width: width - middle }]}>
              <Slider
                {...slider(high, max)}
                aria-label={t('discover.filters.maxOf', { name })}
                lowerLimit={Math.floor(low) + 1}
                upperLimit={last + 1}
                onValueChange={(at) => onChange({ min, max: stops[Math.round(at)] })}
                style={[styles.slider, { right: 0, width }]}
              />
            </View>
            <View style={[styles.thumb, { left: x(low) - THUMB / 2 }]} />
            <View style={[styles.thumb, { left: x(high) - THUMB / 2 }]} />
          </>
        )}
      </View>
    </View>
  );
}

const TRACK = 4;

const useStyles = themedStyles((colours) => ({
  histogram: {
    height: HISTOGRAM_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginHorizontal: THUMB / 2,
    marginBottom: (TRACK - TOUCH_TARGET) / 2,
  },
  bar: {
    flex: 1,
    marginHorizontal: 1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colours.border,
  },
  barInRange: { backgroundColor: colours.chart },
  // A browser would take a drag for a swipe back, or for selecting text.
  control: {
    height: TOUCH_TARGET,
    justifyContent: 'center',
    ...Platform.select({ web: { touchAction: 'pan-y', userSelect: 'none' } as const }),
  },
  track: {
    height: TRACK,
    marginHorizontal: THUMB / 2,
    borderRadius: RADIUS.round,
    backgroundColor: colours.border,
  },
  chosen: { position: 'absolute', height: TRACK, backgroundColor: colours.brand },
  side: { position: 'absolute', height: TOUCH_TARGET, overflow: 'hidden', cursor: 'pointer' },
  slider: { position: 'absolute', height: TOUCH_TARGET },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderWidth: 2,
    borderColor: colours.brand,
    borderRadius: RADIUS.round,
    backgroundColor: colours.onFill,
    boxShadow: SHADOWS.card,
    pointerEvents: 'none',
  },
}));
