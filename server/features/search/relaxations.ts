import { sql } from 'drizzle-orm';

import { tidyFilters, withoutGroup, type Group } from '@/domain/search/criteria';
import type { Filters } from '@/domain/search/filters';
import type { Relaxation } from '@/domain/search/types';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';

import { byTraits, scopeOf, type Scope } from './conditions';
import { soleFailure } from './soleFailure';
import { tally } from './tally';

const MOST_OFFERED = 2;

/** Stray words are the likeliest culprit, and another kind of stone is the last resort. */
const RELUCTANCE: Partial<Record<Group, number>> = { text: -1, species: 1, labGrown: 2 };

type Way = Pick<Relaxation, 'without' | 'total'>;

const reluctanceOf = ({ without }: Way) =>
  without.reduce((sum, group) => sum + (RELUCTANCE[group] ?? 0), 0);

/** An index narrows by each of these, so dropping one takes a wider scan of its own. */
const INDEXED: Group[] = ['species', 'labGrown', 'sellerId', 'text'];

async function droppingOne(ctx: Context, scope: Scope): Promise<Way[]> {
  const others = scope.groups.filter((group) => !INDEXED.includes(group));
  const tests = others.map((group) => ({ name: sql`${group}`, passes: scope.conditions[group] }));
  const rows = await tally<{ name: string | null; total: number }>(ctx, [
    sql`select ${soleFailure(tests)} as name, count(*)::int as total
      from ${listings} where ${scope.where({ without: others })} group by 1`,
    ...scope.groups
      .filter((group) => INDEXED.includes(group))
      .map((group) => {
        const where =
          group === 'labGrown' ? scope.whereGrownOtherwise : scope.where({ without: [group] });
        return sql`select ${group}, count(*)::int from ${listings} where ${where}`;
      }),
  ]);
  const totalOf = (name: string) => rows.find((row) => row.name === name)?.total ?? 0;
  return scope.groups
    .map((group) => ({
      without: [group],
      total: totalOf(group) + (others.includes(group) ? totalOf('found') : 0),
    }))
    .filter(({ total }) => total > 0);
}

/** Reads all the stock, so it is kept for when no single filter is to blame. */
async function droppingFewest(ctx: Context, scope: Scope): Promise<Way[]> {
  const groups = scope.groups.filter((group) => group !== 'labGrown');
  if (groups.length < 2) return [];
  const misses = groups.map(
    (group, bit) => sql`((${scope.conditions[group]}) is not true)::int * ${2 ** bit}`,
  );
  const rows = await tally<{ missed: number; total: number }>(ctx, [
    sql`select ${sql.join(misses, sql` + `)} as missed, count(*)::int as total
      from ${listings} where ${scope.where({ without: groups })} group by 1`,
  ]);
  const ways = rows.map(({ missed, total }) => ({
    without: groups.filter((_, bit) => missed & (2 ** bit)),
    total,
  }));
  const fewest = Math.min(...ways.map(({ without }) => without.length));
  return ways.filter(({ without }) => without.length === fewest);
}

/** The least that a search which found nothing must give up to find stones. */
export async function relaxationsOf(ctx: Context, filters: Filters): Promise<Relaxation[]> {
  const scope = await scopeOf(ctx, filters, byTraits);
  const single = await droppingOne(ctx, scope);
  const ways = single.length > 0 ? single : await droppingFewest(ctx, scope);
  return ways
    .sort((a, b) => reluctanceOf(a) - reluctanceOf(b) || b.total - a.total)
    .slice(0, MOST_OFFERED)
    .map((way) => ({
      ...way,
      filters: way.without.includes('labGrown')
        ? tidyFilters({ ...filters, labGrown: !filters.labGrown })
        : way.without.reduce(withoutGroup, filters),
    }));
}
