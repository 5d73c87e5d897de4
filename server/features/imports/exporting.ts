import { countryName } from '@/domain/vocabulary';
import { TEXTS } from '@/locales';
import type { ListingRow } from '@/server/features/listings/tables';
import type { Cell } from '@/server/platform/csv';

import type { Cell as FileCell } from './cells';
import { mapInSlices } from './progress';

const TERMS = TEXTS.en.vocabulary;

const yesOrNo = (value: boolean) => (value ? 'Yes' : 'No');
// By name, since dealers read some ISO codes as other countries.
const country = (code: string | null) => code && countryName(code, 'en');

/** In English, the language of the trade's stock files, whatever the member's own. */
const COLUMNS: Record<string, (stone: ListingRow) => Cell> = {
  'Stock #': ({ stockNumber }) => stockNumber,
  Status: ({ status }) => status,
  Species: ({ species }) => species && TERMS.species[species],
  Variety: ({ variety }) => variety && TERMS.variety[variety],
  Shape: ({ shape }) => shape && TERMS.shape[shape],
  Weight: ({ carat }) => carat?.toFixed(2) ?? null,
  Pieces: ({ pieces }) => pieces,
  'Length (mm)': ({ lengthMm }) => lengthMm,
  'Width (mm)': ({ widthMm }) => widthMm,
  'Depth (mm)': ({ depthMm }) => depthMm,
  Colour: ({ colour }) => colour && TERMS.colour[colour],
  Clarity: ({ clarity }) => clarity && TERMS.clarity[clarity],
  Treatment: ({ treatment }) => TERMS.treatment[treatment],
  'Treatment note': ({ treatmentNote }) => treatmentNote,
  Origin: ({ origin }) => country(origin),
  Locality: ({ locality }) => locality,
  'Lab-grown': ({ labGrown }) => yesOrNo(labGrown),
  Lab: ({ certLab }) => certLab && TERMS.certLab[certLab],
  'Cert #': ({ certNumber }) => certNumber,
  'Total price': ({ price }) => price,
  Currency: ({ currency }) => currency,
  'Price on request': ({ priceOnRequest }) => yesOrNo(priceOnRequest),
  Market: ({ market }) => country(market),
  // Lets a stone with no stock number be edited in the file and still be known.
  'Brifka ID': ({ id, stockNumber }) => (stockNumber ? null : id),
};

const HEADERS = Object.keys(COLUMNS);
const rowOf = (stone: ListingRow) => Object.values(COLUMNS).map((cell) => cell(stone));

export function exportRows(stock: ListingRow[]): Cell[][] {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const rows = stock
    .toSorted((a, b) => compare(a.stockNumber ?? '', b.stockNumber ?? ''))
    .map(rowOf);
  return [HEADERS, ...rows];
}

// Leaves out what the way through a file changes: guarding apostrophes and line ends.
const fingerprint = (cells: FileCell[]) =>
  cells
    .map((cell) => String(cell ?? '').replace(/^'+/, ''))
    .join('\t')
    .replace(/[\r\n]+/g, ' ')
    .trimEnd();

/**
 * Knows the rows of an export that nobody has edited. They are not read again, since a draft may
 * hold what no file could say, such as a price of 0 or the report number "N/A".
 */
export async function untouchedRows(headers: string[], stock: ListingRow[]) {
  if (fingerprint(headers) !== fingerprint(HEADERS)) return undefined;
  const stones = new Map(
    await mapInSlices(stock, (stone) => [fingerprint(rowOf(stone)), stone] as const),
  );
  return (cells: FileCell[]) => stones.get(fingerprint(cells));
}
