import {
  NUMBER_FIELDS,
  type ColumnField,
  type NumberField,
  type StoneField,
} from '@/domain/imports';
import { BLANK_LISTING, type ListingFields } from '@/domain/listing';
import { isAmbiguousNumber, readNumber } from '@/domain/numbers';
import { isOneOf } from '@/domain/text';
import { problem, type Problem } from '@/domain/validation';

import {
  excerpt,
  EXPONENT,
  filled,
  isBlank,
  textOf,
  withoutNoise,
  type Cell,
  type SheetRow,
} from './cells';
import type { StockFile } from './stockFile';

export type Stated = Partial<ListingFields>;
export type FaultField = StoneField | 'status' | 'id' | 'row';

/** The listing field under which a column's faults are reported, where the names differ. */
const REPORTED_AS = { totalPrice: 'price', pricePerCarat: 'price', measurements: 'lengthMm' };
const SOURCES: Partial<Record<FaultField, ColumnField[]>> = {
  price: ['totalPrice', 'price', 'pricePerCarat'],
  lengthMm: ['lengthMm', 'measurements'],
  widthMm: ['widthMm', 'measurements'],
  depthMm: ['depthMm', 'measurements'],
};
const LONGEST_CELL = 250;
const FORMULA_ERROR = /^#(?:N\/A|[A-Z/0]+[!?]|##+)$/;

/** One row of a file, and all that has been read from it so far. */
export class RowReading {
  /** By a field's own column. */
  readonly stated: Stated = {};
  /** By another column, as "Royal Blue" under Colour gives the variety. */
  readonly implied: Stated = {};
  /** The empty value of each field whose cell is blank. */
  readonly cleared: Stated = {};
  readonly faults = new Map<string, { problem: Problem; column?: string }>();
  readonly notices: Problem[] = [];

  constructor(
    readonly file: StockFile,
    readonly source: SheetRow,
  ) {}

  /** Undefined when the file has no such column, and null when the cell is blank. */
  cell(field: ColumnField): Cell | undefined {
    if (!this.file.has(field)) return undefined;
    const cells = filled(
      this.file.positionsOf(field).map((index) => this.source.cells[index] ?? null),
    );
    // A stone may have had several treatments, each in a column of its own.
    const [cell = null, ...others] =
      field === 'treatment' && cells.length > 1 ? [cells.join(', ')] : cells;
    const differing = others.find((other) => textOf(other) !== textOf(cell));
    if (differing !== undefined) {
      const values = { value: excerpt(cell), other: excerpt(differing) };
      this.fail(field, problem('imports.faults.twoColumns', values));
    }
    if (typeof cell !== 'string') return cell;
    if (FORMULA_ERROR.test(cell))
      return this.fail(field, problem('imports.faults.formulaError', { value: excerpt(cell) }));
    if (EXPONENT.test(cell) && isOneOf(NUMBER_FIELDS, field)) return Number(cell.replace(',', '.'));
    if (cell.length <= LONGEST_CELL) return cell;
    this.fail(field, problem('problems.tooLong', { max: LONGEST_CELL }));
    return null;
  }

  /** The number in a cell whose units have been taken off, or null after a fault. */
  number(field: NumberField, cell: Cell, digits: string): number | null {
    if (typeof cell === 'number') return this.#sane(field, cell, withoutNoise(cell));
    const value = excerpt(cell);
    let mark = isAmbiguousNumber(digits) ? this.file.settledMark(field, digits) : '.';
    if (!mark) {
      this.file.ask({ kind: 'decimalMark', field, example: digits });
      mark = this.file.settings.choices.decimalMarks?.[field] ?? null;
    }
    if (!mark) return this.fail(field, problem('imports.faults.eitherNumber', { value }));
    return this.#sane(field, cell, readNumber(digits, mark));
  }

  #sane(field: NumberField, cell: Cell, value: number | null): number | null {
    const isSane = value !== null && Math.abs(value) <= Number.MAX_SAFE_INTEGER;
    return isSane ? value : this.unreadable(field, cell);
  }

  clear(...fields: StoneField[]): void {
    for (const field of fields) Object.assign(this.cleared, { [field]: BLANK_LISTING[field] });
  }

  unreadable(field: ColumnField, cell: Cell): null {
    const cause = cell instanceof Date ? 'becameDate' : 'notANumber';
    return this.fail(field, problem(`imports.faults.${cause}`, { value: excerpt(cell) }));
  }

  /** The header of the column that this row's value comes from. */
  headerOf(field: ColumnField | FaultField): string | undefined {
    const sources = SOURCES[field as FaultField] ?? [field as ColumnField];
    const positions = sources.flatMap((source) => this.file.positionsOf(source));
    const index = positions.find((one) => !isBlank(this.source.cells[one])) ?? positions[0] ?? -1;
    return this.file.columns[index]?.header;
  }

  /** Keeps the first fault of each field. */
  fail(field: ColumnField | FaultField, problem: Problem): null {
    const key = REPORTED_AS[field as keyof typeof REPORTED_AS] ?? field;
    if (!this.faults.has(key)) this.faults.set(key, { problem, column: this.headerOf(field) });
    return null;
  }

  get fields(): Stated {
    return { ...this.cleared, ...this.implied, ...this.stated };
  }
}
