import type { Language } from '../language';
import { speciesOf, type Species } from '../vocabulary';
import type { ListFilter } from './filters';
import { foldWithPlaces } from './parser/scan';
import { isEverydayTerm } from './parser/typos';
import { entriesLike, lexicon, termName, type Term } from '../vocabulary/lexicon';
import { foldPhrase, lookUp, phraseKey, tokensOf } from '../vocabulary/phrases';

export interface Suggestion {
  /** The whole search box, with its last words completed. */
  text: string;
  label: string;
  kind: ListFilter | 'seller';
}

interface SuggestOptions {
  language: Language;
  /** The species asked for so far. Other species' varieties are not offered. */
  species?: Species[];
  sellerNames?: string[];
}

const MOST_TERMS = 5;
const MOST_SELLERS = 3;
const LONGEST_TAIL = 12;

// prettier-ignore
const LIKELIEST_FIRST = [
  'species', 'colour', 'variety', 'shape', 'treatment', 'locality', 'origin', 'certLab', 'clarity',
  'lot', 'market',
] as const;

const capitalised = (phrase: string) => phrase.charAt(0).toUpperCase() + phrase.slice(1);

function describe(term: Term, key: string, language: Language) {
  const kind = term.market ? 'market' : LIKELIEST_FIRST.find((list) => term[list]);
  const value = kind && term[kind];
  if (!kind || !value) return [];
  const name = termName(kind, value, language);
  const isOwnName = name !== undefined && phraseKey(name) === key;
  const phrase = isOwnName ? name : capitalised(term.phrase);
  const isLikely = isEverydayTerm(term) && (isOwnName || kind === 'origin' || !name);
  return {
    kind,
    phrase,
    meaning: `${kind} ${value}`,
    label: isOwnName || !name ? phrase : `${phrase} (${name})`,
    rank: LIKELIEST_FIRST.indexOf(kind) + (isLikely ? 0 : LIKELIEST_FIRST.length),
  };
}

function termsStartingWith(prefix: string, { language, species = [] }: SuggestOptions) {
  const fits = ({ variety, colour }: Term) =>
    !variety || colour || !species[0] || speciesOf(variety).some((one) => species.includes(one));
  return entriesLike(prefix)
    .filter(([key, term]) => key.startsWith(prefix) && fits(term))
    .flatMap(([key, term]) => describe(term, key, language))
    .sort((a, b) => a.rank - b.rank);
}

/** Each way to see the end of the text as the start of a phrase, the longest first. */
function tailsOf(typed: string) {
  const { folded, placeOf } = foldWithPlaces(typed);
  const tails = [];
  let readUpTo = 0;
  for (const { index } of tokensOf(folded)) {
    if (index < readUpTo) continue;
    readUpTo = lookUp(lexicon(), folded, index)?.end ?? 0;
    const prefix = phraseKey(folded.slice(index));
    const mayBeUnit = /\d ?$/.test(folded.slice(0, index)) && prefix.length < 3;
    if (!mayBeUnit && !/^[a-z\d]$/.test(prefix))
      tails.push({ before: typed.slice(0, placeOf(index)), prefix });
  }
  return tails.slice(-LONGEST_TAIL);
}

function hasWordsStartingWith(name: string, prefix: string): boolean {
  const folded = foldPhrase(name);
  return tokensOf(folded).some(({ index }) => phraseKey(folded.slice(index)).startsWith(prefix));
}

/** Trade words and sellers that complete what is being typed. */
export function suggestSearches(typed: string, options: SuggestOptions): Suggestion[] {
  if (/[\s"”]$/.test(typed)) return [];
  const tails = tailsOf(typed);

  const terms = new Map<string, Suggestion | null>();
  for (const { before, prefix } of tails) {
    for (const { meaning, phrase, label, kind } of termsStartingWith(prefix, options)) {
      const isComplete = phraseKey(phrase) === prefix;
      if (!terms.has(meaning))
        terms.set(meaning, isComplete ? null : { text: `${before}${phrase} `, label, kind });
    }
  }
  const sellers = [...new Set(options.sellerNames)].flatMap((name): Suggestion[] => {
    const tail = tails.find(({ prefix }) => hasWordsStartingWith(name, prefix));
    if (!tail) return [];
    const text = `${tail.before.replace(/["“]$/, '')}"${name.replaceAll('"', '')}" `;
    return [{ text, label: name, kind: 'seller' }];
  });
  const completions = [...terms.values()].filter((suggestion) => suggestion !== null);
  return [...completions.slice(0, MOST_TERMS), ...sellers.slice(0, MOST_SELLERS)];
}
