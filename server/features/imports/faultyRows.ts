import type { Language } from '@/domain/language';
import { isAmbiguousNumber } from '@/domain/numbers';
import type { Cell as CsvCell } from '@/server/platform/csv';
import { word } from '@/server/platform/wording';

import { textOf, type Cell } from './cells';
import { FAULT_HEADERS } from './headers';
import type { Verdict } from './judging';
import { mapInSlices } from './progress';
import type { StockFile } from './stockFile';

/** A workbook's 1.995 is plainly a decimal, and a fourth place keeps it so as text. */
function asText(cell: Cell): string {
  const text = textOf(cell);
  return typeof cell === 'number' && isAmbiguousNumber(text) ? `${text}0` : text;
}

/** The faulty rows as the seller wrote them, each behind its causes, to mend and import again. */
export async function faultyRows(
  { table, labGrownTitle }: StockFile,
  verdicts: Verdict[],
  language: Language,
): Promise<CsvCell[][]> {
  const sellersOwn = (_: unknown, index: number) =>
    !FAULT_HEADERS.includes(table.headers[index] ?? '');
  const faulty = verdicts.filter(({ outcome }) => outcome === 'faulty');
  const rows = await mapInSlices(faulty, ({ row: { source, faults } }, index) => {
    const causes = [...faults.values()].map(({ column, problem }) => {
      const value = word(language, problem.key, problem.params);
      return column ? word(language, 'common.labelled', { label: column, value }) : value;
    });
    const cells = [source.line, causes.join(' '), ...source.cells.filter(sellersOwn).map(asText)];
    const { heading } = source;
    return heading && heading !== faulty[index - 1]?.row.source.heading
      ? [[heading], cells]
      : [cells];
  });
  // A title or a heading may be all that says that these stones are lab-grown.
  const titles = labGrownTitle ? [[labGrownTitle]] : [];
  return [...titles, [...FAULT_HEADERS, ...table.headers.filter(sellersOwn)], ...rows.flat()];
}
