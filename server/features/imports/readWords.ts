import { WORD_LENGTH, wordKey, type WordField } from '@/domain/imports';
import { foldText, isOneOf } from '@/domain/text';
import { problem } from '@/domain/validation';
import { varietiesOf, type Species } from '@/domain/vocabulary';
import { readCell } from '@/domain/vocabulary/cells';
import { TEXTS } from '@/locales';

import { excerpt, textOf } from './cells';
import type { RowReading, Stated } from './rowReading';

// The species comes first: what "no heat" means depends on it.
// prettier-ignore
const TRADE_FIELDS = [
  'species', 'variety', 'shape', 'colour', 'clarity', 'treatment', 'origin', 'certLab', 'market',
] as const;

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

function readWord(row: RowReading, field: (typeof TRADE_FIELDS)[number], species?: Species) {
  const cell = row.cell(field);
  if (cell === undefined) return;
  row.clear(field);
  if (cell === null) return;
  const text = textOf(cell);
  const read: Stated = readCell(field, text, species) ?? { [field]: askMeaning(row, field, text) };
  const others = { ...read };
  delete others[field];
  if (read[field]) Object.assign(row.stated, { [field]: read[field] });
  // A tanzanite may be royal blue without being the variety of sapphire.
  if (species && !isOneOf(varietiesOf([species]), others.variety)) delete others.variety;
  Object.assign(row.implied, { ...others, ...row.implied });

  if (field !== 'treatment' || !read.treatment) return;
  const ourWords = [read.treatment, TEXTS.en.vocabulary.treatment[read.treatment]].map(foldText);
  if (!ourWords.includes(foldText(text))) row.implied.treatmentNote = text;
}

/** Reads the columns of trade words. `otherwise` is the species if the row does not give one. */
export function readWords(row: RowReading, otherwise: Species | null | undefined): void {
  for (const field of TRADE_FIELDS) {
    const species = row.stated.species ?? row.implied.species;
    const namesSpecies = field === 'species' || field === 'variety';
    readWord(row, field, species ?? (namesSpecies ? undefined : (otherwise ?? undefined)));
  }
}
