import { lt, sql } from 'drizzle-orm';

import type { Feature } from '@/server/platform/feature';
import { recurring } from '@/server/platform/jobs';
import { Refusal } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';
import { rateLimits } from '@/server/platform/tables';

export const operations: Feature = {
  routes: [
    route('GET', '/health', 'public', async ({ ctx }) => {
      await ctx.db.execute(sql`select 1`).catch(() => {
        throw new Refusal(503, 'refusals.server_error');
      });
      return { status: 'ok' };
    }),
  ],
  workers: [
    recurring('forget-rate-limits', '5 * * * *', async ({ db }) => {
      // The limiter keeps the machine's time, not the handed-in clock's.
      await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    }),
  ],
};
