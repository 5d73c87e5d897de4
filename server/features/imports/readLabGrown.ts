import { isOneOf } from '@/domain/text';
import { problem } from '@/domain/validation';

import { excerpt } from './cells';
import { FAULT_HEADERS } from './headers';
import { askMeaning, readFlag } from './readWords';
import type { RowReading } from './rowReading';
import { saysLabGrown } from './tradeWords';

const NATURAL = /^(?:natural|nat|naturel(?:le)?|天然)$/i;
const FREE_TEXT = ['stockNumber', 'certNumber', 'treatmentNote', 'locality', 'id'] as const;

/** A stone is lab-grown if any of its cells says so, even in a column that is left out. */
export function readLabGrown(row: RowReading): void {
  readFlag(row, 'labGrown', (text) =>
    NATURAL.test(text) ? false : saysLabGrown(text) || undefined,
  );
  if (row.stated.labGrown) return;
  const { columns, labGrownTitle } = row.file;
  const isDenied = row.stated.labGrown === false;

  const telling = row.source.cells.find((cell, index) => {
    const { field, header = '' } = columns[index] ?? {};
    if (FAULT_HEADERS.includes(header)) return false;
    const counts = isDenied ? !isOneOf(FREE_TEXT, field) : field !== 'stockNumber';
    return counts && typeof cell === 'string' && saysLabGrown(cell);
  });
  if (telling) {
    row.stated.labGrown = true;
    row.notices.push(problem('imports.notices.labGrown', { value: excerpt(telling) }));
  }
  if (telling || isDenied) return;

  // "LG-104" may as well be Lanka Gems' numbering, and a title may cover a mixed list.
  const prefix = [row.stated.stockNumber, row.stated.certNumber]
    .join(' ')
    .match(/\p{L}+/gu)
    ?.find(saysLabGrown);
  const { heading = '' } = row.source;
  const hint = prefix ?? (saysLabGrown(heading) ? heading : labGrownTitle);
  if (hint && askMeaning(row, 'labGrown', hint) === 'yes') row.stated.labGrown = true;
}
