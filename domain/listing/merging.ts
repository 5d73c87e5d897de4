import { LISTING_FIELDS } from './schema';
import type { ListingFields } from './types';

type Field = keyof ListingFields;

/** Fields that mean something only together: one device's price is not in another's currency. */
const BOUND_TOGETHER: Field[][] = [
  ['species', 'variety'],
  ['carat', 'pieces', 'price', 'currency', 'priceOnRequest'],
  ['treatment', 'treatmentNote'],
  ['origin', 'locality'],
  ['certLab', 'certNumber', 'certImageUrl'],
];

const groupOf = (name: Field) => BOUND_TOGETHER.find((group) => group.includes(name)) ?? [name];

const changedFields = (one: ListingFields, other: ListingFields) =>
  LISTING_FIELDS.filter((name) => JSON.stringify(one[name]) !== JSON.stringify(other[name]));

/**
 * Lays an edit over whatever has been stored since its form was opened. `clashes` are the edited
 * fields that would replace someone else's change.
 */
export function mergeEdit(opened: ListingFields, edited: ListingFields, stored: ListingFields) {
  const own = changedFields(opened, edited);
  const unlike = changedFields(stored, edited);
  const replaced = changedFields(opened, stored).filter((name) => unlike.includes(name));
  const taken = own.flatMap(groupOf).map((name) => [name, edited[name]]);
  return {
    merged: { ...stored, ...Object.fromEntries(taken) } as ListingFields,
    clashes: own.filter((name) => groupOf(name).some((one) => replaced.includes(one))),
  };
}
