import type { StoneField } from '@/domain/imports';
import type { ListingRow } from '@/server/features/listings/tables';

import type { Stated } from './rowReading';

// prettier-ignore
const DESCRIPTION: StoneField[] = [
  'species', 'carat', 'variety', 'shape', 'pieces', 'lengthMm', 'widthMm', 'depthMm', 'colour',
  'clarity', 'treatment', 'origin', 'locality', 'labGrown', 'certLab', 'certNumber',
];

/** How a row may be like a stone, closest first: the same in all, repriced, or of the same report. */
export const LIKENESSES: ((row: Stated) => StoneField[])[] = [
  () => [...DESCRIPTION, 'price'],
  () => DESCRIPTION,
  ({ certNumber }) => (/\d{4}/.test(certNumber ?? '') ? ['carat', 'certLab', 'certNumber'] : []),
];

export const numberKey = (stockNumber: string) => stockNumber.toLowerCase();
export const withoutZeros = (number: string) => number.replace(/^0+(?=\d+$)/, '');

function groupBy<Key>(stones: ListingRow[], keyOf: (stone: ListingRow) => Key) {
  const groups = new Map<Key, ListingRow[]>();
  for (const stone of stones) {
    const key = keyOf(stone);
    const group = groups.get(key) ?? [];
    group.push(stone);
    groups.set(key, group);
  }
  return groups;
}

/** Finds the stored stone that a row is about. No stone is given to two rows. */
export class StockIndex {
  readonly #claimed = new Set<ListingRow>();
  readonly #byId: Map<string, ListingRow>;
  readonly #byNumber: Map<string, ListingRow[]>;
  readonly #byCarat: Map<number | null | undefined, ListingRow[]>;
  readonly #byContents = new Map<string, Map<string, ListingRow[]>>();

  constructor(
    stock: ListingRow[],
    /** The keys of every stock number in the file. */
    private readonly listed: Set<string>,
  ) {
    this.#byId = new Map(stock.map((stone) => [stone.id, stone]));
    this.#byNumber = groupBy(stock, ({ stockNumber }) =>
      withoutZeros(numberKey(stockNumber ?? '')),
    );
    // Stones are taken from the end: the oldest first, and the sold ones last.
    const bySale = stock.toSorted(
      (a, b) => Number(a.status === 'sold') - Number(b.status === 'sold'),
    );
    this.#byCarat = groupBy(bySale.reverse(), ({ carat }) => carat);
  }

  claim(stone: ListingRow | undefined): ListingRow | undefined {
    if (!stone || this.#claimed.has(stone)) return undefined;
    this.#claimed.add(stone);
    return stone;
  }

  /** A spreadsheet turns 0012 into 12, so at the same weight that is still the same stone. */
  claimByNumber({ stockNumber, carat }: Stated): ListingRow | undefined {
    if (!stockNumber) return undefined;
    const key = numberKey(stockNumber);
    const keyOf = (stone: ListingRow) => numberKey(stone.stockNumber ?? '');
    const alike = this.#byNumber.get(withoutZeros(key)) ?? [];
    return this.claim(
      alike.find((stone) => keyOf(stone) === key) ??
        alike.find((stone) => !this.listed.has(keyOf(stone)) && stone.carat === carat),
    );
  }

  claimById(id: string, { stockNumber }: Stated): ListingRow | undefined {
    const stone = this.#byId.get(id.toLowerCase());
    return stockNumber && stone?.stockNumber ? undefined : this.claim(stone);
  }

  /** Compares only what the row says, since the seller may have completed the draft by hand. */
  claimByContents(row: Stated, compared: StoneField[]): ListingRow | undefined {
    const sameWeight = this.#byCarat.get(row.carat);
    if (!sameWeight || compared.length === 0) return undefined;
    const fields = compared.filter((field) => row[field] !== undefined);
    const contentsOf = (stone: Stated) => JSON.stringify(fields.map((field) => stone[field]));
    // A new stock number can go only to a stone that is still in stock and has none.
    const isOpen = (stone: ListingRow) =>
      !row.stockNumber || (!stone.stockNumber && stone.status !== 'sold');

    const indexKey = `${row.carat} ${!row.stockNumber} ${fields}`;
    const index = this.#byContents.get(indexKey) ?? groupBy(sameWeight.filter(isOpen), contentsOf);
    this.#byContents.set(indexKey, index);

    const alike = index.get(contentsOf(row)) ?? [];
    while (alike.length > 0) {
      const stone = this.claim(alike.pop());
      if (stone) return stone;
    }
    return undefined;
  }
}
