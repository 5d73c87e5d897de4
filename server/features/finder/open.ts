import { gt, sql, type SQL } from 'drizzle-orm';

import type { Context } from '@/server/platform/context';

import { requirements } from './tables';

/** Open by the clock, whether or not the expiry job has run yet. */
export function isOpen(ctx: Context): SQL<boolean> {
  return sql`(${requirements.status} = 'open' and ${gt(requirements.closesAt, ctx.now())})`;
}
