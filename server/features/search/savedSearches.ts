import { and, desc, eq, gt } from 'drizzle-orm';

import { filtersFromParams, filtersKey, filtersToParams } from '@/domain/search/params';
import { MAX_SAVED_SEARCHES } from '@/domain/search/savedSearch';
import type { SavedSearch, SavedSearchFields } from '@/domain/search/types';
import { listings } from '@/server/features/listings/tables';
import { profiles } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { found, Refusal } from '@/server/platform/refusal';

import { scopeOf } from './conditions';
import { savedSearches } from './tables';

type Row = typeof savedSearches.$inferSelect;

const filtersOf = ({ query }: Row) =>
  filtersFromParams(Object.fromEntries(new URLSearchParams(query)));

const own = (profileId: string, id: string) =>
  and(eq(savedSearches.profileId, profileId), eq(savedSearches.id, id));

function rowsOf(ctx: Context, profileId: string): Promise<Row[]> {
  return ctx.db
    .select()
    .from(savedSearches)
    .where(eq(savedSearches.profileId, profileId))
    .orderBy(desc(savedSearches.createdAt), desc(savedSearches.id));
}

async function present(ctx: Context, row: Row): Promise<SavedSearch> {
  const filters = filtersOf(row);
  const scope = await scopeOf(ctx, filters);
  const isNew = and(scope.where(), gt(listings.publishedAt, row.openedAt));
  return {
    id: row.id,
    name: row.name,
    filters,
    sort: row.sort,
    newCount: await ctx.db.$count(listings, isNew),
    openedAt: row.openedAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function savedSearchesOf(ctx: Context, profileId: string): Promise<SavedSearch[]> {
  const searches = [];
  // One at a time, so that a long list does not take every connection.
  for (const row of await rowsOf(ctx, profileId)) searches.push(await present(ctx, row));
  return searches;
}

export async function changeSearch(
  ctx: Context,
  profileId: string,
  id: string,
  changes: Partial<Pick<Row, 'name' | 'query' | 'sort' | 'openedAt'>>,
): Promise<SavedSearch> {
  const rows = await ctx.db
    .update(savedSearches)
    .set(changes)
    .where(own(profileId, id))
    .returning();
  return present(ctx, found(rows));
}

/** Saving the same filters again changes the search that has them, so a retry is harmless. */
export function saveSearch(
  ctx: Context,
  profileId: string,
  { name, filters, sort }: SavedSearchFields,
): Promise<SavedSearch> {
  const fields = { name, sort, query: String(new URLSearchParams(filtersToParams(filters))) };
  return transaction(ctx, async (tx) => {
    await tx.db.select().from(profiles).where(eq(profiles.id, profileId)).for('no key update');
    const kept = await rowsOf(tx, profileId);
    const same = kept.find((row) => filtersKey(filtersOf(row)) === filtersKey(filters));
    if (same) return changeSearch(tx, profileId, same.id, fields);
    if (kept.length >= MAX_SAVED_SEARCHES) {
      const params = { max: MAX_SAVED_SEARCHES };
      throw new Refusal(409, 'search.refusals.too_many_searches', { params });
    }
    const rows = await tx.db
      .insert(savedSearches)
      .values({ ...fields, profileId, openedAt: tx.now(), createdAt: tx.now() })
      .returning();
    return present(tx, found(rows));
  });
}

export async function deleteSearch(ctx: Context, profileId: string, id: string): Promise<void> {
  await ctx.db.delete(savedSearches).where(own(profileId, id));
}
