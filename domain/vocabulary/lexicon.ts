import en from '@/locales/en/vocabulary.json';
import fr from '@/locales/fr/vocabulary.json';
import th from '@/locales/th/vocabulary.json';
import zh from '@/locales/zh/vocabulary.json';

import { LANGUAGES, type Language } from '../language';
import type { Lab, Lot, Shape } from './attributes';
import { COUNTRIES, countryName, namesOfCountry } from './countries';
import type { Clarity, Colour } from './grades';
import type { Locality } from './localities';
import { phraseKey, phrasesOf, splitPhrases } from './phrases';
import { LOCALITY_WORDS, MARKET_WORDS, MINES, ORIGIN_WORDS } from './places';
import type { Species, Variety } from './species';
import * as words from './synonyms';
import { TREATMENT_WORDS, type TreatmentClaim } from './treatments';

/** Everything that a phrase can mean. "Black" is a colour or an opal, and the reader chooses. */
export interface Meaning {
  species?: Species;
  /** A name that several species share. */
  family?: Species[];
  variety?: Variety;
  shape?: Shape;
  colour?: Colour;
  clarity?: Clarity;
  treatment?: TreatmentClaim;
  origin?: string;
  /** The district, where that is how the origin was named. */
  mine?: string;
  /** The colour that the species' name includes. */
  namedHue?: Colour;
  locality?: Locality;
  market?: string;
  certLab?: Lab;
  lot?: Lot;
  labGrown?: boolean;
  certified?: boolean;
  priceOnRequest?: boolean;
}

export interface Term extends Meaning {
  /** One way of writing it, with its spaces. */
  phrase: string;
}

const NAMES = { en, fr, zh, th };

const SYNONYMS = {
  species: words.SPECIES_WORDS,
  variety: words.VARIETY_WORDS,
  shape: words.SHAPE_WORDS,
  colour: words.HUE_WORDS,
  clarity: words.CLARITY_WORDS,
  treatment: TREATMENT_WORDS,
  locality: LOCALITY_WORDS,
  certLab: words.LAB_WORDS,
  lot: words.LOT_WORDS,
};
type NamedKind = keyof typeof SYNONYMS;

export function termName(kind: NamedKind | 'origin' | 'market', key: string, language: Language) {
  if (kind === 'origin' || kind === 'market') return countryName(key, language);
  const names: Record<string, string> = NAMES[language][kind];
  return names[key];
}

/** A grade of one letter means something only where its kind is known. */
const needsContext = (key: string) => /^[a-z]$/.test(key);

function buildLexicon(): Map<string, Term> {
  const terms = new Map<string, Term>();
  function add(phrase: string, meaning: Meaning) {
    const key = phraseKey(phrase);
    if (!needsContext(key)) terms.set(key, { phrase, ...meaning, ...terms.get(key) });
  }
  const addAll = (list: string, meaning: Meaning) =>
    splitPhrases(list).forEach((phrase) => add(phrase, meaning));

  for (const kind of Object.keys(SYNONYMS) as NamedKind[]) {
    for (const [key, name] of LANGUAGES.flatMap((one) => Object.entries(NAMES[one][kind])))
      add(name, { [kind]: key });
    for (const { key, phrase } of phrasesOf<string>(SYNONYMS[kind])) add(phrase, { [kind]: key });
  }
  for (const origin of COUNTRIES) for (const name of namesOfCountry(origin)) add(name, { origin });
  for (const { key, phrase } of phrasesOf(ORIGIN_WORDS)) add(phrase, { origin: key });
  for (const { key, phrase } of phrasesOf(MINES)) add(phrase, { origin: key, mine: phrase });
  for (const { key, phrase } of phrasesOf(MARKET_WORDS)) add(phrase, { market: key });
  for (const { key, phrase } of phrasesOf(words.SAPPHIRES_BY_HUE))
    add(phrase, { species: 'sapphire', namedHue: key });
  addAll('jade, 玉, หยก', { family: ['jadeite', 'nephrite'] });
  addAll('corundum, corindon, 刚玉', { family: ['ruby', 'sapphire'] });
  addAll(words.LAB_GROWN_WORDS, { labGrown: true });
  addAll(words.NATURAL_WORDS, { labGrown: false });
  addAll(words.CERTIFIED_WORDS, { certified: true });
  addAll(words.UNCERTIFIED_WORDS, { certified: false });
  addAll(words.ON_REQUEST_WORDS, { priceOnRequest: true });
  return terms;
}

let built: Map<string, Term> | undefined;

/** Every trade phrase in every language, by its `phraseKey`. Built on first use, not at start-up. */
export function lexicon(): ReadonlyMap<string, Term> {
  built ??= buildLexicon();
  return built;
}

let byInitial: Record<string, [key: string, term: Term][]> | undefined;

/** The entries that start as `word` does, since searching them all at each keystroke is slow. */
export function entriesLike(word: string): [key: string, term: Term][] {
  if (!byInitial) {
    byInitial = {};
    for (const entry of lexicon()) (byInitial[entry[0].charAt(0)] ??= []).push(entry);
  }
  return byInitial[word.charAt(0)] ?? [];
}
