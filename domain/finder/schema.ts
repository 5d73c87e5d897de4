import { LIMITS } from '../limits';
import { isOneOf } from '../text';
import {
  amount,
  boolean,
  currency,
  decimal,
  keyList,
  keyOf,
  number,
  object,
  problem,
  string,
  text,
  uuid,
  type InferType,
} from '../validation';
import {
  CLARITIES,
  COLOURS,
  coloursOf,
  COUNTRIES,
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
import type { PlainDate } from '../wire';
import { isPlainDate, latestDeadline } from './deadline';

type Siblings = { parent: Record<string, unknown> };

const CARAT_RANGE = problem('problems.caratRange', { min: MIN_CARAT, max: MAX_CARAT });
const REVERSED = problem('problems.rangeReversed');
const NOT_OF_SPECIES = problem('problems.notOfSpecies');

/** Lets null take the field's default, as leaving the field out does. */
const orDefault = (value: unknown) => value ?? undefined;

const carat = decimal(2).min(MIN_CARAT, CARAT_RANGE).max(MAX_CARAT, CARAT_RANGE);
const note = text(LIMITS.noteLength).transform(orDefault).default('');
const anyOf = <Key extends string>(keys: readonly Key[]) =>
  keyList(keys).transform(orDefault).default([]);

const notBelow =
  (minimum: string) =>
  (value: number | null, { parent }: Siblings) => {
    const floor = parent[minimum];
    return value === null || typeof floor !== 'number' || !(value < floor);
  };

const allOfSpecies =
  (optionsOf: (species: Species[]) => readonly string[]) =>
  (values: string[], { parent: { species } }: Siblings) =>
    !isOneOf(SPECIES, species) || values.every((value) => optionsOf([species]).includes(value));

export const criteriaSchema = object({
  species: keyOf(SPECIES).required(problem('finder.problems.speciesRequired')),
  varieties: anyOf(VARIETIES).test('species', NOT_OF_SPECIES, allOfSpecies(varietiesOf)),
  shapes: anyOf(SHAPES),
  caratMin: carat.transform(orDefault).default(MIN_CARAT),
  caratMax: carat
    .transform(orDefault)
    .default(MAX_CARAT)
    .test('order', REVERSED, notBelow('caratMin')),
  colours: anyOf(COLOURS).test('species', NOT_OF_SPECIES, allOfSpecies(coloursOf)),
  clarities: anyOf(CLARITIES),
  treatments: anyOf(TREATMENTS),
  origins: anyOf(COUNTRIES),
  certLabs: anyOf(LABS),
  markets: anyOf(COUNTRIES),
  labGrown: boolean().transform(orDefault).default(false),
});

/** `today` is the buyer's, wherever they are. */
export const requirementSchema = (today: PlainDate) =>
  criteriaSchema.shape({
    quantity: number().integer().min(1).max(1_000_000).default(1),
    budgetMin: amount().nullable().default(null),
    budgetMax: amount()
      .positive()
      .nullable()
      .default(null)
      .test('order', REVERSED, notBelow('budgetMin')),
    currency: currency().default('USD'),
    deadline: string()
      .required()
      .test(
        'window',
        problem('finder.problems.deadlineWindow', { days: LIMITS.deadlineDays }),
        (day) => isPlainDate(day) && day >= today && day <= latestDeadline(today),
      ),
    notes: note,
  });

export const offerSchema = object({
  listingId: uuid().nullable().default(null),
  offeredPrice: amount()
    .positive()
    .nullable()
    .default(null)
    .test(
      'substance',
      problem('finder.problems.stoneOrPrice'),
      (price, { parent }) => price !== null || !!parent.listingId,
    ),
  /** The weight of a stone that is not listed, which gives its price per carat. */
  carat: carat.nullable().default(null),
  currency: currency().required(),
  note,
});
export type OfferInput = InferType<typeof offerSchema>;
