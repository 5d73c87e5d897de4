// The entry of the child process that workbook.ts starts.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

import type { Cell } from './cells';
import type { WorkbookReply, WorkbookTask } from './workbook';

/** Counting the ends of filled rows takes a small part of the time that parsing them does. */
const filledRowsIn = (xml: string) => xml.split('</c></row>').length - 1;
const FILLED_FAR_CELL = /<c r="[A-Z]{3}\d+"[^<>/]*>/;
const ERROR_TYPE = ' t="e"';

/** The parser gives 12 for a cell that the format "0000" shows as 0012. */
function paddingIn(styles: Uint8Array = new Uint8Array()): number {
  const formats = strFromU8(styles).match(/(?<=formatCode=")00+(?=")/g) ?? [];
  return Math.max(0, ...formats.map((zeros) => zeros.length));
}

async function read({ bytes, maxBytes, maxRows }: WorkbookTask): Promise<WorkbookReply> {
  let unpackedBytes = 0;
  // No part is unpacked to more than the size that it declares.
  const parts = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) =>
      /\.(?:xml|rels)$/.test(name) && (unpackedBytes += Math.max(size, originalSize)) <= maxBytes,
  });
  if (unpackedBytes > maxBytes) return { refused: 'size' };
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (filledRowsIn(xml) > maxRows) return { refused: 'rows' };
    if (FILLED_FAR_CELL.test(xml)) return { refused: 'columns' };
    // The parser reads #N/A as a blank cell, which would clear what is stored. As text it is a fault.
    if (xml.includes(ERROR_TYPE)) parts[name] = strToU8(xml.replaceAll(ERROR_TYPE, ' t="str"'));
  }

  const paddedDigits = paddingIn(parts['xl/styles.xml']);
  const sheets = (await readWorkbook(new Blob([zipSync(parts, { level: 0 })]))).map(
    ({ sheet, data }) => ({
      name: sheet,
      paddedDigits,
      rows: data.flatMap((cells, index) => {
        const width = cells.findLastIndex((cell) => cell !== null) + 1;
        return width > 0 ? [{ line: index + 1, cells: cells.slice(0, width) as Cell[] }] : [];
      }),
    }),
  );
  return { sheets };
}

process.on('message', async (task: WorkbookTask) => {
  process.send?.(await read(task).catch((): WorkbookReply => ({ refused: 'unreadable' })));
});
