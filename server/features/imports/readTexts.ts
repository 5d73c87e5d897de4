import { problem } from '@/domain/validation';

import { excerpt, EXPONENT, textOf, type Cell } from './cells';
import type { RowReading } from './rowReading';

const NO_REPORT = /^(?:0|no|none|nil|na|no cert)$/i;

/** What a spreadsheet has done to a stock or report number that it took for something else. */
function damageTo(cell: Cell, paddedDigits: number) {
  if (cell instanceof Date) return 'becameDate';
  if (EXPONENT.test(textOf(cell))) return 'lostDigits';
  if (typeof cell !== 'number') return null;
  if (cell >= 1e15) return 'lostDigits';
  return textOf(cell).length < paddedDigits ? 'paddedByFormat' : null;
}

/** The fields that are kept as the seller wrote them, leading zeros included. */
export function readTexts(row: RowReading): void {
  for (const field of ['stockNumber', 'certNumber', 'treatmentNote', 'locality'] as const) {
    const written = row.cell(field);
    const cell = field === 'certNumber' && NO_REPORT.test(textOf(written)) ? null : written;
    if (cell === null) row.clear(field);
    if (cell === null || cell === undefined) continue;
    const damage = field.endsWith('Number') && damageTo(cell, row.file.table.paddedDigits);
    if (damage) row.fail(field, problem(`imports.faults.${damage}`, { value: excerpt(cell) }));
    else row.stated[field] = textOf(cell);
  }
}
