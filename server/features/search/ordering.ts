import { and, eq, isNotNull, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import type { Sort } from '@/domain/search/filters';
import { UUID } from '@/domain/validation';
import { listings } from '@/server/features/listings/tables';

export interface SortKey {
  column: AnyPgColumn;
  /** Its value as a cursor holds it: text, since a price per carat can outgrow a JSON number. */
  written: SQL;
  isValid(written: string): boolean;
}

/** A run of results that one index gives in order. */
export interface Stretch {
  where?: SQL;
  keys: SortKey[];
  descending: boolean;
}

const keyOn = (column: AnyPgColumn, form: RegExp): SortKey => ({
  column,
  written: sql`${column}::text`,
  isValid: (written) => form.test(written),
});

const DECIMAL = /^\d{1,14}\.\d{2,3}$/;
const ID = keyOn(listings.id, UUID);
const CURRENCY = keyOn(listings.currency, /^[A-Z]{3}$/);
const PUBLISHED: SortKey = {
  column: listings.publishedAt,
  written: sql`to_char(${listings.publishedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  isValid: (written) => /^[1-9]/.test(written) && new Date(written).toJSON() === written,
};

/** There is no conversion, so each currency is sorted by itself. Hidden prices order nothing. */
function byPrice(price: AnyPgColumn, descending: boolean, currency: string): Stretch[] {
  const keys = [keyOn(price, DECIMAL), ID];
  return [
    { where: and(eq(listings.currency, currency), isNotNull(price)), keys, descending },
    {
      where: and(ne(listings.currency, currency), isNotNull(price)),
      keys: [CURRENCY, ...keys],
      descending,
    },
    { where: isNull(price), keys: [PUBLISHED, ID], descending: true },
  ];
}

export function stretchesOf(sort: Sort, currency: string): Stretch[] {
  const descending = sort === 'newest' || sort.endsWith('_desc');
  if (sort.startsWith('price_per_carat'))
    return byPrice(listings.askingPerCarat, descending, currency);
  if (sort.startsWith('price')) return byPrice(listings.askingPrice, descending, currency);
  const key = sort.startsWith('carat') ? keyOn(listings.carat, DECIMAL) : PUBLISHED;
  return [{ keys: [key, ID], descending }];
}
