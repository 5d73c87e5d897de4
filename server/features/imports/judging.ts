import { DEFAULT_FIELDS, type RowOutcome, type StoneField } from '@/domain/imports';
import {
  BLANK_LISTING,
  draftSchema,
  fieldsOf,
  LISTING_FIELDS,
  publishSchema,
  type ListingFields,
} from '@/domain/listing';
import { check, problem, type Problems, type Schema } from '@/domain/validation';
import type { ListingRow } from '@/server/features/listings/tables';

import { textOf } from './cells';
import type { RowReading } from './rowReading';
import { withoutZeros } from './stockIndex';

const SOLD = /^(?:sold(?: out)?|vendue?|已售出?|ขายแล้ว)$/i;

export interface Verdict {
  row: RowReading;
  stored: ListingRow | undefined;
  outcome: RowOutcome;
  listing: ListingFields;
  changed: StoneField[];
  missing: StoneField[];
}

const differences = (listing: ListingFields, stored: ListingFields) =>
  LISTING_FIELDS.filter((field) => listing[field] !== stored[field]);

/** Fills what neither the row nor the stored stone has. */
function supplyDefaults(row: RowReading, listing: ListingFields, stored?: ListingRow): void {
  const { file } = row;
  for (const field of DEFAULT_FIELDS) {
    const isEmpty = (stone: ListingFields) => stone[field] === BLANK_LISTING[field];
    if (field === 'currency' || row.faults.has(field)) continue;
    if (!isEmpty(listing) || (stored && !isEmpty(stored))) continue;
    // In a column of treatments or origins, a blank cell means that it is not known.
    if ((field === 'treatment' || field === 'origin') && file.has(field)) continue;
    file.ask({ kind: 'default', field }, field === 'species' && !stored);
    Object.assign(listing, { [field]: file.settings.defaults[field] ?? BLANK_LISTING[field] });
  }
}

function asNew(row: RowReading): ListingFields {
  const { currency, labGrown } = row.file.settings.defaults;
  return { ...BLANK_LISTING, ...(currency && { currency }), labGrown: !!labGrown, ...row.fields };
}

function asUpdate(row: RowReading, stored: ListingRow): ListingFields {
  const kept = fieldsOf(stored);
  const { fields } = row;
  const listing = {
    ...kept,
    ...fields,
    stockNumber: kept.stockNumber ?? fields.stockNumber ?? null,
  };
  if (kept.certNumber && listing.certNumber === withoutZeros(kept.certNumber))
    listing.certNumber = kept.certNumber;
  // These two only add detail to another field, and would contradict its new value.
  if (listing.treatment !== kept.treatment) listing.treatmentNote = fields.treatmentNote ?? null;
  if (kept.origin && listing.origin !== kept.origin) listing.locality = fields.locality ?? null;
  // A first price ends "on request". One that the seller keeps from buyers stays hidden.
  if (fields.price && fields.priceOnRequest === undefined && kept.priceOnRequest) {
    if (kept.price) row.notices.push(problem('imports.notices.staysOnRequest'));
    else listing.priceOnRequest = false;
  }
  return listing;
}

function problemsUnder(schema: Schema<unknown>, listing: ListingFields): Problems {
  const checked = check(schema, { ...listing, photos: ['to come'] });
  return checked.ok ? {} : checked.problems;
}

/** Reports what is wrong, and returns what a draft merely lacks. */
function validate(row: RowReading, listing: ListingFields, stored?: ListingRow): StoneField[] {
  if (!listing.species && stored?.species !== null)
    row.fail('species', problem('imports.faults.noSpecies'));
  if (listing.carat === null && stored?.carat !== null)
    row.fail('carat', problem('imports.faults.noWeight'));

  const isDraft = (stored?.status ?? 'draft') === 'draft';
  const missing: StoneField[] = [];
  for (const [name, found] of Object.entries(problemsUnder(publishSchema, listing))) {
    const field = name as StoneField;
    const isEmpty = listing[field] === null;
    const isAsStored = () =>
      listing[field] === stored?.[field] && !problemsUnder(draftSchema, listing)[field];
    if (isDraft && (isEmpty || isAsStored())) missing.push(field);
    else row.fail(field, isEmpty ? problem('imports.faults.neededOnSale') : found);
  }
  return missing;
}

/** An import never changes a status, so it says where the file and the stock differ. */
function compareSold(row: RowReading, stored?: ListingRow): void {
  const isSoldInFile = SOLD.test(textOf(row.cell('status')));
  if (isSoldInFile === (stored?.status === 'sold')) return;
  if (!stored) row.fail('status', problem('imports.faults.sold'));
  else row.notices.push(problem(`imports.notices.${isSoldInFile ? 'soldInFile' : 'staysSold'}`));
}

export function judge(
  row: RowReading,
  stored: ListingRow | undefined,
  homeMarket: string,
): Verdict {
  const listing = stored ? asUpdate(row, stored) : asNew(row);
  supplyDefaults(row, listing, stored);
  if (!stored) listing.market ??= homeMarket;
  compareSold(row, stored);

  const changed = stored ? differences(listing, stored) : [];
  const isUnchanged = stored !== undefined && changed.length === 0;
  const missing = isUnchanged ? [] : validate(row, listing, stored);
  const sound = isUnchanged ? 'unchanged' : stored ? 'changed' : 'new';
  return {
    row,
    stored,
    listing,
    changed,
    missing,
    outcome: row.faults.size > 0 ? 'faulty' : sound,
  };
}
