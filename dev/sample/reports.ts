import { and, desc, eq } from 'drizzle-orm';

import { listings } from '@/server/features/listings/tables';
import { fileReport } from '@/server/features/moderation/filing';
import { found } from '@/server/platform/refusal';

import type { Cast } from './members';
import type { Timeline } from './timeline';

export async function seedReports(timeline: Timeline, cast: Cast): Promise<void> {
  const ctx = timeline.daysAgo(1.4);
  const untreatedRubies = and(
    eq(listings.status, 'active'),
    eq(listings.species, 'ruby'),
    eq(listings.treatment, 'none'),
    eq(listings.market, 'AE'),
  );
  const ruby = found(
    await ctx.db
      .select()
      .from(listings)
      .where(untreatedRubies)
      .orderBy(desc(listings.publishedAt))
      .limit(1),
  );
  await fileReport(ctx, cast.login('buyer').id, {
    targetType: 'listing',
    targetId: ruby.id,
    reason: 'Listed as untreated, but we saw this stone at a show with a report that says heated.',
  });
  await fileReport(timeline.daysAgo(0.3), cast.login('seller').id, {
    targetType: 'user',
    targetId: found(cast.buyers.slice(-1)).id,
    reason: 'Asked us to ship on memo to an address that is not their registered office.',
  });
}
