import { FORMULA_START } from '@/server/platform/csv';

/** A CSV holds only text. A workbook's cells have types. */
export type Cell = string | number | boolean | Date | null;

export interface SheetRow {
  line: number;
  cells: Cell[];
  /** Of the part of the list that it stands in. */
  heading?: string;
}

export interface Sheet {
  name: string;
  /** Only the rows that hold something. */
  rows: SheetRow[];
  /** The width to which a cell format pads numbers with zeros that the cells do not hold. */
  paddedDigits: number;
  /** Between the cells of a CSV. */
  separator?: string;
}

const INVISIBLE = /[\0\u00ad\u200b\u200e\u200f\u2060\ufeff\p{Cs}]/gu;
const NOTHING = /^(?:[-–—_.?]*|n\/a|n\.a\.?|null)$/i;
// Spreadsheets keep fifteen digits. The rest is the noise of binary arithmetic.
const SPREADSHEET_DIGITS = 15;

export const withoutNoise = (value: number) => Number(value.toPrecision(SPREADSHEET_DIGITS));

/** What the cell says, without the marks that make a spreadsheet keep it as text. */
export function textOf(cell: Cell | undefined): string {
  if (typeof cell === 'number') return String(withoutNoise(cell));
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '';
  const text = String(cell ?? '')
    .replace(INVISIBLE, '')
    .trim();
  if (text.startsWith("'") && (FORMULA_START.test(text) || /^'0\d+$/.test(text)))
    return text.slice(1);
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}

/** Empty, or one of the ways in which people write that there is nothing to say. */
export const isBlank = (cell: Cell | undefined) => NOTHING.test(textOf(cell));

export const filled = (cells: Cell[]) => cells.filter((cell) => !isBlank(cell));

/** As a spreadsheet writes a number in a narrow or scientific column: 3.04E+00. */
export const EXPONENT = /^\d(?:[.,]\d+)?e[+-]\d\d$/i;

/** Short enough to quote in a message. */
export function excerpt(cell: Cell | undefined): string {
  const text = textOf(cell);
  return text.length > 60 ? `${text.slice(0, 60)}…` : text;
}
