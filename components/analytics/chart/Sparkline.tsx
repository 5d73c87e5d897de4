import Svg, { Polygon, Polyline } from 'react-native-svg';

import { useColours } from '@/hooks/useTheme';

/** Keeps the stroke inside the picture. */
const INSET = 2;
const MOST_POINTS = 30;

/** Adds neighbours together, since 90 points in a thumb's width are only a smudge. */
function condense(values: number[]): number[] {
  const run = Math.ceil(values.length / MOST_POINTS);
  return Array.from({ length: Math.ceil(values.length / run) }, (_, index) =>
    values.slice(index * run, (index + 1) * run).reduce((sum, value) => sum + value, 0),
  );
}

interface SparklineProps {
  values: number[];
  width: number;
  height: number;
}

/** The shape of a series, with no axes. The figure beside it carries the meaning. */
export function Sparkline({ values, width, height }: SparklineProps) {
  const points = condense(values);
  const peak = Math.max(...points);
  const { brand, chart, faint } = useColours();
  const [right, floor] = [width - INSET, height - INSET];
  const line = points
    .map((value, index) => [
      INSET + ((right - INSET) * index) / (points.length - 1),
      floor - ((floor - INSET) * value) / Math.max(peak, 2),
    ])
    .join(' ');
  return (
    <Svg aria-hidden width={width} height={height}>
      <Polygon points={`${INSET},${floor} ${line} ${right},${floor}`} fill={chart} opacity={0.16} />
      <Polyline
        points={line}
        fill="none"
        stroke={peak > 0 ? brand : faint}
        strokeWidth={1.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}
