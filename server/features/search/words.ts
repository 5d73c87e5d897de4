import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { startsAKeyword } from '@/server/features/listings/keywords';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';

import { sellersByWord, wordsToFind } from './sellers';

const FEW = 200;
/** Shorter words start too many keywords to be worth looking up first. */
const SHORTEST_LOOKED_UP = 3;

const isAnyOf = (column: SQLWrapper, records: { id: string }[] = []) =>
  records.length > 0 ? sql`${column} = any(${sql.param(records.map(({ id }) => id))})` : undefined;

async function everyWord(
  ctx: Context,
  text: string | undefined,
  inKeywords: (word: string) => Promise<SQL | undefined>,
): Promise<SQL | undefined> {
  if (!text) return undefined;
  const words = wordsToFind(text);
  const sellers = await sellersByWord(ctx, words);
  const conditions = [];
  for (const [index, word] of words.entries()) {
    const inName = isAnyOf(listings.sellerId, sellers[index]);
    conditions.push(or(await inKeywords(word), inName) ?? sql`false`);
  }
  return and(...conditions) ?? sql`false`;
}

/** Listings that have each word in their seller's name, their locality or one of their numbers. */
export const holdingWords = (ctx: Context, text?: string) =>
  everyWord(ctx, text, async (word) => startsAKeyword(listings.keywords, word));

/**
 * The same among active listings, and faster. Most words are keywords of a few listings or of none,
 * and naming those outright keeps a search within the covering indexes, which hold no keywords.
 */
export const activeHoldingWords = (ctx: Context, text?: string) =>
  everyWord(ctx, text, async (word) => {
    const condition = startsAKeyword(listings.keywords, word);
    if (word.length < SHORTEST_LOOKED_UP) return condition;
    // Materialised, or the limit would tempt PostgreSQL to read the table in hope of early matches.
    const { rows } = await ctx.db.execute<{ id: string }>(sql`with holders as materialized (
        select id from ${listings} where status = 'active' and ${condition}
      ) select id from holders limit ${FEW + 1}`);
    return rows.length > FEW ? condition : isAnyOf(listings.id, rows);
  });
