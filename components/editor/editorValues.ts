import { BLANK_LISTING, type ListingFields } from '@/domain/listing';
import { pricePerCarat, totalPrice } from '@/domain/money';
import { isOneOf } from '@/domain/text';
import { claritiesOf, coloursOf, varietiesOf, type Species } from '@/domain/vocabulary';
import type { Stone } from '@/hooks/useStoneText';
import type { Format } from '@/utils/format';

const NUMBERS = ['carat', 'pieces', 'lengthMm', 'widthMm', 'depthMm', 'price'] as const;
const WORDS = ['treatmentNote', 'locality', 'certNumber', 'stockNumber'] as const;
type Typed = (typeof NUMBERS)[number] | (typeof WORDS)[number];

/** A listing as the form holds it. A picture is its `fileUrl`, or the key of its upload. */
export type EditorValues = Omit<ListingFields, Typed> &
  Record<Typed, string> & {
    /** Which of the two price fields was typed in last. The other follows it. */
    priceIsPerCarat: boolean;
  };

const each = <Name extends string, Value>(names: readonly Name[], make: (name: Name) => Value) =>
  Object.fromEntries(names.map((name) => [name, make(name)])) as Record<Name, Value>;

const isAmount = (value: number | null): value is number => !!value && Number.isFinite(value);

export function toValues(fields: ListingFields, format: Format): EditorValues {
  return {
    ...fields,
    ...each(NUMBERS, (name) => format.toField(fields[name])),
    ...each(WORDS, (name) => fields[name] ?? ''),
    priceIsPerCarat: false,
  };
}

/** What cannot be read or worked out becomes NaN, which the schemas refuse. */
export function toFields(
  { priceIsPerCarat, ...values }: EditorValues,
  format: Format,
): ListingFields {
  const numbers = each(NUMBERS, (name) => format.fromField(values[name]));
  const { carat, price } = numbers;
  const fields = { ...values, ...numbers, pieces: numbers.pieces ?? 1 };
  if (!priceIsPerCarat || !isAmount(price)) return fields;
  return { ...fields, price: isAmount(carat) ? totalPrice(price, carat, values.currency) : NaN };
}

/** The stone as its card would describe it, less whatever is not a number yet. */
export function toPreview(fields: ListingFields): Stone {
  const { carat, price } = each(['carat', 'price'], (name) =>
    isAmount(fields[name]) ? fields[name] : null,
  );
  const perCarat = price && carat && pricePerCarat(price, carat, fields.currency);
  return { ...fields, carat, price, pricePerCarat: perCarat };
}

/** The start of a new listing: all that a stone shares with others, and nothing that is its own. */
export function templateOf(stone: ListingFields): ListingFields {
  const { species, variety, shape, colour, origin, locality, labGrown } = stone;
  const { currency, priceOnRequest, market } = stone;
  return {
    ...BLANK_LISTING,
    ...{ species, variety, shape, colour, origin, locality, labGrown },
    ...{ currency, priceOnRequest, market },
  };
}

/** A change of species drops the variety, colour and clarity that do not go with the new one. */
export function withSpecies(values: EditorValues, species: Species | null): EditorValues {
  const chosen = species ? [species] : [];
  const kept = <Key extends string>(keys: readonly Key[], held: Key | null) =>
    isOneOf(keys, held) ? held : null;
  return {
    ...values,
    species,
    variety: kept(varietiesOf(chosen), values.variety),
    colour: kept(coloursOf(chosen), values.colour),
    clarity: kept(claritiesOf(chosen), values.clarity),
  };
}
