import { and, between, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import type { Criteria } from '@/domain/finder/types';
import { notBlocked } from '@/server/features/blocking/between';
import { isOpen } from '@/server/features/finder/open';
import { requirements } from '@/server/features/finder/tables';
import { onSale } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';

export type Wanted = Criteria & { buyerId: string };

function allows(list: AnyPgColumn | string[], value: AnyPgColumn): SQL | undefined {
  if (Array.isArray(list)) return list.length > 0 ? inArray(value, list) : undefined;
  return sql`(${list} = '{}' or ${value} = any(${list}))`;
}

const isSpeciesAndWeightOf = ({ species, caratMin, caratMax }: Wanted | typeof requirements) =>
  and(eq(listings.species, species), between(listings.carat, caratMin, caratMax));

/**
 * The one rule of matching: the `listings` that suit what a buyer wants. For a single requirement,
 * pass its values rather than the table, so that PostgreSQL can choose its index by them.
 */
export function suits(ctx: Context, wanted: Wanted | typeof requirements): SQL<boolean> {
  return sql`${and(
    onSale(ctx),
    isSpeciesAndWeightOf(wanted),
    eq(listings.labGrown, wanted.labGrown),
    allows(wanted.varieties, listings.variety),
    allows(wanted.shapes, listings.shape),
    allows(wanted.colours, listings.colour),
    allows(wanted.clarities, listings.clarity),
    allows(wanted.treatments, listings.treatment),
    allows(wanted.origins, listings.origin),
    allows(wanted.certLabs, listings.certLab),
    allows(wanted.markets, listings.market),
    ne(listings.sellerId, wanted.buyerId),
    notBlocked(listings.sellerId, wanted.buyerId),
  )}`;
}

/** Joins `listings` to the `requirements` that they match now. */
export function isMatch(ctx: Context): SQL<boolean> {
  return sql`(${isOpen(ctx)} and ${suits(ctx, requirements)})`;
}

/**
 * One seller's stones that match the `requirements` row of the query around it, as a `from` clause.
 * `offset 0` holds PostgreSQL to a short probe of that seller's own index for each requirement.
 * Left free, it compares the whole stock with every requirement, which takes seconds.
 */
export function fromOwnMatches(ctx: Context, sellerId: string, which?: SQL): SQL {
  const nearby = and(
    eq(listings.sellerId, sellerId),
    sql`${listings.status} = 'active'`,
    isSpeciesAndWeightOf(requirements),
    which,
  );
  return sql`from (select * from ${listings} where ${nearby} offset 0) as ${listings} where ${isMatch(ctx)}`;
}

/** True of the `requirements` that some stone of this seller matches. */
export function isInStock(ctx: Context, sellerId: string, which?: SQL): SQL<boolean> {
  const stocked = ctx.db
    .selectDistinct({ species: listings.species })
    .from(listings)
    .where(and(eq(listings.sellerId, sellerId), onSale(ctx), which));
  return sql`(${requirements.species} = any(array${stocked}) and exists (select ${fromOwnMatches(ctx, sellerId, which)}))`;
}
