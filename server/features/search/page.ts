import { and, asc, desc, sql } from 'drizzle-orm';

import { DEFAULT_CURRENCY, hasPriceRange, type Filters } from '@/domain/search/filters';
import { sortSchema } from '@/domain/search/savedSearch';
import type { SearchPage } from '@/domain/search/types';
import { array, number, object, string } from '@/domain/validation';
import { listingsOnSale } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';
import { readPage, toPage } from '@/server/platform/paging';
import { parse } from '@/server/platform/refusal';

import { scopeOf, type Scope } from './conditions';
import { stretchesOf, type Stretch } from './ordering';

const positionSchema = object({
  order: string().required(),
  stretch: number().integer().required(),
  values: array(string().required()).required(),
});

function positionsIn(order: string, stretches: Stretch[]) {
  return positionSchema.test((position) => {
    const keys = stretches[position.stretch]?.keys;
    return (
      position.order === order &&
      keys?.length === position.values.length &&
      keys.every((key, index) => key.isValid(position.values[index] ?? ''))
    );
  });
}

function readStretch(
  ctx: Context,
  scope: Scope,
  stretch: Stretch,
  limit: number,
  after?: string[],
) {
  const { keys, descending } = stretch;
  const columns = keys.map(({ column }) => column);
  const written = sql.join(
    keys.map((key) => key.written),
    sql`, `,
  );
  const first = ctx.db
    .select(Object.fromEntries(columns.map((column) => [column.name, column])))
    .from(listings)
    .where(
      and(
        scope.where(),
        stretch.where,
        after && sql`${columns} ${descending ? sql`<` : sql`>`} ${after}`,
      ),
    )
    .orderBy(...columns.map(descending ? desc : asc))
    .limit(limit);
  // Written out only after the limit, or it would be done for every row that is sorted.
  return ctx.db.execute<{ id: string; values: string[] }>(
    sql`select id, array[${written}] as values from ${first} listings`,
  );
}

/** One page of results. The indexes choose its stones, and only those are read from the table. */
export async function searchPage(
  ctx: Context,
  viewerId: string,
  filters: Filters,
  query: unknown,
): Promise<SearchPage> {
  const { sort } = parse(sortSchema, query);
  const { currency = DEFAULT_CURRENCY } = filters;
  // A price range leaves nothing in other currencies or on request.
  const stretches = stretchesOf(sort, currency).slice(0, hasPriceRange(filters) ? 1 : undefined);
  const order = sort.startsWith('price') ? `${sort} ${currency}` : sort;
  const { limit, after } = readPage(query, positionsIn(order, stretches));
  const scope = await scopeOf(ctx, filters);

  const found: { id: string; values: string[]; stretch: number }[] = [];
  for (const [index, stretch] of stretches.entries()) {
    if (index < (after?.stretch ?? 0) || found.length > limit) continue;
    const from = index === after?.stretch ? after.values : undefined;
    const { rows } = await readStretch(ctx, scope, stretch, limit + 1 - found.length, from);
    found.push(...rows.map((row) => ({ ...row, stretch: index })));
  }

  const { items: ids, nextCursor } = toPage(
    found,
    limit,
    ({ stretch, values }) => ({ order, stretch, values }),
    ({ id }) => id,
  );
  return { items: await listingsOnSale(ctx, ids, viewerId), nextCursor, filters };
}
