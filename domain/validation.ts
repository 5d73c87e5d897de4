import * as yup from 'yup';

import type { TextKey, TextParams } from './language';
import { CURRENCIES, currencyDecimals, MAX_AMOUNT } from './money';
import { hasAtMostDecimals } from './numbers';
import { COUNTRIES } from './vocabulary';

/** What is wrong with a value, before it is worded in anyone's language. */
export type Problem = { key: TextKey; params?: TextParams };
export type Problems = Record<string, Problem>;

export const problem = (key: TextKey, params?: TextParams): Problem => ({ key, params });

const INVALID = problem('problems.invalid');
const REQUIRED = problem('problems.required');

// Schemas keep the messages in force when they are built, so all of them import yup from here.
yup.setLocale({
  mixed: {
    default: INVALID,
    required: REQUIRED,
    defined: REQUIRED,
    notNull: REQUIRED,
    oneOf: ({ value }) => problem('problems.unknownValue', { value: String(value).slice(0, 40) }),
    notType: ({ type }) => (type === 'number' ? problem('problems.notANumber') : INVALID),
  },
  string: {
    min: ({ min }) => problem('problems.tooShort', { min }),
    max: ({ max }) => problem('problems.tooLong', { max }),
    email: problem('problems.notAnEmail'),
    length: INVALID,
    matches: INVALID,
  },
  number: {
    min: ({ min }) => problem('problems.tooSmall', { min }),
    max: ({ max }) => problem('problems.tooLarge', { max }),
    positive: problem('problems.notPositive'),
    integer: problem('problems.notWhole'),
  },
  array: {
    min: ({ min }) => problem('problems.tooFew', { min }),
    max: ({ max }) => problem('problems.tooMany', { max }),
  },
});

export const { array, boolean, mixed, number, object, string } = yup;
export type { InferType, Schema } from 'yup';

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const ifText = (change: (text: string) => string | null) => (value: unknown) =>
  typeof value === 'string' ? change(value) : value;

/** Trimmed text. NUL is dropped because PostgreSQL cannot store it. */
export const text = (max: number) =>
  string()
    .transform(ifText((value) => value.replaceAll('\0', '').trim()))
    .max(max);

/** Text where blank means "none". */
export const optionalText = (max: number) =>
  text(max)
    .transform(ifText((value) => value || null))
    .nullable();

const lowerCase = ifText((value) => value.toLowerCase());

export const uuid = () => string().transform(lowerCase).matches(UUID);
export const email = () => text(254).transform(lowerCase).email();

export const keyOf = <Key extends string>(keys: readonly Key[]) =>
  string<Key>()
    .transform(ifText((value) => value || null))
    .oneOf(keys);

export const keyList = <Key extends string>(keys: readonly Key[]) =>
  array(keyOf(keys).required())
    .transform((value: unknown) => (Array.isArray(value) ? [...new Set(value)] : value))
    .max(keys.length);

export const country = () => keyOf(COUNTRIES);
export const currency = () => keyOf(CURRENCIES);

const decimalsProblem = (count: number) =>
  count === 0 ? problem('problems.notWhole') : problem('problems.tooManyDecimals', { max: count });

export const decimal = (decimals: number) =>
  number().test('decimals', decimalsProblem(decimals), (value) =>
    hasAtMostDecimals(value ?? 0, decimals),
  );

/** A sum of money, with no more decimals than the `currency` beside it has. */
export const amount = () =>
  number()
    .min(0)
    .max(MAX_AMOUNT)
    .test('decimals', (value, { parent, createError }) => {
      const decimals = currencyDecimals(parent.currency);
      const message = decimalsProblem(decimals);
      return hasAtMostDecimals(value ?? 0, decimals) || createError({ message });
    });

export type Checked<Value> = { ok: true; value: Value } | { ok: false; problems: Problems };

/** Casts and validates, reporting the first problem of every field together. */
export function check<Value>(schema: yup.Schema<Value>, input: unknown): Checked<Value> {
  try {
    const value = schema.validateSync(input, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
    return { ok: true, value };
  } catch (error) {
    // yup's casts throw on JSON that shadows built-in members, such as {"toString": 1}.
    if (error instanceof TypeError) return { ok: false, problems: { body: INVALID } };
    if (!yup.ValidationError.isError(error)) throw error;
    const problems: Problems = {};
    for (const { path, errors } of error.inner) {
      const [first]: unknown[] = errors;
      const field = path?.replace(/\[\d+\]$/, '') || 'body';
      problems[field] ??= typeof first === 'object' ? (first as Problem) : INVALID;
    }
    return { ok: false, problems };
  }
}
