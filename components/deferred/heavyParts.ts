// Everything that needs the chart, calendar, gesture or animation libraries, which are a third of
// the web app's script. Reach these through `useHeavyParts` only, or they rejoin the first load.
export { GestureHandlerRootView } from 'react-native-gesture-handler';

export { DayReader } from '@/components/analytics/chart/DayReader';
export { TrendLines } from '@/components/analytics/chart/TrendLines';
export { Gallery } from '@/components/detail/Gallery';
export { DayPicker } from '@/components/finder/form/DayPicker';
export { Lightbox } from '@/components/photos/Lightbox';
