import { and, between, eq, sql, type SQL } from 'drizzle-orm';

import { METRICS, type Figures, type Metric } from '@/domain/analytics';
import { events, type EVENT_TYPES } from '@/server/features/activity/tables';
import { among } from '@/server/platform/columns';

import type { Period } from './period';

const EVENT_OF: Record<Metric, (typeof EVENT_TYPES)[number]> = {
  views: 'view',
  saves: 'save',
  threads: 'message',
  matches: 'match',
};

export const countsAs = (...metrics: readonly Metric[]) =>
  among(
    events.type,
    metrics.map((metric) => EVENT_OF[metric]),
  );

export const during = ({ first, last }: Period) => between(events.day, first, last);

/** Even when every metric is wanted, naming the types lets the index skip to the period. */
export const sellerEvents = (
  sellerId: string,
  period: Period,
  metrics: readonly Metric[] = METRICS,
) => and(eq(events.sellerId, sellerId), countsAs(...metrics), during(period));

export const countWhere = (condition: SQL) =>
  sql`count(*) filter (where ${condition})`.mapWith(Number);

export function forEachMetric<Value>(valueOf: (metric: Metric) => Value): Record<Metric, Value> {
  return Object.fromEntries(METRICS.map((metric) => [metric, valueOf(metric)])) as Record<
    Metric,
    Value
  >;
}

/** Selects the `Figures` of each group of events. */
export const figureColumns = forEachMetric((metric) => countWhere(countsAs(metric)));

export const sumFigures = (parts: Figures[]): Figures =>
  forEachMetric((metric) => parts.reduce((sum, part) => sum + part[metric], 0));
