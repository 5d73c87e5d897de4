import type { PlainDate } from '@/domain/wire';

type Day<Key extends string> = { date: PlainDate } & Record<Key, number>;

/** Daily figures for a period, and for the one of the same length before it. */
export interface Trend<Key extends string> {
  columns: { key: Key; label: string }[];
  series: Day<NoInfer<Key>>[];
  previous: Day<NoInfer<Key>>[];
}
