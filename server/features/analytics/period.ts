import { subHours } from 'date-fns';

import type { PlainDate } from '@/domain/wire';
import type { Context } from '@/server/platform/context';

/** A run of UTC days. Both ends are included. */
export interface Period {
  first: PlainDate;
  last: PlainDate;
  dates: PlainDate[];
}

export const utcDay = (moment: Date): PlainDate => moment.toISOString().slice(0, 10);

/** The period that ends today. */
export function periodOf(ctx: Context, days: number): Period {
  const now = ctx.now();
  // Every UTC day has 24 hours, whereas `subDays` follows the server's daylight saving.
  const daysAgo = (count: number) => utcDay(subHours(now, 24 * count));
  return {
    first: daysAgo(days - 1),
    last: daysAgo(0),
    dates: Array.from({ length: days }, (_, index) => daysAgo(days - 1 - index)),
  };
}
