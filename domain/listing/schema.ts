import { LIMITS } from '../limits';
import { isOneOf } from '../text';
import {
  amount,
  array,
  boolean,
  check,
  country,
  currency,
  decimal,
  keyOf,
  number,
  object,
  optionalText,
  problem,
  text,
  type Schema,
} from '../validation';
import {
  CLARITIES,
  COLOURS,
  coloursOf,
  LABS,
  MAX_CARAT,
  MIN_CARAT,
  SHAPES,
  SPECIES,
  TREATMENTS,
  VARIETIES,
  varietiesOf,
  type Species,
} from '../vocabulary';
import type { ListingFields } from './types';

export const BLANK_LISTING: ListingFields = {
  species: null,
  variety: null,
  shape: null,
  carat: null,
  pieces: 1,
  lengthMm: null,
  widthMm: null,
  depthMm: null,
  colour: null,
  clarity: null,
  // "None" is a claim that changes the price, so only the seller may make it.
  treatment: 'unknown',
  treatmentNote: null,
  origin: null,
  locality: null,
  labGrown: false,
  certLab: null,
  certNumber: null,
  certImageUrl: null,
  price: null,
  currency: 'USD',
  priceOnRequest: false,
  market: null,
  stockNumber: null,
  photos: [],
};

export const LISTING_FIELDS = Object.keys(BLANK_LISTING) as (keyof ListingFields)[];

/** What the seller said about a stone, without the record around it. */
export function fieldsOf(listing: ListingFields): ListingFields {
  const entries = LISTING_FIELDS.map((name) => [name, listing[name]]);
  return { ...BLANK_LISTING, ...Object.fromEntries(entries) };
}

const CARAT_RANGE = problem('problems.caratRange', { min: MIN_CARAT, max: MAX_CARAT });
const millimetres = decimal(2).positive().max(999.99).nullable().defined();

const fields = {
  species: keyOf(SPECIES).nullable().defined(),
  variety: keyOf(VARIETIES).nullable().defined(),
  shape: keyOf(SHAPES).nullable().defined(),
  carat: decimal(2).min(0, CARAT_RANGE).max(MAX_CARAT, CARAT_RANGE).nullable().defined(),
  pieces: number().integer().min(0).max(1_000_000).required(),
  lengthMm: millimetres,
  widthMm: millimetres,
  depthMm: millimetres,
  colour: keyOf(COLOURS).nullable().defined(),
  clarity: keyOf(CLARITIES).nullable().defined(),
  treatment: keyOf(TREATMENTS).required(),
  treatmentNote: optionalText(200).defined(),
  origin: country().nullable().defined(),
  locality: optionalText(80).defined(),
  labGrown: boolean().required(),
  certLab: keyOf(LABS).nullable().defined(),
  certNumber: optionalText(60).defined(),
  certImageUrl: optionalText(200).defined(),
  price: amount().nullable().defined(),
  currency: currency().required(),
  priceOnRequest: boolean().required(),
  market: country().nullable().defined(),
  stockNumber: optionalText(60).defined(),
  photos: array(text(200).required())
    .transform((urls: unknown) => (Array.isArray(urls) ? [...new Set(urls)] : urls))
    .max(LIMITS.listingPhotos)
    .required(),
};

/** A draft may be incomplete; what it does hold must be storable. */
export const draftSchema = object(fields);

const fitsSpecies =
  (optionsOf: (species: Species[]) => readonly string[]) =>
  (value: string | null | undefined, { parent }: { parent: { species?: unknown } }) =>
    !value || !isOneOf(SPECIES, parent.species) || optionsOf([parent.species]).includes(value);

/** The rules for publishing, which also hold for every later edit. */
export const publishSchema = object({
  ...fields,
  species: fields.species.required(),
  variety: fields.variety.test(
    'species',
    problem('problems.notOfSpecies'),
    fitsSpecies(varietiesOf),
  ),
  shape: fields.shape.required(),
  carat: fields.carat.min(MIN_CARAT, CARAT_RANGE).required(CARAT_RANGE),
  pieces: fields.pieces.min(1),
  colour: fields.colour
    .required()
    .test('species', problem('problems.notOfSpecies'), fitsSpecies(coloursOf)),
  clarity: fields.clarity.required(),
  market: fields.market.required(),
  photos: fields.photos.min(1, problem('problems.photoRequired')),
  certLab: fields.certLab.when('certNumber', ([certNumber], lab) =>
    certNumber ? lab.required(problem('problems.labRequired')) : lab,
  ),
  price: fields.price.test(
    'priced',
    problem('problems.priceRequired'),
    (price, { parent }) => parent.priceOnRequest === true || (price ?? 0) > 0,
  ),
});

/** The fields that keep a listing from being stored as a draft, or from being published. */
export function faultyFields(schema: Schema, listing: ListingFields): (keyof ListingFields)[] {
  const checked = check(schema, listing);
  return checked.ok ? [] : LISTING_FIELDS.filter((name) => name in checked.problems);
}
