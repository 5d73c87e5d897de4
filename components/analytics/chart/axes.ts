const MOST_SECTIONS = 4;
const ROOM_PER_DATE = 68;

/** The smallest axis of round, whole steps that holds `peak`. It has a height even for zero. */
export function valueAxis(peak: number): { top: number; sections: number } {
  const leastStep = Math.max(1, peak / MOST_SECTIONS);
  const magnitude = 10 ** Math.floor(Math.log10(leastStep));
  const step = magnitude * ([1, 2, 3, 5].find((size) => size * magnitude >= leastStep) ?? 10);
  const sections = Math.max(2, Math.ceil(peak / step));
  return { top: step * sections, sections };
}

/** Which of `days` points get a date: the first, the last, and as many between as have room. */
export function datedPoints(days: number, width: number): number[] {
  const mostGaps = Math.max(1, Math.floor(width / ROOM_PER_DATE));
  // Each of these divides a week's six gaps, so a week's dates stand evenly.
  const gaps = [6, 3, 2].find((count) => count <= mostGaps) ?? 1;
  return Array.from({ length: gaps + 1 }, (_, index) => Math.round((index * (days - 1)) / gaps));
}

/** The point nearest to `x`. Anywhere past an end reads that end. */
export function pointAt(x: number, width: number, days: number): number {
  return Math.min(days - 1, Math.max(0, Math.round((x / width) * (days - 1))));
}
