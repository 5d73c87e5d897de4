import { IMPORT_LIMITS } from '@/domain/imports';
import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/server/platform/refusal';

import { endsInSums, headingIn, isTotals, isUnits } from './asides';
import { filled, isBlank, textOf, type Cell, type Sheet, type SheetRow } from './cells';
import { fieldsNamedBy } from './headers';
import { tooManyColumns, tooManyRows } from './refusals';

export const HEADER_SEARCH_ROWS = 50;
/** The limit on stones, with room for titles and totals. Readers stop here. */
export const MAX_FILLED_ROWS = LIMITS.stockFileRows + 1000;

/** The part of a sheet that lists stones. */
export interface StockTable extends Sheet {
  headers: string[];
  /** The sheet's name, and whatever stands above the headers. */
  titles: string[];
  skippedLines: number[];
}

/** How many different fields a row names. One alone may be chance, and counts for none. */
export function headerScore(cells: Cell[]): number {
  const fields = cells
    .slice(0, IMPORT_LIMITS.columns)
    .flatMap((cell) => fieldsNamedBy(textOf(cell)).fields.slice(0, 1));
  const { size } = new Set(fields);
  return size > 1 ? size : 0;
}

function bestHeader({ rows }: Sheet) {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => headerScore(cells));
  const best = Math.max(0, ...scores);
  return best > 0 ? rows[scores.indexOf(best)] : undefined;
}

/** Headers in words that we do not know: the first full row, unless it holds numbers. */
function foreignHeader({ rows }: Sheet) {
  const opening = rows.slice(0, HEADER_SEARCH_ROWS);
  const widest = Math.max(2, ...opening.map(({ cells }) => filled(cells).length));
  const row = opening.find(({ cells }) => filled(cells).length === widest);
  return row?.cells.some((cell) => /^\d/.test(textOf(cell))) ? undefined : row;
}

function withinColumnLimit(sheet: Sheet): Sheet {
  const rows = sheet.rows.map(({ line, cells }) => {
    if (cells.findLastIndex(Boolean) >= IMPORT_LIMITS.columns) throw tooManyColumns();
    return { line, cells: cells.slice(0, IMPORT_LIMITS.columns) };
  });
  return { ...sheet, rows };
}

function stonesAmong(below: SheetRow[], header: SheetRow) {
  const headers = header.cells.map(textOf);
  const rows: SheetRow[] = [];
  const skipped: SheetRow[] = [];
  let heading: string | undefined;
  for (const row of below) {
    if (row.cells.every(isBlank)) continue;
    const ownHeading = headingIn(row);
    if (ownHeading && /\p{L}/u.test(ownHeading)) heading = ownHeading;
    const repeatsHeaders = headers.every((text, index) => text === textOf(row.cells[index]));
    // In a narrow table, one word alone is more likely a stone that lacks the rest.
    const isHeading = ownHeading && headers.length > 3;
    if (isHeading || repeatsHeaders || isTotals(row)) skipped.push(row);
    else rows.push({ ...row, heading });
  }
  if (endsInSums(rows)) skipped.push(...rows.splice(-1));
  return { rows, skippedLines: skipped.map(({ line }) => line) };
}

/** The stones of the named sheet, or else of the first that has the trade's headers. */
export function findTable(sheets: Sheet[], wanted: string | undefined): StockTable {
  const chosen = sheets.find(({ name }) => name === wanted) ?? sheets.find(bestHeader) ?? sheets[0];
  if (!chosen) throw new Refusal(400, 'imports.refusals.no_rows');
  const sheet = withinColumnLimit(chosen);
  const header = bestHeader(sheet) ?? foreignHeader(sheet);
  if (!header) throw new Refusal(400, 'imports.refusals.no_headers');

  const above = sheet.rows.filter(({ line }) => line < header.line);
  const below = sheet.rows.slice(above.length + 1);
  const units = below[0] && isUnits(below[0]) ? below.shift() : undefined;
  const { rows, skippedLines } = stonesAmong(below, header);
  if (rows.length === 0) throw new Refusal(400, 'imports.refusals.no_rows');
  if (rows.length > LIMITS.stockFileRows) throw tooManyRows();
  return {
    ...sheet,
    rows,
    skippedLines,
    headers: header.cells.map((cell, index) =>
      `${textOf(cell)} ${textOf(units?.cells[index])}`.trim(),
    ),
    titles: [sheet.name, ...above.flatMap(({ cells }) => filled(cells).map(textOf))],
  };
}
