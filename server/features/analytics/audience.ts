import { count, max } from 'drizzle-orm';

import { SMALLEST_VIEWER_GROUP, type Audience, type ViewerGroups } from '@/domain/analytics';
import { COMPANY_TYPES } from '@/domain/member';
import { COUNTRIES } from '@/domain/vocabulary';
import { events } from '@/server/features/activity/tables';
import type { Context } from '@/server/platform/context';

import { sellerEvents } from './counting';
import type { Period } from './period';

const viewersIn = (groups: { viewers: number }[]) =>
  groups.reduce((sum, { viewers }) => sum + viewers, 0);

function mergeSmallGroups<Key extends string>(
  keys: readonly Key[],
  tallies: { key: string | null; viewers: number }[],
): ViewerGroups<Key> {
  const named = keys
    .map((key) => ({ key, viewers: viewersIn(tallies.filter((tally) => tally.key === key)) }))
    .filter(({ viewers }) => viewers >= SMALLEST_VIEWER_GROUP)
    .sort((a, b) => b.viewers - a.viewers);
  const others = () => viewersIn(tallies) - viewersIn(named);
  // With every other group named, "others" would name the last one by elimination.
  if (others() > 0 && named.length === keys.length - 1) named.pop();
  return { named, others: others() };
}

export async function readAudience(
  ctx: Context,
  sellerId: string,
  period: Period,
): Promise<Audience> {
  // One row for each viewer, even for one whose company changed during the period.
  const viewers = ctx.db
    .select({
      country: max(events.actorCountry).as('country'),
      companyType: max(events.actorCompanyType).as('company_type'),
    })
    .from(events)
    .where(sellerEvents(sellerId, period, ['views']))
    .groupBy(events.actorId)
    .as('viewers');
  const rows = await ctx.db
    .select({ country: viewers.country, companyType: viewers.companyType, viewers: count() })
    .from(viewers)
    .groupBy(({ country, companyType }) => [country, companyType]);
  const talliesBy = (trait: 'country' | 'companyType') =>
    rows.map((row) => ({ key: row[trait], viewers: row.viewers }));
  return {
    viewers: viewersIn(rows),
    countries: mergeSmallGroups(COUNTRIES, talliesBy('country')),
    companyTypes: mergeSmallGroups(COMPANY_TYPES, talliesBy('companyType')),
  };
}
