import { CURRENCIES } from '@/domain/money';
import { foldText } from '@/domain/text';
import { problem } from '@/domain/validation';
import { currenciesOf } from '@/domain/vocabulary/prices';

import { textOf } from './cells';
import { askMeaning } from './readWords';
import type { RowReading } from './rowReading';

/** Pesos are written with a "$" too, so a seller who supplies one of them is believed. */
const WRITTEN_AS_DOLLARS = CURRENCIES.filter((currency) =>
  (1)
    .toLocaleString('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
    .includes('$'),
);
const widened = (codes: string[]) =>
  codes.length > 1 && codes.includes('USD') ? WRITTEN_AS_DOLLARS : codes;

interface Evidence {
  /** For each sign beside a price, the currencies that it allows. */
  signs: string[][];
  isPriced: boolean;
  stored: string | undefined;
}

function allowedByColumn(row: RowReading): string[][] {
  const text = textOf(row.cell('currency'));
  if (!text) return [];
  const meant = currenciesOf(foldText(text).replace(/[\s.]/g, ''));
  if (meant.length > 0) return [meant];
  const chosen = askMeaning(row, 'currency', text);
  return chosen ? [[chosen]] : [];
}

/** The one currency that everything in the row allows, or else the one that the seller supplied. */
export function readCurrency(
  row: RowReading,
  { signs, isPriced, stored }: Evidence,
): string | null {
  const [first, ...rest] = [...allowedByColumn(row), ...signs].map(widened);
  const allowed = first?.filter((code) => rest.every((codes) => codes.includes(code)));
  if (allowed?.length === 0) return row.fail('currency', problem('imports.faults.twoCurrencies'));
  if (allowed?.length === 1) return allowed[0] ?? null;
  if (!isPriced) return null;

  // With nothing to say otherwise, the trade's "$" is the US dollar.
  const dollar = allowed?.includes('USD') ? 'USD' : null;
  const fits = (code: string | null | undefined) => code && (allowed?.includes(code) ?? true);
  const unsupplied = [stored, dollar].find(fits);
  row.file.ask({ kind: 'default', field: 'currency' }, !unsupplied);
  const currency = [row.file.settings.defaults.currency, unsupplied].find(fits);
  return currency ?? row.fail('currency', problem('imports.faults.noCurrency'));
}
