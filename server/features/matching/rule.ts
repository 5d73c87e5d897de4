import { and, between, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import { notBlocked } from '@/server/features/blocking/between';
import { isOpen } from '@/server/features/finder/open';
import { requirements } from '@/server/features/finder/tables';
import { onSale } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';

const allows = (list: AnyPgColumn, value: AnyPgColumn) =>
  sql`(${list} = '{}' or ${value} = any(${list}))`;

/** Joins `listings` to the `requirements` that they match now. Both sides use this one rule. */
export function isMatch(ctx: Context): SQL<boolean> {
  return sql`${and(
    onSale(ctx),
    isOpen(ctx),
    eq(listings.species, requirements.species),
    between(listings.carat, requirements.caratMin, requirements.caratMax),
    eq(listings.labGrown, requirements.labGrown),
    allows(requirements.varieties, listings.variety),
    allows(requirements.shapes, listings.shape),
    allows(requirements.colours, listings.colour),
    allows(requirements.clarities, listings.clarity),
    allows(requirements.treatments, listings.treatment),
    allows(requirements.origins, listings.origin),
    allows(requirements.certLabs, listings.certLab),
    allows(requirements.markets, listings.market),
    ne(listings.sellerId, requirements.buyerId),
    notBlocked(listings.sellerId, requirements.buyerId),
  )}`;
}
