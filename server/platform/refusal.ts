import type { Language, TextKey, TextParams } from '@/domain/language';
import { check, type Problems, type Schema } from '@/domain/validation';
import type { RefusalBody } from '@/domain/wire';

import { word } from './wording';

type RefusalKey = Extract<TextKey, `${string}refusals.${string}`>;

/** A request that the server declines. The last part of the text's key is the refusal's code. */
export class Refusal extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly key: RefusalKey,
    readonly details: { params?: TextParams; fields?: Problems; retryAfterSeconds?: number } = {},
  ) {
    super([key, ...Object.keys(details.fields ?? {})].join(' '));
    this.code = key.slice(key.lastIndexOf('.') + 1);
  }

  toBody(language: Language): RefusalBody {
    const { params, fields } = this.details;
    const worded = Object.entries(fields ?? {}).map(([field, problem]) => [
      field,
      word(language, problem.key, problem.params),
    ]);
    return {
      code: this.code,
      message: word(language, this.key, params),
      ...(fields && { fields: Object.fromEntries(worded) }),
    };
  }
}

export const notFound = () => new Refusal(404, 'refusals.not_found');
export const invalid = (fields: Problems) => new Refusal(400, 'refusals.invalid', { fields });

/** The valid value, or a 400 that names every faulty field. */
export function parse<Value>(schema: Schema<Value>, input: unknown): Value {
  const checked = check(schema, input);
  if (!checked.ok) throw invalid(checked.problems);
  return checked.value;
}

/** The first row, or a 404. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw notFound();
  return row;
}
