import Big from 'big.js';

import type { ColumnField } from '@/domain/imports';
import { readNumber } from '@/domain/numbers';
import { problem } from '@/domain/validation';
import { CARAT_UNIT } from '@/domain/vocabulary/prices';

import { excerpt, textOf, type Cell } from './cells';
import type { RowReading } from './rowReading';

const SIDES = ['lengthMm', 'widthMm', 'depthMm'] as const;
const WEIGHT_UNIT = new RegExp(`\\s*${CARAT_UNIT}\\.?$`, 'i');
const PIECES_UNIT = /\s*(?:pcs?|pieces?|stones?)\.?$/i;
const PIECES_BY_WORD = new Map(Object.entries({ single: 1, pair: 2, '1 pair': 2, paire: 2 }));

/** Reads the weight, and returns it as the file has it, before any decimal is cut. */
export function readCarat(row: RowReading): number | null {
  const cell = row.cell('carat');
  if (cell === null) row.clear('carat');
  if (cell === null || cell === undefined) return null;
  const weight = row.number('carat', cell, textOf(cell).replace(WEIGHT_UNIT, ''));
  if (weight === null) return null;
  // Rounding 1.995 up would sell a stone under 2 ct as one of 2 ct.
  const carat = Big(weight).round(2, Big.roundDown).toNumber();
  if (carat !== weight) row.notices.push(problem('imports.notices.caratCut', { weight, carat }));
  row.stated.carat = carat;
  return weight;
}

export function readPieces(row: RowReading): void {
  const cell = row.cell('pieces');
  if (cell === undefined) return;
  if (cell === null) return row.clear('pieces');
  const text = textOf(cell).toLowerCase().replace(PIECES_UNIT, '');
  const pieces = PIECES_BY_WORD.get(text) ?? row.number('pieces', cell, text);
  if (pieces !== null) row.stated.pieces = pieces;
}

/** No stone is a metre long, so either mark is a decimal one. A zero stands for "not measured". */
function millimetresIn(row: RowReading, field: ColumnField, cell: Cell, most: number) {
  if (cell instanceof Date) return row.unreadable(field, cell) ?? [];
  const sides = textOf(cell)
    .replace(/mm\.?/gi, '')
    // A round stone is "6.40-6.45 x 3.95", but "3-4" alone is the range of a parcel.
    .split(/[x×*]|[–-](?=.*[x×*])/i)
    .map((side) => readNumber(side, side.includes(',') ? ',' : '.'));
  if (sides.length <= most && sides.every((side) => side !== null))
    return sides.map((side) => Big(side).round(2).toNumber() || null);
  return row.fail(field, problem('imports.faults.notMeasurements', { value: excerpt(cell) })) ?? [];
}

export function readMeasurements(row: RowReading): void {
  function read(field: ColumnField, sides: readonly (typeof SIDES)[number][]) {
    const cell = row.cell(field);
    if (cell === undefined) return;
    row.clear(...sides);
    const lengths = cell === null ? [] : millimetresIn(row, field, cell, sides.length);
    for (const [index, side] of sides.entries()) {
      if (lengths[index]) row.stated[side] = lengths[index];
    }
  }
  read('measurements', SIDES);
  for (const side of SIDES) read(side, [side]);
}
