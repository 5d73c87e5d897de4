import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { foldText } from '@/domain/text';

// Stored words and typed words are brought to one form: no case, accents or punctuation.
const PUNCTUATION = `-/_.,#()'’`;
const literal = (text: string) => sql.raw(`'${text.replaceAll("'", "''")}'`);

export const plainWord = (typed: string) =>
  [...foldText(typed)].filter((character) => !PUNCTUATION.includes(character)).join('');

/** `foldText` in SQL. Most text is ASCII, which skips the slow part. */
const folded = (text: SQLWrapper) =>
  sql`lower(case when octet_length(${text}) = length(${text}) then ${text} else regexp_replace(normalize(${text}, nfkd), '[\\u0300-\\u036f]', '', 'g') end)`;

export const plainText = (text: SQLWrapper) =>
  sql<string>`translate(${folded(text)}, ${literal(PUNCTUATION)}, '')`;

const runTogether = (column: SQL) =>
  sql`translate(coalesce(${column}, ''), ${literal(`${PUNCTUATION} `)}, '')`;
const fromFirstDigit = (column: SQL) =>
  sql`ltrim(lower(${runTogether(column)}), 'abcdefghijklmnopqrstuvwxyz')`;
const inParts = (column: SQL) =>
  sql`translate(coalesce(${column}, ''), ${literal(PUNCTUATION)}, ${literal(' '.repeat(PUNCTUATION.length))})`;
const spaced = (texts: SQL[]) => sql.join(texts, sql` || ' ' || `);

const NUMBERS = [sql`stock_number`, sql`cert_number`];

/**
 * What a typed word is matched against, by its start. "GRS2023-051234" is found whole, by either
 * part and without its letters, and so is "2023-051234" on a GRS report.
 */
export const LISTING_KEYWORDS = sql`array_to_tsvector(array_remove(string_to_array(${spaced([
  ...[sql`locality`, ...NUMBERS].map(folded).flatMap((text) => [inParts(text), runTogether(text)]),
  ...NUMBERS.map(fromFirstDigit),
  runTogether(sql`cert_lab || lower(cert_number)`),
])}, ' '), ''))`;

export function startsAKeyword(keywords: SQLWrapper, word: string): SQL {
  return sql`${keywords} @@ ${`'${word.replaceAll('\\', '\\\\')}':*`}::tsquery`;
}
