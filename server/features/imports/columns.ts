import type { ColumnField, FileColumn, ImportChoices } from '@/domain/imports';
import { readCell } from '@/domain/vocabulary/cells';

import { excerpt, isBlank } from './cells';
import { fieldsNamedBy, headerKey, isCostHeader } from './headers';
import type { StockTable } from './table';

const SAMPLED_ROWS = 200;
const SHOWN_SAMPLES = 3;
// In a diamond list, "Depth" is a percentage of the width, and is never this small.
const DEEPEST_MM = 35;

/** Whether a cell looks like one of this field, for a header that does not say. */
function looksLike(field: ColumnField, text: string): boolean {
  switch (field) {
    case 'measurements':
      return /\d\s*(?:[x×*]\s*\d|mm)/i.test(text);
    case 'carat':
      return /^[\d.,]+\s*(?:cts?)?$/i.test(text);
    case 'depthMm':
      return parseFloat(text) < DEEPEST_MM;
    case 'certNumber':
      return /\d{4}/.test(text) && !/:\/\/|\.(?:pdf|jpe?g|png)$/i.test(text);
    // A plain count of the rows starts again in every file, and would overwrite other stones.
    case 'stockNumber':
      return /\d/.test(text) && !/^[1-9]\d{0,2}$|\s.*\s/.test(text);
    case 'species':
    case 'shape':
    case 'clarity':
    case 'certLab':
    case 'market':
      return Boolean(readCell(field, text)?.[field]);
    default:
      return false;
  }
}

/** Gives each column its field: by the seller's word, then by its header, then by its cells. */
export function recogniseColumns(
  { headers, rows }: StockTable,
  corrections: ImportChoices['columns'] = [],
): FileColumn[] {
  const corrected = new Map(corrections.map(({ key, field }) => [key, field]));
  const keys = headers.map(headerKey);
  const columns = headers.map((header, index) => {
    const twinsBefore = keys.slice(0, index).filter((key) => key === keys[index]).length;
    const key = `${keys[index]}:${twinsBefore + 1}`;
    const { fields, isSure } = fieldsNamedBy(header);
    const isCost = isCostHeader(header);
    const named = corrected.has(key) ? corrected.get(key) : isSure ? fields[0] : null;
    const cells = isCost ? [] : rows.slice(0, SAMPLED_ROWS).map((row) => row.cells[index]);
    const texts = cells.filter((cell) => !isBlank(cell)).map(excerpt);
    const candidates = isSure || corrected.has(key) ? [] : fields;
    return { key, header, isCost, field: isCost ? null : (named ?? null), texts, candidates };
  });

  for (const column of columns) {
    const { texts, candidates } = column;
    const fits = (field: ColumnField) =>
      texts.filter((text) => looksLike(field, text)).length > texts.length / 2;
    const field = candidates.find(fits);
    if (field && !columns.some((other) => other.field === field)) column.field = field;
  }

  return columns.map(({ key, header, field, isCost, texts }) => ({
    key,
    header: excerpt(header),
    field,
    isCost,
    samples: [...new Set(texts)].slice(0, SHOWN_SAMPLES),
  }));
}
