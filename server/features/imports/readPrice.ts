import Big from 'big.js';

import { PRICE_FIELDS, type PriceBasis, type PriceField } from '@/domain/imports';
import type { ListingFields } from '@/domain/listing';
import { currencyDecimals, totalPrice } from '@/domain/money';
import { problem } from '@/domain/validation';
import { meansOnRequest, readPriceCell } from '@/domain/vocabulary/cells';

import { excerpt, textOf } from './cells';
import { readCurrency } from './readCurrency';
import { readFlag } from './readWords';
import type { RowReading } from './rowReading';

const TOTAL = /\btotal\b/i;
// "1,400/-" in India and "1'400.-" in Switzerland are whole sums.
const WHOLE_SUM = /(?<=\d)[/.,][-–]+/;
const TOLERANCE = 0.01;

interface Quote {
  field: PriceField;
  text: string;
  amount: number;
  /** Where the cell itself says. */
  basis?: PriceBasis;
  /** For each sign in the cell or its header, the currencies that it allows. */
  signs: string[][];
}

function readQuote(row: RowReading, field: PriceField): Quote | 'onRequest' | null {
  const cell = row.cell(field);
  if (cell === null || cell === undefined) return null;
  const text = textOf(cell);
  const parts = readPriceCell(text.replace(TOTAL, '').replace(WHOLE_SUM, ''));
  if (!parts && meansOnRequest(text)) return 'onRequest';
  const amount = parts && row.number(field, cell, parts.amount);
  if (!parts || amount === 0)
    return row.fail(field, problem('imports.faults.notAPrice', { value: excerpt(cell) }));
  if (amount === null) return null;
  const basis = parts.perCarat ? 'perCarat' : TOTAL.test(text) ? 'total' : undefined;
  const signs = [parts.currencies, ...row.file.signsInHeader(field)];
  return { field, text, amount, basis, signs: signs.filter(({ length }) => length > 0) };
}

function basisOf(row: RowReading, { field, basis, text }: Quote): PriceBasis | null {
  const { file } = row;
  if (basis) return basis;
  if (field !== 'price') return field === 'totalPrice' ? 'total' : 'perCarat';
  // Beside a column of one kind, a plain "Price" is the other.
  if (file.has('pricePerCarat')) return 'total';
  if (file.has('totalPrice')) return 'perCarat';
  file.ask({ kind: 'priceBasis', field, example: excerpt(text) });
  return (
    file.settings.choices.priceBasis ?? row.fail(field, problem('imports.faults.totalOrPerCarat'))
  );
}

/** The total stands. Every other price in the row must come within 1% of it. */
function totalOf(row: RowReading, quotes: Quote[], weights: number[], currency: string) {
  const [carat] = weights;
  const totals = quotes
    .map((quote) => ({ ...quote, basis: basisOf(row, quote) }))
    .sort((a, b) => Number(b.basis === 'total') - Number(a.basis === 'total'))
    .flatMap(({ basis, amount }) => {
      if (basis === 'total')
        return { value: Big(amount).round(currencyDecimals(currency)).toNumber(), exact: [amount] };
      if (!basis || !carat) return [];
      const exact = weights.map((weight) => Big(amount).times(weight).toNumber());
      return { value: totalPrice(amount, carat, currency), exact };
    });
  const [standing, ...others] = totals;
  if (!standing) return null;
  const isClose = (sum: number) =>
    Big(sum).minus(standing.value).abs().lte(Big(standing.value).times(TOLERANCE));
  const other = others.find(({ exact }) => !exact.some(isClose));
  if (other)
    row.fail(
      'price',
      problem('imports.faults.pricesDisagree', { total: standing.value, other: other.value }),
    );
  return standing.value;
}

/** `weight` is the file's own, uncut, from which the seller may have worked out a total. */
export function readPrice(row: RowReading, weight: number | null, stored?: ListingFields): void {
  readFlag(row, 'priceOnRequest', (text) => meansOnRequest(text) || undefined);
  const cells = PRICE_FIELDS.map((field) => readQuote(row, field));
  const quotes = cells.filter((cell) => cell !== null && cell !== 'onRequest');
  if (PRICE_FIELDS.some((field) => row.file.has(field))) row.clear('price');
  if (cells.includes('onRequest')) row.stated.priceOnRequest = true;

  const signs = quotes.flatMap((quote) => quote.signs);
  const isPriced = quotes.length > 0 || row.faults.has('price');
  const currency = readCurrency(row, { signs, isPriced, stored: stored?.currency });
  if (currency) row.stated.currency = currency;

  const weights = [row.stated.carat ?? stored?.carat, weight].filter((one): one is number => !!one);
  const price = totalOf(row, quotes, weights, currency ?? '');
  if (price !== null) row.stated.price = price;
  else if (quotes.length > 0 && weights.length === 0)
    row.fail('carat', problem('imports.faults.noWeight'));
}
