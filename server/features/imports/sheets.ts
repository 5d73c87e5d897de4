import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';

import Papa from 'papaparse';

import { Refusal } from '@/server/platform/refusal';

import type { Sheet, SheetRow } from './cells';
import { tooManyRows, unreadableWorkbook } from './refusals';
import { HEADER_SEARCH_ROWS, headerScore, MAX_FILLED_ROWS } from './table';
import { readWorkbook } from './workbook';

const ZIP_START = '504b0304';
// An .xls file, or any workbook with a password.
const COMPOUND_START = 'd0cf11e0';
const SEPARATORS = [',', ';', '\t', '|'];
// Excel saves every row that was ever formatted, up to its last.
const MAX_LINES = 2 ** 20 + 1;
const MAX_LINE_LENGTH = 50_000;
const OPENING_LENGTH = 64 * 1024;
const PIECE_LENGTH = 128 * 1024;

/**
 * The separator under which the trade's headers appear. Papa Parse goes by how even the rows are,
 * which title rows and decimal commas mislead, so it chooses only when no header is known.
 */
function separatorOf(text: string): string {
  const opening = text.trimStart().slice(0, OPENING_LENGTH);
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(opening, { delimiter, preview: HEADER_SEARCH_ROWS });
    return Math.max(0, ...data.map(headerScore));
  });
  const best = Math.max(...scores);
  const known = best > 0 ? SEPARATORS[scores.indexOf(best)] : undefined;
  return known ?? Papa.parse(opening, { preview: 1, skipEmptyLines: true }).meta.delimiter;
}

/** Papa Parse takes one kind of line end, and cannot be stopped within a line. */
function withPlainLines(text: string): string {
  let [line, start] = [0, 0];
  return text.replace(/\r\r?\n|[\r\n]|$/g, (_, end: number) => {
    line += 1;
    if (line > MAX_LINES) throw tooManyRows();
    if (end - start > MAX_LINE_LENGTH)
      throw new Refusal(413, 'imports.refusals.line_too_long', {
        params: { line, max: MAX_LINE_LENGTH },
      });
    start = end;
    return '\n';
  });
}

async function* inPieces(text: string) {
  for (let start = 0; start < text.length; start += PIECE_LENGTH) {
    yield text.slice(start, start + PIECE_LENGTH);
    await letOthersRun();
  }
}

async function readCsv(bytes: Buffer): Promise<Sheet> {
  if (!isUtf8(bytes)) throw new Refusal(400, 'imports.refusals.not_utf8');
  const text = withPlainLines(new TextDecoder().decode(bytes));
  const separator = separatorOf(text);
  const rows: SheetRow[] = [];
  let line = 0;
  await new Promise((complete, error) =>
    Papa.parse<string[]>(Readable.from(inPieces(text)), {
      complete,
      error,
      delimiter: separator,
      newline: '\n',
      step({ data: cells, errors }) {
        line += 1;
        const swallowsLines = errors.length > 0 && cells.some((cell) => cell.includes('\n'));
        if (swallowsLines || errors.some(({ code }) => code === 'MissingQuotes'))
          throw new Refusal(400, 'imports.refusals.unclosed_quote', { params: { line } });
        if (cells.some((cell) => cell.trim())) rows.push({ line, cells });
        if (rows.length > MAX_FILLED_ROWS) throw tooManyRows();
      },
    }),
  );
  return { name: '', rows, paddedDigits: 0, separator };
}

/** Goes by what the file holds, since its name is often wrong. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const start = bytes.toString('hex', 0, 4);
  if (start === COMPOUND_START) throw unreadableWorkbook();
  return start === ZIP_START ? readWorkbook(bytes) : [await readCsv(bytes)];
}
