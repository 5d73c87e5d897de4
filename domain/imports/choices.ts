import type { ListingFields } from '../listing';
import type { DecimalMark } from '../numbers';
import { array, boolean, keyOf, object, string, text, type Schema } from '../validation';
import {
  COLUMN_FIELDS,
  DEFAULT_FIELDS,
  IMPORT_LIMITS,
  NUMBER_FIELDS,
  WORD_FIELDS,
  WORD_MEANINGS,
  type ColumnField,
  type DefaultField,
  type NumberField,
  type WordField,
} from './fields';

export const PRICE_BASES = ['total', 'perCarat'] as const;
export type PriceBasis = (typeof PRICE_BASES)[number];

export const WORD_LENGTH = 200;

/** Values for the rows that lack them. Null drops one that was remembered. */
export type ImportDefaults = { [Field in DefaultField | 'labGrown']?: ListingFields[Field] | null };

export interface WordChoice {
  field: WordField;
  word: string;
  /** Null reads the word as a blank cell. */
  meaning: string | null;
}

/** How the seller wants a file read. A part left out is as it was last time. */
export interface ImportChoices {
  sheet?: string;
  /** Corrections, by column key. Null leaves the column out. */
  columns?: { key: string; field: ColumnField | null }[];
  priceBasis?: PriceBasis;
  decimalMarks?: Partial<Record<NumberField, DecimalMark>>;
  words?: WordChoice[];
}

export interface ImportSettings {
  defaults: ImportDefaults;
  choices: ImportChoices;
}

const fieldsOf = <Name extends string>(names: readonly Name[], schema: (name: Name) => Schema) =>
  Object.fromEntries(names.map((name) => [name, schema(name)]));

const wordChoice = object({
  field: keyOf(WORD_FIELDS).required(),
  word: text(WORD_LENGTH).required(),
  meaning: string()
    .nullable()
    .defined()
    .when('field', ([field], meaning) =>
      WORD_FIELDS.includes(field) ? meaning.oneOf(WORD_MEANINGS[field as WordField]) : meaning,
    ),
});

const columnChoice = object({
  key: text(WORD_LENGTH).required(),
  field: keyOf(COLUMN_FIELDS).nullable().defined(),
});

/** Both parts travel as JSON text, beside the file. */
export const importSettingsSchema: Schema<ImportSettings> = object({
  defaults: object({
    ...fieldsOf(DEFAULT_FIELDS, (name) => keyOf(WORD_MEANINGS[name]).nullable()),
    labGrown: boolean().nullable(),
  }).json(),
  choices: object({
    sheet: string().max(WORD_LENGTH),
    columns: array(columnChoice).max(IMPORT_LIMITS.columns),
    priceBasis: keyOf(PRICE_BASES),
    decimalMarks: object(fieldsOf(NUMBER_FIELDS, () => keyOf(['.', ',']))).default(undefined),
    words: array(wordChoice).max(IMPORT_LIMITS.rememberedWords),
  }).json(),
});

export const photoNamesSchema = object({
  fileNames: array(text(255).defined()).max(IMPORT_LIMITS.photosAtOnce).required(),
});
