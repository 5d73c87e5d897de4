import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { CARAT_BANDS } from '@/domain/vocabulary';

const LOWER_BOUNDS = sql.raw(`array[${CARAT_BANDS.map(({ min }) => min)}]`);

/** The index in `CARAT_BANDS` of the band that holds a weight. */
export function bandIndexOf(carat: SQLWrapper): SQL<number> {
  return sql`(width_bucket(${carat}, ${LOWER_BOUNDS}) - 1)`;
}
