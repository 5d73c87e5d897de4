import { and, between, eq, sql, type SQL } from 'drizzle-orm';

import { METRICS, NO_FIGURES, type Figures, type Metric } from '@/domain/analytics';
import { events, type EVENT_TYPES } from '@/server/features/activity/tables';
import { among } from '@/server/platform/columns';

import type { Period } from './period';

const EVENT_OF: Record<Metric, (typeof EVENT_TYPES)[number]> = {
  views: 'view',
  saves: 'save',
  threads: 'message',
  matches: 'match',
};

export const countsAs = (metric: Metric) => among(events.type, [EVENT_OF[metric]]);

export const during = ({ first, last }: Period) => between(events.day, first, last);

export const sellerEvents = (sellerId: string, period: Period) =>
  and(eq(events.sellerId, sellerId), during(period));

export const countWhere = (condition: SQL) =>
  sql`count(*) filter (where ${condition})`.mapWith(Number);

/** Selects the `Figures` of each group of events. */
export const figureColumns = {
  views: countWhere(countsAs('views')),
  saves: countWhere(countsAs('saves')),
  threads: countWhere(countsAs('threads')),
  matches: countWhere(countsAs('matches')),
};

export function sumFigures(parts: Figures[]): Figures {
  const totals = { ...NO_FIGURES };
  for (const part of parts) for (const metric of METRICS) totals[metric] += part[metric];
  return totals;
}
