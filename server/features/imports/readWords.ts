import { WORD_LENGTH, wordKey, type WordField } from '@/domain/imports';
import { foldText, isOneOf } from '@/domain/text';
import { problem } from '@/domain/validation';
import { varietiesOf, type Species } from '@/domain/vocabulary';
import { decideTreatment } from '@/domain/vocabulary/treatments';
import { TEXTS } from '@/locales';

import { excerpt, textOf } from './cells';
import type { RowReading, Stated } from './rowReading';
import { readTradeWords } from './tradeWords';

// The species comes first: what "no heat" means depends on it.
// prettier-ignore
const TRADE_FIELDS = [
  'species', 'variety', 'shape', 'colour', 'clarity', 'treatment', 'origin', 'certLab', 'market',
] as const;

type TradeField = (typeof TRADE_FIELDS)[number];

const DETAILS: Partial<Record<TradeField, string>> = { colour: 'variety', origin: 'locality' };
const namesSpecies = (field: TradeField) => field === 'species' || field === 'variety';

/** A lab's report gives these as the species, and the trade's name as the variety. */
const MINERALS: Species[] = ['beryl', 'chrysoberyl', 'quartz'];

const YES = /^(?:yes|y|true|1|x|oui|vrai|是|ใช่)$/i;
const NO = /^(?:no|n|false|0|non|faux|否|ไม่)$/i;

/** What the seller says that a word means. Undefined, with a fault, until they have said. */
export function askMeaning(row: RowReading, field: WordField, text: string) {
  const word = text.slice(0, WORD_LENGTH);
  row.file.ask({ kind: 'word', field, word });
  const meaning = row.file.meanings.get(wordKey({ field, word }));
  const cause = field === 'labGrown' ? 'maybeLabGrown' : 'unknownWord';
  if (meaning === undefined)
    row.fail(field, problem(`imports.faults.${cause}`, { value: excerpt(word) }));
  return meaning;
}

/** Reads a column of yes and no. `byWord` knows the field's own words for them. */
export function readFlag(
  row: RowReading,
  field: 'labGrown' | 'priceOnRequest',
  byWord: (text: string) => boolean | undefined,
): void {
  const cell = row.cell(field);
  if (cell === undefined) return;
  if (cell === null) return row.clear(field);
  const text = textOf(cell);
  const known = YES.test(text) || (NO.test(text) ? false : byWord(text));
  row.stated[field] = known ?? askMeaning(row, field, text) === 'yes';
}

/** A stone's name may say anything of it. But "Kashmir blue" under Colour is no origin. */
function mayImply(field: TradeField, other: string): boolean {
  if (other === field) return false;
  return namesSpecies(field) || other === 'treatment' || other === DETAILS[field];
}

function readWord(row: RowReading, field: TradeField, species?: Species) {
  const cell = row.cell(field);
  if (cell === undefined) return;
  row.clear(field);
  if (cell === null) return;
  const text = textOf(cell);
  // Among RapNet's fancy colours, Y is yellow and not the grade Y.
  const isFancyCode =
    field === 'colour' && text.length === 1 && /fancy/i.test(row.headerOf(field) ?? '');
  const known = isFancyCode ? null : readTradeWords(field, text, species);
  const read: Stated = known ?? {
    [field]: askMeaning(row, field, text),
  };
  const others: Stated = Object.fromEntries(
    Object.entries(read).filter(([other]) => mayImply(field, other)),
  );
  if (read[field]) Object.assign(row.stated, { [field]: read[field] });
  // A tanzanite may be royal blue without being the variety of sapphire.
  if (species && !isOneOf(varietiesOf([species]), others.variety)) delete others.variety;
  Object.assign(row.implied, { ...others, ...row.implied });

  if (field !== 'treatment' || !read.treatment) return;
  const ourWords = [read.treatment, TEXTS.en.vocabulary.treatment[read.treatment]].map(foldText);
  if (!ourWords.includes(foldText(text))) row.implied.treatmentNote = text;
}

/** Settles what two columns both speak of, as "Glass filled ruby" and "Heated" do. */
function reconcile(row: RowReading): void {
  const { stated, implied } = row;
  if (stated.species && implied.species && stated.species !== implied.species) {
    if (MINERALS.includes(stated.species)) stated.species = implied.species;
    else row.fail('variety', problem('problems.notOfSpecies'));
  }
  if (stated.treatment && implied.treatment && implied.treatment !== 'unknown')
    stated.treatment = decideTreatment([stated.treatment, implied.treatment]);
}

/** Reads the columns of trade words. `otherwise` is the species if the row does not give one. */
export function readWords(row: RowReading, otherwise: Species | null | undefined): void {
  for (const field of TRADE_FIELDS) {
    const species = row.stated.species ?? row.implied.species;
    readWord(row, field, species ?? (namesSpecies(field) ? undefined : (otherwise ?? undefined)));
    reconcile(row);
  }
}
