import type { Response } from 'express';
import Papa from 'papaparse';

export type Cell = string | number | null;

/** Text that a spreadsheet would run. It is written behind an apostrophe. */
export const FORMULA_START = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r\n])/;

export function sendCsv(response: Response, fileName: string, rows: Cell[][]): void {
  // Without the byte-order mark, Excel reads UTF-8 as the local code page.
  const csv = Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_START });
  response.attachment(fileName).send(csv);
}
