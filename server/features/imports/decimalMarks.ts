import { NUMBER_FIELDS, type FileColumn, type NumberField } from '@/domain/imports';
import { isAmbiguousNumber, type DecimalMark } from '@/domain/numbers';

import type { StockTable } from './table';

const TELLING_FIELDS = [...NUMBER_FIELDS, 'measurements', 'lengthMm', 'widthMm', 'depthMm'];

/** "0,50" and "1.250.000" both show that the comma is the decimal mark. "1,250" shows nothing. */
function markShownBy(number: string): DecimalMark | undefined {
  if (isAmbiguousNumber(number)) return undefined;
  const [last, other] =
    number.lastIndexOf('.') > number.lastIndexOf(',')
      ? (['.', ','] as const)
      : ([',', '.'] as const);
  return number.indexOf(last) === number.lastIndexOf(last) ? last : other;
}

function marksInColumn({ rows }: StockTable, index: number): DecimalMark[] {
  const marks = new Set<DecimalMark>();
  for (const { cells } of rows) {
    const cell = cells[index];
    if (typeof cell !== 'string') continue;
    for (const number of cell.match(/(?<!\d)\d+(?:[.,]\d+)+/g) ?? []) {
      const mark = markShownBy(number);
      if (mark) marks.add(mark);
    }
  }
  return [...marks];
}

/** Learns from a file's clear numbers how its unclear ones are written. */
export function decimalMarksOf(table: StockTable, columns: FileColumn[]) {
  const shown = columns.flatMap(({ field }, index) =>
    field && TELLING_FIELDS.includes(field)
      ? marksInColumn(table, index).map((mark) => ({ field, mark }))
      : [],
  );
  // Null where both marks appear, and undefined where neither does.
  const agreed = ([first, ...rest]: typeof shown) =>
    rest.every(({ mark }) => mark === first?.mark) ? first?.mark : null;
  const inFile = agreed(shown);

  /** The mark for a number such as "1,250" in this column, if the file settles it. */
  return function settledMark(field: NumberField, number: string): DecimalMark | null {
    const inColumn = agreed(shown.filter((one) => one.field === field));
    if (inColumn !== undefined) return inColumn;
    // Where the decimal mark is a comma, spreadsheets separate cells with something else.
    const bySeparator = field === 'carat' && table.separator === ',' ? '.' : null;
    const mark = inFile === undefined ? bySeparator : inFile;
    // Other columns may be typed another way, so their word is taken only for the likely reading:
    // decimals in a weight, and thousands elsewhere.
    return mark && number.includes(mark) === (field === 'carat') ? mark : null;
  };
}
