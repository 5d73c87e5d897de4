import Svg, { Polygon, Polyline } from 'react-native-svg';

import type { ColourName } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';

/** Keeps the stroke inside the picture. */
const INSET = 2;

interface SparklineProps {
  values: number[];
  width: number;
  height: number;
  colour?: ColourName;
}

/** The shape of a series, with no axes. The figure beside it carries the meaning. */
export function Sparkline({ values, width, height, colour = 'brand' }: SparklineProps) {
  const peak = Math.max(...values);
  const ink = useColours()[peak > 0 ? colour : 'faint'];
  const [right, floor] = [width - INSET, height - INSET];
  const line = values
    .map((value, index) => [
      INSET + ((right - INSET) * index) / (values.length - 1),
      floor - ((floor - INSET) * value) / Math.max(peak, 2),
    ])
    .join(' ');
  return (
    <Svg aria-hidden width={width} height={height}>
      <Polygon points={`${INSET},${floor} ${line} ${right},${floor}`} fill={ink} opacity={0.12} />
      <Polyline
        points={line}
        fill="none"
        stroke={ink}
        strokeWidth={values.length > 30 ? 1 : 1.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}
