import { and, eq, sql } from 'drizzle-orm';

import type { Company } from '@/domain/member';
import { parseSearch } from '@/domain/search/parser';
import { plainText, plainWord } from '@/server/features/listings/keywords';
import { companyColumns } from '@/server/features/members/present';
import { profiles } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';

const MOST_SELLERS = 10;

/** "And" is left out, since a name may have "&" in its place. */
export const wordsToFind = (text: string) =>
  [...new Set(plainWord(text).match(/\S+/g))].filter((word) => word !== 'and' && word !== '&');

/** For each word, the sellers whose name holds it. */
export async function sellersByWord(ctx: Context, words: string[]): Promise<Company[][]> {
  const name = plainText(profiles.companyName);
  const patterns = words.map((word) => `%${word.replace(/[%\\]/g, '\\$&')}%`);
  const rows = await ctx.db
    .select({ company: companyColumns, name })
    .from(profiles)
    .where(
      and(
        eq(profiles.sellerStatus, 'approved'),
        eq(profiles.verificationStatus, 'approved'),
        sql`${name} like any(${sql.param(patterns)})`,
      ),
    );
  return words.map((word) =>
    rows.filter((row) => row.name.includes(word)).map((row) => row.company),
  );
}

/** The sellers that a search may be naming. A word counts for more the fewer names hold it. */
export async function sellersNamedIn(ctx: Context, q: string): Promise<Company[]> {
  // In Chinese and Thai only the parser can tell where a name begins.
  const words = wordsToFind(`${q} ${parseSearch(q).text ?? ''}`).filter((word) => word.length > 1);
  const scores = new Map<Company, number>();
  for (const sellers of await sellersByWord(ctx, words)) {
    for (const seller of sellers)
      scores.set(seller, (scores.get(seller) ?? 0) + 1 / sellers.length);
  }
  return [...scores]
    .sort(
      ([a, first], [b, second]) => second - first || a.companyName.length - b.companyName.length,
    )
    .slice(0, MOST_SELLERS)
    .map(([seller]) => seller);
}
