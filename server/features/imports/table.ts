import { IMPORT_LIMITS } from '@/domain/imports';
import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/server/platform/refusal';

import { isBlank, textOf, type Cell, type Sheet, type SheetRow } from './cells';
import { fieldsNamedBy } from './headers';
import { tooManyColumns, tooManyRows } from './refusals';

export const HEADER_SEARCH_ROWS = 50;
/** The limit on stones, with room for titles and totals. Readers stop here. */
export const MAX_FILLED_ROWS = LIMITS.stockFileRows + 1000;

const TOTALS = /^(?:(?:grand |sub[- ]?|sous[- ])?totals?|sum|合计|总计|小计|รวม)(?:$|[\s:])/i;

/** The part of a sheet that lists stones. */
export interface StockTable extends Sheet {
  headers: string[];
  /** The sheet's name, and whatever stands above the headers. */
  titles: string[];
  skippedLines: number[];
}

const filled = (cells: Cell[]) => cells.filter((cell) => !isBlank(cell));

function isTotals({ cells }: SheetRow): boolean {
  if (!TOTALS.test(textOf(cells.find((cell) => !isBlank(cell))))) return false;
  return filled(cells).every((cell, index) => index === 0 || /\d/.test(textOf(cell)));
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

/** The stones of the named sheet, or else of the first that has the trade's headers. */
export function findTable(sheets: Sheet[], wanted: string | undefined): StockTable {
  const chosen = sheets.find(({ name }) => name === wanted) ?? sheets.find(bestHeader) ?? sheets[0];
  if (!chosen) throw new Refusal(400, 'imports.refusals.no_rows');
  const sheet = withinColumnLimit(chosen);
  const header = bestHeader(sheet) ?? foreignHeader(sheet);
  if (!header) throw new Refusal(400, 'imports.refusals.no_headers');

  const headers = header.cells.map(textOf);
  const above = sheet.rows.filter(({ line }) => line < header.line);
  const titles = [sheet.name, ...above.flatMap(({ cells }) => filled(cells).map(textOf))];
  const table: StockTable = { ...sheet, headers, titles, rows: [], skippedLines: [] };
  for (const row of sheet.rows.slice(above.length + 1)) {
    if (row.cells.every(isBlank)) continue;
    const repeatsHeaders = headers.every((text, index) => text === textOf(row.cells[index]));
    if (repeatsHeaders || isTotals(row)) table.skippedLines.push(row.line);
    else table.rows.push(row);
  }
  if (table.rows.length === 0) throw new Refusal(400, 'imports.refusals.no_rows');
  if (table.rows.length > LIMITS.stockFileRows) throw tooManyRows();
  return table;
}
