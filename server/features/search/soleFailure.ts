import { and, sql, type SQL } from 'drizzle-orm';

/**
 * The name of the one test that a listing fails: 'found' if it fails none, and null if several.
 * It lets one pass over the stock answer "what if this filter were dropped" for every filter.
 */
export function soleFailure(tests: { name: SQL; passes?: SQL }[]): SQL {
  const asked = tests.filter(({ passes }) => passes);
  const failures = asked.map(({ name, passes }, index) => {
    const passesTheRest = and(sql`true`, ...asked.slice(index + 1).map((test) => test.passes));
    return sql` when (${passes}) is not true then case when ${passesTheRest} then ${name} end`;
  });
  return sql`case ${sql.join(failures)} when true then 'found' end`;
}
