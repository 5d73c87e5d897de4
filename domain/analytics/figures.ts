import type { CompanyType } from '../member';
import { keyOf, number, object, uuid, type InferType } from '../validation';
import type { PlainDate } from '../wire';

export const METRICS = ['views', 'saves', 'threads', 'matches'] as const;
export type Metric = (typeof METRICS)[number];
export type Figures = Record<Metric, number>;

export const NO_FIGURES: Figures = { views: 0, saves: 0, threads: 0, matches: 0 };

export const PERIODS = [7, 30, 90] as const;
export type PeriodDays = (typeof PERIODS)[number];
export const DEFAULT_PERIOD: PeriodDays = 30;

export const periodSchema = object({
  days: number<PeriodDays>().oneOf(PERIODS).default(DEFAULT_PERIOD),
});

/** A period of the whole stock, or of one stone. */
export interface Scope {
  days: PeriodDays;
  listingId?: string;
}

export const scopeSchema = periodSchema.shape({ listingId: uuid() });

export interface PeriodFigures {
  totals: Figures;
  /** One point for each UTC day, oldest first. */
  series: (Figures & { date: PlainDate })[];
}

/** The period that ends today, and the one of the same length before it. */
export interface Performance extends PeriodFigures {
  previous: PeriodFigures;
}

/** The change as a fraction of the earlier figure. There is none from zero. */
export function changeOn(earlier: number, current: number): number | null {
  return earlier === 0 ? null : (current - earlier) / earlier;
}

/** A smaller group of viewers is never named. */
export const SMALLEST_VIEWER_GROUP = 3;

export interface ViewerGroups<Key extends string = string> {
  named: { key: Key; viewers: number }[];
  others: number;
}

export interface Audience {
  viewers: number;
  countries: ViewerGroups;
  companyTypes: ViewerGroups<CompanyType>;
}

/** `by` is what each row of the file stands for. One stone's file has a row for each day. */
export const exportSchema = scopeSchema.shape({
  by: keyOf(['day', 'listing'])
    .default('day')
    .when('listingId', ([listingId], by) => (listingId ? by.notOneOf(['listing']) : by)),
});
export type ExportQuery = InferType<typeof exportSchema>;

export const exportFileName = ({ by, days }: ExportQuery) =>
  `brifka-analytics-${days}-days-by-${by}.csv`;
