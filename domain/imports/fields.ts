import { CURRENCIES } from '../money';
import {
  CLARITIES,
  COLOURS,
  COUNTRIES,
  LABS,
  SHAPES,
  SPECIES,
  TREATMENTS,
  VARIETIES,
} from '../vocabulary';

/** What a column of a stock file can hold. `price` does not say whether it is total or per carat. */
// prettier-ignore
export const COLUMN_FIELDS = [
  'stockNumber', 'species', 'variety', 'shape', 'carat', 'pieces', 'colour', 'clarity', 'treatment',
  'treatmentNote', 'origin', 'locality', 'measurements', 'lengthMm', 'widthMm', 'depthMm',
  'labGrown', 'certLab', 'certNumber', 'totalPrice', 'pricePerCarat', 'price', 'currency',
  'priceOnRequest', 'market', 'status', 'id',
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

export const PRICE_FIELDS = ['totalPrice', 'pricePerCarat', 'price'] as const;
export type PriceField = (typeof PRICE_FIELDS)[number];

/** The columns in which "1,250" could be either number. */
export const NUMBER_FIELDS = ['carat', 'pieces', ...PRICE_FIELDS] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];

const YES_OR_NO = ['yes', 'no'] as const;

/** What a seller may say that a word of theirs means, in each column of words. */
export const WORD_MEANINGS = {
  species: SPECIES,
  variety: VARIETIES,
  shape: SHAPES,
  colour: COLOURS,
  clarity: CLARITIES,
  treatment: TREATMENTS,
  origin: COUNTRIES,
  certLab: LABS,
  market: COUNTRIES,
  currency: CURRENCIES,
  labGrown: YES_OR_NO,
  priceOnRequest: YES_OR_NO,
};
export type WordField = keyof typeof WORD_MEANINGS;
export const WORD_FIELDS = Object.keys(WORD_MEANINGS) as WordField[];

/** What a seller can supply once for every row that lacks it. */
// prettier-ignore
export const DEFAULT_FIELDS = [
  'species', 'currency', 'market', 'shape', 'colour', 'clarity', 'treatment', 'origin',
] as const;
export type DefaultField = (typeof DEFAULT_FIELDS)[number];

export const IMPORT_LIMITS = {
  unpackedMegabytes: 100,
  columns: 256,
  rememberedWords: 2000,
  photosAtOnce: 2000,
} as const;
