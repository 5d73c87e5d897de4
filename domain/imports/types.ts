import type { Listing, ListingFields, ListingStatus } from '../listing';
import type { ImportSettings } from './choices';
import type { ColumnField, DefaultField, NumberField, WordField } from './fields';

export const ROW_OUTCOMES = ['new', 'changed', 'unchanged', 'faulty'] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];
export type ImportCounts = Record<RowOutcome, number>;

export type StoneField = keyof ListingFields;

export interface FileColumn {
  /** Names the column in a correction, wherever it stands in the file. */
  key: string;
  header: string;
  field: ColumnField | null;
  /** A cost column is never read, and cannot be given a field. */
  isCost: boolean;
  samples: string[];
}

/** Something that the file alone does not settle. It stays in the list once answered. */
export type Question =
  | { kind: 'default'; field: DefaultField }
  | { kind: 'priceBasis'; field: 'price'; example: string }
  | { kind: 'decimalMark'; field: NumberField; example: string }
  | { kind: 'word'; field: WordField; word: string };

export type CountedQuestion = Question & {
  rows: number;
  /** Without an answer, some rows are faulty. */
  isNeeded: boolean;
};

export interface PreviewRow {
  /** As a spreadsheet numbers it. */
  line: number;
  outcome: RowOutcome;
  /** The stone as the import would leave it. */
  listing: ListingFields & { status: ListingStatus };
  /** The stored value of each field that would change. */
  before: Partial<ListingFields>;
  /** Keyed by listing field, or by `row` for a fault of the whole row. */
  errors: Record<string, string>;
  /** The header of the column that each error is in, where the file has one. */
  errorColumns: Record<string, string>;
  notices: string[];
  /** What the draft still lacks for publishing, besides a photo. */
  missing: StoneField[];
}

/** `defaults` and `choices` are those that were applied, the remembered ones included. */
export interface ImportPreview extends ImportSettings {
  sheets: string[];
  columns: FileColumn[];
  questions: CountedQuestion[];
  isRemembered: boolean;
  /** Totals and repeated headers. */
  skippedLines: number[];
  counts: ImportCounts;
  rows: PreviewRow[];
}

export interface ImportProgress {
  type: 'import:progress';
  stage: 'reading' | 'checking' | 'saving';
  done: number;
  total: number;
}

export interface PhotoMatch {
  listing: Listing;
  /** Positions in the list of names that was sent, the cover first. */
  files: number[];
}
