import type { ImportCounts } from '@/domain/imports';
import { problem } from '@/domain/validation';
import type { ListingRow } from '@/server/features/listings/tables';

import { isBlank, textOf, type SheetRow } from './cells';
import { untouchedRows } from './exporting';
import { judge, type Verdict } from './judging';
import { mapInSlices, type Report } from './progress';
import { readLabGrown } from './readLabGrown';
import { readPrice } from './readPrice';
import { readCarat, readMeasurements, readPieces } from './readSizes';
import { readTexts } from './readTexts';
import { readWords } from './readWords';
import { RowReading } from './rowReading';
import type { StockFile } from './stockFile';
import { LIKENESSES, numberKey, StockIndex } from './stockIndex';

interface Reading {
  row: RowReading;
  stored: ListingRow | undefined;
}

/** The first line of each stock number in the file. */
function firstLines(file: StockFile): Map<string, number> {
  const lines = new Map<string, number>();
  for (const index of file.positionsOf('stockNumber')) {
    for (const { line, cells } of file.table.rows.toReversed())
      lines.set(numberKey(textOf(cells[index])), line);
  }
  return lines;
}

function rowReader(file: StockFile, stock: StockIndex, lines: Map<string, number>) {
  return (source: SheetRow): Reading => {
    const row = new RowReading(file, source);
    // An unquoted "1,400" makes two cells of one, and moves every cell after it.
    if (file.table.separator && !source.cells.slice(file.columns.length).every(isBlank))
      row.fail('row', problem('imports.faults.extraCells'));

    readTexts(row);
    const weight = readCarat(row);
    const line = lines.get(numberKey(row.stated.stockNumber ?? '')) ?? source.line;
    if (row.stated.stockNumber && line !== source.line)
      row.fail('stockNumber', problem('imports.faults.repeated', { line }));
    const stored =
      stock.claimByNumber(row.stated) ?? stock.claimById(textOf(row.cell('id')), row.stated);

    readWords(row, stored?.species ?? file.settings.defaults.species);
    readPieces(row);
    readMeasurements(row);
    readLabGrown(row);
    readPrice(row, weight, stored);
    return { row, stored };
  };
}

/** Every row gets its turn at the closest likeness before any is given a looser one. */
async function recogniseByContents(readings: Reading[], stock: StockIndex): Promise<void> {
  for (const likeness of LIKENESSES) {
    await mapInSlices(readings, (reading) => {
      if (reading.stored || reading.row.faults.size > 0) return;
      const { implied, stated, file } = reading.row;
      const species = file.settings.defaults.species ?? undefined;
      const contents = { species, ...implied, ...stated };
      if (contents.species) reading.stored = stock.claimByContents(contents, likeness(contents));
    });
  }
}

/** What an import of this file would do with each row. The preview and the import share it. */
export async function planImport(
  file: StockFile,
  { stock, homeMarket }: { stock: ListingRow[]; homeMarket: string },
  report: Report,
): Promise<Verdict[]> {
  const lines = firstLines(file);
  const index = new StockIndex(stock, new Set(lines.keys()));
  const readRow = rowReader(file, index, lines);
  const exportedAs = await untouchedRows(file.table.headers, stock);
  const readings = await mapInSlices(
    file.table.rows,
    (source) => {
      const stored = index.claim(exportedAs?.(source.cells));
      return stored ? { row: new RowReading(file, source), stored } : readRow(source);
    },
    (...counts) => report('reading', ...counts),
  );
  await recogniseByContents(readings, index);
  return mapInSlices(
    readings,
    ({ row, stored }) => judge(row, stored, homeMarket),
    (...counts) => report('checking', ...counts),
  );
}

export function countOutcomes(verdicts: Verdict[]): ImportCounts {
  const counts = { new: 0, changed: 0, unchanged: 0, faulty: 0 };
  for (const { outcome } of verdicts) counts[outcome] += 1;
  return counts;
}
