import { readNumber } from '@/domain/numbers';
import { foldText } from '@/domain/text';
import { CARAT_UNIT, CURRENCY_SIGN } from '@/domain/vocabulary/prices';

import { filled, isBlank, textOf, type Cell, type SheetRow } from './cells';

// The rows that people put among their stones, and that are not stones.

const TOTALS = /^(?:(?:grand |sub[- ]?|sous[- ])?totals?|sum|合计|总计|小计|รวม)(?:$|[\s:])/i;
const UNIT = new RegExp(
  `${CARAT_UNIT}|${CURRENCY_SIGN}|\\b(?:per|total|mm|pcs|g|grams?)\\b|[\\s()[\\]/.%]`,
  'g',
);

const hasDigit = (cell: Cell | undefined) => /\d/.test(textOf(cell));

/** "ct", "mm", "USD/ct": the second line of the headers. */
export const isUnits = ({ cells }: SheetRow) =>
  filled(cells).every((cell) => foldText(textOf(cell)).replace(UNIT, '') === '');

/** The text of a row that names a part of the list, or rules it off. */
export function headingIn({ cells }: SheetRow): string | undefined {
  const first = cells.findIndex((cell) => !isBlank(cell));
  const isAlone = cells.every((cell, index) => index <= first || isBlank(cell));
  return isAlone && !hasDigit(cells[first]) ? textOf(cells[first]) : undefined;
}

export function isTotals({ cells }: SheetRow): boolean {
  return (
    TOTALS.test(textOf(cells.find((cell) => !isBlank(cell)))) &&
    filled(cells).slice(1).every(hasDigit)
  );
}

/** A last row that adds up the columns above it, with no word to say so. */
export function endsInSums(rows: SheetRow[]): boolean {
  const [last, ...above] = rows.toReversed();
  if (!last || above.length < 2 || !isBlank(last.cells[0])) return false;
  return (['.', ','] as const).some((mark) => {
    const valueOf = (cell: Cell | undefined) =>
      readNumber(textOf(cell).replace(/[^\d.,]/g, ''), mark) ?? 0;
    return last.cells.every((cell, index) => {
      if (!valueOf(cell)) return isBlank(cell);
      const sum = above.reduce((sofar, { cells }) => sofar + valueOf(cells[index]), 0);
      return Math.abs(sum / valueOf(cell) - 1) < 0.005;
    });
  });
}
