import { foldText } from '../text';

/** Chinese and Thai put no spaces between words, so there a phrase may end at any character. */
const UNSPACED = '\\u0e01-\\u0e3a\\u0e40-\\u0e4e\\u3400-\\u9fff';
/** A letter or a digit of a script that spaces its words, in folded text. */
export const WORD_CHARACTER =
  '[a-z0-9\\u00df-\\u00f6\\u00f8-\\u0dff\\u0e80-\\u1fff\\u3040-\\u30ff]';

const TOKEN = new RegExp(`[${UNSPACED}]|${WORD_CHARACTER}+`, 'g');
const NEXT_TOKEN = new RegExp(`([\\s\\-_'’.()]*)(${TOKEN.source})`, 'y');
const LONGEST_KEY = 44;

export const foldPhrase = (text: string) => foldText(text).replaceAll('œ', 'oe');

/** The words of folded text, each with its `index`. */
export const tokensOf = (folded: string) => [...folded.matchAll(TOKEN)];

/** "Eye-clean", "eye clean" and "eye_clean" have one key. */
export const phraseKey = (phrase: string) => foldPhrase(phrase).match(TOKEN)?.join('') ?? '';

/** The phrases that start at `start` in folded text, shortest first. */
export function phrasesAt(folded: string, start: number): { key: string; end: number }[] {
  const phrases = [];
  let key = '';
  NEXT_TOKEN.lastIndex = start;
  while (key.length < LONGEST_KEY) {
    const [, gap = '', token] = NEXT_TOKEN.exec(folded) ?? [];
    const end = NEXT_TOKEN.lastIndex;
    if (!token || (gap && !key)) break;
    // "VS 2" is a grade, but "VS 2 ct" is a grade and a weight.
    if (/\s/.test(gap) && /^\d/.test(token) && end < folded.length) break;
    key += token;
    // A letter that stands apart is a colour grade, and not the end of the word before it.
    if (!/^[\s-]+[a-z]$/.test(gap + token)) phrases.push({ key, end });
  }
  return phrases;
}

function singularsOf(key: string): string[] {
  if (key.length < 4 || !key.endsWith('s')) return [];
  return [key.slice(0, -1), key.replace(/ies$/, 'y').replace(/([sxz])es$/, '$1')];
}

/** The longest phrase at `start` that `book` holds, as it stands or in the singular. */
export function lookUp<Entry>(book: ReadonlyMap<string, Entry>, folded: string, start: number) {
  for (const { key, end } of phrasesAt(folded, start).reverse()) {
    const entry = [key, ...singularsOf(key)].map((form) => book.get(form)).find(Boolean);
    if (entry) return { entry, end };
  }
  return null;
}

export const splitPhrases = (list: string) => list.split(',').map((phrase) => phrase.trim());

/** Each phrase of a table of synonyms, with the key that it stands for. */
export function phrasesOf<Key extends string>(table: Partial<Record<Key, string>>) {
  return (Object.entries(table) as [Key, string][]).flatMap(([key, list]) =>
    splitPhrases(list).map((phrase) => ({ key, phrase })),
  );
}
