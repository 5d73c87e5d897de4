import { memo } from 'react';
import { LineChart } from 'react-native-gifted-charts';

import { SPACE, TYPE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useColours } from '@/hooks/useTheme';

import { EARLIER_DASHES, HEADROOM, type Plot } from './plot';

interface TrendLinesProps extends Plot {
  values: number[];
  earlier: number[];
}

const asData = (values: number[]) => values.map((value) => ({ value }));

/** The only user of gifted-charts. Memoised, so that reading a day does not redraw the lines. */
export const TrendLines = memo(function TrendLines({
  values,
  earlier,
  left,
  width,
  height,
  top,
  sections,
}: TrendLinesProps) {
  const colours = useColours();
  const format = useFormat();
  return (
    <LineChart
      data={asData(values)}
      color1={colours.brand}
      thickness1={values.length > 30 ? 1.75 : 2.5}
      zIndex1={1}
      areaChart1
      startFillColor1={colours.chart}
      endFillColor1={colours.chart}
      startOpacity1={0.3}
      endOpacity1={0.02}
      data2={asData(earlier)}
      color2={colours.placeholder}
      thickness2={1}
      zIndex2={0}
      strokeDashArray2={EARLIER_DASHES}
      hideDataPoints
      width={width}
      height={height}
      adjustToWidth
      disableScroll
      initialSpacing={0}
      endSpacing={0}
      maxValue={top}
      noOfSections={sections}
      yAxisLabelTexts={Array.from({ length: sections + 1 }, (_, step) =>
        format.number((step * top) / sections),
      )}
      yAxisLabelWidth={left}
      yAxisLabelContainerStyle={{ justifyContent: 'flex-end', paddingRight: SPACE.small }}
      yAxisTextStyle={{ ...TYPE.caption, color: colours.secondary }}
      yAxisThickness={0}
      yAxisExtraHeight={HEADROOM}
      xAxisColor={colours.border}
      xAxisLabelsHeight={0}
      rulesType="solid"
      rulesColor={colours.border}
    />
  );
});
