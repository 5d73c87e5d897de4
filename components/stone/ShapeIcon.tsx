import Svg, { Path } from 'react-native-svg';

import type { ColourName } from '@/constants/theme';
import type { Shape } from '@/domain/vocabulary';
import { useColours } from '@/hooks/useTheme';

/** Each cut on a 32-unit square: its outline, then its table and facets. */
const CUTS: Record<Shape, [outline: string, facets: string]> = {
  oval: [
    'M16 2a10 14 0 1 0 0 28a10 14 0 1 0 0-28Z',
    'M16 8l3.7 2.5L21 16l-1.3 5.5L16 24l-3.7-2.5L11 16l1.3-5.5ZM16 2v6M16 24v6M6 16h5M21 16h5M9 6l3.3 4.5M23 6l-3.3 4.5M9 26l3.3-4.5M23 26l-3.3-4.5',
  ],
  cushion: [
    'M16 3.5C26.5 3.5 28.5 5.5 28.5 16S26.5 28.5 16 28.5S3.5 26.5 3.5 16S5.5 3.5 16 3.5Z',
    'M16 9l5.5 1.5L23 16l-1.5 5.5L16 23l-5.5-1.5L9 16l1.5-5.5ZM16 3.5V9M16 23v5.5M3.5 16H9M23 16h5.5M6 6l4.5 4.5M26 6l-4.5 4.5M6 26l4.5-4.5M26 26l-4.5-4.5',
  ],
  emerald: [
    'M10 2h12l4 4v20l-4 4H10l-4-4V6Z',
    'M13 7.5h6l1.5 1.5v14L19 24.5h-6L11.5 23V9ZM10 2l3 5.5M22 2l-3 5.5M26 6l-5.5 3M26 26l-5.5-3M22 30l-3-5.5M10 30l3-5.5M6 26l5.5-3M6 6l5.5 3',
  ],
  pear: [
    'M16 2C20.5 7 26 13.5 26 20a10 10 0 0 1-20 0C6 13.5 11.5 7 16 2Z',
    'M16 10l3.3 5L21 20l-1.5 3.5L16 25l-3.5-1.5L11 20l1.7-5ZM16 2v8M16 25v5M6 20h5M21 20h5M9 27l3.5-3.5M23 27l-3.5-3.5M8.5 12l4.2 3M23.5 12l-4.2 3',
  ],
  round: [
    'M16 3a13 13 0 1 0 0 26a13 13 0 1 0 0-26Z',
    'M16 9l5 2 2 5-2 5-5 2-5-2-2-5 2-5ZM16 3v6M16 23v6M3 16h6M23 16h6M6.8 6.8L11 11M25.2 6.8L21 11M6.8 25.2L11 21M25.2 25.2L21 21',
  ],
  asscher: [
    'M9.5 3.5h13l6 6v13l-6 6h-13l-6-6v-13Z',
    'M13 10h6l3 3v6l-3 3h-6l-3-3v-6ZM9.5 3.5L13 10M22.5 3.5L19 10M28.5 9.5L22 13M28.5 22.5L22 19M22.5 28.5L19 22M9.5 28.5L13 22M3.5 22.5L10 19M3.5 9.5L10 13',
  ],
  princess: ['M4 4h24v24H4Z', 'M9 9h14v14H9ZM4 4l24 24M28 4L4 28'],
  radiant: [
    'M9 2h14l3 3v22l-3 3H9l-3-3V5Z',
    'M11 8h10v16H11ZM7.5 3.5L11 8l10 16 3.5 4.5M24.5 3.5L21 8 11 24l-3.5 4.5M6 16h20M16 2v28',
  ],
  marquise: [
    'M16 1.5Q32 16 16 30.5Q0 16 16 1.5Z',
    'M16 8.5Q23.5 16 16 23.5Q8.5 16 16 8.5ZM16 1.5v7M16 23.5v7M8 16h4.2M19.8 16H24',
  ],
  heart: [
    'M16 28.5C9 24 3 18.5 3 11.5C3 4 12.5 2 16 8C19.5 2 29 4 29 11.5C29 18.5 23 24 16 28.5Z',
    'M16 22.5l-6.5-7L9 11l3.5-1L16 13l3.5-3L23 11l-.5 4.5ZM16 8v5M16 22.5v6M9 11L5 6.5M23 11l4-4.5M9.5 15.5L5 18M22.5 15.5L27 18',
  ],
  trillion: [
    'M16 3Q27.5 12 29 26Q16 31.5 3 26Q4.5 12 16 3Z',
    'M16 11l6.5 11h-13ZM16 3v8M29 26l-6.5-4M3 26l6.5-4M16 22v6.5M12.7 16.5L7 13.3M19.3 16.5l5.7-3.2',
  ],
  baguette: ['M9.5 2h13v28h-13Z', 'M13.5 6h5v20h-5ZM9.5 2l4 4M22.5 2l-4 4M9.5 30l4-4M22.5 30l-4-4'],
  square: ['M4 4h24v24H4Z', 'M8 8h16v16H8ZM12 12h8v8h-8ZM4 4l8 8M28 4l-8 8M4 28l8-8M28 28l-8-8'],
  cabochon: [
    'M2.5 21C2.5 12 8.5 6.5 16 6.5S29.5 12 29.5 21C29.5 27 2.5 27 2.5 21Z',
    'M7.5 17Q9 12 14 10.8',
  ],
  sugarloaf: ['M16 4Q26 8.5 29 22.5L16 28 3 22.5Q6 8.5 16 4Z', 'M16 4v24M8 19q1.5-5.5 4.5-8.5'],
  briolette: [
    'M16 2l5.5 10L24.5 20l-2 7L16 30l-6.5-3-2-7 3-8Z',
    'M10.5 12h11M7.5 20h17M16 2v10l-3.5 8L16 30l3.5-10L16 12M10.5 12l2 8-3 7M21.5 12l-2 8 3 7',
  ],
  rough: [
    'M12 3l11 2.5L29 16l-5 11.5-13 1L3 20l2-10Z',
    'M12 3l1 10 10-7.5M13 13l7 7 9-4M20 20l4 7.5M13 13L3 20M20 20l-9 8.5',
  ],
  other: [
    'M16 2l11 10-11 18L5 12Z',
    'M16 8l5 4.5L16 21l-5-8.5ZM16 2v6M27 12l-6 .5M16 30v-9M5 12l6 .5',
  ],
};

interface ShapeIconProps {
  shape: Shape;
  size?: number;
  colour?: ColourName;
}

export function ShapeIcon({ shape, size = 32, colour = 'brand' }: ShapeIconProps) {
  const [outline, facets] = CUTS[shape];
  const ink = useColours()[colour];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32" fill="none" stroke={ink}>
      <Path d={outline} strokeWidth={1.5} strokeLinejoin="round" fill={ink} fillOpacity={0.07} />
      <Path d={facets} strokeWidth={0.9} strokeLinejoin="round" strokeLinecap="round" />
    </Svg>
  );
}
