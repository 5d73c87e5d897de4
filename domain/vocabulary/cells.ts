import type { ListingFields } from '../listing';
import { LABS, SHAPES, TREATMENTS } from './attributes';
import { COUNTRIES } from './countries';
import { CLARITIES, COLOURS } from './grades';
import { lexicon, termName, type Meaning } from './lexicon';
import { foldPhrase, lookUp, phraseKey, phrasesOf, tokensOf } from './phrases';
import { currenciesOf, CURRENCY_SIGN, PER_CARAT } from './prices';
import { SPECIES, speciesOf, VARIETIES, type Species } from './species';
import { HUE_OF_VARIETY, SHAPE_CODES, type Synonyms } from './synonyms';
import { decideTreatment, TREATMENT_CODES } from './treatments';

type Stated = Partial<ListingFields>;

// Dealers write SL for Sri Lanka and NA for "not available", yet both are other countries' codes.
const CLEAR_COUNTRY_CODES = COUNTRIES.filter((code) => code !== 'SL' && code !== 'NA');

function codeBook(column: string, keys: readonly string[], codes: Synonyms<string> = {}) {
  const entries = [...keys.map((key) => ({ key, phrase: key })), ...phrasesOf(codes)];
  return new Map<string, Meaning>(
    entries.map(({ key, phrase }) => [phraseKey(phrase), { [column]: key }]),
  );
}

/** What is safe to read only because the column says what kind of thing it is. */
const CODES = {
  species: codeBook('species', SPECIES),
  variety: codeBook('variety', VARIETIES),
  shape: codeBook('shape', SHAPES, SHAPE_CODES),
  colour: codeBook('colour', COLOURS),
  clarity: codeBook('clarity', CLARITIES),
  treatment: codeBook('treatment', TREATMENTS, TREATMENT_CODES),
  origin: codeBook('origin', CLEAR_COUNTRY_CODES),
  certLab: codeBook('certLab', LABS),
  market: codeBook('market', CLEAR_COUNTRY_CODES),
};
export type WordColumn = keyof typeof CODES;

const NOTHING_STATED = /^(|[-–—?.]+|n\/a|n\.a\.?|unknown|none|nil|tbc|tba)$/;
const QUALIFIER =
  /^(cut|shaped?|colou?r|and|with|only|fancy|vivid|intense|deep|dark|light|medium|pale|pastel|neon|(blu|green|redd|pink|yellow|purpl|brown|gr[ae]y|violet)ish|orangy)$/;

/** Each phrase of a cell in turn, with null for a word that is not known. */
function meaningsIn(folded: string, column?: WordColumn): (Meaning | null)[] {
  // Some countries' names hold a comma, which otherwise ends a phrase.
  const whole = lexicon().get(phraseKey(folded));
  if (whole?.origin) return [whole];
  const meanings = [];
  let readUpTo = 0;
  for (const { 0: word, index } of tokensOf(folded)) {
    if (index < readUpTo) continue;
    const term = lookUp(lexicon(), folded, index);
    const code = column && lookUp(CODES[column], folded, index);
    const found = code && code.end >= (term?.end ?? 0) ? code : term;
    if (found || !QUALIFIER.test(word)) meanings.push(found?.entry ?? null);
    readUpTo = found?.end ?? 0;
  }
  return meanings;
}

function varietyFields({ variety, colour }: Meaning, column: WordColumn, species?: Species | null) {
  if (!variety) return null;
  const [owner, ...otherOwners] = speciesOf(variety);
  const fits = species && speciesOf(variety).includes(species);
  const hue = colour ?? HUE_OF_VARIETY[variety];
  if (column === 'colour')
    return hue ? { colour: hue, ...((fits ?? !colour) && { variety }) } : null;
  if (fits) return { variety };
  if (species) return hue ? { colour: hue } : { variety };
  return { variety, ...(otherOwners.length === 0 && { species: owner }) };
}

function fieldsOf(meaning: Meaning, column: WordColumn, known?: Species | null): Stated | null {
  const { species, namedHue, origin, mine, locality, market, shape, colour, clarity } = meaning;
  if (meaning.labGrown !== undefined) return meaning.labGrown ? { labGrown: true } : {};
  if (meaning.certified !== undefined) return meaning.certified ? {} : { certLab: null };
  if (meaning.treatment) return {};
  if (column === 'market') return (market ?? origin) ? { market: market ?? origin } : null;
  if (species) return { species, ...(namedHue && { colour: namedHue }) };
  if (meaning.variety) return varietyFields(meaning, column, known);
  if (origin) return { origin, ...(mine && { locality: mine }) };
  if (locality) {
    const name = termName('locality', locality, 'en');
    return { locality: name, ...(locality === 'kashmir' && { origin: 'IN' }) };
  }
  if (meaning.certLab) return { certLab: meaning.certLab };
  return (shape && { shape }) ?? (colour && { colour }) ?? (clarity && { clarity }) ?? null;
}

function answersColumn(stated: Stated, column: WordColumn): boolean {
  const fields = Object.keys(stated).filter((field) => field !== 'labGrown');
  if (fields.length === 0 || column in stated) return true;
  if (column === 'variety') return 'species' in stated || 'colour' in stated;
  return column === 'origin' && 'locality' in stated;
}

/**
 * All that a cell of a stock list says: "Royal Blue" under Colour is a colour and a variety.
 * Null means that a word is unknown or that two disagree, so the seller must be asked.
 */
export function readCell(
  column: WordColumn,
  cell: string,
  species?: Species | null,
): Stated | null {
  const folded = foldPhrase(cell).trim();
  if (column === 'certLab' && /^(none|no|no lab|nc)$/.test(folded)) return { certLab: null };
  if (NOTHING_STATED.test(folded) && !CODES[column].has(folded)) return {};

  const meanings = meaningsIn(folded, column);
  const named = meanings.find((meaning) => meaning?.species)?.species;
  const known = named ?? (column === 'species' ? null : species);
  const stated: Stated = {};
  for (const meaning of meanings) {
    const fields = meaning && fieldsOf(meaning, column, known);
    const disagrees = (field: keyof Stated) => field in stated && stated[field] !== fields?.[field];
    if (!fields || (Object.keys(fields) as (keyof Stated)[]).some(disagrees)) return null;
    Object.assign(stated, fields);
  }
  const claims = meanings.flatMap((meaning) => meaning?.treatment ?? []);
  if (claims.length > 0 || column === 'treatment')
    stated.treatment = decideTreatment(claims, stated.species ?? species);
  return meanings.length > 0 && answersColumn(stated, column) ? stated : null;
}

export const meansLabGrown = (cell: string) =>
  meaningsIn(foldPhrase(cell)).some((meaning) => meaning?.labGrown);

export const meansOnRequest = (cell: string) =>
  lexicon().get(phraseKey(cell))?.priceOnRequest === true;

const PRICE_CELL = new RegExp(
  `^(${CURRENCY_SIGN})? ?([.,]?\\d(?:[\\d.,'’ ]*\\d)?) ?(${CURRENCY_SIGN})? ?(${PER_CARAT})?\\.?$`,
);

/** Takes "$1,400 per ct" apart. `currencies` holds each that its signs allow, the likeliest first. */
export function readPriceCell(cell: string) {
  const folded = foldPhrase(cell).trim().replace(/\s+/g, ' ');
  const [, before, amount, after, perCarat] = PRICE_CELL.exec(folded) ?? [];
  const [first, second] = [before, after].flatMap((sign) => (sign ? [currenciesOf(sign)] : []));
  const currencies = first?.filter((code) => second?.includes(code) ?? true);
  if (!amount || currencies?.length === 0) return null;
  return { amount, currencies: currencies ?? [], perCarat: perCarat !== undefined };
}
