import { useState } from 'react';
import { View } from 'react-native';

import { useHeavyParts } from '@/components/deferred/useHeavyParts';
import { Skeleton, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { PlainDate } from '@/domain/wire';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles, useIsWide } from '@/hooks/useTheme';

import { datedPoints, valueAxis } from './axes';
import { HEADROOM, type Plot } from './plot';

const DIGIT_WIDTH = 8;
const DATES_HEIGHT = 26;
const DATE_WIDTH = 80;
const DOT = 14;

interface LineGraphProps {
  label: string;
  reading: string;
  dates: PlainDate[];
  values: number[];
  /** The period before, drawn dashed. */
  earlier: number[];
  index: number;
  onChange(index: number): void;
}

export function LineGraph({ dates, values, earlier, ...reader }: LineGraphProps) {
  const styles = useStyles();
  const format = useFormat();
  const parts = useHeavyParts();
  const height = useIsWide() ? 220 : 136;
  const [width, setWidth] = useState(0);

  const axis = valueAxis(Math.max(...values, ...earlier));
  const left = format.number(axis.top).length * DIGIT_WIDTH + SPACE.between;
  const plot: Plot = { ...axis, left, width: width - left, height };
  const last = dates.length - 1;
  const xOf = (index: number) => left + (plot.width * index) / last;
  const chosenY = HEADROOM + height * (1 - (values[reader.index] ?? 0) / axis.top);
  const dated = datedPoints(dates.length, plot.width);

  function placeDate(index: number) {
    if (index === 0) return { left, textAlign: 'left' } as const;
    if (index === last) return { right: 0, textAlign: 'right' } as const;
    return { left: xOf(index) - DATE_WIDTH / 2, textAlign: 'center' } as const;
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: HEADROOM + height + DATES_HEIGHT }}
    >
      {!parts && <Skeleton height="100%" />}
      {parts && plot.width > 0 && (
        <>
          <View aria-hidden style={styles.drawing}>
            <View style={styles.lines}>
              <parts.TrendLines {...plot} values={values} earlier={earlier} />
            </View>
            <View style={[styles.cursor, { left: xOf(reader.index) - 0.5, height }]} />
            <View
              testID="chosen-day"
              style={[styles.dot, { left: xOf(reader.index) - DOT / 2, top: chosenY - DOT / 2 }]}
            />
            {dates.map(
              (date, index) =>
                dated.includes(index) && (
                  <Text
                    key={date}
                    variant="caption"
                    colour="secondary"
                    maxFontSizeMultiplier={1.1}
                    style={[styles.date, placeDate(index)]}
                  >
                    {format.date(date, 'short')}
                  </Text>
                ),
            )}
          </View>
          <parts.DayReader {...reader} plot={plot} days={dates.length} />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  lines: { flex: 1, overflow: 'hidden', zIndex: 0 },
  cursor: {
    position: 'absolute',
    top: HEADROOM,
    width: 1,
    opacity: 0.45,
    backgroundColor: colours.brand,
  },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    borderColor: colours.card,
    backgroundColor: colours.brand,
  },
  date: { position: 'absolute', bottom: 0, width: DATE_WIDTH, fontSize: 11 },
}));
