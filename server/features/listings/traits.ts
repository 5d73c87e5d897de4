import { createHash } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { CARAT_STOPS, CHOICES, LIST_FILTERS, type ListFilter } from '@/domain/search/filters';

/**
 * A listing's traits are one byte for each of these: the place of its value in `CHOICES`, or of
 * its bar in `CARAT_STOPS`, counted from 1, and 0 for none. Counts read them in place of the text.
 */
export const TRAITS = [...LIST_FILTERS, 'carat'] as const;
export type Trait = (typeof TRAITS)[number];

export function codeOf(list: ListFilter, value: string): number {
  const values: readonly string[] = CHOICES[list];
  return values.indexOf(value) + 1;
}

function codeInSql(trait: Trait): string {
  if (trait === 'carat') return `width_bucket(carat, '{${CARAT_STOPS}}'::numeric[])`;
  if (trait === 'lot') return 'least(pieces, 3)';
  const column = trait === 'locality' ? NAMED_LOCALITY : toSnakeCase(trait);
  return `array_position('{${CHOICES[trait]}}'::text[], ${column})`;
}

export const NAMED_LOCALITY = `case when locality ~* 'kashmir|cachemire|克什米尔|แคชเมียร์' then 'kashmir' when locality ~* 'africa|afrique|非洲|แอฟริกา' then 'africa' end`;

const EXPRESSION = TRAITS.reduce(
  (bytes, trait, place) => `set_byte(${bytes}, ${place}, coalesce(${codeInSql(trait)}, 0))`,
  `'\\x${'00'.repeat(TRAITS.length)}'::bytea`,
);

export const LISTING_TRAITS = sql.raw(EXPRESSION);

/**
 * A change of vocabulary makes drizzle-kit drop and add the column, which takes its index along.
 * A new name for the index makes it build that again too.
 */
export const TRAITS_VERSION = createHash('sha256').update(EXPRESSION).digest('hex').slice(0, 8);
